import { describe, expect, it } from 'vitest';

import { createAircraftModelFixture } from '../../../dev/testing/aircraftFixtures';
import { createShuttleFixture } from '../../../dev/testing/loadingFixtures';
import { createIdSequence, createLoadItemFixture } from '../../../dev/testing/missionFixtures';
import { createHoverAction, createLandingAction, saveAction } from '../mission/actionEdits';
import { boardPassengers, type ListedPassenger } from './boardPassengers';
import { listCabinSpans, listLoadStops } from './loadStops';
import { findOccupant, movePerson } from './seatAssignment';

const model = createAircraftModelFixture();
const shuttle = createShuttleFixture();
const stops = listLoadStops(shuttle);
const FIRST_SECTOR = { onIndex: 0, offIndex: 1 };

function createPassenger(overrides: Partial<ListedPassenger> = {}): ListedPassenger {
  return { name: 'Ada', weightKg: 80, seatName: null, baggageKg: null, fromName: null, toName: null, ...overrides };
}

function boardShuttle(passengers: ListedPassenger[]) {
  return boardPassengers({
    mission: shuttle,
    model,
    passengers,
    defaultSpan: FIRST_SECTOR,
    createId: createIdSequence(),
  });
}

describe('load stops', () => {
  it('treats a final landing action as the destination', () => {
    expect(listLoadStops(saveAction(shuttle, createLandingAction('landing-E', 'waypoint-4')))).toEqual(stops);
  });

  it.each([
    [null, 4],
    ['hover-E', 5],
  ])('splits a sector at a hover only when the load changes there (%s)', (onActionId, expectedCount) => {
    const hoverStops = listLoadStops(saveAction(shuttle, createHoverAction('hover-E', 'waypoint-4')));

    expect(listCabinSpans([createLoadItemFixture({ onActionId })], hoverStops)).toHaveLength(expectedCount);
  });

  it('frees a seat at the stop where its occupant leaves', () => {
    const items = [createLoadItemFixture({ seat: '1A', offActionId: 'landing-B' })];

    expect(findOccupant(items, stops, { onIndex: 1, offIndex: 2 }, '1A')).toBeNull();
  });
});

describe('movePerson', () => {
  const ada = createLoadItemFixture({ id: 'ada', seat: '1A' });

  it('swaps two people', () => {
    const items = [ada, createLoadItemFixture({ id: 'li', seat: '2A' })];

    expect(movePerson(items, stops, FIRST_SECTOR, ada, '2A')).toMatchObject({
      items: [
        { id: 'ada', seat: '2A' },
        { id: 'li', seat: '1A' },
      ],
    });
  });

  it('is blocked by a person who has the seat on a later sector', () => {
    const occupant = createLoadItemFixture({ id: 'li', seat: '2A', onActionId: 'landing-C' });

    expect(movePerson([ada, occupant], stops, FIRST_SECTOR, ada, '2A')).toEqual({ status: 'blocked', occupant });
  });
});

describe('boardPassengers', () => {
  it('fills the row nearest to the middle of the envelope first', () => {
    // The envelope's middle is 4.66 m; row 4 is at 5.0 m and row 3 at 4.2 m.
    expect(boardShuttle([createPassenger()])).toMatchObject({
      items: [{ seat: '4A', onActionId: null, offActionId: 'landing-B' }],
    });
  });

  it('reserves a named seat before it assigns the others', () => {
    expect(boardShuttle([createPassenger(), createPassenger({ name: 'Li', seatName: '4a' })])).toMatchObject({
      items: [
        { name: 'Li', seat: '4A' },
        { name: 'Ada', seat: '4C' },
      ],
    });
  });

  it('seats 19 passengers out and 19 others back', () => {
    const passengers = [
      ...Array.from({ length: 19 }, () => createPassenger({ fromName: 'C', toName: 'E' })),
      ...Array.from({ length: 19 }, () => createPassenger({ fromName: 'A', toName: 'C' })),
    ];

    expect(boardShuttle(passengers)).toMatchObject({ status: 'boarded', items: { length: 38 } });
  });

  it('carries baggage in the compartment on the same sectors as its owner', () => {
    expect(boardShuttle([createPassenger({ baggageKg: 12, fromName: 'B', toName: 'D' })])).toMatchObject({
      items: [
        { kind: 'passenger' },
        { kind: 'baggage', weightKg: 12, seat: 'baggage', onActionId: 'landing-B', offActionId: 'landing-D' },
      ],
    });
  });

  it.each([
    ['noFreeSeat', Array.from({ length: 20 }, () => createPassenger())],
    ['seatTaken', [createPassenger({ seatName: 'Pilot' })]],
    ['unknownSeat', [createPassenger({ seatName: '9Z' })]],
    ['unknownFrom', [createPassenger({ fromName: 'KDEN' })]],
    ['unknownTo', [createPassenger({ fromName: 'C', toName: 'B' })]],
  ])('fails with %s', (expectedStatus, passengers) => {
    expect(boardShuttle(passengers).status).toBe(expectedStatus);
  });
});
