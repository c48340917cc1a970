import type { DataSource, HoverBasis } from '../aircraft/typeModel';
import { computeDensityAltFt } from '../atmosphere/atmosphere';
import { roundLimitDown } from '../loading/weightRounding';
import type { ChartReading, ChartStatus } from './chartReading';
import { capLimitKg, readHoverChart, selectChartBasis, type HoverConditions, type HoverModel } from './hoverLimit';

export interface HoverQuery extends HoverConditions {
  readonly weightKg: number;
  /** Hover weight penalty of the configuration. */
  readonly penaltyKg?: number;
}

export type HoverVerdict = 'pass' | 'fail' | 'unknown';

/** `limitKg` is at most MTOW, less the penalty. */
export interface HoverAssessment extends ChartReading {
  readonly basis: HoverBasis;
  /** The chart that was read: `oge` for the `ige` basis of a type with no IGE chart. */
  readonly chartBasis: HoverBasis;
  readonly marginKg: number | null;
  readonly governingLimit: 'chart' | 'mtow' | null;
  readonly source: DataSource | null;
  readonly verdict: HoverVerdict;
  /** False above the type's `maxSubstantiatedDensityAltFt`. `verdict` compares only the weight with the limit. */
  readonly isSubstantiated: boolean;
}

function selectVerdict(status: ChartStatus, marginKg: number | null): HoverVerdict {
  if (marginKg !== null) return marginKg >= 0 ? 'pass' : 'fail';
  return status === 'outsideChart' ? 'fail' : 'unknown';
}

function selectGoverningLimit(limitKg: number | null, mtowKg: number): HoverAssessment['governingLimit'] {
  if (limitKg === null) return null;
  return limitKg === mtowKg ? 'mtow' : 'chart';
}

function isHoverSubstantiated(model: HoverModel, { pressureAltFt, tempC }: HoverQuery): boolean {
  const maxDensityAltFt = model.maxSubstantiatedDensityAltFt;
  return maxDensityAltFt === null || computeDensityAltFt(pressureAltFt, tempC) <= maxDensityAltFt;
}

export function assessHover(model: HoverModel, query: HoverQuery): HoverAssessment {
  const chartBasis = selectChartBasis(model, query.basis);
  const chart = model.hoverCharts[chartBasis];
  const reading = readHoverChart(chart, query, model.mtowKg);
  // Most charts end at MTOW and do not show the reserve above it, so the penalty applies to the capped limit.
  const limitKg = reading.limitKg === null ? null : capLimitKg(reading.limitKg, model.mtowKg) - (query.penaltyKg ?? 0);
  const marginKg = limitKg === null ? null : roundLimitDown(limitKg - query.weightKg);
  return {
    basis: query.basis,
    chartBasis,
    status: reading.status,
    outsideDirections: reading.outsideDirections,
    limitKg,
    marginKg,
    governingLimit: selectGoverningLimit(limitKg, model.mtowKg),
    source: chart?.source ?? null,
    verdict: selectVerdict(reading.status, marginKg),
    isSubstantiated: isHoverSubstantiated(model, query),
  };
}
