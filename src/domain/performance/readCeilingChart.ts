import type { CeilingChart } from '../aircraft/typeModel';
import { computeIsaTempC, type AirConditions } from '../atmosphere/atmosphere';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import {
  createChartReading,
  HIGHER_THAN_CHART,
  HOTTER_THAN_CHART,
  MIN_PRESSURE_ALT_FT,
  type ChartReading,
} from './chartReading';
import { interpolateAxis } from './lookupTable';

/** The ceiling of one weight against the deviation from ISA. */
interface CeilingCurve {
  readonly weightKg: number;
  readonly isaDeviationsC: readonly number[];
  readonly readCeilingFt: (index: number) => number | undefined;
}

/** Rounded to 0.1 °C, so that floating-point error cannot move a point off the table's last column. */
function computeIsaDeviationC(pressureAltFt: number, tempC: number): number {
  return Math.round((tempC - computeIsaTempC(pressureAltFt)) * 10) / 10;
}

function createCeilingCurve({ weightKg, cells }: CeilingChart['rows'][number]): CeilingCurve {
  const points = cells
    .flatMap(({ reference, tempC, ceilingFt }) => {
      if (ceilingFt === null) return [];
      return { ceilingFt, isaDeviationC: reference === 'isa' ? tempC : computeIsaDeviationC(ceilingFt, tempC) };
    })
    .sort((left, right) => left.isaDeviationC - right.isaDeviationC);
  return {
    weightKg,
    isaDeviationsC: points.map((point) => point.isaDeviationC),
    readCeilingFt: (index) => points[index]?.ceilingFt,
  };
}

const getPreparedChart = memoizeByIdentity(({ rows }: CeilingChart) => ({
  curves: rows.map(createCeilingCurve),
  minTempC: Math.min(
    ...rows.flatMap((row) => row.cells.filter((cell) => cell.reference === 'absolute').map((cell) => cell.tempC)),
  ),
}));

/** Air that is colder, relative to ISA, than a curve's first point has at least that point's ceiling. */
function readCeilingFt(curve: CeilingCurve | undefined, isaDeviationC: number): number | null {
  if (!curve) return null;
  const chartedDeviationC = Math.max(isaDeviationC, curve.isaDeviationsC[0] ?? -Infinity);
  return interpolateAxis(curve.isaDeviationsC, chartedDeviationC, curve.readCeilingFt);
}

/** Finds the weight whose ceiling, at the air's deviation from ISA, is the air's pressure altitude. */
export function readCeilingChart(chart: CeilingChart, air: AirConditions, mtowKg: number): ChartReading {
  const { curves, minTempC } = getPreparedChart(chart);
  const pressureAltFt = Math.max(air.pressureAltFt, MIN_PRESSURE_ALT_FT);
  const isaDeviationC = computeIsaDeviationC(pressureAltFt, Math.max(air.tempC, minTempC));
  const isLower = air.pressureAltFt < pressureAltFt;
  const isColder = air.tempC < minTempC;

  let heavierCeilingFt: number | null = null;
  for (let index = curves.length - 1; index >= 0; index -= 1) {
    const curve = curves[index];
    const ceilingFt = readCeilingFt(curve, isaDeviationC);
    if (curve && ceilingFt !== null && ceilingFt >= pressureAltFt) {
      const heavierCurve = curves[index + 1];
      if (!heavierCurve || heavierCeilingFt === null) {
        const isBelowCurve = pressureAltFt < ceilingFt && curve.weightKg < mtowKg;
        return createChartReading(curve.weightKg, isLower || isBelowCurve, isColder);
      }
      const fraction = (ceilingFt - pressureAltFt) / (ceilingFt - heavierCeilingFt);
      return createChartReading(
        curve.weightKg + (heavierCurve.weightKg - curve.weightKg) * fraction,
        isLower,
        isColder,
      );
    }
    heavierCeilingFt = ceilingFt;
  }
  return heavierCeilingFt === null ? HOTTER_THAN_CHART : HIGHER_THAN_CHART;
}
