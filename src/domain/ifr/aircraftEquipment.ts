import type { Aircraft } from '../aircraft/aircraft';

/** An aircraft whose equipment has not been entered has no GNSS. */
export function hasGnss({ icao }: Aircraft): boolean {
  return icao.equipment.includes('G');
}
