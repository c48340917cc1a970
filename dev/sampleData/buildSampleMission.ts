import type { Aircraft } from '../../src/domain/aircraft/aircraft';
import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import {
  createHoverAction,
  createLandingAction,
  createSarPatternAction,
  saveAction,
} from '../../src/domain/mission/actionEdits';
import { createMission } from '../../src/domain/mission/createMission';
import { createLoadItem, saveLoadItem, setStartFuelKg } from '../../src/domain/mission/loadEdits';
import { listLoadActions } from '../../src/domain/mission/loadSchedule';
import { DEFAULT_PLANNING_SETTINGS, type Mission, type RoutePoint } from '../../src/domain/mission/mission';
import { markMissionFlown, markMissionPlanned } from '../../src/domain/mission/missionStatus';
import { insertWaypoint } from '../../src/domain/mission/waypointEdits';
import { MS_PER_HOUR } from '../../src/domain/units/conversionFactors';

const ACTION_FACTORIES = { hover: createHoverAction, landing: createLandingAction, search: createSarPatternAction };

export interface SamplePoint extends RoutePoint {
  readonly action?: keyof typeof ACTION_FACTORIES;
}

interface SamplePassenger {
  readonly name: string;
  readonly weightKg: number;
  readonly seat: string;
  /** What the passenger does at the mission's first hover or landing action. By default they fly the whole mission. */
  readonly transfer?: 'boards' | 'leaves';
}

export interface SampleMission {
  readonly name: string;
  readonly createAircraft: (userId: string) => Aircraft;
  readonly status: 'draft' | 'planned' | 'flown';
  /** Negative for a departure in the past. */
  readonly leadTimeH: number;
  /** Of every leg. By default each leg is flown at its safe altitude. */
  readonly cruiseAltFt?: number;
  readonly fuelKg: number;
  readonly tempC: number;
  readonly points: readonly SamplePoint[];
  readonly passengers: readonly SamplePassenger[];
}

export interface SampleContext {
  readonly userId: string;
  readonly nowMs: number;
  readonly createId: () => string;
}

export function definePosition(name: string, lat: number, lon: number, action?: SamplePoint['action']): SamplePoint {
  return { name, lat, lon, action, kind: 'position', navRef: null, description: null, elevationFt: null };
}

function applyStatus(draft: Mission, status: SampleMission['status'], aircraft: Aircraft): Mission {
  if (status === 'draft') return draft;
  const planned = markMissionPlanned(draft, [], draft.updatedAt);
  return status === 'planned' ? planned : markMissionFlown(planned, aircraft, draft.updatedAt);
}

export function buildSampleMission(sample: SampleMission, { userId, nowMs, createId }: SampleContext): Mission {
  const aircraft = sample.createAircraft(userId);
  let mission = createMission({
    userId,
    name: sample.name,
    departureAt: new Date((Math.ceil(nowMs / MS_PER_HOUR) + sample.leadTimeH) * MS_PER_HOUR).toISOString(),
    updatedAt: new Date(nowMs).toISOString(),
    settings: DEFAULT_PLANNING_SETTINGS,
    aircraft,
    typeModel: getTypeModel(aircraft.typeModelId),
    defaultPilotName: 'Pilot',
    createId,
  });
  for (const point of sample.points) {
    const waypointId = createId();
    mission = insertWaypoint(mission, waypointId, point);
    if (point.action) mission = saveAction(mission, ACTION_FACTORIES[point.action](createId(), waypointId));
  }
  const transferActionId = listLoadActions(mission.waypoints)[0]?.id ?? null;
  for (const { transfer, ...passenger } of sample.passengers) {
    const onActionId = transfer === 'boards' ? transferActionId : null;
    const offActionId = transfer === 'leaves' ? transferActionId : null;
    mission = saveLoadItem(
      mission,
      createLoadItem({
        ...passenger,
        id: createId(),
        missionId: mission.id,
        kind: 'passenger',
        onActionId,
        offActionId,
      }),
    );
  }
  const draft = {
    ...setStartFuelKg(mission, sample.fuelKg),
    waypoints: mission.waypoints.map((waypoint) => ({ ...waypoint, cruiseAltFt: sample.cruiseAltFt ?? null })),
    manualWeather: { wind: null, tempC: sample.tempC, qnhHpa: null },
  };
  return applyStatus(draft, sample.status, aircraft);
}
