import { expect, it, vi } from 'vitest';

import { createFakeServices } from '../../../../dev/testing/createFakeServices';
import { PART_SIZE_BYTES } from '../../../domain/packs/dataPack';
import { createUserScope } from '../../../services/UserScope';
import { getPackStorage } from './packStorage';

// The feature's index also exports React Native components, which Vitest cannot load.
vi.mock('../../records', () => import('../../records/openUserDirectory'));

it.each([
  ['across two parts', PART_SIZE_BYTES - 2, [1, 1, 2, 3]],
  ['past the end of the last part', PART_SIZE_BYTES + 1, [3, 4]],
])('reads a range %s', async (_, offset, expectedBytes) => {
  const services = createFakeServices();
  await services.fileStore.writeFile('users/pilot/packs/files/tiles.0', new Uint8Array(PART_SIZE_BYTES).fill(1));
  await services.fileStore.writeFile('users/pilot/packs/files/tiles.1', Uint8Array.of(2, 3, 4));
  const readRange = getPackStorage(createUserScope('pilot', services)).openFile('tiles');

  expect([...(await readRange(offset, 4))]).toEqual(expectedBytes);
});
