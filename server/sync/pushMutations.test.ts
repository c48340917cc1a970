import { expect, it } from 'vitest';

import { MemorySyncRepository } from '../../dev/services/MemorySyncRepository';
import { createMutationFixture } from '../../dev/testing/syncFixtures';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';

const mutation = createMutationFixture('user-1');

it.each([
  ['an older formatVersion', { formatVersion: 0 }, 'appOutdated'],
  ['a newer formatVersion', { formatVersion: 2 }, 'serverOutdated'],
  ['a body that is not JSON', { body: '{' }, 'invalid'],
  ['a body with another id', { recordId: 'other-id' }, 'invalid'],
  ['a recordId with a path separator', { recordId: 'a/b', body: null }, 'invalid'],
])('rejects a mutation with %s', async (_description, overrides, expectedReason) => {
  const results = await pushMutations(new MemorySyncRepository(), 'user-1', [{ ...mutation, ...overrides }]);

  expect(results).toEqual([{ outcome: 'rejected', reason: expectedReason }]);
});

it('answers a repeated mutation with its original revision and writes nothing', async () => {
  const repository = new MemorySyncRepository();
  await pushMutations(repository, 'user-1', [mutation]);
  await pushMutations(repository, 'user-1', [{ ...mutation, mutationId: 'later', baseRevision: 1 }]);

  const results = await pushMutations(repository, 'user-1', [mutation]);

  expect(results).toEqual([{ outcome: 'accepted', revision: 1 }]);
  expect(await repository.readSequence()).toBe(2);
});

it('accepts a baseRevision that is ahead of a restored database', async () => {
  const results = await pushMutations(new MemorySyncRepository(), 'user-1', [{ ...mutation, baseRevision: 7 }]);

  expect(results).toEqual([{ outcome: 'accepted', revision: 8 }]);
});

it('returns a push to a device whose cursor is ahead of a restored database', async () => {
  const repository = new MemorySyncRepository();
  await pushMutations(repository, 'user-1', [mutation]);

  expect(await pullChanges(repository, 99)).toMatchObject({ changes: [{ recordId: mutation.recordId }], cursor: 1 });
});
