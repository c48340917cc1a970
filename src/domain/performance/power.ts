import type { PerfTableRow, PowerCharts, TypeModel } from '../aircraft/typeModel';
import type { AirConditions } from '../atmosphere/atmosphere';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { createLookupTable, interpolateTable } from './lookupTable';

const SPEED_STEP_KT = 5;
/** Above the speed for least power of any helicopter: from here on, required power rises with speed. */
const MIN_RISING_POWER_SPEED_KT = 100;

export interface WeightConditions extends AirConditions {
  readonly weightKg: number;
}

export interface CruiseConditions extends WeightConditions {
  readonly trueAirspeedKt: number;
}

/** Torque in percent; null outside the chart. */
export interface Power {
  readonly requiredPct: number | null;
  readonly availablePct: number | null;
}

export interface CruisePower extends Power {
  readonly isExceeded: boolean;
}

const UNKNOWN_CRUISE_POWER: CruisePower = { requiredPct: null, availablePct: null, isExceeded: false };

const getHoverPowerTables = memoizeByIdentity((rows: readonly PerfTableRow[]) => ({
  required: createLookupTable(rows, ['altFt', 'tempC', 'weightKg'], (row) => row.requiredPowerPct),
  available: createLookupTable(rows, ['altFt', 'tempC'], (row) => row.maxPowerPct),
}));

/** Power to hover out of ground effect, against the take-off rating. */
export function computeHoverPower(model: TypeModel, { pressureAltFt, tempC, weightKg }: WeightConditions): Power {
  const tables = getHoverPowerTables(model.perfTable);
  const coordinates = [pressureAltFt, tempC, weightKg];
  return {
    requiredPct: interpolateTable(tables.required, coordinates),
    availablePct: interpolateTable(tables.available, coordinates),
  };
}

function readCruisePowerPct(charts: PowerCharts, conditions: WeightConditions, speedKt: number): number | null {
  const { weightKg, pressureAltFt, tempC } = conditions;
  return interpolateTable(charts.cruisePowerPct, [weightKg, pressureAltFt, tempC, speedKt]);
}

/** A curve ends soon after it passes the continuous rating. Its fastest point is a lower bound for higher speeds. */
function findPowerLowerBoundPct(charts: PowerCharts, conditions: CruiseConditions): number | null {
  const firstSpeedKt = Math.floor(conditions.trueAirspeedKt / SPEED_STEP_KT) * SPEED_STEP_KT;
  for (let speedKt = firstSpeedKt; speedKt >= MIN_RISING_POWER_SPEED_KT; speedKt -= SPEED_STEP_KT) {
    const powerPct = readCruisePowerPct(charts, conditions, speedKt);
    if (powerPct !== null) return powerPct;
  }
  return null;
}

/** Power for level flight, against the continuous rating. */
export function assessCruisePower({ powerCharts }: TypeModel, conditions: CruiseConditions): CruisePower {
  if (!powerCharts) return UNKNOWN_CRUISE_POWER;
  const availablePct = interpolateTable(powerCharts.continuousPowerPct, [conditions.pressureAltFt, conditions.tempC]);
  if (availablePct === null) return UNKNOWN_CRUISE_POWER;

  const requiredPct = readCruisePowerPct(powerCharts, conditions, conditions.trueAirspeedKt);
  const minRequiredPct = requiredPct ?? findPowerLowerBoundPct(powerCharts, conditions);
  return { requiredPct, availablePct, isExceeded: minRequiredPct !== null && minRequiredPct > availablePct };
}
