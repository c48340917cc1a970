import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import { mergeOperatorData } from '../../../domain/aircraft/mergeOperatorData';
import { getTypeModel } from '../../../domain/aircraft/typeModels';
import { getStartFuelKg } from '../../../domain/mission/loadEdits';
import type { Mission, Waypoint } from '../../../domain/mission/mission';
import type { Trace } from '../../../domain/traces/trace';
import type { UserPoint } from '../../../domain/userPoints/userPoint';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import type { RecordSection } from './listDifferences';

/** The records that a mission's ids refer to; null when absent from this device. */
interface MissionReferences {
  readonly aircraft: Aircraft | null;
  readonly weatherSet: WeatherSet | null;
}

function createMainSection(summaryFieldNames: readonly string[], fields: RecordSection['fields']): RecordSection {
  return { key: 'record', title: null, summaryFieldNames, fields };
}

function listWaypointSections(waypoint: Waypoint, { formatPosition }: Formatters): RecordSection[] {
  const actionSections = waypoint.actions.map(({ id, kind, durationMin, params }) => ({
    key: id,
    title: i18n.t('conflicts.actionAt', {
      ns: 'sync',
      action: i18n.t(`values.${kind}`, { ns: 'sync' }),
      waypoint: waypoint.name,
    }),
    summaryFieldNames: [kind === 'configChange' ? 'name' : 'durationMin'],
    fields: { durationMin, ...params, ...('pattern' in params ? params.pattern : {}) },
  }));
  const fields = { position: formatPosition(waypoint), ...waypoint, ...waypoint.constraint };
  return [{ key: waypoint.id, title: waypoint.name, summaryFieldNames: ['position'], fields }, ...actionSections];
}

function listLoadSections({ loadItems, waypoints }: Mission, aircraft: Aircraft | null): RecordSection[] {
  const stations = aircraft ? mergeOperatorData(aircraft, getTypeModel(aircraft.typeModelId)).stations : null;
  const findActionSite = (actionId: string | null): string | undefined =>
    waypoints.find(({ actions }) => actions.some(({ id }) => id === actionId))?.name;

  return loadItems
    .filter(({ kind }) => kind !== 'fuel')
    .map((item) => ({
      key: item.id,
      title: item.name,
      summaryFieldNames: ['weightKg'],
      fields: {
        ...item,
        seat: stations?.find(({ id }) => id === item.seat)?.name,
        onActionId: findActionSite(item.onActionId),
        offActionId: findActionSite(item.offActionId),
      },
    }));
}

export function listMissionSections(
  mission: Mission,
  { aircraft, weatherSet }: MissionReferences,
  formatters: Formatters,
): RecordSection[] {
  const mainSection = createMainSection(['status', 'departureAt', 'aircraftId', 'route'], {
    name: mission.name,
    status: mission.status,
    departureAt: mission.departureAt,
    aircraftId: aircraft?.registration ?? i18n.t('values.unknown', { ns: 'sync' }),
    route: mission.waypoints.map(({ name }) => name).join(' → '),
    fuelKg: getStartFuelKg(mission),
    appliedWeatherSetId:
      weatherSet && `${weatherSet.providerName} · ${formatters.formatDateTime(weatherSet.fetchedAt)}`,
    acknowledgedAt: mission.acknowledgement?.acknowledgedAt,
    ...mission.settings,
    ...mission.manualWeather,
  });
  return [
    mainSection,
    ...mission.waypoints.flatMap((waypoint) => listWaypointSections(waypoint, formatters)),
    ...listLoadSections(mission, aircraft),
  ];
}

export function listAircraftSections(aircraft: Aircraft): RecordSection[] {
  const stationSections = (aircraft.operatorData.stations ?? []).map((station) => ({
    key: `station.${station.id}`,
    title: station.name,
    summaryFieldNames: ['armM'],
    fields: { ...station },
  }));
  const fields = {
    ...aircraft,
    ...aircraft.icao,
    ...aircraft.operatorData,
    typeModelId: getTypeModel(aircraft.typeModelId).name,
  };
  return [createMainSection(['typeModelId', 'emptyWeightKg', 'emptyArmM'], fields), ...stationSections];
}

export function listUserPointSections(userPoint: UserPoint, { formatPosition }: Formatters): RecordSection[] {
  return [createMainSection(['position', 'notes'], { ...userPoint, position: formatPosition(userPoint) })];
}

export function listTraceSections(trace: Trace): RecordSection[] {
  return [createMainSection(['startedAt', 'distanceNm'], { ...trace })];
}
