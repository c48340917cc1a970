import * as logger from 'firebase-functions/logger';

import { computePathBounds, type BoundingBox } from '../../../src/domain/geodesy/boundingBox';
import { intersectsBox, splitAtAntimeridian } from '../../../src/domain/geodesy/boxIntersection';
import { MS_PER_MINUTE } from '../../../src/domain/units/conversionFactors';
import type { Metar, Sigmet, Taf } from '../../../src/domain/weather/aeroReport';
import { createProviderClient, parseJsonText, type ProviderClientOptions } from '../createProviderClient';
import { parseAwcMetars } from './parseAwcMetars';
import { countUnreadableSigmets, parseAwcSigmets } from './parseAwcSigmets';
import { parseAwcTafs } from './parseAwcTafs';

export interface AwcSettings {
  /** Address of `/api/data`. */
  readonly url: string;
  /** The feeds that together cover the world, such as `isigmet` and `airsigmet`. */
  readonly sigmetPaths: readonly string[];
}

export interface ReportFeed<Report> {
  readonly reports: readonly Report[];
  /** False when a request failed, or a SIGMET was unreadable. */
  readonly isComplete: boolean;
}

export interface AreaReports {
  readonly METAR: ReportFeed<Metar>;
  readonly TAF: ReportFeed<Taf>;
  readonly SIGMET: ReportFeed<Sigmet>;
}

export interface ReportProvider {
  /** Never rejects: a failure makes its feed incomplete. */
  fetchReports(area: BoundingBox, stations: readonly string[], signal: AbortSignal): Promise<AreaReports>;
}

/** Of two reports with one start time, as after a correction, the reply lists the newer one first. */
function selectLatestReports<Report extends Metar | Taf>(reports: readonly Report[]): Report[] {
  const reportByStation = new Map<string, Report>();
  for (const report of reports) {
    const other = reportByStation.get(report.station);
    if (!other || report.validFrom > other.validFrom) reportByStation.set(report.station, report);
  }
  return [...reportByStation.values()];
}

/** A SIGMET without a polygon may apply anywhere. */
function isNearArea({ polygon }: Sigmet, area: BoundingBox): boolean {
  const bounds = computePathBounds(polygon ?? []);
  return bounds === null || intersectsBox(bounds, area);
}

export function createAwcReportProvider(
  { url, sigmetPaths }: AwcSettings,
  clientOptions: Pick<ProviderClientOptions, 'userAgent' | 'getNowMs'>,
): ReportProvider {
  const client = createProviderClient({
    ...clientOptions,
    serviceName: 'aviationweather.gov',
    cacheLifetimeMs: MS_PER_MINUTE,
  });

  async function fetchRecords(pathAndQuery: string, signal: AbortSignal): Promise<unknown[]> {
    const text = await client.fetchText(`${url}/${pathAndQuery}`, signal);
    const json = text === null ? [] : parseJsonText(text);
    if (!Array.isArray(json)) throw new TypeError(`the reply to ${pathAndQuery} is not a JSON array`);
    return json;
  }

  async function fetchFeed(requests: readonly string[], signal: AbortSignal): Promise<ReportFeed<unknown>> {
    const results = await Promise.allSettled(requests.map((request) => fetchRecords(request, signal)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) logger.warn('A report request failed', String(failure.reason));
    return {
      reports: results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
      isComplete: !failure,
    };
  }

  return {
    async fetchReports(area, stations, signal) {
      // A crowded box omits minor stations, so the route's own stations are also requested by identifier.
      const filters = [
        ...splitAtAntimeridian(area).map(({ west, south, east, north }) => `bbox=${south},${west},${north},${east}`),
        ...(stations.length > 0 ? [`ids=${[...new Set(stations)].sort().join()}`] : []),
      ];
      const [metars, tafs, sigmets] = await Promise.all([
        fetchFeed(
          filters.map((filter) => `metar?format=json&${filter}`),
          signal,
        ),
        fetchFeed(
          filters.map((filter) => `taf?format=json&${filter}`),
          signal,
        ),
        fetchFeed(
          sigmetPaths.map((path) => `${path}?format=json`),
          signal,
        ),
      ]);
      return {
        METAR: { ...metars, reports: selectLatestReports(parseAwcMetars(metars.reports)) },
        TAF: { ...tafs, reports: selectLatestReports(parseAwcTafs(tafs.reports)) },
        SIGMET: {
          reports: parseAwcSigmets(sigmets.reports).filter((sigmet) => isNearArea(sigmet, area)),
          isComplete: sigmets.isComplete && countUnreadableSigmets(sigmets.reports) === 0,
        },
      };
    },
  };
}
