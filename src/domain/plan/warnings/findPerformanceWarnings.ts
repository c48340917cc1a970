import type { AircraftModel } from '../../aircraft/mergeOperatorData';
import { computeDensityAltFt } from '../../atmosphere/atmosphere';
import type { HoverAssessment } from '../../performance/assessHover';
import type { CruiseCheck, HoverCheck, HoverWorstCase, PlanRow } from '../planRow';
import type { WarningCause } from '../warningCause';
import { mergeFindings, type Finding } from './mergeFindings';

/** Outside the chart there is no margin, which ranks as the greatest deficit. */
function getDeficitKg({ marginKg }: HoverAssessment): number {
  return marginKg === null ? Infinity : -marginKg;
}

function createWorstCaseFinding(check: HoverCheck, worstCase: HoverWorstCase, waypointIds: readonly string[]): Finding {
  const exceedsPlannedLimit = worstCase.weightKg > (check.assessment?.limitKg ?? Infinity);
  const reason = check.air?.tempSource === 'standard' && !exceedsPlannedLimit ? 'temperature' : 'weight';
  const magnitude = getDeficitKg(worstCase.assessment);
  return { cause: { kind: 'hoverWorstCase', waypointIds, reason, check, worstCase }, key: reason, magnitude };
}

function findHoverFinding(check: HoverCheck, waypointId: string): Finding | null {
  const { phase, status, air, assessment, worstCase, state } = check;
  if (phase === 'flyOver' || status === 'passed') return null;

  const waypointIds = [waypointId];
  if (!air || !assessment)
    return { cause: { kind: 'noHoverData', waypointIds, missing: 'elevation' }, key: 'elevation' };
  if (status === 'noData') {
    const missing = assessment.status === 'noChart' ? 'chart' : 'chartCell';
    return { cause: { kind: 'noHoverData', waypointIds, missing }, key: missing };
  }
  if (status === 'marginal' && worstCase) {
    return worstCase.assessment.verdict === 'pass' ? null : createWorstCaseFinding(check, worstCase, waypointIds);
  }

  // Where the hover limit is the maximum weight, the overMtow warning has the same cause and figures.
  if (assessment.limitKg !== null && assessment.limitKg >= state.balance.maxWeightKg) return null;
  return {
    cause: { kind: 'hoverLimit', waypointIds, check, air, assessment },
    key: waypointId,
    magnitude: getDeficitKg(assessment),
  };
}

function findSubstantiationFinding({ air, assessment, worstCase }: HoverCheck, waypointId: string): Finding | null {
  if (!air || !assessment || !worstCase || worstCase.assessment.isSubstantiated) return null;

  const isWorstCaseOnly = assessment.isSubstantiated;
  const densityAltFt = computeDensityAltFt(air.pressureAltFt, isWorstCaseOnly ? worstCase.tempC : air.tempC);
  return {
    cause: { kind: 'hoverNotSubstantiated', waypointIds: [waypointId], densityAltFt, isWorstCaseOnly },
    key: String(isWorstCaseOnly),
    magnitude: densityAltFt,
  };
}

function appendCruiseFindings(findings: Finding[], check: CruiseCheck, waypointId: string, model: AircraftModel): void {
  const { air, power, vne, trueAirspeedKt } = check;
  if (power.isExceeded) {
    const magnitude = (power.requiredPct ?? Infinity) - (power.availablePct ?? 0);
    findings.push({ cause: { kind: 'powerExceeded', waypointIds: [waypointId], check }, magnitude });
  }
  if (vne?.isExceeded) {
    const magnitude = vne.calibratedAirspeedKt - vne.vneKt;
    findings.push({ cause: { kind: 'vneExceeded', waypointIds: [waypointId], trueAirspeedKt, vne }, magnitude });
  }
  if (model.vneChart && !vne) {
    findings.push({ cause: { kind: 'outsideVneChart', waypointIds: [waypointId], air }, magnitude: air.pressureAltFt });
  }
}

export function findPerformanceWarnings(rows: readonly PlanRow[], model: AircraftModel): WarningCause[] {
  const findings: Finding[] = [];
  for (const { waypoint, estimate } of rows) {
    if (!estimate) break;
    for (const check of estimate.hoverChecks) {
      const checkFindings = [findHoverFinding(check, waypoint.id), findSubstantiationFinding(check, waypoint.id)];
      findings.push(...checkFindings.filter((finding) => finding !== null));
    }
    for (const check of estimate.cruiseChecks) appendCruiseFindings(findings, check, waypoint.id, model);
  }
  return mergeFindings(findings);
}
