import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { getUserPointStore } from '../records';

const HUT = createUserPointFixture({ id: 'hut', name: 'Hütte 2', lat: 46.1234567, lon: 7.7654321 });

async function openUserPoints(userPoints: readonly UserPoint[], services = createFakeServices()) {
  const { scope } = await renderApp({
    services,
    seedData: (seedScope) => getUserPointStore(seedScope).saveRecords(userPoints),
  });
  await pressButton('More mission tools');
  await pressButton('User points');
  return getUserPointStore(scope);
}

describe('user points', () => {
  it('creates a landing site with its elevation and notes', async () => {
    const store = await openUserPoints([]);

    await pressButton('New point');
    await fillField('Name', 'Roof pad');
    await fillField('Position', 'N51 28.00 W000 27.00');
    await pressControl('switch', 'Landing site');
    await fillField('Elevation', '210');
    await fillField('Notes', 'Crane to the north');
    await pressButton('Save');

    expect(store.listRecords()).toMatchObject([
      {
        name: 'Roof pad',
        lon: -0.45,
        isLandingSite: true,
        elevationFt: 210,
        notes: 'Crane to the north',
        source: 'manual',
      },
    ]);
  });

  it('saves nothing while the coordinates are ambiguous', async () => {
    const store = await openUserPoints([]);

    await pressButton('New point');
    await fillField('Name', 'Col');
    await fillField('Position', '46.30.00 7.45.00');
    await pressButton('Save');

    expect(screen.getByText(/more than one way/)).toBeOnTheScreen();
    expect(store.listRecords()).toEqual([]);
  });

  it('keeps the exact position when only the name is edited', async () => {
    const store = await openUserPoints([HUT]);

    await pressButton('Hütte 2');
    await fillField('Name', 'Upper hut');
    await pressButton('Save');

    expect(store.listRecords()).toEqual([{ ...HUT, name: 'Upper hut' }]);
  });

  it('filters the list without regard to accents', async () => {
    await openUserPoints([HUT, createUserPointFixture({ name: 'Ridge LZ' })]);

    await fillField('Search user points', 'hutte');

    expect(screen.getByText('Hütte 2')).toBeOnTheScreen();
    expect(screen.queryByText('Ridge LZ')).toBeNull();
  });

  it('restores a deleted point with Undo', async () => {
    const store = await openUserPoints([HUT]);

    await pressButton('Hütte 2');
    await pressButton('Delete');
    const pointsAfterDeletion = store.listRecords();
    await pressButton('Undo');

    expect([pointsAfterDeletion, store.listRecords()]).toEqual([[], [HUT]]);
  });

  it('leads to the Subscription gate for a new point when the subscription has expired', async () => {
    const services = createFakeServices();
    services.subscriptionService.status = 'expired';
    await openUserPoints([], services);

    await pressButton('New point');

    expect(await screen.findByRole('heading', { name: /subscription has expired/i })).toBeOnTheScreen();
  });
});
