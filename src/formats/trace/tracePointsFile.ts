import { isValidLatLon } from '../../domain/geodesy/latLon';
import type { TracePoint } from '../../domain/traces/trace';

const COORDINATE_DECIMALS = 6;
const NUMBER = '-?\\d+(?:\\.\\d+)?';
/** The gap flag is last and mandatory, so a line cut by an interrupted write never matches. */
const LINE_PATTERN = new RegExp(`^(\\d{1,15}),(${NUMBER}),(${NUMBER}),(${NUMBER})?,(${NUMBER})?,([01])$`);

export function getTracePointsDirectory(userDirectory: string): string {
  return `${userDirectory}/tracePoints`;
}

export function getTracePointsPath(userDirectory: string, traceId: string): string {
  return `${getTracePointsDirectory(userDirectory)}/${encodeURIComponent(traceId)}.csv`;
}

export function parseTraceId(pointsFileName: string): string {
  return decodeURIComponent(pointsFileName.replace(/\.csv$/, ''));
}

/** Writes one ASCII line per point: `t,lat,lon,altFt,gsKt,isAfterGap`. Outputs can be concatenated. */
export function serializeTracePoints(points: readonly TracePoint[]): string {
  return points.map(serializeLine).join('');
}

/** Skips damaged lines, and the lines that a retried write has repeated. */
export function parseTracePoints(text: string): TracePoint[] {
  const points: TracePoint[] = [];
  let lastTimeMs = -Infinity;
  for (const line of text.split('\n')) {
    const point = parseLine(line);
    if (!point || point.t <= lastTimeMs) continue;
    points.push(point);
    lastTimeMs = point.t;
  }
  return points;
}

function serializeLine({ t, lat, lon, altFt, gsKt, isAfterGap }: TracePoint): string {
  const fields = [
    Math.round(t),
    lat.toFixed(COORDINATE_DECIMALS),
    lon.toFixed(COORDINATE_DECIMALS),
    altFt === null ? '' : Math.round(altFt),
    gsKt === null ? '' : gsKt.toFixed(1),
    isAfterGap ? 1 : 0,
  ];
  return `${fields.join(',')}\n`;
}

function parseLine(line: string): TracePoint | null {
  const match = LINE_PATTERN.exec(line);
  if (!match) return null;

  const [, t, lat, lon, altFt, gsKt, gapFlag] = match;
  const point = {
    t: Number(t),
    lat: Number(lat),
    lon: Number(lon),
    altFt: altFt === undefined ? null : Number(altFt),
    gsKt: gsKt === undefined ? null : Number(gsKt),
    isAfterGap: gapFlag === '1',
  };
  return isValidLatLon(point) ? point : null;
}
