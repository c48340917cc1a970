import type { LatLon } from '../geodesy/latLon';
import type { SarPattern } from '../mission/legAction';
import { buildDiversionLegs, createGeodesicLeg, type GuidanceLeg, type GuidanceTarget } from './guidanceLeg';
import { type ActiveGuidance, isPastBisector, type LegEvent } from './sequencing';

interface LegProgress {
  readonly legIndex: number;
  readonly hasArrived: boolean;
}

/** A direct-to whose target is not a waypoint of the route, with an optional search there. */
export interface Diversion extends LegProgress {
  readonly from: LatLon;
  readonly target: GuidanceTarget;
  readonly pattern: SarPattern | null;
}

/** Progress along the route. A diversion suspends it. */
export interface Guidance extends LegProgress {
  /** A direct-to along the route: the active leg starts at `from`, and `resumeLegIndex` was active before. */
  readonly direct: { readonly from: LatLon; readonly resumeLegIndex: number } | null;
  readonly diversion: Diversion | null;
}

export const INITIAL_GUIDANCE: Guidance = { legIndex: 0, hasArrived: false, direct: null, diversion: null };

/** Returns null when there is neither a route nor a diversion. */
export function getActiveGuidance(routeLegs: readonly GuidanceLeg[], guidance: Guidance): ActiveGuidance | null {
  const { diversion, direct } = guidance;
  const legs = diversion ? buildDiversionLegs(diversion.from, diversion.target, diversion.pattern) : routeLegs;
  const { legIndex, hasArrived } = diversion ?? guidance;
  const leg = legs[legIndex];
  if (!leg) return null;

  const flownLeg = direct && !diversion ? { ...leg, ...createGeodesicLeg(direct.from, leg.to) } : leg;
  return { leg: flownLeg, nextLeg: legs[legIndex + 1] ?? null, hasArrived };
}

/** The last leg never sequences. */
export function applyLegEvent(guidance: Guidance, active: ActiveGuidance, event: LegEvent): Guidance {
  const { diversion } = guidance;
  const isSequencing = event !== 'arrived' && active.nextLeg !== null;
  const progress = {
    legIndex: (diversion ?? guidance).legIndex + (isSequencing ? 1 : 0),
    hasArrived: event === 'arrived',
  };
  if (diversion) return { ...guidance, diversion: { ...diversion, ...progress } };
  return { ...guidance, ...progress, direct: isSequencing ? null : guidance.direct };
}

/** Guides from `position` to the end of route leg `legIndex`, and then along the rest of the route. */
export function goDirectToLeg(guidance: Guidance, legIndex: number, { lat, lon }: LatLon): Guidance {
  const resumeLegIndex = guidance.direct?.resumeLegIndex ?? guidance.legIndex;
  return { legIndex, hasArrived: false, direct: { from: { lat, lon }, resumeLegIndex }, diversion: null };
}

export function startDiversion(
  guidance: Guidance,
  { lat, lon }: LatLon,
  target: GuidanceTarget,
  pattern: SarPattern | null,
): Guidance {
  return { ...guidance, diversion: { from: { lat, lon }, target, pattern, legIndex: 0, hasArrived: false } };
}

/**
 * Undoes the latest direct-to. When `position` is already past the end of the restored leg, guidance runs from
 * `position` instead, so that resuming never skips a waypoint.
 */
export function resumeRoute(guidance: Guidance, routeLegs: readonly GuidanceLeg[], position: LatLon | null): Guidance {
  const legIndex = guidance.diversion ? guidance.legIndex : (guidance.direct?.resumeLegIndex ?? guidance.legIndex);
  const resumed = { ...INITIAL_GUIDANCE, legIndex, hasArrived: guidance.hasArrived && legIndex === guidance.legIndex };
  const [leg, nextLeg] = routeLegs.slice(legIndex, legIndex + 2);
  const isPastLeg = position && leg?.stopKind === null && nextLeg && isPastBisector(leg, nextLeg, position);
  return isPastLeg ? goDirectToLeg(resumed, legIndex, position) : resumed;
}
