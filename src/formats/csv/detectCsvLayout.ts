import { isRejection, parsePosition } from '../routeFile/importedPoint';

const COLUMN_NAMES = ['name', 'notes', 'lat', 'lon', 'position', 'elevation'] as const;
export type ColumnName = (typeof COLUMN_NAMES)[number];

export interface CsvLayout {
  readonly columnIndexes: Readonly<Partial<Record<ColumnName, number>>>;
  /** Null when the file has no header. */
  readonly header: { readonly rowIndex: number; readonly cells: readonly string[] } | null;
  /** Unit of an elevation that has no unit of its own. */
  readonly elevationUnit: 'ft' | 'm';
}

type Row = readonly string[];

/** Matched against a heading in lower case with its punctuation as spaces. Earlier patterns take precedence. */
const HEADING_PATTERNS: Record<ColumnName, readonly RegExp[]> = {
  name: [
    /^(?:(?:waypoint|wpt|point|site) ?)?name$/,
    /^(?:waypoint|wpt|ident|identifier|title|label|site|point)\b/,
    /name|^(?:id|code)$/,
  ],
  notes: [/^(?:desc|description|notes?|comments?|remarks?)$/],
  lat: [/^lat(?:itude)?$/, /\blat(?:itude)?\b/],
  lon: [/^(?:lon|long|lng|longitude)$/, /\b(?:lon|lng|longitude)\b/, /\blong\b/],
  position: [/\blat(?:itude)? ?(?:lon|long|lng|longitude)\b/, /^(?:coordinates?|coords?|position|gps|mgrs)$/],
  elevation: [/^(?:ele|elev|elevation)\b/],
};
/** `ele` is the GPX element, in metres, that converters keep as a heading. */
const METRES_HEADING_PATTERN = /\b(?:m|meters?|metres?)\b|^ele$/;

/** ForeFlight's user_waypoints.csv and Garmin's user.wpt, then the two layouts that people write by hand. */
const HEADERLESS_LAYOUTS = [
  { name: 0, notes: 1, lat: 2, lon: 3, elevation: 4 },
  { name: 0, lat: 1, lon: 2 },
  { lat: 0, lon: 1, name: 2 },
] as const;

function findColumnIndex(headings: Row, columnName: ColumnName): number | undefined {
  return HEADING_PATTERNS[columnName]
    .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
    .find((index) => index >= 0);
}

function parseHeader(cells: Row, rowIndex: number): CsvLayout | null {
  if (cells.filter(Boolean).length < 2 || cells.some((cell) => /\d\.\d/.test(cell))) return null;
  const headings = cells.map((cell) =>
    cell
      .toLowerCase()
      .replace(/[^a-z]+/g, ' ')
      .trim(),
  );
  const [name, notes, lat, lon, position, elevation] = COLUMN_NAMES.map((column) => findColumnIndex(headings, column));
  const hasAxisColumns = lat !== undefined && lon !== undefined && lat !== lon;
  if (!hasAxisColumns && position === undefined) return null;

  // With degrees and minutes in separate columns, the degrees alone would be read as the position.
  const isSplitAcrossColumns = headings.some((heading) => /^(?:lat\w* )?(?:min|minutes|n ?s|hem\w*)$/.test(heading));
  if (isSplitAcrossColumns) return null;

  return {
    columnIndexes: { name, notes, elevation, ...(hasAxisColumns ? { lat, lon } : { position }) },
    header: { rowIndex, cells },
    elevationUnit: METRES_HEADING_PATTERN.test(headings[elevation ?? -1] ?? '') ? 'm' : 'ft',
  };
}

/** Two whole numbers are more likely an id and a count than a position. */
function countPositionRows(rows: readonly Row[], { lat, lon }: { lat: number; lon: number }): number {
  return rows.filter((row) => {
    const cells = [row[lat] ?? '', row[lon] ?? ''] as const;
    return cells.every((cell) => /\d[.,° ]|[NSEW]/.test(cell)) && !isRejection(parsePosition(...cells));
  }).length;
}

/** Finds the header, which may follow title rows, or else the headerless layout that fits at least half of the rows. */
export function detectCsvLayout(rows: readonly Row[]): CsvLayout | null {
  const headerLayout = rows.map(parseHeader).find(Boolean);
  if (headerLayout) return headerLayout;

  const minRowCount = Math.max(1, rows.filter((row) => row.filter(Boolean).length > 1).length / 2);
  const rowCounts = HEADERLESS_LAYOUTS.map((columnIndexes) => countPositionRows(rows, columnIndexes));
  // On a tie the leftmost pair wins: in `name,lat,lon,elevation` the last two columns can also read as a position.
  const columnIndexes = HEADERLESS_LAYOUTS[rowCounts.lastIndexOf(Math.max(minRowCount, ...rowCounts))];
  return columnIndexes ? { columnIndexes, header: null, elevationUnit: 'ft' } : null;
}
