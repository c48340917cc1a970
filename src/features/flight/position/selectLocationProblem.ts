import type { PositionState } from './positionStore';

const LOCATION_PROBLEMS = ['permissionDenied', 'locationOff', 'inaccurate'] as const;

/** Returns the reason that the tablet GPS is unusable when the user can correct it in the system settings. */
export function selectLocationProblem({ linkStatuses }: PositionState): (typeof LOCATION_PROBLEMS)[number] | null {
  return LOCATION_PROBLEMS.find((problem) => problem === linkStatuses.tablet) ?? null;
}
