import type { Aircraft, StandardLoadItem } from '../aircraft/aircraft';
import type { LegAction } from './legAction';
import { createLoadItem } from './loadEdits';
import type { LoadItem, Mission } from './mission';

function listRoleEquipment(aircraft: Aircraft | null): StandardLoadItem[] {
  return aircraft?.standardLoad.filter(({ kind }) => kind === 'cargo') ?? [];
}

function isRoleEquipment(item: LoadItem, aircraft: Aircraft | null): boolean {
  return listRoleEquipment(aircraft).some(
    ({ kind, name, weightKg }) => kind === item.kind && name === item.name && weightKg === item.weightKg,
  );
}

function clearFuelBurn<Action extends LegAction>(action: Action): Action {
  return { ...action, params: { ...action.params, fuelBurnKgPerH: null } };
}

/** An arm is measured from one type's datum and a burn is one type's, so neither is valid for another type. */
function clearTypeFigures(mission: Mission): Mission {
  return {
    ...mission,
    loadItems: mission.loadItems.map((item) => ({ ...item, armM: null })),
    waypoints: mission.waypoints.map((waypoint) => ({ ...waypoint, actions: waypoint.actions.map(clearFuelBurn) })),
  };
}

/** Replaces the role equipment of `previousAircraft`, which is null when it has been deleted, with that of `aircraft`. */
export function changeAircraft(
  mission: Mission,
  previousAircraft: Aircraft | null,
  aircraft: Aircraft,
  createId: () => string,
): Mission {
  if (aircraft.id === mission.aircraftId) return mission;

  const converted = aircraft.typeModelId === previousAircraft?.typeModelId ? mission : clearTypeFigures(mission);
  const keptItems = converted.loadItems.filter(
    (item) => !isRoleEquipment(item, previousAircraft) && !isRoleEquipment(item, aircraft),
  );
  const equipmentItems = listRoleEquipment(aircraft).map((item) =>
    createLoadItem({ ...item, id: createId(), missionId: mission.id }),
  );
  return { ...converted, aircraftId: aircraft.id, loadItems: [...keptItems, ...equipmentItems] };
}
