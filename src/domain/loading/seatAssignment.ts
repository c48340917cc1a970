import type { Station } from '../aircraft/loadingData';
import type { TypeModel } from '../aircraft/typeModel';
import type { LoadItem } from '../mission/mission';
import { getStopSpan, listItemsInSpan, type LoadStop, type StopSpan } from './loadStops';
import { isPerson } from './stations';

export type CabinModel = Pick<TypeModel, 'stations' | 'envelope'>;

/** Returns a person who holds the seat during any part of `span`. */
export function findOccupant(
  items: readonly LoadItem[],
  stops: readonly LoadStop[],
  span: StopSpan,
  seatId: string,
): LoadItem | null {
  const seatedItems = items.filter((item) => isPerson(item) && item.seat === seatId);
  return listItemsInSpan(seatedItems, stops, span)[0] ?? null;
}

/** Lists the passenger seats that are free for all of `span`, nearest to the middle of the envelope first. */
export function listFreeSeats(
  { stations, envelope }: CabinModel,
  items: readonly LoadItem[],
  stops: readonly LoadStop[],
  span: StopSpan,
): Station[] {
  const seats = stations.filter(({ id, kind }) => kind === 'passenger' && !findOccupant(items, stops, span, id));
  if (envelope.length === 0) return seats;
  const armsM = envelope.map((vertex) => vertex.armM);
  const middleArmM = (Math.min(...armsM) + Math.max(...armsM)) / 2;
  return seats.sort((left, right) => Math.abs(left.armM - middleArmM) - Math.abs(right.armM - middleArmM));
}

export type MoveResult =
  | { readonly status: 'moved'; readonly items: readonly LoadItem[] }
  | { readonly status: 'blocked'; readonly occupant: LoadItem };

/**
 * Moves `person` to a seat, and gives the seat's occupant during `shownSpan` the person's previous position. The move
 * is blocked when either of them would share a seat on another sector.
 */
export function movePerson(
  items: readonly LoadItem[],
  stops: readonly LoadStop[],
  shownSpan: StopSpan,
  person: LoadItem,
  seatId: string,
): MoveResult {
  const { seat, armM, lateralArmM, isExternal } = person;
  const otherItems = items.filter((item) => item.id !== person.id);
  const displaced = findOccupant(otherItems, stops, shownSpan, seatId);
  const movedItems: LoadItem[] = [{ ...person, seat: seatId, armM: null, lateralArmM: null, isExternal: false }];
  if (displaced) movedItems.push({ ...displaced, seat, armM, lateralArmM, isExternal });

  const unmovedItems = otherItems.filter((item) => item !== displaced);
  for (const item of movedItems) {
    const occupant = item.seat === null ? null : findOccupant(unmovedItems, stops, getStopSpan(stops, item), item.seat);
    if (occupant) return { status: 'blocked', occupant };
  }
  return { status: 'moved', items: movedItems };
}
