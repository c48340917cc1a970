import { describe, expect, it } from 'vitest';

import { createTestAccount, fetchInboxMessages, fetchSignInCode } from '../../dev/backend/controlClient';
import type { TestAccountOptions } from '../../dev/backend/testLogins';
import {
  createSignedInClient,
  createUniqueEmail,
  emulatorDependencies,
  placeOrderFixture,
} from '../../dev/testing/serverFixtures';
import { TRAINING_REGION } from '../../dev/trainingArea/trainingRegion';
import { createPortalLinkEndpoint } from '../../src/contract/accountEndpoints';
import { createPortalToken } from '../accounts/portalTokens';
import { readSubscription } from '../accounts/subscriptions';
import { listUserOrders } from '../orders/orderRepository';

const { firestore, settings } = emulatorDependencies;
const { portalUrl } = settings;
const ORDER_FORM = { planId: 'annual', organisation: 'Alpine Air', address: 'Hangar 1', purchaseOrder: '' };

function getPage(path: string, cookie = ''): Promise<Response> {
  return fetch(`${portalUrl}${path}`, { headers: { cookie }, redirect: 'manual' });
}

function postForm(
  path: string,
  cookie: string,
  form: Record<string, string> = {},
  origin = new URL(portalUrl).origin,
): Promise<Response> {
  return fetch(`${portalUrl}${path}`, {
    method: 'POST',
    headers: { cookie, origin },
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
}

async function readHomePage(signInResponse: Response): Promise<string> {
  return (await getPage('/', signInResponse.headers.get('Set-Cookie')?.split(';')[0])).text();
}

async function createSession(options: Partial<TestAccountOptions> = { subscriptionStatus: 'expired' }) {
  const account = await createTestAccount(options);
  return {
    ...account,
    cookie: `__session=${await createPortalToken(emulatorDependencies, 'session', account.userId)}`,
  };
}

describe('sign-in', () => {
  it('opens the caller’s account from the app’s link', async () => {
    const { apiClient, email } = await createSignedInClient();
    const { url } = await apiClient.callEndpoint(createPortalLinkEndpoint, {});

    expect(await readHomePage(await fetch(url, { redirect: 'manual' }))).toContain(email);
  });

  it('signs in with the mailed code', async () => {
    const email = createUniqueEmail();
    await postForm('/sign-in', '', { email });

    const response = await postForm('/sign-in/code', '', { email, code: await fetchSignInCode(email) });

    expect(await readHomePage(response)).toContain('No subscription yet');
  });

  it('sets an HttpOnly, Secure, SameSite cookie named __session', async () => {
    const response = await getPage(`/link?token=${await createPortalToken(emulatorDependencies, 'link', 'user-1')}`);

    expect(response.headers.get('Set-Cookie')).toMatch(/^__session=.+; HttpOnly; Secure; SameSite=Lax$/);
  });

  it('refuses a link that was already used', async () => {
    const path = `/link?token=${await createPortalToken(emulatorDependencies, 'link', 'user-1')}`;
    await getPage(path);

    expect((await getPage(path)).headers.get('Set-Cookie')).toBeNull();
  });

  it('refuses a link after 2 minutes', async () => {
    const token = await createPortalToken(
      { ...emulatorDependencies, getNowMs: () => Date.now() - 120_000 },
      'link',
      'user-1',
    );

    expect((await getPage(`/link?token=${token}`)).headers.get('Set-Cookie')).toBeNull();
  });

  it.each(['/', '/packs', '/admin'])('redirects %s to sign-in without a session', async (path) => {
    expect((await getPage(path)).headers.get('Location')).toBe(`${portalUrl}/sign-in`);
  });

  it('invalidates the session token at sign-out', async () => {
    const { cookie } = await createSession();

    await postForm('/sign-out', cookie);

    expect((await getPage('/', cookie)).headers.get('Location')).toBe(`${portalUrl}/sign-in`);
  });
});

describe('pages', () => {
  it('sends a content security policy that allows no script or framing', async () => {
    const policy = (await getPage('/sign-in')).headers.get('Content-Security-Policy');

    expect(policy).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
    expect(policy).not.toContain('script-src');
  });

  it('lists the pack catalogue', async () => {
    const { cookie } = await createSession();

    expect(await (await getPage('/packs', cookie)).text()).toContain(TRAINING_REGION.name);
  });

  it('escapes billing text', async () => {
    const { cookie } = await createSession();

    await postForm('/orders', cookie, { ...ORDER_FORM, organisation: '<b>Air & Sea</b>' });

    expect(await (await getPage('/', cookie)).text()).toContain('&lt;b&gt;Air &amp; Sea&lt;/b&gt;');
  });
});

describe('checkout', () => {
  it('mails the order to the customer and to sales', async () => {
    const { cookie, email } = await createSession();

    await postForm('/orders', cookie, ORDER_FORM);

    const messages = (await fetchInboxMessages()).filter(({ text }) => text.includes(`Account: ${email}`));
    expect(messages.flatMap(({ recipients }) => recipients).sort()).toEqual([settings.salesEmail, email]);
  });

  it('takes the price and duration from the server’s plans', async () => {
    const { cookie, userId } = await createSession();

    await postForm('/orders', cookie, { ...ORDER_FORM, price: '1', durationMonths: '99' });

    expect(await listUserOrders(firestore, userId)).toMatchObject([{ status: 'pending', plan: settings.plans[0] }]);
  });

  it('places one order for a form that is submitted twice', async () => {
    const { cookie, userId } = await createSession();

    await postForm('/orders', cookie, ORDER_FORM);
    await postForm('/orders', cookie, ORDER_FORM);

    expect(await listUserOrders(firestore, userId)).toHaveLength(1);
  });

  it('returns the entered text with a field error', async () => {
    const { cookie } = await createSession();

    const response = await postForm('/orders', cookie, { ...ORDER_FORM, address: ' ' });

    expect(await response.text()).toMatch(/value="Alpine Air".*Enter the billing address/s);
  });

  it.each([
    ['from another origin', ORDER_FORM, 'https://other.test', 403],
    ['with an unknown plan', { ...ORDER_FORM, planId: 'free' }, undefined, 400],
    ['that is oversized', { ...ORDER_FORM, address: 'x'.repeat(20_000) }, undefined, 413],
  ])('places no order for a form %s', async (_description, form, origin, expectedStatus) => {
    const { cookie, userId } = await createSession();

    const response = await postForm('/orders', cookie, form, origin);

    expect([response.status, await listUserOrders(firestore, userId)]).toEqual([expectedStatus, []]);
  });

  it('does not cancel the order of another user', async () => {
    const [customer, otherUser] = await Promise.all([createSession(), createSession()]);

    await postForm(`/orders/${await placeOrderFixture(customer)}/cancel`, otherUser.cookie);

    expect(await listUserOrders(firestore, customer.userId)).toMatchObject([{ status: 'pending' }]);
  });
});

describe('approval', () => {
  it.each([
    ['approve', true, 'active'],
    ['decline', true, 'expired'],
    ['approve', false, 'expired'],
  ])('after %s by a user with isAdmin %s leaves the subscription %s', async (action, isAdmin, expectedStatus) => {
    const [customer, decider] = await Promise.all([createSession(), createSession({ isAdmin })]);

    await postForm(`/admin/orders/${await placeOrderFixture(customer)}/${action}`, decider.cookie);

    expect((await readSubscription(emulatorDependencies, customer.userId)).status).toBe(expectedStatus);
  });

  it('returns 403 for the order list without the admin role', async () => {
    expect((await getPage('/admin', (await createSession()).cookie)).status).toBe(403);
  });
});
