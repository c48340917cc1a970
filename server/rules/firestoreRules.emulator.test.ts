import { readFileSync } from 'node:fs';

import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getPort, LOOPBACK_HOST } from '../../dev/backend/backendAddresses';
import { MAX_BODY_BYTES } from '../../src/contract/syncEndpoint';

type ClientFirestore = ReturnType<RulesTestContext['firestore']>;
type Operation = (firestore: ClientFirestore, ownerId: string) => Promise<unknown>;

const FUTURE_DATE = new Date('2100-01-01');
const PAST_DATE = new Date('2020-01-01');
const STORED_RECORD = {
  kind: 'missions',
  recordId: 'm1',
  revision: 1,
  sequence: 1,
  formatVersion: 1,
  mutationIds: ['a'],
  body: '{}',
};

/** Each actor addresses the documents of `ownerId`. */
const ACTORS = [
  { name: 'owner', userId: 'owner', ownerId: 'owner' },
  { name: 'lapsed owner', userId: 'lapsed', ownerId: 'lapsed' },
  { name: 'other user', userId: 'other', ownerId: 'owner' },
  { name: 'admin', userId: 'admin', ownerId: 'owner' },
  { name: 'signed out', userId: null, ownerId: 'owner' },
];
const OWNER_READABLE_PATHS = [
  'users/{id}',
  'users/{id}/records/missions.m1',
  'users/{id}/attachments/a1',
  'users/{id}/counters/sync',
  'subscriptions/{id}',
  'roles/{id}',
  'orders/{id}',
];
const PRIVATE_PATHS = [
  'signInCodes/{id}',
  'portalTokens/{id}',
  'rateLimits/{id}',
  'unknown/{id}',
  'users/{id}/unknown/u1',
];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...PRIVATE_PATHS];

let environment: RulesTestEnvironment;
const firestoresByUserId = new Map<string | null, ClientFirestore>();

function getClientFirestore(userId: string | null): ClientFirestore {
  const createContext = () =>
    userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId);
  const firestore = firestoresByUserId.get(userId) ?? createContext().firestore();
  firestoresByUserId.set(userId, firestore);
  return firestore;
}

async function listAllowedActors(runOperation: Operation): Promise<string[]> {
  const allowedNames: string[] = [];
  // The owner goes last, because its write would change the revision that the others attempt.
  for (const { name, userId, ownerId } of ACTORS.toReversed()) {
    await runOperation(getClientFirestore(userId), ownerId).then(
      () => allowedNames.unshift(name),
      (error: unknown) => expect(error).toMatchObject({ code: 'permission-denied' }),
    );
  }
  return allowedNames;
}

function writeNextRevision(firestore: ClientFirestore, ownerId: string, overrides: object = {}): Promise<void> {
  const record = { ...STORED_RECORD, revision: 2, sequence: 2, ...overrides };
  return firestore
    .batch()
    .set(firestore.doc(`users/${ownerId}/counters/sync`), { sequence: 2 })
    .set(firestore.doc(`users/${ownerId}/records/${record.kind}.${record.recordId}`), record)
    .commit();
}

async function resetDocuments(): Promise<void> {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const userId of ['owner', 'lapsed', 'other', 'admin']) {
      batch.set(firestore.doc(`subscriptions/${userId}`), { periodEnd: userId === 'lapsed' ? PAST_DATE : FUTURE_DATE });
      batch.set(firestore.doc(`orders/${userId}`), { userId, status: 'pending' });
      batch.set(firestore.doc(`users/${userId}/records/missions.m1`), STORED_RECORD);
      batch.set(firestore.doc(`users/${userId}/attachments/a1`), { body: 'chunk' });
      batch.set(firestore.doc(`users/${userId}/counters/sync`), { sequence: 1 });
    }
    return batch.set(firestore.doc('roles/admin'), { role: 'admin' }).commit();
  });
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-hoverline-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: getPort('firestore'),
      rules: readFileSync('server/rules/firestore.rules', 'utf8'),
    },
  });
  await resetDocuments();
});

