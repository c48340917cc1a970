import { expect, it } from 'vitest';

import { createIfrQueryFixture } from '../../dev/testing/ifrFixtures';
import { createSignedInClient } from '../../dev/testing/serverFixtures';
import { TRAINING_SITES } from '../../dev/trainingArea/trainingPoints';
import { ifrRoutesEndpoint } from '../../src/contract/ifrRoutesEndpoint';

const QUERY = createIfrQueryFixture({ departure: TRAINING_SITES.portAlder, destination: TRAINING_SITES.westhaven });

it('returns the three airways across the Training Area', async () => {
  const { apiClient } = await createSignedInClient();

  const { routes } = await apiClient.callEndpoint(ifrRoutesEndpoint, QUERY);

  expect(routes.slice(0, 3)).toMatchObject([
    { airways: ['V901'], merits: ['shortest', 'fewestChanges'] },
    { airways: ['T903'], merits: ['lowest'], highestMeaFt: 4000 },
    { airways: ['V902'], merits: [] },
  ]);
});

it('refuses a latitude beyond the pole', async () => {
  const { apiClient } = await createSignedInClient();

  await expect(
    apiClient.callEndpoint(ifrRoutesEndpoint, { ...QUERY, departure: { lat: 91, lon: 0 } }),
  ).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});
