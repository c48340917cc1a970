import { checkDataRowCount, parsePastedRows, type PastedRow } from './parsePastedRows';
import { isNumberCell, isUnitCell, parseQuantityCell, type CellQuantity, type PasteUnits } from './parseQuantityCell';
import { PastedTableError } from './PastedTableError';

const TOTAL_CELL = /^(grand |sub ?)?(totals?|sum):?$/i;
const BLANK_CELL = /^[-–—]?$/;
const DERIVED_HEADING = /moment|total/i;

export interface TableColumn<Key extends string> {
  readonly key: Key;
  /** A heading belongs to the last column that matches it: "Bag weight" is baggage when baggage follows weight. */
  readonly heading: RegExp;
  readonly isOptional?: boolean;
  /** Several spreadsheet columns, such as first name and last name, are joined with spaces. */
  readonly isJoined?: boolean;
}

export interface TableRecord<Key extends string> {
  readonly rowNumber: number;
  readonly readText: (key: Key, maxLength?: number) => string;
  readonly readQuantity: (key: Key, quantity: CellQuantity) => number;
  readonly readOptionalQuantity: (key: Key, quantity: CellQuantity) => number | null;
}

type ColumnsByIndex<Key extends string> = readonly (TableColumn<Key> | undefined)[];

function matchHeadings<Key extends string>(row: PastedRow, columns: readonly TableColumn<Key>[]): ColumnsByIndex<Key> {
  return row.cells.map((text) =>
    DERIVED_HEADING.test(text) ? undefined : columns.findLast((column) => column.heading.test(text)),
  );
}

function isHeaderRow(row: PastedRow, columns: readonly TableColumn<string>[]): boolean {
  const matches = matchHeadings(row, columns);
  return !row.cells.some(isNumberCell) && columns.every((column) => column.isOptional || matches.includes(column));
}

function isUnitRow({ cells }: PastedRow): boolean {
  return cells.every((text) => BLANK_CELL.test(text) || isUnitCell(text));
}

function checkHeadings({ rowNumber, cells }: PastedRow, columnsByIndex: ColumnsByIndex<string>): void {
  cells.forEach((text, index) => {
    const column = columnsByIndex[index];
    if (column && !column.isJoined && columnsByIndex.indexOf(column) < index) {
      throw new PastedTableError('duplicateColumn', { rowNumber, text });
    }
  });
}

function createRecord<Key extends string>(
  { rowNumber, cells }: PastedRow,
  headings: readonly string[],
  columnsByIndex: ColumnsByIndex<Key>,
  pasteUnits: PasteUnits,
): TableRecord<Key> {
  const joinCells = (texts: readonly string[], key: Key): string =>
    texts.filter((text, index) => text && columnsByIndex[index]?.key === key).join(' ');

  const extraText = cells.slice(columnsByIndex.length).find(Boolean);
  if (extraText) throw new PastedTableError('extraCell', { rowNumber, text: extraText });
  if (columnsByIndex.some((column) => column && !column.isOptional && !joinCells(cells, column.key))) {
    throw new PastedTableError('missingCell', { rowNumber, text: cells.filter(Boolean).join(' ') });
  }

  const readQuantity = (key: Key, quantity: CellQuantity): number =>
    parseQuantityCell({ rowNumber, text: joinCells(cells, key) }, joinCells(headings, key), quantity, pasteUnits);
  return {
    rowNumber,
    readQuantity,
    readOptionalQuantity: (key, quantity) =>
      BLANK_CELL.test(joinCells(cells, key)) ? null : readQuantity(key, quantity),
    readText: (key, maxLength = Infinity) => {
      const text = joinCells(cells, key);
      if (text.length > maxLength) throw new PastedTableError('textTooLong', { rowNumber, text });
      return text;
    },
  };
}

/**
 * Reads a table by its headings, ignoring titles above them, other columns and a total row. Without headings the
 * cells must be in the order of `columns`. Throws `PastedTableError`.
 */
export function parseColumnTable<Key extends string>(
  text: string,
  columns: readonly TableColumn<Key>[],
  pasteUnits: PasteUnits,
): TableRecord<Key>[] {
  const rows = parsePastedRows(text);
  const headerIndex = rows.findIndex((row) => isHeaderRow(row, columns));
  const header = rows[headerIndex];
  const columnsByIndex = header ? matchHeadings(header, columns) : columns;
  if (header) checkHeadings(header, columnsByIndex);

  const unitRow = header && rows.slice(headerIndex + 1, headerIndex + 2).find(isUnitRow);
  const headings = header?.cells.map((heading, index) => `${heading} ${unitRow?.cells[index] ?? ''}`) ?? [];

  const dataRows = rows
    .slice(headerIndex + 1)
    .filter((row) => row !== unitRow && !TOTAL_CELL.test(row.cells.find(Boolean) ?? ''));
  checkDataRowCount(dataRows);
  return dataRows.map((row) => createRecord(row, headings, columnsByIndex, pasteUnits));
}
