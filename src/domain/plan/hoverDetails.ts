import type { AircraftModel } from '../aircraft/mergeOperatorData';
import { assessHover, type HoverAssessment, type HoverQuery } from '../performance/assessHover';
import { computeHoverCeiling, type HoverCeiling } from '../performance/hoverCeiling';
import { listChartedBases } from '../performance/hoverLimit';
import { computeHoverPower, type Power } from '../performance/power';
import type { HoverCheck } from './planRow';

function createHoverQuery({ air, assessment, state }: HoverCheck): HoverQuery | null {
  if (!air || !assessment) return null;
  const penaltyKg = state.load.configuration?.hoverWeightPenaltyKg ?? 0;
  return {
    basis: assessment.basis,
    pressureAltFt: air.pressureAltFt,
    tempC: air.tempC,
    weightKg: state.weightKg,
    penaltyKg,
  };
}

/** Power to hover out of ground effect, whatever the check's basis: no type charts it in ground effect. */
export function computeCheckPower(model: AircraftModel, check: HoverCheck): Power | null {
  const query = createHoverQuery(check);
  return query && computeHoverPower(model, query);
}

/** The ceiling at the check's weight and on its basis. It takes about 15 chart readings, so the plan omits it. */
export function computeCheckCeiling(model: AircraftModel, check: HoverCheck): HoverCeiling {
  const query = createHoverQuery(check);
  return query ? computeHoverCeiling(model, query) : { status: 'noData', pressureAltFt: null };
}

/** Null unless the check is of a hover and the type has a one-engine chart. */
export function assessOneEngineHover(model: AircraftModel, check: HoverCheck): HoverAssessment | null {
  const query = check.phase === 'hover' && model.hoverCharts.oei ? createHoverQuery(check) : null;
  return query && assessHover(model, { ...query, basis: 'oei' });
}

/** Reads every hover chart of the type in the check's conditions. */
export function assessAllLimits(model: AircraftModel, check: HoverCheck): HoverAssessment[] {
  const query = createHoverQuery(check);
  return query ? listChartedBases(model).map((basis) => assessHover(model, { ...query, basis })) : [];
}
