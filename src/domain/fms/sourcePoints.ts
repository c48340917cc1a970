import { solveGeodesic } from '../geodesy/geodesic';
import type { RoutePoint, Waypoint } from '../mission/mission';
import { createPositionPoint } from '../route/positionPoint';
import { listPathSegments } from '../route/routePath';
import { padDigits } from '../text/padDigits';

/** A sector search crosses its datum. A turn point closer than this to the waypoint is the waypoint. */
const MAX_DATUM_DISTANCE_NM = 0.001;

/** A point of the export before it has an identifier. */
export interface SourcePoint {
  readonly point: RoutePoint;
  /** The planned airway of the leg into `point`. */
  readonly airway: string | null;
  /** For a turn point of a SAR pattern, a text that changes whenever the pattern's geometry does. Otherwise null. */
  readonly patternKey: string | null;
}

export function createSourcePoint(point: RoutePoint, airway: string | null = null): SourcePoint {
  return { point, airway, patternKey: null };
}

function formatPatternKey({ lat, lon, actions }: Waypoint): string {
  const patterns = actions.flatMap((action) => (action.kind === 'sarPattern' ? [action.params.pattern] : []));
  // Entries are sorted because the property order differs between an edited and a parsed record.
  return JSON.stringify([lat, lon, patterns.map((pattern) => Object.entries(pattern).sort())]);
}

/** Returns the points of the flown path in order. The turn points at DATUM are named DATUM-01, DATUM-02 and so on. */
export function listRouteSourcePoints(waypoints: readonly Waypoint[]): SourcePoint[] {
  const sourcePoints = waypoints.slice(0, 1).map((departure) => createSourcePoint(departure));
  let turnPointCount = 0;
  for (const { kind, waypointIndex, to } of listPathSegments(waypoints)) {
    const waypoint = waypoints[waypointIndex];
    if (!waypoint) continue;
    if (kind === 'transit') {
      turnPointCount = 0;
      sourcePoints.push(createSourcePoint(waypoint, waypoint.airway));
    } else if (solveGeodesic(waypoint, to).distanceNm < MAX_DATUM_DISTANCE_NM) {
      sourcePoints.push(createSourcePoint(waypoint));
    } else {
      turnPointCount++;
      const point = createPositionPoint(`${waypoint.name}-${padDigits(turnPointCount, 2)}`, to);
      sourcePoints.push({ point, airway: null, patternKey: formatPatternKey(waypoint) });
    }
  }
  return sourcePoints;
}