afterAll(() => environment.cleanup());

describe('reads', () => {
  it.each(OWNER_READABLE_PATHS)('allows only the owner, lapsed or not, to read %s', async (path) => {
    expect(await listAllowedActors((firestore, ownerId) => firestore.doc(path.replace('{id}', ownerId)).get())).toEqual(
      ['owner', 'lapsed owner'],
    );
  });

  it.each(PRIVATE_PATHS)('allows no client to read %s', async (path) => {
    expect(await listAllowedActors((firestore, ownerId) => firestore.doc(path.replace('{id}', ownerId)).get())).toEqual(
      [],
    );
  });

  it.each(['users', 'records', 'attachments', 'subscriptions', 'roles', 'orders'])(
    'allows no client to list all %s',
    async (collectionId) => {
      expect(await listAllowedActors((firestore) => firestore.collectionGroup(collectionId).get())).toEqual([]);
    },
  );
});

describe('server-only writes', () => {
  it.each([
    'users/{id}',
    'subscriptions/{id}',
    'roles/{id}',
    'roles/admin',
    'orders/{id}',
    'orders/new',
    ...PRIVATE_PATHS,
  ])('allows no client to write %s', async (path) => {
    const allowedNames = await listAllowedActors((firestore, ownerId) =>
      firestore
        .doc(path.replace('{id}', ownerId))
        .set({ userId: ownerId, periodEnd: FUTURE_DATE, role: 'admin', status: 'approved' }),
    );

    expect(allowedNames).toEqual([]);
  });

  it.each(ALL_PATHS)('allows no client to delete %s', async (path) => {
    expect(
      await listAllowedActors((firestore, ownerId) => firestore.doc(path.replace('{id}', ownerId)).delete()),
    ).toEqual([]);
  });
});

describe('writes of synced data', () => {
  beforeEach(resetDocuments);

  it.each<[string, Operation]>([
    ['update a record', (firestore, ownerId) => writeNextRevision(firestore, ownerId)],
    ['create a record', (firestore, ownerId) => writeNextRevision(firestore, ownerId, { recordId: 'm2', revision: 1 })],
    ['write a tombstone', (firestore, ownerId) => writeNextRevision(firestore, ownerId, { body: null })],
    [
      'advance the counter',
      (firestore, ownerId) => firestore.doc(`users/${ownerId}/counters/sync`).set({ sequence: 2 }),
    ],
    [
      'create an attachment',
      (firestore, ownerId) => firestore.doc(`users/${ownerId}/attachments/a2`).set({ body: 'chunk' }),
    ],
  ])('allows only the subscribed owner to %s', async (_description, runOperation) => {
    expect(await listAllowedActors(runOperation)).toEqual(['owner']);
  });

  it.each([
    ['a repeated revision', { revision: 1 }],
    ['a skipped revision', { revision: 3 }],
    ['a sequence other than the counter', { sequence: 9 }],
    ['an older formatVersion', { formatVersion: 0 }],
    ['an unknown kind', { kind: 'subscriptions', revision: 1 }],
    ['an extra key', { role: 'admin' }],
    ['an oversized body', { body: 'x'.repeat(MAX_BODY_BYTES + 1) }],
  ])('denies a record with %s', async (_description, overrides) => {
    await assertFails(writeNextRevision(getClientFirestore('owner'), 'owner', overrides));
  });

  it('denies a record write that does not advance the counter', async () => {
    await assertFails(getClientFirestore('owner').doc('users/owner/records/missions.m1').update({ revision: 2 }));
  });

  it('denies a change to an attachment', async () => {
    await assertFails(getClientFirestore('owner').doc('users/owner/attachments/a1').set({ body: 'changed' }));
  });

  it.each([
    ['subscriptions/unsubscribed', { periodEnd: FUTURE_DATE }],
    ['users/unsubscribed/attachments/a1', { body: 'chunk' }],
  ])('denies a user who never subscribed the creation of %s', async (path, content) => {
    await assertFails(getClientFirestore('unsubscribed').doc(path).set(content));
  });
});
