import type {
  HoverLimit,
  HoverNotSubstantiated,
  HoverWorstCaseCause,
  NoHoverData,
  OutsideVneChart,
  PowerExceeded,
  VneExceeded,
} from '../../../domain/plan/warningCause';
import { formatExceedance } from './describeLoadWarnings';
import { joinNames, type TextContext, type WarningText } from './textContext';

export function describeHoverLimit({ check, air, assessment }: HoverLimit, context: TextContext): WarningText {
  const { t, names, formatQuantity } = context;
  const conditions = {
    altitude: formatQuantity('altitude', air.altFt),
    temperature: formatQuantity('temperature', air.tempC),
  };
  if (assessment.limitKg === null) {
    const directions = joinNames(
      assessment.outsideDirections.map((direction) => t(`performance.directions.${direction}`)),
    );
    return {
      title: t('performance.hoverLimit.outsideTitle', { names }),
      detail: t('performance.hoverLimit.outsideDetail', { ...conditions, directions }),
      label: t('performance.hoverLimit.outsideLabel'),
    };
  }

  const exceedance = formatExceedance(check.state.weightKg, assessment.limitKg, context);
  const weight = t(`performance.hoverLimit.weights.${check.phase}`, exceedance);
  const detailKey = assessment.status === 'chartEdge' ? 'chartEdgeDetail' : 'detail';
  return {
    title: t(`performance.hoverLimit.${check.basis}`, { names, phase: t(`performance.phases.${check.phase}`) }),
    detail: t(`performance.hoverLimit.${detailKey}`, { ...conditions, weight, limit: exceedance.limit }),
    label: t('load.over', exceedance),
  };
}

export function describeHoverWorstCase({ reason, worstCase }: HoverWorstCaseCause, context: TextContext): WarningText {
  const { t, names, formatQuantity } = context;
  const title = t(`performance.worstCase.${reason}.title`, { names });
  const condition = t(`performance.worstCase.${reason}.label`);
  const cause = t(`performance.worstCase.${reason}.cause`, {
    temperature: formatQuantity('temperature', worstCase.tempC),
    weight: formatQuantity('weight', worstCase.weightKg, { rounding: 'up' }),
  });
  const { limitKg } = worstCase.assessment;
  if (limitKg === null) {
    return {
      title,
      detail: t('performance.worstCase.noLimit', { cause }),
      label: t('performance.worstCase.noLimitLabel', { condition }),
    };
  }
  const { excess } = formatExceedance(worstCase.weightKg, limitKg, context);
  return {
    title,
    detail: t('performance.worstCase.over', { cause, excess }),
    label: t('performance.worstCase.overLabel', { condition, excess }),
  };
}

export function describeHoverNotSubstantiated(
  { densityAltFt, isWorstCaseOnly }: HoverNotSubstantiated,
  { t, names, plan, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('performance.notSubstantiated.title', { names }),
    detail: t(`performance.notSubstantiated.${isWorstCaseOnly ? 'worstCaseDetail' : 'detail'}`, {
      altitude: formatQuantity('altitude', densityAltFt, { rounding: 'up' }),
      limit: formatQuantity('altitude', plan.model.maxSubstantiatedDensityAltFt, { rounding: 'down' }),
    }),
    label: t('performance.notSubstantiated.label'),
  };
}

export function describeNoHoverData({ missing }: NoHoverData, { t, names, plan }: TextContext): WarningText {
  return {
    title: t('performance.noHoverData.title', { names }),
    detail: t(`performance.noHoverData.${missing}`, { type: plan.model.name }),
    label: t('performance.noHoverData.label'),
  };
}

export function describePowerExceeded(
  { check }: PowerExceeded,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  const { requiredPct, availablePct } = check.power;
  return {
    title: t('performance.power.title', { names }),
    detail: t(requiredPct === null ? 'performance.power.beyondChartDetail' : 'performance.power.detail', {
      speed: formatQuantity('speed', check.trueAirspeedKt),
      altitude: formatQuantity('altitude', check.air.altFt),
      required: formatQuantity('percent', requiredPct, { rounding: 'up' }),
      available: formatQuantity('percent', availablePct, { rounding: 'down' }),
    }),
    label: t('performance.power.label'),
  };
}

export function describeVneExceeded(
  { trueAirspeedKt, vne }: VneExceeded,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('performance.vne.title', { names }),
    detail: t('performance.vne.detail', {
      speed: formatQuantity('speed', trueAirspeedKt),
      calibrated: formatQuantity('speed', vne.calibratedAirspeedKt),
      vne: formatQuantity('speed', vne.vneKt),
    }),
    label: t('performance.vne.label'),
  };
}

export function describeOutsideVneChart(
  { air }: OutsideVneChart,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('performance.outsideVne.title', { names }),
    detail: t('performance.outsideVne.detail', {
      altitude: formatQuantity('altitude', air.pressureAltFt),
      temperature: formatQuantity('temperature', air.tempC),
    }),
    label: t('performance.outsideVne.label'),
  };
}
