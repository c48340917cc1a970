import type { FormErrors } from '../../../components/forms/FormProvider';
import { i18n } from '../../../config/i18n/i18n';
import type { Station, StationKind } from '../../../domain/aircraft/loadingData';
import { getLoadTiming, getStopSpan, type LoadStop, type StopSpan } from '../../../domain/loading/loadStops';
import { findOccupant, listFreeSeats, type CabinModel } from '../../../domain/loading/seatAssignment';
import { getItemWeightRangeKg } from '../../../domain/loading/standardWeights';
import { findStation, isPerson, isSeat } from '../../../domain/loading/stations';
import type { LoadItem, Mission } from '../../../domain/mission/mission';

export interface LoadItemValues extends StopSpan {
  /** Null for a new item. */
  readonly id: string | null;
  readonly kind: StationKind;
  readonly name: string;
  readonly weightKg: number | null;
  /** Number of equal passengers to add. */
  readonly count: number;
  readonly seat: string | null;
  readonly armM: number | null;
  readonly lateralArmM: number | null;
}

export interface LoadContext {
  readonly mission: Pick<Mission, 'id' | 'loadItems'>;
  readonly model: CabinModel;
  readonly stops: readonly LoadStop[];
}

export function getLoadKind({ kind, isExternal }: LoadItem): StationKind {
  if (kind === 'cargo' && isExternal) return 'hook';
  return kind === 'fuel' ? 'cargo' : kind;
}

/** Baggage and cargo can also be strapped to a passenger seat. */
export function listStationsForKind({ stations }: CabinModel, kind: StationKind): Station[] {
  if (kind === 'hook') return stations.filter((station) => station.kind === 'hook');
  if (isSeat({ kind })) return stations.filter(isSeat);
  const compartments = stations.filter((station) => station.kind === 'baggage' || station.kind === 'cargo');
  return [...compartments, ...stations.filter((station) => station.kind === 'passenger')];
}

export function findDefaultStationId(
  { mission, model, stops }: LoadContext,
  kind: StationKind,
  span: StopSpan,
): string | null {
  const [freeSeat] = listFreeSeats(model, mission.loadItems, stops, span);
  if (kind === 'passenger') return freeSeat?.id ?? null;
  const candidates = model.stations.filter(
    (station) => !station.parentStationId && !findOccupant(mission.loadItems, stops, span, station.id),
  );
  const station = candidates.find((candidate) => candidate.kind === kind);
  if (station || kind === 'hook') return station?.id ?? null;
  return (kind === 'crew' ? freeSeat : candidates.find((candidate) => candidate.kind === 'baggage'))?.id ?? null;
}

export function createItemValues(kind: StationKind, span: StopSpan, seat: string | null): LoadItemValues {
  return { ...span, id: null, kind, name: '', weightKg: null, count: 1, seat, armM: null, lateralArmM: 0 };
}

export function getItemValues(item: LoadItem, stops: readonly LoadStop[]): LoadItemValues {
  const { id, name, weightKg, seat, armM, lateralArmM } = item;
  return {
    ...getStopSpan(stops, item),
    id,
    kind: getLoadKind(item),
    name,
    weightKg,
    count: 1,
    seat,
    armM,
    lateralArmM,
  };
}

export function isGroup({ kind, count }: LoadItemValues): boolean {
  return kind === 'passenger' && count > 1;
}

export function validateItemValues(values: LoadItemValues, { mission, model, stops }: LoadContext): FormErrors {
  const t = i18n.getFixedT(null, 'loading');
  const errors: FormErrors = {};
  const { min, max } = getItemWeightRangeKg(values.kind);
  if (values.weightKg === null) errors.weightKg = i18n.t('field.required');
  else if (values.weightKg < min || values.weightKg > max) errors.weightKg = t('item.errors.weight');
  if (values.offIndex <= values.onIndex) errors.offIndex = t('item.errors.order');

  const otherItems = mission.loadItems.filter((item) => item.id !== values.id);
  if (isGroup(values)) {
    const count = listFreeSeats(model, otherItems, stops, values).length;
    if (values.count > count) errors.count = t('item.errors.freeSeats', { count });
  } else if (values.seat !== null) {
    const occupant = isSeat(values) ? findOccupant(otherItems, stops, values, values.seat) : null;
    if (occupant) errors.seat = t('item.errors.seatTaken', { name: occupant.name });
    if (!findStation(model, values.seat)) errors.seat = t('item.errors.unknownStation');
  }
  return errors;
}

/** People who are added without a name, or as a group, get the first unused numbers. */
function listNames(values: LoadItemValues, nameCount: number, items: readonly LoadItem[]): string[] {
  const typedName = values.name.trim();
  const baseName = typedName || i18n.t(`kinds.${values.kind}`, { ns: 'loading' });
  if (!isSeat(values) || (typedName && nameCount === 1)) return [baseName];
  return Array.from({ length: items.length + nameCount }, (_, index) =>
    i18n.t('item.numberedName', { ns: 'loading', kind: baseName, number: index + 1 }),
  )
    .filter((name) => items.every((item) => item.name !== name))
    .slice(0, nameCount);
}

/** Returns the edited person's baggage, which has their name and their stops, with their new stops. */
function rescheduleBaggage(values: LoadItemValues, { mission, stops }: LoadContext): LoadItem[] {
  const owner = mission.loadItems.find((item) => item.id === values.id && isPerson(item));
  return mission.loadItems
    .filter(
      ({ kind, name, onActionId, offActionId }) =>
        kind === 'baggage' &&
        name === owner?.name &&
        onActionId === owner.onActionId &&
        offActionId === owner.offActionId,
    )
    .map((item) => ({ ...item, ...getLoadTiming(stops, values) }));
}

/** Returns the items to save. `values` must be valid. */
export function createItems(
  values: LoadItemValues,
  { mission, model, stops }: LoadContext,
  createId: () => string,
): LoadItem[] {
  const { kind, weightKg } = values;
  if (weightKg === null) throw new RangeError('values.weightKg must not be null');
  const seats = isGroup(values)
    ? listFreeSeats(model, mission.loadItems, stops, values)
        .slice(0, values.count)
        .map((seat) => seat.id)
    : [values.seat];

  const items = listNames(values, seats.length, mission.loadItems).map((name, index): LoadItem => {
    const seat = seats[index] ?? null;
    return {
      ...getLoadTiming(stops, values),
      id: values.id ?? createId(),
      missionId: mission.id,
      kind: kind === 'hook' ? 'cargo' : kind,
      isExternal: kind === 'hook',
      name,
      weightKg,
      seat,
      armM: seat === null ? values.armM : null,
      lateralArmM: seat === null ? values.lateralArmM : null,
    };
  });
  return [...items, ...rescheduleBaggage(values, { mission, model, stops })];
}
