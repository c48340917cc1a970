import { sumBy } from '../collections/sumBy';
import { isSiteRole } from '../route/waypointRole';
import { selectWorseStatus } from './hoverChecks';
import type { MissionPlan, PlanTotals } from './missionPlan';
import type { PlanContext } from './planContext';
import type { HoverCheck, PlanRow } from './planRow';
import { isFlightStep } from './sectors';

/** Null stands for a check that the plan does not reach, because a leg or a search before it cannot be flown. */
function listSiteChecks({ estimate }: PlanRow): readonly (HoverCheck | null)[] {
  return estimate && estimate.governingHover.phase !== 'flyOver' ? estimate.hoverChecks : [null];
}

function summarizeHoverChecks(
  rows: readonly PlanRow[],
): Pick<PlanTotals, 'hoverMarginKg' | 'isHoverMarginAtChartEdge' | 'hoverStatus'> {
  const checks = rows.filter((row) => isSiteRole(row.role)).flatMap(listSiteChecks);
  if (checks.length === 0) return { hoverMarginKg: null, isHoverMarginAtChartEdge: false, hoverStatus: 'noData' };

  const marginsKg = checks.map((check) => check?.assessment?.marginKg ?? null);
  const leastMarginKg = Math.min(...marginsKg.filter((marginKg) => marginKg !== null));
  const hasFigure = leastMarginKg < 0 || !marginsKg.includes(null);
  const leastChecks = checks.filter((check) => check?.assessment?.marginKg === leastMarginKg);
  return {
    hoverMarginKg: hasFigure ? leastMarginKg : null,
    isHoverMarginAtChartEdge: hasFigure && leastChecks.every((check) => check?.assessment?.status === 'chartEdge'),
    hoverStatus: checks.map((check) => check?.status ?? 'noData').reduce(selectWorseStatus),
  };
}

export function computeTotals(
  { rows, legs, steps, sectors, takeOff }: Pick<MissionPlan, 'rows' | 'legs' | 'steps' | 'sectors' | 'takeOff'>,
  context: PlanContext,
): PlanTotals {
  const landing = sectors[sectors.length - 1]?.landing ?? null;
  let [durationMin, flightTimeMin, tripFuelKg] = [0, 0, 0];
  let extraTimeOnSceneMin: number | null = null;

  for (const step of steps) {
    if (step.start === landing) break;
    durationMin += step.durationMin;
    tripFuelKg += step.fuelUsedKg;
    if (isFlightStep(step)) flightTimeMin += step.durationMin;
    if (step.timeOnScene)
      extraTimeOnSceneMin = Math.min(step.timeOnScene.extraTimeMin, extraTimeOnSceneMin ?? Infinity);
  }

  return {
    distanceNm: sumBy(legs, (leg) => leg.distanceNm),
    durationMin: landing && durationMin,
    flightTimeMin: landing && flightTimeMin,
    landingAtMs: landing && landing.timeMs,
    takeOffWeightKg: (sectors[0]?.takeOff ?? takeOff).weightKg,
    tripFuelKg: landing && tripFuelKg,
    landingFuelKg: landing && landing.fuelKg,
    reserveFuelKg: context.reserveFuelKg,
    extraTimeOnSceneMin: landing && extraTimeOnSceneMin,
    ...summarizeHoverChecks(rows),
  };
}
