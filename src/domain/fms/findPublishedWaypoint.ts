import { solveGeodesic } from '../geodesy/geodesic';
import type { RoutePoint } from '../mission/mission';
import { isLocationIndicator } from '../navdb/isLocationIndicator';
import type { Navdb } from '../navdb/navdb';
import type { Fix, Navaid } from '../navdb/navPoint';
import type { FmsWaypoint } from './fmsExport';

const ENROUTE_IDENTIFIER = /^[A-Z0-9]{1,5}$/;
/** A namesake farther away is another fix, or one that has moved since the mission was planned. */
const MAX_FIX_OFFSET_NM = 0.1;

function getEnrouteType(navPoint: Navaid | Fix): FmsWaypoint['type'] {
  if (navPoint.kind === 'fix') return 'intersection';
  return navPoint.type.startsWith('NDB') ? 'ndb' : 'vor';
}

/**
 * Returns null for a point that must be exported as a user waypoint. An identifier that the unit does not know locks
 * the flight plan, so that includes heliports and airports without an ICAO location indicator.
 */
export function findPublishedWaypoint(point: RoutePoint, navdb: Navdb): FmsWaypoint | null {
  const { navRef, kind, name, lat, lon } = point;
  if (navRef === null) return null;

  const fields = { identifier: navRef, name, lat, lon, isPatternPoint: false };
  if (kind === 'airport' && isLocationIndicator(navRef)) return { ...fields, type: 'airport', icaoRegion: null };
  if (!ENROUTE_IDENTIFIER.test(navRef)) return null;

  const navPoint = navdb.findPointsByIdent(navRef, point).find((candidate) => candidate.kind === kind);
  if (navPoint?.kind !== 'navaid' && navPoint?.kind !== 'fix') return null;
  if (solveGeodesic(point, navPoint).distanceNm > MAX_FIX_OFFSET_NM) return null;
  return { ...fields, type: getEnrouteType(navPoint), icaoRegion: navPoint.icaoRegion };
}
