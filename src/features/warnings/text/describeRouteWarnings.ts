import { i18n } from '../../../config/i18n/i18n';
import type { AirspaceWarning } from '../../../domain/airspace/airspaceWarning';
import { computeDelayMin } from '../../../domain/plan/schedule';
import type { LegNotFlyable, NavdbNotCurrent, TimeConstraintMissed } from '../../../domain/plan/warningCause';
import type {
  BelowSafeAltitudeWarning,
  NoTerrainDataWarning,
  VisualTerrainSeparationWarning,
} from '../../../domain/terrain/terrainWarning';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { formatVerticalLimits } from '../../terrain';
import { joinNames, type TextContext, type WarningText } from './textContext';

export function describeLegNotFlyable(
  { legKind, trueAirspeedKt, wind }: LegNotFlyable,
  { t, names, formatQuantity, formatBearing }: TextContext,
): WarningText {
  return {
    title: t(`route.notFlyable.${legKind}`, { names }),
    detail: t(trueAirspeedKt === 0 ? 'route.notFlyable.zeroSpeed' : 'route.notFlyable.wind', {
      speed: formatQuantity('speed', trueAirspeedKt),
      windSpeed: formatQuantity('speed', wind.windKt),
      windDirection: formatBearing(wind.windDirDeg, 'T'),
    }),
    label: t('route.notFlyable.label'),
  };
}

export function describeTimeConstraintMissed(
  warning: TimeConstraintMissed,
  { t, names, formatQuantity, formatTime }: TextContext,
): WarningText {
  const delayMin = computeDelayMin(warning);
  const delay = formatQuantity('duration', delayMin);
  return {
    title: t('route.late.title', { names, required: formatTime(warning.requiredAtMs) }),
    detail: t('route.late.detail', { earliest: formatTime(warning.requiredAtMs + delayMin * MS_PER_MINUTE), delay }),
    label: t('route.late.label', { delay }),
  };
}

export function describeBelowSafeAltitude(
  { actionId, altFt, safeAltFt, highestPoint }: BelowSafeAltitudeWarning,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  const { obstacle, elevationFt } = highestPoint;
  const point = obstacle ? i18n.t(`terrain:obstacleTypes.${obstacle.type}`) : i18n.t('terrain:terrain');
  return {
    title: t(actionId === null ? 'route.belowSafeAltitude.leg' : 'route.belowSafeAltitude.pattern', { names }),
    detail: t('route.belowSafeAltitude.detail', {
      altitude: formatQuantity('altitude', altFt),
      safe: formatQuantity('altitude', safeAltFt, { rounding: 'up' }),
      point: point.toLowerCase(),
      elevation: formatQuantity('altitude', elevationFt, { rounding: 'up' }),
    }),
    label: t('route.belowSafeAltitude.label', {
      height: formatQuantity('altitude', safeAltFt - altFt, { rounding: 'up' }),
    }),
  };
}

export function describeNoTerrainData(
  { distanceNm }: NoTerrainDataWarning,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('route.noTerrainData.title', { distance: formatQuantity('distance', distanceNm, { rounding: 'up' }) }),
    detail: t('route.noTerrainData.detail', { names }),
    label: t('route.noTerrainData.label'),
  };
}

export function describeVisualSeparation(
  { heightFt }: VisualTerrainSeparationWarning,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('route.visualSeparation.title'),
    detail: t('route.visualSeparation.detail', { names, height: formatQuantity('altitude', heightFt) }),
    label: t('route.visualSeparation.label'),
  };
}

export function describeRestrictedAirspace({ airspace }: AirspaceWarning, context: TextContext): WarningText {
  const { t, names } = context;
  const type = i18n.t(`terrain:airspaceTypes.${airspace.type}`);
  return {
    title: t('route.airspace.title', { name: airspace.name }),
    detail: t('route.airspace.detail', { type, names, limits: formatVerticalLimits(airspace, context) }),
    label: type,
  };
}

export function describeNavdbNotCurrent({ regionNames }: NavdbNotCurrent, { t }: TextContext): WarningText {
  return {
    title: t('route.navdbNotCurrent.title'),
    detail: t('route.navdbNotCurrent.detail', { regions: joinNames(regionNames) }),
    label: t('route.navdbNotCurrent.label'),
  };
}
