import type { HoverAction, LandingAction } from '../mission/legAction';
import { assessHover, type HoverAssessment } from '../performance/assessHover';
import { selectHoverBasis } from '../performance/hoverLimit';
import { getMarginBasis } from '../route/waypointRole';
import type { PlanContext } from './planContext';
import type { CheckStatus, HoverCheck, HoverWorstCase } from './planRow';
import type { PlanState } from './planStep';
import { getHoverAltFt, getWaypointAltFt, type ResolvedWaypoint } from './routeAltitudes';
import { computeWorstCaseTempC } from './worstCase';

const STATUS_RANKS: Record<CheckStatus, number> = { passed: 0, noData: 1, marginal: 2, failed: 3 };

/** A take-off, hover, landing or fly-over to check. */
export interface HoverEvent {
  readonly waypointIndex: number;
  readonly phase: HoverCheck['phase'];
  readonly action: HoverAction | LandingAction | null;
  readonly state: PlanState;
}

export function selectWorseStatus(first: CheckStatus, second: CheckStatus): CheckStatus {
  return STATUS_RANKS[second] > STATUS_RANKS[first] ? second : first;
}

/** Compares by status, then by margin. A check without a margin is worse than one with. */
export function selectWorseHoverCheck(first: HoverCheck, second: HoverCheck): HoverCheck {
  if (first.status !== second.status)
    return selectWorseStatus(first.status, second.status) === first.status ? first : second;
  return (second.assessment?.marginKg ?? -Infinity) < (first.assessment?.marginKg ?? -Infinity) ? second : first;
}

export function getHoverStatus(assessment: HoverAssessment, worstCase: HoverAssessment | null): CheckStatus {
  if (assessment.verdict === 'fail') return 'failed';
  if (assessment.verdict === 'unknown') return 'noData';
  return worstCase && (worstCase.verdict !== 'pass' || !worstCase.isSubstantiated) ? 'marginal' : 'passed';
}

export function computeHoverCheck(
  event: HoverEvent,
  location: ResolvedWaypoint,
  { model, resolveWeather }: PlanContext,
): HoverCheck {
  const { phase, action, state } = event;
  const { waypoint } = location;
  const basis = phase === 'flyOver' ? 'oge' : getMarginBasis(waypoint, action);
  const altFt = action?.kind === 'hover' ? getHoverAltFt(location, action) : getWaypointAltFt(location);
  const { wind, air } = resolveWeather(waypoint, altFt, state.timeMs, waypoint);
  if (!air) return { phase, action, basis, state, wind, air, assessment: null, worstCase: null, status: 'noData' };

  const query = {
    basis: selectHoverBasis(basis, {
      isAirport: waypoint.kind === 'airport',
      phase: phase === 'landing' ? 'landing' : 'takeoff',
    }),
    pressureAltFt: air.pressureAltFt,
    tempC: air.tempC,
    weightKg: state.weightKg,
    penaltyKg: state.load.configuration?.hoverWeightPenaltyKg ?? 0,
  };
  const assessment = assessHover(model, query);

  let worstCase: HoverWorstCase | null = null;
  if (phase !== 'flyOver') {
    const weightKg = state.worstCaseWeightKg;
    const tempC = computeWorstCaseTempC(air);
    worstCase = { weightKg, tempC, assessment: assessHover(model, { ...query, weightKg, tempC }) };
  }
  return {
    phase,
    action,
    basis,
    state,
    wind,
    air,
    assessment,
    worstCase,
    status: getHoverStatus(assessment, worstCase?.assessment ?? null),
  };
}
