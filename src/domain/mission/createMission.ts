import type { Aircraft, StandardLoadItem } from '../aircraft/aircraft';
import { mergeOperatorData, type AircraftModel } from '../aircraft/mergeOperatorData';
import type { TypeModel } from '../aircraft/typeModel';
import { STANDARD_CREW_WEIGHT_KG } from '../loading/standardWeights';
import { sumWeightKg } from '../loading/stations';
import { clampNumber } from '../math/clampNumber';
import { createLoadItem } from './loadEdits';
import { NO_MANUAL_WEATHER, type Mission } from './mission';

export interface CreateMissionInput extends Pick<
  Mission,
  'userId' | 'name' | 'departureAt' | 'updatedAt' | 'settings'
> {
  readonly aircraft: Aircraft;
  readonly typeModel: TypeModel;
  /** Translated name of the pilot that is added when the aircraft has no usual crew. */
  readonly defaultPilotName: string;
  readonly createId: () => string;
}

function listInitialLoad(
  { standardLoad }: Aircraft,
  model: AircraftModel,
  pilotName: string,
): readonly StandardLoadItem[] {
  if (standardLoad.some(({ kind }) => kind === 'crew')) return standardLoad;

  const seat = model.stations.find(({ kind }) => kind === 'crew')?.id ?? null;
  return [
    { kind: 'crew', name: pilotName, weightKg: STANDARD_CREW_WEIGHT_KG, seat, armM: null, lateralArmM: null },
    ...standardLoad,
  ];
}

/** Returns a draft with no route, the aircraft's usual load, and the most fuel that capacity and MTOW allow. */
export function createMission(input: CreateMissionInput): Mission {
  const { userId, name, departureAt, updatedAt, settings, aircraft, typeModel, defaultPilotName, createId } = input;
  const missionId = createId();
  const model = mergeOperatorData(aircraft, typeModel);
  const items = listInitialLoad(aircraft, model, defaultPilotName).map((item) =>
    createLoadItem({ ...item, id: createId(), missionId }),
  );
  const zeroFuelWeightKg = aircraft.emptyWeightKg + sumWeightKg(items);
  const fuelKg = clampNumber(Math.floor(model.mtowKg - zeroFuelWeightKg), 0, aircraft.maxFuelKg);

  return {
    id: missionId,
    userId,
    name,
    aircraftId: aircraft.id,
    departureAt,
    status: 'draft',
    syncState: 'local',
    updatedAt,
    waypoints: [],
    loadItems: [...items, createLoadItem({ id: createId(), missionId, kind: 'fuel', name: '', weightKg: fuelKg })],
    settings,
    manualWeather: NO_MANUAL_WEATHER,
    appliedWeatherSetId: null,
    acknowledgement: null,
    aircraftSnapshot: null,
  };
}
