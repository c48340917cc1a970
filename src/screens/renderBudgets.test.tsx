import { act, screen } from '@testing-library/react-native';

import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { fillField, openMission, pressButton, renderApp } from '../../dev/testing/jest/renderApp';
import { waitForMapIdle } from '../../dev/testing/jest/renderMap';
import { createShuttleFixture } from '../../dev/testing/loadingFixtures';
import * as mapLayerModule from '../components/map/useMapLayer';
import * as missionPlanModule from '../domain/plan/computeMissionPlan';
import * as missionSectionsModule from '../features/missions/listMissionSections';
import { getMissionStore } from '../features/records';

const aircraft = createAircraftFixture();
const mission = createShuttleFixture({ aircraftId: aircraft.id });

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function openLoadingTab() {
  const { scope } = await renderApp({ aircraft: [aircraft], missions: [mission] });
  await openMission(mission, 'Loading');
  await waitForMapIdle();
  return getMissionStore(scope);
}

async function countCallsWhileTyping(spy: jest.SpyInstance, label: string, text: string) {
  expect(spy).toHaveBeenCalled();
  spy.mockClear();
  await fillField(label, text);
  await waitForMapIdle();
  return spy.mock.calls.length;
}

describe('typing in a field that saves each keystroke', () => {
  it('re-renders no map layer', async () => {
    const layerSpy = jest.spyOn(mapLayerModule, 'useMapLayer');
    await openLoadingTab();

    expect(await countCallsWhileTyping(layerSpy, 'Fuel at start', '1000')).toBe(0);
  });

  it('computes the plan once', async () => {
    const planSpy = jest.spyOn(missionPlanModule, 'computeMissionPlan');
    await openLoadingTab();

    expect(await countCallsWhileTyping(planSpy, 'Fuel at start', '1000')).toBe(1);
  });

  it('does not sort the Missions list under the editor', async () => {
    const sortSpy = jest.spyOn(missionSectionsModule, 'listMissionSections');
    await openLoadingTab();

    expect(await countCallsWhileTyping(sortSpy, 'Fuel at start', '1000')).toBe(0);
  });
});

it('re-renders no map layer while typing in a form over the route map', async () => {
  const layerSpy = jest.spyOn(mapLayerModule, 'useMapLayer');
  await renderApp({ aircraft: [aircraft], missions: [mission] });
  await openMission(mission);
  await pressButton('Mission options');
  await pressButton('Mission details');
  await waitForMapIdle();

  expect(await countCallsWhileTyping(layerSpy, 'Mission name', 'Evening shuttle')).toBe(0);
});

it('updates the Missions list when it regains focus', async () => {
  const missionStore = await openLoadingTab();
  await act(() => missionStore.saveRecord({ ...mission, name: 'Evening shuttle' }));

  await pressButton(/^Back/);

  expect(screen.getByRole('button', { name: 'Evening shuttle, Draft' })).toBeOnTheScreen();
});
