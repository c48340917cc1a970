import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { FlownWaypoint } from '../route/flownRoute';
import type { WaypointRole } from '../route/waypointRole';
import type { Metar, Taf } from './aeroReport';

/** A position on the route at which the surface weather applies. */
export interface RouteSite extends LatLon {
  readonly name: string;
  readonly navRef: string | null;
  readonly role: Exclude<WaypointRole, 'flyOver'> | 'alternate';
  /** For an alternate, the landing that it belongs to. */
  readonly waypointIndex: number;
}

export interface SiteReport<Report> {
  readonly report: Report;
  /** From the site to the station; null for the site's own report. */
  readonly distanceNm: number | null;
}

export function listRouteSites(rows: readonly FlownWaypoint[]): RouteSite[] {
  return rows.flatMap(({ waypoint, role }, waypointIndex): RouteSite[] => {
    if (role === 'flyOver') return [];
    const { name, navRef, lat, lon, actions } = waypoint;
    const alternates = actions.flatMap((action) => (action.kind === 'landing' && action.params.alternate) || []);
    return [
      { name, navRef, lat, lon, role, waypointIndex },
      ...alternates.map((alternate): RouteSite => ({ ...alternate, role: 'alternate', waypointIndex })),
    ];
  });
}

/** Returns the site's own report, or else the nearest station's. */
export function findSiteReport<Report extends Metar | Taf>(
  reports: readonly Report[],
  site: Pick<RouteSite, 'lat' | 'lon' | 'navRef'>,
): SiteReport<Report> | null {
  const ownReport = reports.find(({ station }) => station === site.navRef);
  if (ownReport) return { report: ownReport, distanceNm: null };

  const [nearest] = reports
    .map((report) => ({ report, distanceNm: solveGeodesic(site, report).distanceNm }))
    .sort((first, second) => first.distanceNm - second.distanceNm);
  return nearest ?? null;
}
