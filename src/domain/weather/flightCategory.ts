import { METRES_PER_KM, METRES_PER_STATUTE_MILE } from '../units/conversionFactors';
import type { ReportedConditions } from './aeroReport';

/** The FAA's categories, from best to worst. */
export const FLIGHT_CATEGORIES = ['vfr', 'mvfr', 'ifr', 'lifr'] as const;

export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

export function convertStatuteMilesToKm(statuteMiles: number): number {
  return (statuteMiles * METRES_PER_STATUTE_MILE) / METRES_PER_KM;
}

/** MVFR includes its limit; the others lie below theirs. */
export const VISIBILITY_LIMITS_KM = {
  mvfr: convertStatuteMilesToKm(5),
  ifr: convertStatuteMilesToKm(3),
  lifr: convertStatuteMilesToKm(1),
};
const CEILING_LIMITS_FT = { mvfr: 3000, ifr: 1000, lifr: 500 };

function classifyValue(value: number, limits: typeof CEILING_LIMITS_FT): FlightCategory {
  if (value < limits.lifr) return 'lifr';
  if (value < limits.ifr) return 'ifr';
  return value <= limits.mvfr ? 'mvfr' : 'vfr';
}

/** An unknown (null) category leaves the result unknown, unless another one already rules out visual flight. */
export function selectWorstCategory(categories: readonly (FlightCategory | null)[]): FlightCategory | null {
  const worst = FLIGHT_CATEGORIES.findLast((category) => categories.includes(category)) ?? null;
  return categories.includes(null) && (worst === 'vfr' || worst === 'mvfr') ? null : worst;
}

export function computeFlightCategory({ visibility, ceilingFt }: ReportedConditions): FlightCategory | null {
  const heightFt = ceilingFt === 'none' ? Infinity : ceilingFt;
  return selectWorstCategory([
    visibility && classifyValue(visibility.visKm, VISIBILITY_LIMITS_KM),
    heightFt === null ? null : classifyValue(heightFt, CEILING_LIMITS_FT),
  ]);
}
