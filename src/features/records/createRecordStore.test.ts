import { expect, it } from 'vitest';

import { MemoryFileStore } from '../../../dev/services/MemoryFileStore';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { createUserScope } from '../../services/UserScope';
import { getUserPointStore } from './recordStores';
import { getStorageHealthStore } from './storageHealthStore';

const userPoint = createUserPointFixture();

async function launchStore(fileStore = new MemoryFileStore()) {
  const scope = createUserScope('user-1', createFakeServices(fileStore));
  const store = getUserPointStore(scope);
  await store.loadRecords();
  return { fileStore, store, healthStore: getStorageHealthStore(scope) };
}

it('restores an unsynced record as dirty after a restart', async () => {
  const { fileStore, store } = await launchStore();
  await store.saveRecord(userPoint);

  const { storedRecords } = (await launchStore(fileStore)).store.getState();

  expect(storedRecords.get(userPoint.id)).toMatchObject({ record: userPoint, isDirty: true });
});

it('restores a deletion as a dirty tombstone after a restart', async () => {
  const { fileStore, store } = await launchStore();
  await store.saveRecord(userPoint);
  await store.deleteRecords([userPoint.id]);

  const { storedRecords } = (await launchStore(fileStore)).store.getState();

  expect(storedRecords.get(userPoint.id)).toMatchObject({ record: null, isDirty: true });
});

it('saves an edit at the retry after a write failed on a full disk', async () => {
  const { fileStore, store, healthStore } = await launchStore();
  fileStore.capacityBytes = 10;
  expect(await store.saveRecord(userPoint)).toBe(false);

  fileStore.capacityBytes = 1_000_000;
  for (const retryWrite of Object.values(healthStore.getState().failedWrites)) await retryWrite();

  expect((await launchStore(fileStore)).store.listRecords()).toEqual([userPoint]);
});
