import { screen } from '@testing-library/react-native';

import { createAircraftFixture } from '../../../dev/testing/aircraftFixtures';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createShuttleFixture } from '../../../dev/testing/loadingFixtures';
import {
  createLoadItemFixture,
  createNorthboundPoints,
  type MissionFixtureOptions,
} from '../../../dev/testing/missionFixtures';
import type { LoadItemKind } from '../../domain/mission/mission';
import { getMissionStore } from '../../features/records';

const h225 = createAircraftFixture();

async function openLoading(options: MissionFixtureOptions = {}, device: 'tablet' | 'phone' = 'tablet') {
  const mission = createShuttleFixture({ aircraftId: h225.id, ...options });
  const { scope } = await renderApp({ device, aircraft: [h225], missions: [mission] });
  await openMission(mission, 'Loading');
  const listItems = (kind: LoadItemKind) =>
    getMissionStore(scope)
      .getRecord(mission.id)
      ?.loadItems.filter((item) => item.kind === kind);
  return { listItems };
}

describe('cabin', () => {
  it('fills a tapped seat for the selected sector on a phone', async () => {
    const { listItems } = await openLoading({}, 'phone');

    await pressControl('radio', 'Sector 2: B → C');
    await pressButton('Seat 3A, empty');
    await fillField('Name', 'Ada Moreno');
    await pressButton('Female 68 kg');
    await pressButton('Add');

    expect(listItems('passenger')).toMatchObject([
      { name: 'Ada Moreno', weightKg: 68, seat: '3A', onActionId: 'landing-B', offActionId: 'landing-C' },
    ]);
  });

  it('adds 19 standard passengers to the take-off weight in one step', async () => {
    await openLoading();

    await pressButton('Add passenger');
    await pressButton('Male 86 kg');
    await fillField('How many', '19');
    await pressButton('Add');

    // 6,700 empty + 85 pilot + 1,500 fuel + 19 × 86.
    expect(screen.getByLabelText('Take-off weight: 9,919 kg')).toBeOnTheScreen();
  });

  it('moves an occupant to the next seat that is tapped', async () => {
    await openLoading({ payload: [createLoadItemFixture({ seat: '1A' })] });

    await pressButton('Seat 1A, Ada Moreno');
    await pressButton('Move seat');
    await pressButton('Seat 5D, empty');

    expect(screen.getByRole('button', { name: 'Seat 5D, Ada Moreno' })).toBeOnTheScreen();
  });

  it('boards a pasted passenger list at its stops', async () => {
    const { listItems } = await openLoading();

    await pressButton('Paste list');
    await fillField('Cells copied from a spreadsheet', 'Name\tWeight\tFrom\tTo\nAda\t68,5\tA\tC\nLi\t74\tC\tE');
    await pressButton('Add passengers');

    expect(listItems('passenger')).toMatchObject([
      { name: 'Ada', weightKg: 68.5, onActionId: null, offActionId: 'landing-C' },
      { name: 'Li', weightKg: 74, onActionId: 'landing-C', offActionId: null },
    ]);
  });

  it('opens no form for an empty seat of a flown mission', async () => {
    await openLoading({ status: 'flown', aircraftSnapshot: h225 });

    await pressButton('Seat 3A, empty');

    expect(screen.queryByText('Add to the load')).toBeNull();
  });
});

it("puts a person on in one tap from the Route tab's landing sheet", async () => {
  const { listItems } = await openLoading({ points: createNorthboundPoints([20, 20]) });

  await pressControl('tab', 'Route');
  await pressButton(/^Land.*5 min/);
  await pressButton('Add person');

  expect(listItems('passenger')).toMatchObject([{ weightKg: 86, onActionId: 'landing-B', offActionId: null }]);
});

describe('fuel', () => {
  it('stores 1,000 L at 0.80 kg/L as 800 kg and shows the density', async () => {
    const { listItems } = await openLoading();

    await pressControl('radio', 'By volume');
    await fillField('Fuel at start', '1000');

    expect(listItems('fuel')).toMatchObject([{ weightKg: 800 }]);
    expect(screen.getByText('800 kg at 0.800 kg/L')).toBeOnTheScreen();
  });

  it('sets the minimum to the trip and the reserve', async () => {
    const { listItems } = await openLoading();

    await pressButton('Minimum');

    // 80 NM at 140 kt, three 5-minute stops with rotors running and 30 minutes of reserve, at 712 kg/h.
    expect(listItems('fuel')).toMatchObject([{ weightKg: Math.ceil((80 / 140 + 45 / 60) * 712) }]);
  });

  it('sets the maximum to the capacity when no limit governs', async () => {
    const { listItems } = await openLoading();

    await pressButton('Maximum');

    expect(listItems('fuel')).toMatchObject([{ weightKg: h225.maxFuelKg }]);
  });

  it('refuels at the landing that starts the selected sector', async () => {
    await openLoading();

    await pressControl('radio', 'Sector 3: C → D');
    await fillField('Refuel at C: fill to', '2000');

    expect(screen.getByLabelText('Take-off weight: 8,785 kg')).toBeOnTheScreen();
  });
});
