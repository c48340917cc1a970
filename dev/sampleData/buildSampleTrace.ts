import type { Aircraft } from '../../src/domain/aircraft/aircraft';
import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import { computeDestination } from '../../src/domain/geodesy/geodesic';
import type { Mission } from '../../src/domain/mission/mission';
import { computeMissionPlan } from '../../src/domain/plan/computeMissionPlan';
import type { PlanLeg } from '../../src/domain/plan/planStep';
import { summarizeTrace } from '../../src/domain/traces/summarizeTrace';
import type { Trace, TracePoint } from '../../src/domain/traces/trace';
import { MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';

const SAMPLE_INTERVAL_MS = 2000;

export interface SampleTrace {
  readonly trace: Trace;
  readonly points: readonly TracePoint[];
}

function sampleLeg({ from, courseTrueDeg, distanceNm, altFt, flight }: PlanLeg): TracePoint[] {
  if (!flight) return [];
  const pointCount = Math.floor((flight.durationMin * MS_PER_MINUTE) / SAMPLE_INTERVAL_MS);
  return Array.from({ length: pointCount }, (_, pointIndex) => ({
    ...computeDestination(from, courseTrueDeg, (distanceNm * pointIndex) / pointCount),
    t: flight.startTimeMs + pointIndex * SAMPLE_INTERVAL_MS,
    altFt,
    gsKt: flight.groundSpeedKt,
    isAfterGap: false,
  }));
}

/** Returns the trace of a single-sector mission flown exactly as planned. */
export function buildSampleTrace(mission: Mission, aircraft: Aircraft): SampleTrace {
  const typeModel = getTypeModel(aircraft.typeModelId);
  const { legs, rows, totals } = computeMissionPlan({ mission, aircraft, typeModel, weather: null, terrain: null });
  const takeOffAtMs = Date.parse(mission.departureAt);
  const landingAtMs = totals.landingAtMs ?? takeOffAtMs;

  function applyClimbAndDescent(point: TracePoint): TracePoint {
    const climbFt = ((point.t - takeOffAtMs) / MS_PER_MINUTE) * aircraft.climbRateFtPerMin;
    const descentFt = ((landingAtMs - point.t) / MS_PER_MINUTE) * aircraft.descentRateFtPerMin;
    const maxAltFt = Math.min((rows[0]?.altFt ?? 0) + climbFt, (rows.at(-1)?.altFt ?? 0) + descentFt);
    return { ...point, altFt: point.altFt === null ? null : Math.min(point.altFt, maxAltFt) };
  }

  const points = legs.flatMap(sampleLeg).map(applyClimbAndDescent);
  const trace = {
    ...summarizeTrace(points),
    id: `${mission.id}-trace`,
    userId: mission.userId,
    missionId: mission.id,
    missionName: mission.name,
    startedAt: mission.departureAt,
    endedAt: new Date(landingAtMs).toISOString(),
  };
  return { trace, points };
}
