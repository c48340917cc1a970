import type { AircraftModel } from '../aircraft/mergeOperatorData';
import type { PlanInput } from './missionPlan';
import type { ResolvedWaypoint } from './routeAltitudes';
import type { Schedule } from './schedule';
import type { WeatherResolver } from './weatherResolver';

/** The inputs, and the results that depend on neither fuel nor load. */
export interface PlanContext extends Pick<PlanInput, 'mission' | 'aircraft'> {
  readonly model: AircraftModel;
  readonly route: readonly ResolvedWaypoint[];
  readonly schedule: Schedule;
  readonly reserveFuelKg: number;
  readonly resolveWeather: WeatherResolver;
}
