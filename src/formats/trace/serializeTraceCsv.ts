import Papa from 'papaparse';

import type { TracePoint } from '../../domain/traces/trace';
import { splitIntoSegments } from '../../domain/traces/traceSegments';

const COLUMNS = ['time_utc', 'latitude_deg', 'longitude_deg', 'altitude_ft_msl', 'ground_speed_kt', 'segment'];

/** An unknown value is an empty cell. `segment` increases after each gap. */
export function serializeTraceCsv(points: readonly TracePoint[]): string {
  const rows = splitIntoSegments(points).flatMap((segment, segmentIndex) =>
    segment.map(({ t, lat, lon, altFt, gsKt }) => [new Date(t).toISOString(), lat, lon, altFt, gsKt, segmentIndex + 1]),
  );
  return `${Papa.unparse({ fields: COLUMNS, data: rows })}\r\n`;
}
