import { describe, expect, it } from 'vitest';

import { createAircraftModelFixture } from '../../../../dev/testing/aircraftFixtures';
import { createShuttleFixture } from '../../../../dev/testing/loadingFixtures';
import { createIdSequence, createLoadItemFixture } from '../../../../dev/testing/missionFixtures';
import { listLoadStops } from '../../../domain/loading/loadStops';
import { createItems, createItemValues, getItemValues, validateItemValues } from './loadItemForm';

const passenger = createLoadItemFixture({
  name: 'Passenger 1',
  seat: '1A',
  onActionId: 'landing-C',
  offActionId: 'landing-D',
});
const baggage = createLoadItemFixture({ ...passenger, id: 'baggage-1', kind: 'baggage', seat: 'baggage' });
const mission = createShuttleFixture({ payload: [passenger, baggage] });
const context = { mission, model: createAircraftModelFixture(), stops: listLoadStops(mission) };
const WHOLE_MISSION = { onIndex: 0, offIndex: 4 };
const NEW_PASSENGER = { ...createItemValues('passenger', WHOLE_MISSION, '2A'), weightKg: 80 };

describe('validateItemValues', () => {
  it.each([
    [{ seat: '1A' }, { seat: 'Passenger 1 has this seat on one of these sectors' }],
    [{ seat: '1A', offIndex: 2 }, {}],
    [{ count: 19 }, { count: 'Only 18 seats are free' }],
    [{ weightKg: null }, { weightKg: 'Enter a value' }],
    [{ weightKg: 800 }, { weightKg: 'Enter a plausible weight' }],
  ])('gives %o the errors %o', (overrides, expectedErrors) => {
    expect(validateItemValues({ ...NEW_PASSENGER, ...overrides }, context)).toEqual(expectedErrors);
  });
});

describe('createItems', () => {
  it('gives an unnamed passenger the first unused number', () => {
    expect(createItems(NEW_PASSENGER, context, createIdSequence())).toMatchObject([{ name: 'Passenger 2' }]);
  });

  it('stores a hook load as external cargo', () => {
    const values = { ...createItemValues('hook', WHOLE_MISSION, 'hook'), weightKg: 900 };

    expect(createItems(values, context, createIdSequence())).toMatchObject([{ kind: 'cargo', isExternal: true }]);
  });

  it("reschedules a passenger's baggage to their new stop", () => {
    const values = { ...getItemValues(passenger, context.stops), offIndex: 4 };

    expect(createItems(values, context, createIdSequence())).toContainEqual({ ...baggage, offActionId: null });
  });
});
