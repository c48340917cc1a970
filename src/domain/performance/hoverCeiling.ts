import { LAPSE_RATE_C_PER_FT } from '../atmosphere/atmosphere';
import { clampNumber } from '../math/clampNumber';
import { assessHover, type HoverAssessment, type HoverQuery } from './assessHover';
import { MIN_PRESSURE_ALT_FT } from './chartReading';
import type { HoverModel } from './hoverLimit';

const SCAN_STEP_FT = 1000;
const RESOLUTION_FT = 10;
const MAX_PRESSURE_ALT_FT = 30_000;

/**
 * - `chartEdge`: the chart ends at `pressureAltFt`, so the ceiling is at least that.
 * - `cannotHover`: the weight exceeds the charted limit at every altitude.
 */
export type HoverCeiling =
  | { readonly status: 'charted' | 'chartEdge'; readonly pressureAltFt: number }
  | { readonly status: 'cannotHover' | 'noData'; readonly pressureAltFt: null };

type AssessAltitude = (pressureAltFt: number) => HoverAssessment;

/** Bisects the scan step above `passingAltFt`. */
function refineCeiling(assessAltitude: AssessAltitude, passingAltFt: number): HoverCeiling {
  let lowerAltFt = passingAltFt;
  let upperAltFt = passingAltFt + SCAN_STEP_FT;
  while (upperAltFt - lowerAltFt > RESOLUTION_FT) {
    const middleAltFt = Math.round((lowerAltFt + upperAltFt) / 2 / RESOLUTION_FT) * RESOLUTION_FT;
    if (assessAltitude(middleAltFt).verdict === 'pass') lowerAltFt = middleAltFt;
    else upperAltFt = middleAltFt;
  }
  const status = assessAltitude(upperAltFt).status === 'charted' ? 'charted' : 'chartEdge';
  return { status, pressureAltFt: lowerAltFt };
}

/** Finds the highest pressure altitude at which the weight is within the limit, at the standard lapse rate. */
export function computeHoverCeiling(model: HoverModel, query: HoverQuery): HoverCeiling {
  const { basis, weightKg, penaltyKg } = query;
  const assessAltitude: AssessAltitude = (pressureAltFt) => {
    const tempC = query.tempC - LAPSE_RATE_C_PER_FT * (pressureAltFt - query.pressureAltFt);
    return assessHover(model, { basis, pressureAltFt, tempC, weightKg, penaltyKg });
  };

  const startAltFt = clampNumber(query.pressureAltFt, MIN_PRESSURE_ALT_FT, MAX_PRESSURE_ALT_FT);
  let altFt = Math.floor(startAltFt / RESOLUTION_FT) * RESOLUTION_FT;
  let assessment = assessAltitude(altFt);
  while (assessment.verdict !== 'pass' && altFt > MIN_PRESSURE_ALT_FT) {
    altFt -= SCAN_STEP_FT;
    assessment = assessAltitude(altFt);
  }
  if (assessment.verdict !== 'pass') {
    return { status: assessAltitude(0).limitKg === null ? 'noData' : 'cannotHover', pressureAltFt: null };
  }
  while (altFt < MAX_PRESSURE_ALT_FT && assessAltitude(altFt + SCAN_STEP_FT).verdict === 'pass') altFt += SCAN_STEP_FT;
  return refineCeiling(assessAltitude, altFt);
}
