import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { fetchSignInCode } from '../../dev/backend/controlClient';
import { FakeClock } from '../../dev/services/FakeClock';
import { createEmulatorClient, createUniqueEmail, emulatorDependencies } from '../../dev/testing/serverFixtures';
import {
  getSubscriptionEndpoint,
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
} from '../../src/contract/accountEndpoints';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';
import { DEFAULT_SIGN_IN_LIMITS } from '../ServerDependencies';
import { sendSignInCode, signInWithCode } from './signInByEmail';

function createSignInFixture(signInLimits = DEFAULT_SIGN_IN_LIMITS) {
  const clock = new FakeClock();
  const email = createUniqueEmail();
  const settings = { ...emulatorDependencies.settings, signInLimits };
  const context = {
    dependencies: { ...emulatorDependencies, settings, getNowMs: clock.getEpochMs },
    clientIp: randomUUID(),
  };
  const submitCode = (code: string) => signInWithCode(context, email, code);

  async function requestCode(): Promise<string> {
    await sendSignInCode(context, email);
    return fetchSignInCode(email);
  }

  /** Returns the correct code. */
  async function submitIncorrectCodes(attemptCount: number): Promise<string> {
    const code = await requestCode();
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await expect(submitCode(code === '000000' ? '111111' : '000000')).rejects.toMatchObject({
        code: 'codeIncorrect',
      });
    }
    return code;
  }

  return { clock, context, requestCode, submitCode, submitIncorrectCodes };
}

it('signs the app in to a new account with the mailed code, whatever the case of the address', async () => {
  const { apiClient, authService } = createEmulatorClient();
  const email = createUniqueEmail();

  await apiClient.callEndpoint(requestSignInCodeEndpoint, { email: ` ${email.toUpperCase()} ` });
  const { customToken } = await apiClient.callEndpoint(verifySignInCodeEndpoint, {
    email,
    code: await fetchSignInCode(email),
  });
  await authService.signInWithCustomToken(customToken);

  expect(await apiClient.callEndpoint(getSubscriptionEndpoint, {})).toMatchObject({ status: 'none', periodEnd: null });
});

describe('signInWithCode', () => {
  it('returns the same user at a second sign-in', async () => {
    const { requestCode, submitCode } = createSignInFixture();

    const firstUserId = await submitCode(await requestCode());

    expect(await submitCode(await requestCode())).toBe(firstUserId);
  });

  it('rejects a reused code', async () => {
    const { requestCode, submitCode } = createSignInFixture();
    const code = await requestCode();
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const { requestCode, submitCode } = createSignInFixture();
    const code = await requestCode();

    const results = await Promise.allSettled([submitCode(code), submitCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects a code after 10 minutes', async () => {
    const { clock, requestCode, submitCode } = createSignInFixture();
    const code = await requestCode();

    clock.advanceTime(10 * MS_PER_MINUTE);

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('rejects the code of another address', async () => {
    const code = await createSignInFixture().requestCode();

    await expect(createSignInFixture().submitCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('accepts the correct code at the fifth attempt', async () => {
    const { submitCode, submitIncorrectCodes } = createSignInFixture();

    await expect(submitCode(await submitIncorrectCodes(4))).resolves.toEqual(expect.any(String));
  });

  it('rejects the correct code at the sixth attempt', async () => {
    const { submitCode, submitIncorrectCodes } = createSignInFixture();

    await expect(submitCode(await submitIncorrectCodes(5))).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('locks the address for 24 hours after 20 failures', async () => {
    const { clock, requestCode, submitIncorrectCodes } = createSignInFixture();
    for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) await submitIncorrectCodes(5);

    clock.advanceTime(MS_PER_DAY - 1);
    await expect(requestCode()).rejects.toMatchObject({ code: 'signInLocked' });
    clock.advanceTime(1);
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });
});

describe('sendSignInCode', () => {
  it('limits the codes per address across IP addresses', async () => {
    const { context } = createSignInFixture({ ...DEFAULT_SIGN_IN_LIMITS, codesPerAddressPerHour: 1 });
    const email = createUniqueEmail();
    await sendSignInCode(context, email);

    await expect(sendSignInCode({ ...context, clientIp: randomUUID() }, email)).rejects.toMatchObject({
      code: 'rateLimited',
      status: 429,
    });
  });

  it('limits the requests per IP address across addresses', async () => {
    const { context } = createSignInFixture({ ...DEFAULT_SIGN_IN_LIMITS, requestsPerIpPerHour: 1 });
    await sendSignInCode(context, createUniqueEmail());

    await expect(sendSignInCode(context, createUniqueEmail())).rejects.toMatchObject({
      code: 'rateLimited',
      status: 429,
    });
  });
});
