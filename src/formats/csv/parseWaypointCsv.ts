import Papa from 'papaparse';

import { parseCoordinates } from '../../domain/coordinates/parseCoordinates';
import { METRES_PER_FOOT } from '../../domain/units/conversionFactors';
import { parseNumberEntry } from '../../domain/units/parseNumberEntry';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import {
  createRejection,
  isRejection,
  isValidElevationFt,
  normalizeName,
  normalizeNotes,
  normalizePointName,
  parsePosition,
  selectOnlyReading,
} from '../routeFile/importedPoint';
import { RouteFileError, type Rejection, type RouteFile, type SkippedEntry } from '../routeFile/routeFile';
import { detectCsvLayout, type ColumnName, type CsvLayout } from './detectCsvLayout';

/** The comma is last, because it is also the decimal separator in files that use the others. */
const DELIMITERS = ['\t', ';', '|', ','];
const LAYOUT_SAMPLE_LENGTH = 10_000;
const ABSENT_VALUE_PATTERN = /^(?:#?n\/?a|null|none|nan|-)?$/i;
const ELEVATION_UNIT_PATTERN = /(?:(m)|ft|feet|')$/i;

type Row = readonly string[];

function getCell(row: Row, layout: CsvLayout, columnName: ColumnName): string {
  const columnIndex = layout.columnIndexes[columnName];
  return columnIndex === undefined ? '' : (row[columnIndex]?.trim() ?? '');
}

/** `5,885` is resolved by the decimal separator of the row's coordinates. */
function parseElevationNumber(text: string, coordinateText: string): number | null {
  const entry = parseNumberEntry(text);
  if (entry.status === 'valid') return entry.value;
  const decimalSeparator = /\d([.,])\d/.exec(coordinateText)?.[1];
  if (entry.status !== 'ambiguous' || !decimalSeparator) return null;
  return text.includes(decimalSeparator) ? entry.decimalValue : entry.groupedValue;
}

function parseElevation(row: Row, layout: CsvLayout): Pick<UserPointFields, 'elevationFt'> | Rejection {
  const text = getCell(row, layout, 'elevation');
  if (ABSENT_VALUE_PATTERN.test(text)) return { elevationFt: null };

  const unitMatch = ELEVATION_UNIT_PATTERN.exec(text);
  const isMetres = unitMatch ? Boolean(unitMatch[1]) : layout.elevationUnit === 'm';
  const coordinateText = getCell(row, layout, 'lat') || getCell(row, layout, 'position');
  const elevation = parseElevationNumber(text.slice(0, unitMatch?.index), coordinateText);
  if (elevation === null) return createRejection('invalidElevation', text);

  const elevationFt = Math.round(isMetres ? elevation / METRES_PER_FOOT : elevation);
  return isValidElevationFt(elevationFt) ? { elevationFt } : createRejection('invalidElevation', text);
}

function parseRow(row: Row, layout: CsvLayout, pointOrdinal: number): UserPointFields | Rejection {
  // An unquoted delimiter inside a value shifts every later column.
  if (layout.header && row.slice(layout.header.cells.length).some((cell) => cell.trim())) {
    return createRejection('extraColumns');
  }
  const positionText = getCell(row, layout, 'position');
  const position = positionText
    ? selectOnlyReading(parseCoordinates(positionText), positionText)
    : parsePosition(getCell(row, layout, 'lat'), getCell(row, layout, 'lon'));
  if (isRejection(position)) return position;
  const elevation = parseElevation(row, layout);
  if (isRejection(elevation)) return elevation;

  const notes = getCell(row, layout, 'notes');
  return {
    name: normalizePointName(getCell(row, layout, 'name'), pointOrdinal),
    lat: position.lat,
    lon: position.lon,
    isLandingSite: false,
    elevationFt: elevation.elevationFt,
    notes: ABSENT_VALUE_PATTERN.test(notes) ? '' : normalizeNotes(notes),
  };
}

function parseRows(text: string, delimiter: string, layout: CsvLayout): RouteFile {
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const lineNumber = (quoteError.row ?? 0) + 1;
    throw new RouteFileError({ code: 'malformedQuotes', lineNumber }, `CSV row ${lineNumber}: ${quoteError.message}`);
  }

  const userPoints: UserPointFields[] = [];
  const skippedEntries: SkippedEntry[] = [];
  const headerRowIndex = layout.header?.rowIndex ?? -1;
  rows.forEach((row, rowIndex) => {
    if (rowIndex <= headerRowIndex || !row.some((cell) => cell.trim())) return;
    const result = parseRow(row, layout, userPoints.length + 1);
    if (!isRejection(result)) userPoints.push(result);
    else
      skippedEntries.push({
        ...result,
        kind: 'row',
        ordinal: rowIndex + 1,
        name: normalizeName(getCell(row, layout, 'name')),
      });
  });
  return { routes: [], userPoints, skippedEntries };
}

/** Reads each row as a user point. Returns null when no delimiter gives columns of coordinates. */
export function parseWaypointCsv(text: string): RouteFile | null {
  const lineFeedText = text.replace(/\r\n?/g, '\n');
  const sample = lineFeedText.slice(0, LAYOUT_SAMPLE_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', transform: (cell) => cell.trim() });
    const layout = detectCsvLayout(data);
    if (layout) return parseRows(lineFeedText, delimiter, layout);
  }
  return null;
}
