import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { fillField, openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
} from '../../../dev/testing/missionFixtures';
import { addHover, LINEAR_HOVER_AIRCRAFT } from '../../../dev/testing/planFixtures';
import { createWeatherSetFixture } from '../../../dev/testing/weatherFixtures';
import { colors } from '../../config/theme';
import { setStartFuelKg } from '../../domain/mission/loadEdits';
import type { Mission } from '../../domain/mission/mission';
import { updateWaypoint } from '../../domain/mission/waypointEdits';
import { getMissionStore, saveWeatherSet } from '../../features/records';

/** 8,285 kg at take-off with 1,500 kg of fuel. Each leg burns 100 kg at 600 kg/h. */
const POINTS = createNorthboundPoints([20, 20]);
const MISSION = createMissionFixture({ points: POINTS });
/** 19 passengers of 160 kg make it 11,325 kg. */
const OVERWEIGHT_MISSION = createMissionFixture({
  points: POINTS,
  payload: LINEAR_HOVER_AIRCRAFT.operatorData.stations
    ?.filter(({ kind }) => kind === 'passenger')
    .map(({ id }) => createLoadItemFixture({ id, seat: id, weightKg: 160 })),
});
/** The limit at B is 8,000 kg at 20 °C, and 8,400 kg at 0 °C. */
const HIGH_HOVER_MISSION = updateWaypoint(addHover(MISSION, 1), 'waypoint-1', { altFt: 8000 });

async function openPerformanceTab(mission: Mission, options: Parameters<typeof renderApp>[0] = {}) {
  const { scope } = await renderApp({ aircraft: [LINEAR_HOVER_AIRCRAFT], missions: [mission], ...options });
  await openMission(mission, 'Performance');
  return { getStoredMission: () => getMissionStore(scope).getRecord(mission.id) };
}

function findRow(waypointName: string, labelPart = '') {
  return screen.findByLabelText(new RegExp(`^${waypointName}, .*${labelPart}.*Margin`));
}

describe('Performance tab', () => {
  it('acceptance 3: a passenger load over MTOW makes the rows red, and Mark planned asks for acknowledgement', async () => {
    const { getStoredMission } = await openPerformanceTab(OVERWEIGHT_MISSION);

    for (const name of ['A', 'B', 'C']) {
      expect(await findRow(name, 'Over a limit')).toHaveStyle({ backgroundColor: colors.dangerContainer });
    }
    await pressButton('Mark planned');

    expect(await screen.findByRole('heading', { name: 'Acknowledge the warnings' })).toBeOnTheScreen();
    expect(getStoredMission()?.status).toBe('draft');
  });

  it('shows the excess over MTOW at each row’s own weight', async () => {
    await openPerformanceTab(OVERWEIGHT_MISSION);

    // 11,325 kg - 2 × 100 kg - 11,000 kg
    expect(await findRow('C', '125 kg over')).toBeOnTheScreen();
  });

  it('offers an editable copy of a flown mission', async () => {
    await openPerformanceTab({ ...MISSION, status: 'flown' });

    await pressButton('Duplicate to edit');

    expect(await screen.findByRole('heading', { name: `${MISSION.name} (copy)` })).toBeOnTheScreen();
  });

  it('acceptance 4: a hover of 10 min lowers the fuel at the next waypoint by burn × 10 min', async () => {
    await openPerformanceTab(MISSION);
    expect(await findRow('C', 'Fuel 1,300 kg')).toBeOnTheScreen();

    await pressControl('tab', 'Route');
    await pressButton('Waypoint 2: B');
    await pressButton('Add hover');
    await fillField('Duration', '10');
    await pressButton('Done');
    await pressControl('tab', 'Performance');

    expect(await findRow('C', 'Fuel 1,200 kg')).toBeOnTheScreen();
  });

  it('clears a failing hover with one tap on its remedy', async () => {
    await openPerformanceTab(updateWaypoint(HIGH_HOVER_MISSION, 'waypoint-1', { tempC: 20 }), { device: 'phone' });

    await pressButton('Take 215 kg less fuel');

    expect(await findRow('B', 'Within limits')).toBeOnTheScreen();
  });

  it('clears a marginal hover when the pilot enters a cool temperature', async () => {
    await openPerformanceTab(HIGH_HOVER_MISSION);

    await pressButton('Enter temperature');
    await fillField('Temperature at B', '0');
    await pressButton('Save');

    expect(await findRow('B', 'Within limits')).toBeOnTheScreen();
  });

  it('opens the row of a missing elevation from its warning', async () => {
    await openPerformanceTab(updateWaypoint(MISSION, 'waypoint-2', { elevationFt: null }));

    await pressButton(/^No data for the hover margin at C/);
    await fillField('Elevation', '500');

    expect(await screen.findByLabelText('Margin: +2,915 kg')).toBeOnTheScreen();
  });
});

describe('Mark planned', () => {
  it('needs no acknowledgement for cautions, and then offers Fly', async () => {
    await openPerformanceTab(MISSION);
    await screen.findByRole('button', { name: '2 cautions' });

    await pressButton('Mark planned');

    expect(await screen.findByRole('button', { name: 'Fly' })).toBeOnTheScreen();
  });

  it('records the acknowledged warning in the words that the pilot saw', async () => {
    const { getStoredMission } = await openPerformanceTab(OVERWEIGHT_MISSION);

    await pressButton('Mark planned');
    await pressButton('Acknowledge and mark planned');

    expect(getStoredMission()).toMatchObject({
      status: 'planned',
      acknowledgement: {
        warnings: [
          { title: 'Over maximum weight at A, B and C', detail: '11,325 kg is 325 kg over the limit of 11,000 kg.' },
        ],
      },
    });
  });

  it('asks again for a warning that arose after the mission was planned', async () => {
    await openPerformanceTab({ ...OVERWEIGHT_MISSION, status: 'planned' });

    await pressButton('1 warning');

    expect(await screen.findByRole('heading', { name: 'Acknowledge the warnings' })).toBeOnTheScreen();
  });

  it('is blocked by fuel below the reserve', async () => {
    await openPerformanceTab(setStartFuelKg(MISSION, 400));

    await pressButton('Mark planned');
    await screen.findByRole('heading', { name: 'Fix the errors first' });

    expect(screen.queryByRole('button', { name: /Acknowledge/ })).toBeNull();
  });

  it('is unavailable while the forecast is being read', async () => {
    const services = createFakeServices();
    const { getStoredMission } = await openPerformanceTab(
      { ...MISSION, appliedWeatherSetId: 'weather-1' },
      {
        services,
        async seedData(scope) {
          await saveWeatherSet(scope, createWeatherSetFixture());
          const readText = services.fileStore.readText.bind(services.fileStore);
          jest
            .spyOn(services.fileStore, 'readText')
            .mockImplementation((path) =>
              path.includes('weatherSets') ? new Promise(() => undefined) : readText(path),
            );
        },
      },
    );

    await pressButton('Mark planned');
    await screen.findByRole('button', { name: 'Mark planned', disabled: true });

    expect(getStoredMission()?.status).toBe('draft');
  });
});
