import type { CurveChart, HoverCurve } from '../aircraft/typeModel';
import { computeDensityAltFt, type AirConditions } from '../atmosphere/atmosphere';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import {
  createChartReading,
  HIGHER_THAN_CHART,
  HOTTER_THAN_CHART,
  MIN_PRESSURE_ALT_FT,
  type ChartReading,
} from './chartReading';
import { interpolateAxis } from './lookupTable';

/** Traced curves end up to 2 lb short of the MTOW line that they meet. */
const MTOW_TOLERANCE_KG = 1;

interface DensityCurve {
  readonly tempC: number;
  readonly densityAltsFt: readonly number[];
  readonly readLimitKg: (index: number) => number | undefined;
  readonly minDensityAltFt: number;
  readonly maxLimitKg: number;
  /** Start of the branch above a discontinuity. Both are infinite for a continuous curve. */
  readonly lowerBranchDensityAltFt: number;
  readonly lowerBranchLimitKg: number;
}

function createDensityCurve({ tempC, pressureAltsFt, limitsKg }: HoverCurve): DensityCurve {
  const densityAltsFt = pressureAltsFt.map((pressureAltFt) => computeDensityAltFt(pressureAltFt, tempC));
  const lowerBranchIndex = pressureAltsFt.findIndex((altFt, index) => altFt === pressureAltsFt[index - 1]);
  return {
    tempC,
    densityAltsFt,
    readLimitKg: (index) => limitsKg[index],
    minDensityAltFt: Math.min(...densityAltsFt),
    maxLimitKg: Math.max(...limitsKg),
    lowerBranchDensityAltFt: densityAltsFt[lowerBranchIndex] ?? Infinity,
    lowerBranchLimitKg: limitsKg[lowerBranchIndex] ?? Infinity,
  };
}

const getDensityCurves = memoizeByIdentity((chart: CurveChart) => chart.curves.map(createDensityCurve));

function isBelowCurve(curve: DensityCurve, densityAltFt: number, mtowKg: number): boolean {
  return densityAltFt < curve.minDensityAltFt && curve.maxLimitKg < mtowKg - MTOW_TOLERANCE_KG;
}

function readCurveKg(curve: DensityCurve, densityAltFt: number, mtowKg: number, isLowerBranch: boolean): number | null {
  if (isBelowCurve(curve, densityAltFt, mtowKg)) return curve.maxLimitKg;
  if (densityAltFt < curve.minDensityAltFt) return mtowKg;
  const limitKg = interpolateAxis(curve.densityAltsFt, densityAltFt, curve.readLimitKg);
  return limitKg !== null && isLowerBranch ? Math.min(limitKg, curve.lowerBranchLimitKg) : limitKg;
}

/** Interpolates between temperature curves at equal density altitude, where their knees and discontinuities align. */
export function readCurveChart(chart: CurveChart, air: AirConditions, mtowKg: number): ChartReading {
  const curves = getDensityCurves(chart);
  const hotterIndex = curves.findIndex((curve) => curve.tempC >= air.tempC);
  const hotter = curves[hotterIndex];
  if (!hotter) return HOTTER_THAN_CHART;
  const colder = hotter.tempC === air.tempC ? hotter : (curves[hotterIndex - 1] ?? hotter);

  const tempC = Math.max(air.tempC, colder.tempC);
  const densityAltFt = computeDensityAltFt(Math.max(air.pressureAltFt, MIN_PRESSURE_ALT_FT), tempC);
  // Traced discontinuities lie up to 22 ft from the nominal one. The lowest selects the branch of both curves.
  const isLowerBranch =
    chart.discontinuityDensityAltFt !== null &&
    densityAltFt >=
      Math.min(chart.discontinuityDensityAltFt, colder.lowerBranchDensityAltFt, hotter.lowerBranchDensityAltFt);

  const colderKg = readCurveKg(colder, densityAltFt, mtowKg, isLowerBranch);
  const hotterKg = readCurveKg(hotter, densityAltFt, mtowKg, isLowerBranch);
  if (colderKg === null || hotterKg === null) return HIGHER_THAN_CHART;

  const fraction = colder === hotter ? 0 : (tempC - colder.tempC) / (hotter.tempC - colder.tempC);
  const isLower =
    air.pressureAltFt < MIN_PRESSURE_ALT_FT ||
    isBelowCurve(colder, densityAltFt, mtowKg) ||
    isBelowCurve(hotter, densityAltFt, mtowKg);
  return createChartReading(colderKg + (hotterKg - colderKg) * fraction, isLower, air.tempC < tempC);
}
