export type PastedTableFault =
  | 'empty'
  | 'tooLarge'
  | 'unclosedQuote'
  | 'duplicateColumn'
  | 'extraCell'
  | 'missingCell'
  | 'notNumber'
  | 'ambiguousNumber'
  | 'outOfRange'
  | 'textTooLong'
  | 'unknownStationKind'
  | 'noAltitudeColumn'
  | 'noTemperatureRow';

export interface CellLocation {
  readonly rowNumber: number;
  readonly text: string;
}

export class PastedTableError extends Error {
  constructor(
    readonly fault: PastedTableFault,
    readonly cell: CellLocation | null = null,
  ) {
    super(cell ? `${fault} in row ${cell.rowNumber}: "${cell.text}"` : fault);
    this.name = 'PastedTableError';
  }
}
