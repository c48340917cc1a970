import { solveGeodesic } from '../geodesy/geodesic';
import type { Activity } from './activities';
import { computeLegFlight } from './legFlight';
import type { AlternateLeg } from './planStep';
import type { WeatherResolver } from './weatherResolver';

/** A direct diversion on arrival, at the inbound altitude and the cruise speed. Null without an alternate. */
export function computeAlternateLeg(
  { action, location, altFt, trueAirspeedKt }: Activity,
  arrivalTimeMs: number,
  fuelBurnKgPerH: number,
  resolveWeather: WeatherResolver,
): AlternateLeg | null {
  const alternate = action?.kind === 'landing' ? action.params.alternate : null;
  if (!alternate) return null;

  const { distanceNm, courseTrueDeg } = solveGeodesic(location.waypoint, alternate);
  const leg = { from: location.waypoint, to: alternate, distanceNm, courseTrueDeg };
  const result = computeLegFlight(leg, { altFt, trueAirspeedKt, fuelBurnKgPerH }, arrivalTimeMs, resolveWeather);
  const flight = 'isFailure' in result ? null : result;
  return { alternate, distanceNm, courseTrueDeg, trueAirspeedKt, wind: result.wind, flight };
}
