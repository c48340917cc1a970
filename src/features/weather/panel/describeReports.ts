import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Tone } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import type { Metar, Sigmet, Taf } from '../../../domain/weather/aeroReport';
import { findSigmetGap } from '../../../domain/weather/findWeatherWarnings';
import type { SiteReport } from '../../../domain/weather/routeSites';
import type { WeatherSet } from '../../../domain/weather/weatherSet';

/** Except for volcanic ash and tropical cyclones, a SIGMET is valid for at most 4 hours. */
const SIGMET_VALIDITY_MS = 4 * MS_PER_HOUR;

const t = i18n.getFixedT(null, ['weather', 'warnings']);

interface SigmetCoverage {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
}

export function describeReportSource(
  type: 'METAR' | 'TAF',
  siteReport: SiteReport<Metar | Taf> | null,
  incompleteReportTypes: WeatherSet['incompleteReportTypes'],
  { formatQuantity }: Formatters,
): string {
  if (!siteReport) return t(incompleteReportTypes.includes(type) ? 'sites.failedReport' : 'sites.noReport', { type });
  const { station } = siteReport.report;
  if (siteReport.distanceNm === null) return t('sites.ownReport', { type, station });
  return t('sites.nearestReport', { type, station, distance: formatQuantity('distance', siteReport.distanceNm) });
}

/**
 * States that there are none only when the feeds are complete and recent enough to cover the departure. Returns null
 * when `routeSigmets` is complete and not empty.
 */
export function describeSigmetCoverage(
  plan: MissionPlan,
  weatherSet: WeatherSet,
  routeSigmets: readonly Sigmet[],
): SigmetCoverage | null {
  const gap = findSigmetGap(plan, weatherSet);
  if (gap) {
    return {
      tone: 'caution',
      title: t('warnings:weather.sigmetsUnknown.title'),
      message: t(`warnings:weather.sigmetsUnknown.${gap}`),
    };
  }
  if (routeSigmets.length > 0) return null;
  const isTooEarly = Date.parse(plan.mission.departureAt) - Date.parse(weatherSet.fetchedAt) > SIGMET_VALIDITY_MS;
  if (isTooEarly) return { tone: 'neutral', title: t('sigmets.noneYet'), message: t('sigmets.noneYetMessage') };
  return { tone: 'success', title: t('sigmets.none') };
}
