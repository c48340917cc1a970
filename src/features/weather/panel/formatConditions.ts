import { type Formatters, UNKNOWN_PARTS, type ValueParts } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { METRES_PER_KM } from '../../../domain/units/conversionFactors';
import { formatNumber, roundNumber } from '../../../domain/units/formatNumber';
import type { ReportedConditions } from '../../../domain/weather/aeroReport';
import { convertStatuteMilesToKm } from '../../../domain/weather/flightCategory';

/** Reports give a lower visibility in metres, in steps of at least 50 m. */
const MIN_KILOMETRE_VISIBILITY_M = 5000;
const VISIBILITY_STEP_M = 50;

export function formatWindParts({ wind }: ReportedConditions, formatters: Formatters): ValueParts {
  if (!wind) return UNKNOWN_PARTS;
  if (wind.windKt === 0) return { value: i18n.t('weather:conditions.calm'), unit: '' };

  const { value: speed, unit } = formatters.formatQuantityParts('speed', wind.windKt);
  const gust =
    wind.gustKt &&
    i18n.t('weather:conditions.gust', { speed: formatters.formatQuantityParts('speed', wind.gustKt).value });
  return {
    value:
      wind.windDirDeg === null
        ? i18n.t('weather:conditions.variableWind', { speed })
        : formatters.formatWind(wind.windDirDeg, wind.windKt),
    unit: gust ? `${gust} ${unit}` : unit,
  };
}

/** Uses the unit of the report's own text, so that the two can be compared. The feed converts every report to miles. */
export function formatVisibilityParts({ visibility }: ReportedConditions, raw: string): ValueParts {
  if (!visibility) return UNKNOWN_PARTS;
  const suffix = visibility.isLowerBound ? '+' : '';
  if (/\dSM\b/.test(raw)) {
    return {
      value: `${roundNumber(visibility.visKm / convertStatuteMilesToKm(1), 2)}${suffix}`,
      unit: i18n.t('units.sm'),
    };
  }
  const metres = Math.round((visibility.visKm * METRES_PER_KM) / VISIBILITY_STEP_M) * VISIBILITY_STEP_M;
  if (metres < MIN_KILOMETRE_VISIBILITY_M) return { value: formatNumber(metres) + suffix, unit: i18n.t('units.m') };
  return { value: formatNumber(visibility.visKm) + suffix, unit: i18n.t('units.km') };
}

export function formatCeilingParts({ ceilingFt }: ReportedConditions, formatters: Formatters): ValueParts {
  if (ceilingFt === 'none') return { value: i18n.t('weather:conditions.noCeiling'), unit: '' };
  return formatters.formatQuantityParts('altitude', ceilingFt);
}

function describeCeiling(ceilingFt: number | 'none', formatters: Formatters): string {
  if (ceilingFt === 'none') return i18n.t('weather:conditions.withoutCeiling');
  return i18n.t('weather:conditions.withCeiling', { height: formatters.formatQuantity('altitude', ceilingFt) });
}

/** `270/12 kt · 6 km · -RA · ceiling 2,000 ft` */
export function describeConditions(conditions: ReportedConditions, raw: string, formatters: Formatters): string {
  const joinParts = ({ value, unit }: ValueParts): string => `${value} ${unit}`.trim();
  const texts = [
    conditions.wind && joinParts(formatWindParts(conditions, formatters)),
    conditions.visibility && joinParts(formatVisibilityParts(conditions, raw)),
    conditions.weatherCodes,
    conditions.ceilingFt !== null && describeCeiling(conditions.ceilingFt, formatters),
  ];
  return joinPhrases(texts);
}
