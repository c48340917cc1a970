import type { HoverLimitTable } from '../../domain/aircraft/aircraft';
import { AIRCRAFT_RANGES, MAX_TABLE_COLUMN_COUNT } from '../../domain/aircraft/aircraftRanges';
import { checkDataRowCount, parsePastedRows, type PastedRow } from './parsePastedRows';
import { isNumberCell, parseQuantityCell, type CellQuantity, type PasteUnits } from './parseQuantityCell';
import { PastedTableError } from './PastedTableError';

const ALTITUDE: CellQuantity = { kind: 'altitude', range: AIRCRAFT_RANGES.pressureAltFt };
const TEMPERATURE: CellQuantity = { kind: 'temperature', range: AIRCRAFT_RANGES.tempC };
const WEIGHT: CellQuantity = { kind: 'weight', range: AIRCRAFT_RANGES.weightKg };
const SEA_LEVEL_CELL = /^(s\.?l\.?|msl|sea level)$/i;
const NO_DATA_CELL = /^([-–—]*|n\/?a)$/i;

function isTemperatureRow({ cells }: PastedRow): boolean {
  return cells.filter(isNumberCell).length >= 2;
}

/**
 * Reads a grid with temperatures across and pressure altitudes down, in any order. The corner cell and any title rows
 * can name the units. Throws `PastedTableError`.
 */
export function parseHoverLimitTable(text: string, pasteUnits: PasteUnits): HoverLimitTable {
  const rows = parsePastedRows(text);
  const headerIndex = rows.findIndex(isTemperatureRow);
  const header = rows[headerIndex];
  if (!header) throw new PastedTableError('noTemperatureRow');

  // An empty corner cell is lost when the text is trimmed on its way through the clipboard.
  const hasCorner = !isNumberCell(header.cells[0] ?? '');
  if (!hasCorner && rows.every((row) => row.cells.length <= header.cells.length))
    throw new PastedTableError('noAltitudeColumn');
  const [cornerText = '', ...tempTexts] = hasCorner ? header.cells : ['', ...header.cells];

  const titles = rows.slice(0, headerIndex).flatMap((row) => row.cells);
  const readCell = (rowNumber: number, cellText: string, quantity: CellQuantity): number => {
    // A title such as "Hover at 3 m" names a unit of length that is not the altitude's.
    const relevantTitles = quantity === ALTITUDE ? titles.filter((title) => /altitude/i.test(title)) : titles;
    return parseQuantityCell(
      { rowNumber, text: cellText },
      [...relevantTitles, cornerText].join(' '),
      quantity,
      pasteUnits,
    );
  };

  const columns = tempTexts
    .flatMap((tempText, index) => (tempText ? { index, tempC: readCell(header.rowNumber, tempText, TEMPERATURE) } : []))
    .sort((left, right) => left.tempC - right.tempC);
  if (columns.length > MAX_TABLE_COLUMN_COUNT) throw new PastedTableError('tooLarge');

  const dataRows = rows.slice(headerIndex + 1);
  checkDataRowCount(dataRows);
  const altitudeRows = dataRows
    .map(({ rowNumber, cells: [altitudeText = '', ...limitTexts] }) => {
      const extraText = limitTexts.find((limitText, index) => limitText && !tempTexts[index]);
      if (extraText) throw new PastedTableError('extraCell', { rowNumber, text: extraText });
      if (!altitudeText) throw new PastedTableError('missingCell', { rowNumber, text: limitTexts.join(' ').trim() });
      return {
        pressureAltFt: SEA_LEVEL_CELL.test(altitudeText) ? 0 : readCell(rowNumber, altitudeText, ALTITUDE),
        limitsKg: columns.map(({ index }) => {
          const limitText = limitTexts[index] ?? '';
          return NO_DATA_CELL.test(limitText) ? null : readCell(rowNumber, limitText, WEIGHT);
        }),
      };
    })
    .sort((left, right) => left.pressureAltFt - right.pressureAltFt);

  return {
    pressureAltsFt: altitudeRows.map((row) => row.pressureAltFt),
    tempsC: columns.map((column) => column.tempC),
    limitsKg: altitudeRows.map((row) => row.limitsKg),
  };
}
