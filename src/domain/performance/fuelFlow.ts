import type { TypeModel } from '../aircraft/typeModel';
import { computeCalibratedAirspeedKt } from '../atmosphere/atmosphere';
import { interpolateTable } from './lookupTable';
import { computeHoverPower, type CruiseConditions, type WeightConditions } from './power';

/** Charted flow in a hover out of ground effect, or null. */
export function computeHoverFuelFlowKgPerH(model: TypeModel, conditions: WeightConditions): number | null {
  const { requiredPct } = computeHoverPower(model, conditions);
  if (!model.powerCharts || requiredPct === null) return null;
  const { pressureAltFt, tempC } = conditions;
  return interpolateTable(model.powerCharts.fuelFlowByPowerKgPerH, [pressureAltFt, tempC, requiredPct]);
}

/** Charted flow in level flight, or null. */
export function computeCruiseFuelFlowKgPerH(model: TypeModel, conditions: CruiseConditions): number | null {
  const chart = model.cruiseFuelFlowChart;
  if (!chart) return null;
  const { weightKg, pressureAltFt, tempC, trueAirspeedKt } = conditions;
  const speedKt = chart.airspeed === 'true' ? trueAirspeedKt : computeCalibratedAirspeedKt(trueAirspeedKt, conditions);
  return interpolateTable(chart.flowsKgPerH, [weightKg, pressureAltFt, tempC, speedKt]);
}
