import { beforeAll, describe, expect, it } from 'vitest';

import { getFunctionsUrl } from '../dev/backend/backendAddresses';
import { createIfrQueryFixture } from '../dev/testing/ifrFixtures';
import { createSignedInClient, emulatorDependencies } from '../dev/testing/serverFixtures';
import { createMutationFixture } from '../dev/testing/syncFixtures';
import { createFunctions } from './createFunctions';

type SignedInClient = Awaited<ReturnType<typeof createSignedInClient>>;

const PUBLIC_FUNCTION_NAMES = ['requestSignInCode', 'verifySignInCode'];
const ATTACHMENT_REF = { kind: 'traces', recordId: 'trace-1', attachmentName: '0' };

/** A valid request of each function that needs a token, and its status for a lapsed subscription. */
const LAPSED_CASES: [
  name: string,
  description: string,
  expectedStatus: number,
  createBody: (userId: string) => object,
][] = [
  ['getSubscription', 'a read', 200, () => ({})],
  ['createPortalLink', 'a link', 200, () => ({})],
  ['support', 'a message', 200, () => ({ subject: 'Renewal', message: 'Please call.', clientDescription: '' })],
  ['deleteAccount', 'a deletion', 200, (userId) => ({ userId })],
  ['packs', 'the catalogue', 200, () => ({ download: null })],
  ['packs', 'a download', 403, () => ({ download: { regionId: 'any', kind: 'map', buildId: 'any' } })],
  ['weather', 'the providers', 403, () => ({ download: null })],
  ['ifrRoutes', 'routes', 403, () => createIfrQueryFixture()],
  ['sync', 'a pull', 200, (userId) => ({ operation: 'pull', userId, cursor: 0 })],
  ['sync', 'a download', 200, (userId) => ({ operation: 'download', userId, ...ATTACHMENT_REF })],
  ['sync', 'a push', 403, (userId) => ({ operation: 'push', userId, mutations: [createMutationFixture(userId)] })],
  ['sync', 'an upload', 403, (userId) => ({ operation: 'upload', userId, ...ATTACHMENT_REF, body: '' })],
];
const USER_FUNCTION_NAMES = [...new Set(LAPSED_CASES.map(([name]) => name))];

let subscriber: SignedInClient;

async function postBody(name: string, body: string, client: SignedInClient | null): Promise<Response> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (client) headers.set('Authorization', `Bearer ${await client.authService.getIdToken()}`);
  return fetch(`${getFunctionsUrl()}/${name}`, { method: 'POST', headers, body });
}

async function expectError(response: Response, expectedStatus: number, expectedCode: string): Promise<void> {
  expect([response.status, await response.json()]).toEqual([
    expectedStatus,
    { code: expectedCode, message: expect.any(String) },
  ]);
}

beforeAll(async () => {
  subscriber = await createSignedInClient();
});

it('has a case for every deployed JSON function', () => {
  const deployedNames = Object.keys(createFunctions(() => emulatorDependencies));

  expect([...PUBLIC_FUNCTION_NAMES, ...USER_FUNCTION_NAMES, 'servePortal'].sort()).toEqual(deployedNames.sort());
});

describe.each(USER_FUNCTION_NAMES)('%s', (name) => {
  it('returns 401 without a token', async () => {
    await expectError(await postBody(name, '{}', null), 401, 'unauthenticated');
  });

  it('returns 401 for a malformed token', async () => {
    const response = await fetch(`${getFunctionsUrl()}/${name}`, {
      method: 'POST',
      headers: { Authorization: 'Bearer malformed' },
    });

    await expectError(response, 401, 'unauthenticated');
  });
});

describe.each([...PUBLIC_FUNCTION_NAMES, ...USER_FUNCTION_NAMES])('%s', (name) => {
  it('returns 405 for GET', async () => {
    await expectError(await fetch(`${getFunctionsUrl()}/${name}`), 405, 'methodNotAllowed');
  });

  it('returns 400 for a body that is not JSON', async () => {
    expect((await postBody(name, '{"truncated":', subscriber)).status).toBe(400);
  });

  it('returns 400 for a body that fails the schema', async () => {
    await expectError(await postBody(name, '{"unexpected":1}', subscriber), 400, 'invalidRequest');
  });

  it('returns 413 for an oversized body', async () => {
    const body = JSON.stringify({ padding: 'x'.repeat(name === 'sync' ? 4_100_000 : 300_000) });

    await expectError(await postBody(name, body, subscriber), 413, 'payloadTooLarge');
  });
});

it.each(LAPSED_CASES)(
  '%s answers a lapsed account’s request for %s with %i',
  async (name, _description, expectedStatus, createBody) => {
    const lapsedClient = await createSignedInClient({ subscriptionStatus: 'expired' });

    const response = await postBody(name, JSON.stringify(createBody(lapsedClient.userId)), lapsedClient);

    expect(response.status).toBe(expectedStatus);
  },
);

it.each(LAPSED_CASES.filter(([name]) => name === 'sync' || name === 'deleteAccount'))(
  '%s returns 401 for %s that names another user',
  async (name, _description, _lapsedStatus, createBody) => {
    await expectError(
      await postBody(name, JSON.stringify(createBody('another-user')), subscriber),
      401,
      'unauthenticated',
    );
  },
);

it('returns 401 for the unexpired token of a disabled user', async () => {
  const client = await createSignedInClient();
  await emulatorDependencies.auth.updateUser(client.userId, { disabled: true });

  await expectError(await postBody('getSubscription', '{}', client), 401, 'unauthenticated');
});
