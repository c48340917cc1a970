import type { NoWeather } from '../../../domain/plan/warningCause';
import { getSigmetLimits } from '../../../domain/weather/getSigmetLimits';
import type { SigmetsUnknownWarning, SigmetWarning, StaleWeatherWarning } from '../../../domain/weather/weatherWarning';
import { formatVerticalLimits } from '../../terrain';
import type { TextContext, WarningText } from './textContext';

export function describeNoWeather({ assumed }: NoWeather, { t, names }: TextContext): WarningText {
  return {
    title: t('weather.noWeather.title'),
    detail: t(`weather.noWeather.${assumed}`, { names }),
    label: t('weather.noWeather.label'),
  };
}

export function describeOutsideForecast({ t, names }: TextContext): WarningText {
  return {
    title: t('weather.outsideForecast.title'),
    detail: t('weather.outsideForecast.detail', { names }),
    label: t('weather.noWeather.label'),
  };
}

export function describeStaleWeather(
  { fetchedAt }: StaleWeatherWarning,
  { t, formatDateTime }: TextContext,
): WarningText {
  return {
    title: t('weather.stale.title'),
    detail: t('weather.stale.detail', { time: formatDateTime(fetchedAt) }),
    label: t('weather.stale.label'),
  };
}

export function describeSigmet({ sigmet }: SigmetWarning, context: TextContext): WarningText {
  const { t, names, formatDateTime } = context;
  const { name, hazard, validTo } = sigmet;
  const levels = formatVerticalLimits(getSigmetLimits(sigmet), context);
  return {
    title: t('weather.sigmet.title', { hazard: t(`weather.sigmet.hazards.${hazard}`) }),
    detail: t('weather.sigmet.detail', { name, names, levels, until: formatDateTime(validTo) }),
    label: t('weather.sigmet.label'),
  };
}

export function describeSigmetsUnknown({ reason }: SigmetsUnknownWarning, { t }: TextContext): WarningText {
  return {
    title: t('weather.sigmetsUnknown.title'),
    detail: t(`weather.sigmetsUnknown.${reason}`),
    label: t('weather.sigmetsUnknown.label'),
  };
}
