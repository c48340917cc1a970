import { createLoadItem } from '../mission/loadEdits';
import type { LoadItem, Mission } from '../mission/mission';
import {
  getLoadTiming,
  getSpanToNextLanding,
  listItemsInSpan,
  listLoadStops,
  type LoadStop,
  type StopSpan,
} from './loadStops';
import { findOccupant, listFreeSeats, type CabinModel } from './seatAssignment';
import { findStationByName, isSeat, sumWeightKg } from './stations';

/** One row of a passenger list. A null seat or stop is chosen automatically. */
export interface ListedPassenger {
  readonly name: string;
  readonly weightKg: number;
  readonly seatName: string | null;
  readonly baggageKg: number | null;
  readonly fromName: string | null;
  readonly toName: string | null;
}

export interface BoardingRequest {
  readonly mission: Pick<Mission, 'id' | 'waypoints' | 'loadItems'>;
  readonly model: CabinModel;
  readonly passengers: readonly ListedPassenger[];
  readonly defaultSpan: StopSpan;
  readonly createId: () => string;
}

export type BoardingFault = 'unknownFrom' | 'unknownTo' | 'unknownSeat' | 'seatTaken' | 'noFreeSeat';

export interface BoardingFailure {
  readonly status: BoardingFault;
  readonly passenger: ListedPassenger;
}

export type BoardingResult = { readonly status: 'boarded'; readonly items: readonly LoadItem[] } | BoardingFailure;

function isSameName(left: string | null, right: string | null): boolean {
  return left?.toLowerCase() === right?.toLowerCase();
}

/** A site can be visited twice: the result is the shortest flight between the two names. */
function resolveSpan(
  { fromName, toName }: ListedPassenger,
  stops: readonly LoadStop[],
  defaultSpan: StopSpan,
): StopSpan | 'unknownFrom' | 'unknownTo' {
  const onIndexes =
    fromName === null
      ? [defaultSpan.onIndex]
      : stops.slice(0, -1).flatMap((stop, index) => (isSameName(stop.waypointName, fromName) ? index : []));
  if (onIndexes.length === 0) return 'unknownFrom';

  const findOffIndex = (onIndex: number): number => {
    if (toName !== null)
      return stops.findIndex((stop, index) => index > onIndex && isSameName(stop.waypointName, toName));
    return defaultSpan.offIndex > onIndex ? defaultSpan.offIndex : getSpanToNextLanding(stops, onIndex).offIndex;
  };
  const [shortestSpan] = onIndexes
    .map((onIndex) => ({ onIndex, offIndex: findOffIndex(onIndex) }))
    .filter((span) => span.offIndex >= 0)
    .sort((left, right) => left.offIndex - left.onIndex - (right.offIndex - right.onIndex));
  return shortestSpan ?? 'unknownTo';
}

/** Returns the first baggage compartment with room, else the first one, whose limit check then reports the excess. */
function findBaggageStationId(model: CabinModel, itemsOnBoard: readonly LoadItem[], weightKg: number): string | null {
  const compartments = model.stations.filter(({ kind, parentStationId }) => kind === 'baggage' && !parentStationId);
  const compartmentWithRoom = compartments.find(
    ({ id, maxWeightKg }) =>
      sumWeightKg(itemsOnBoard.filter((item) => item.seat === id)) + weightKg <= (maxWeightKg ?? Infinity),
  );
  return (compartmentWithRoom ?? compartments[0])?.id ?? null;
}

/** Creates the passengers' load items, each with a seat, and their baggage. Adds nobody when one cannot board. */
export function boardPassengers({
  mission,
  model,
  passengers,
  defaultSpan,
  createId,
}: BoardingRequest): BoardingResult {
  const stops = listLoadStops(mission);
  const hasSeats = model.stations.some((station) => station.kind === 'passenger');
  const bookings: { passenger: ListedPassenger; span: StopSpan }[] = [];
  for (const passenger of passengers) {
    const span = resolveSpan(passenger, stops, defaultSpan);
    if (typeof span === 'string') return { status: span, passenger };
    bookings.push({ passenger, span });
  }
  // Named seats are reserved first. Assigning the others in boarding order reuses each seat as it is vacated.
  const getPriority = ({ passenger, span }: (typeof bookings)[number]): number =>
    passenger.seatName ? -1 : span.onIndex;
  bookings.sort((left, right) => getPriority(left) - getPriority(right));

  const items = [...mission.loadItems];
  for (const { passenger, span } of bookings) {
    const { name, weightKg, seatName, baggageKg } = passenger;
    const seat = seatName
      ? findStationByName(model.stations.filter(isSeat), seatName)
      : listFreeSeats(model, items, stops, span)[0];
    if (!seat && seatName) return { status: 'unknownSeat', passenger };
    if (!seat && hasSeats) return { status: 'noFreeSeat', passenger };
    if (seat && findOccupant(items, stops, span, seat.id)) return { status: 'seatTaken', passenger };

    const fields = { missionId: mission.id, name, ...getLoadTiming(stops, span) };
    items.push(createLoadItem({ ...fields, id: createId(), kind: 'passenger', weightKg, seat: seat?.id ?? null }));
    if (baggageKg) {
      const stationId = findBaggageStationId(model, listItemsInSpan(items, stops, span), baggageKg);
      items.push(createLoadItem({ ...fields, id: createId(), kind: 'baggage', weightKg: baggageKg, seat: stationId }));
    }
  }
  return { status: 'boarded', items: items.slice(mission.loadItems.length) };
}
