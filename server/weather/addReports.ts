import { solveGeodesic } from '../../src/domain/geodesy/geodesic';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { AeroReport, Metar, Taf } from '../../src/domain/weather/aeroReport';
import { MAX_WEATHER_SET_BYTES, type WeatherSet } from '../../src/domain/weather/weatherSet';
import type { AreaReports } from './reports/createAwcReportProvider';

const REPORT_TYPES = ['METAR', 'TAF', 'SIGMET'] as const;
/** For `incompleteReportTypes` and the envelope of the stored file. */
const RESERVED_BYTES = 1_000;

function computeJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

function sortByNearestSite(reports: readonly (Metar | Taf)[], sites: readonly LatLon[]): AeroReport[] {
  return reports
    .map((report) => ({ report, distanceNm: Math.min(...sites.map((site) => solveGeodesic(site, report).distanceNm)) }))
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .map(({ report }) => report);
}

/** Adds the SIGMETs, then the reports of the stations nearest to `sites`, up to `MAX_WEATHER_SET_BYTES`. */
export function addReports(
  forecast: Omit<WeatherSet, 'reports' | 'incompleteReportTypes'>,
  feeds: AreaReports,
  sites: readonly LatLon[],
): WeatherSet {
  const candidates = [
    ...feeds.SIGMET.reports,
    ...sortByNearestSite([...feeds.METAR.reports, ...feeds.TAF.reports], sites),
  ];
  const reports: AeroReport[] = [];
  let freeBytes = MAX_WEATHER_SET_BYTES - RESERVED_BYTES - computeJsonBytes(forecast);
  for (const report of candidates) {
    freeBytes -= computeJsonBytes(report) + ','.length;
    if (freeBytes < 0) break;
    reports.push(report);
  }

  const hasDroppedSigmets = reports.length < feeds.SIGMET.reports.length;
  const incompleteReportTypes = REPORT_TYPES.filter(
    (type) => !feeds[type].isComplete || (type === 'SIGMET' && hasDroppedSigmets),
  );
  return { ...forecast, reports, incompleteReportTypes };
}
