import { HOVER_BASES, type HoverBasis, type HoverChart, type TypeModelData } from '../aircraft/typeModel';
import type { AirConditions } from '../atmosphere/atmosphere';
import { roundLimitDown } from '../loading/weightRounding';
import type { MarginBasis } from '../mission/legAction';
import { NO_CHART, type ChartReading } from './chartReading';
import { readCeilingChart } from './readCeilingChart';
import { readCurveChart } from './readCurveChart';
import { readGridChart } from './readGridChart';

export type HoverModel = Pick<TypeModelData, 'mtowKg' | 'hoverCharts' | 'maxSubstantiatedDensityAltFt'>;

export interface HoverConditions extends AirConditions {
  readonly basis: HoverBasis;
}

/** A type with no IGE chart uses its OGE chart. */
export function selectChartBasis(model: HoverModel, basis: HoverBasis): HoverBasis {
  return basis === 'ige' && !model.hoverCharts.ige ? 'oge' : basis;
}

export function readHoverChart(chart: HoverChart | undefined, air: AirConditions, mtowKg: number): ChartReading {
  switch (chart?.kind) {
    case 'curves':
      return readCurveChart(chart, air, mtowKg);
    case 'grid':
      return readGridChart(chart, air);
    case 'ceilings':
      return readCeilingChart(chart, air, mtowKg);
    case undefined:
      return NO_CHART;
  }
}

/** MTOW is returned unrounded, because it is not a whole number of kilograms for a type certified in pounds. */
export function capLimitKg(chartLimitKg: number, mtowKg: number): number {
  return roundLimitDown(chartLimitKg - mtowKg) >= 0 ? mtowKg : roundLimitDown(chartLimitKg);
}

/** Returns the charted limit weight, at most MTOW, or null outside the chart. */
export function computeHoverLimitKg(model: HoverModel, conditions: HoverConditions): number | null {
  const chart = model.hoverCharts[selectChartBasis(model, conditions.basis)];
  const { status, limitKg } = readHoverChart(chart, conditions, model.mtowKg);
  return status === 'charted' && limitKg !== null ? capLimitKg(limitKg, model.mtowKg) : null;
}

export function listChartedBases(model: HoverModel): HoverBasis[] {
  return HOVER_BASES.filter((basis) => model.hoverCharts[basis]);
}

export function hasCategoryACharts(model: HoverModel): boolean {
  return model.hoverCharts.categoryAClearArea !== undefined;
}

/** Category A uses the clear-area chart at an airport and the helipad charts elsewhere. */
export function selectHoverBasis(
  marginBasis: MarginBasis,
  { isAirport, phase }: { readonly isAirport: boolean; readonly phase: 'takeoff' | 'landing' },
): HoverBasis {
  if (marginBasis !== 'categoryA') return marginBasis;
  if (isAirport) return 'categoryAClearArea';
  return phase === 'takeoff' ? 'categoryAHelipadTakeoff' : 'categoryAHelipadLanding';
}
