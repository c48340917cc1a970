import Papa from 'papaparse';

import { MAX_TABLE_ROW_COUNT } from '../../domain/aircraft/aircraftRanges';
import { PastedTableError } from './PastedTableError';

const MAX_TITLE_ROW_COUNT = 10;
const MAX_TEXT_LENGTH = 100_000;
/** In order of precedence: names and decimal numbers can contain commas. */
const DELIMITERS = ['\t', ';', '|', ','];

export interface PastedRow {
  /** Counts from 1 and includes empty rows. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
}

function findDelimiter(text: string): string {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const isInMostLines = (delimiter: string): boolean =>
    lines.filter((line) => line.includes(delimiter)).length >= lines.length / 2;
  return DELIMITERS.find(isInMostLines) ?? DELIMITERS.find((delimiter) => text.includes(delimiter)) ?? '\t';
}

/** Splits text copied from a spreadsheet into trimmed cells, without empty rows and without empty leading columns. */
export function parsePastedRows(text: string): PastedRow[] {
  if (text.length > MAX_TEXT_LENGTH) throw new PastedTableError('tooLarge');
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter: findDelimiter(text) });
  const [quoteError] = errors;
  if (quoteError) throw new PastedTableError('unclosedQuote', { rowNumber: (quoteError.row ?? 0) + 1, text: '' });

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) }))
    .filter((row) => row.cells.some(Boolean));
  if (rows.length === 0) throw new PastedTableError('empty');
  if (rows.length > MAX_TABLE_ROW_COUNT + MAX_TITLE_ROW_COUNT) throw new PastedTableError('tooLarge');

  const firstColumnIndex = Math.min(...rows.map((row) => row.cells.findIndex(Boolean)));
  return rows.map((row) => ({ ...row, cells: row.cells.slice(firstColumnIndex) }));
}

export function checkDataRowCount(rows: readonly PastedRow[]): void {
  if (rows.length === 0) throw new PastedTableError('empty');
  if (rows.length > MAX_TABLE_ROW_COUNT) throw new PastedTableError('tooLarge');
}
