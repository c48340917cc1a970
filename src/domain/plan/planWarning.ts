import type { WarningCause } from './warningCause';

export type WarningSeverity = 'error' | 'warning' | 'caution';

/** Where the cause is fixed: a tab of the mission editor, the aircraft profile or the data packs. */
export type WarningTarget = 'route' | 'loading' | 'weather' | 'performance' | 'aircraft' | 'packs';

interface WarningRule {
  readonly severity: WarningSeverity;
  readonly target: WarningTarget;
}

/** `id` stays the same while the kind and the first waypoint do. */
export type PlanWarning = WarningCause & WarningRule & { readonly id: string };

/** In order of presentation. */
const WARNING_RULES: Record<WarningCause['kind'], WarningRule> = {
  tooFewWaypoints: { severity: 'error', target: 'route' },
  legNotFlyable: { severity: 'error', target: 'route' },
  fuelExhausted: { severity: 'error', target: 'loading' },
  fuelBelowReserve: { severity: 'error', target: 'loading' },
  fuelAboveCapacity: { severity: 'error', target: 'loading' },
  overMtow: { severity: 'warning', target: 'loading' },
  hoverLimit: { severity: 'warning', target: 'performance' },
  outsideEnvelope: { severity: 'warning', target: 'loading' },
  belowSafeAltitude: { severity: 'warning', target: 'route' },
  stationOverload: { severity: 'warning', target: 'loading' },
  sharedSeat: { severity: 'warning', target: 'loading' },
  powerExceeded: { severity: 'warning', target: 'route' },
  vneExceeded: { severity: 'warning', target: 'route' },
  outsideVneChart: { severity: 'warning', target: 'route' },
  belowMinimumFuel: { severity: 'warning', target: 'loading' },
  hoverWorstCase: { severity: 'warning', target: 'performance' },
  hoverNotSubstantiated: { severity: 'warning', target: 'performance' },
  timeConstraintMissed: { severity: 'warning', target: 'route' },
  noCrew: { severity: 'warning', target: 'loading' },
  noHoverData: { severity: 'warning', target: 'performance' },
  noCgData: { severity: 'warning', target: 'aircraft' },
  noItemArm: { severity: 'warning', target: 'loading' },
  sigmet: { severity: 'caution', target: 'weather' },
  restrictedAirspace: { severity: 'caution', target: 'route' },
  noTerrainData: { severity: 'caution', target: 'packs' },
  visualTerrainSeparation: { severity: 'caution', target: 'route' },
  sigmetsUnknown: { severity: 'caution', target: 'weather' },
  staleWeather: { severity: 'caution', target: 'weather' },
  noWeather: { severity: 'caution', target: 'weather' },
  outsideForecast: { severity: 'caution', target: 'weather' },
  navdbNotCurrent: { severity: 'caution', target: 'packs' },
};

const KIND_ORDER = Object.keys(WARNING_RULES);

function getTarget(cause: WarningCause): WarningTarget {
  // The fuel of an uplift is entered in its landing action.
  if ('refuelAction' in cause && cause.refuelAction !== null) return 'route';
  if (cause.kind === 'noHoverData' && cause.missing === 'chart') return 'aircraft';
  return WARNING_RULES[cause.kind].target;
}

/** Gives each cause its id, severity and target, and sorts the result. */
export function createPlanWarnings(causes: readonly WarningCause[]): PlanWarning[] {
  const countsByKey = new Map<string, number>();
  const warnings = causes.map((cause): PlanWarning => {
    const key = `${cause.kind}:${cause.waypointIds[0] ?? 'mission'}`;
    const ordinal = countsByKey.get(key) ?? 0;
    countsByKey.set(key, ordinal + 1);
    return {
      ...cause,
      id: `${key}:${ordinal}`,
      severity: WARNING_RULES[cause.kind].severity,
      target: getTarget(cause),
    };
  });
  return warnings.sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind));
}
