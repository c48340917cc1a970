import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import type { Metar, Taf } from '../../../domain/weather/aeroReport';
import { findSiteReport, listRouteSites, type RouteSite, type SiteReport } from '../../../domain/weather/routeSites';
import type { WeatherSet } from '../../../domain/weather/weatherSet';

export interface SiteWeather {
  readonly site: RouteSite;
  /** Null when the site cannot be reached. */
  readonly timeMs: number | null;
  readonly metar: SiteReport<Metar> | null;
  readonly taf: SiteReport<Taf> | null;
}

function computeSiteTimeMs({ rows }: MissionPlan, { role, waypointIndex }: RouteSite): number | null {
  const row = rows[waypointIndex];
  if (!row?.estimate) return null;
  if (role !== 'alternate') return row.estimate.arrival.timeMs;
  const diversionMin = row.steps.find(({ alternateLeg }) => alternateLeg)?.alternateLeg?.flight?.durationMin ?? null;
  return diversionMin === null ? null : row.estimate.arrival.timeMs + diversionMin * MS_PER_MINUTE;
}

export function listSiteWeather(plan: MissionPlan, { reports }: WeatherSet): SiteWeather[] {
  const metars = reports.filter((report) => report.type === 'METAR');
  const tafs = reports.filter((report) => report.type === 'TAF');
  return listRouteSites(plan.rows).map((site) => ({
    site,
    timeMs: computeSiteTimeMs(plan, site),
    metar: findSiteReport(metars, site),
    taf: findSiteReport(tafs, site),
  }));
}
