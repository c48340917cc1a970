import { randomInt, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '../../src/contract/accountEndpoints';
import { padDigits } from '../../src/domain/text/padDigits';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';
import { computeHmac } from '../computeHmac';
import { HttpError } from '../http/HttpError';
import type { ServerDependencies } from '../ServerDependencies';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 20;

const signInStateSchema = z.object({
  code: z.object({ hmac: z.string(), expiresAtMs: z.number(), attemptCount: z.number() }).nullable().default(null),
  failureTimesMs: z.array(z.number()).default([]),
});

type SignInState = z.infer<typeof signInStateSchema>;

/** Replaces the state of one address in a transaction. Rejects while the address is locked. */
function updateSignInState(
  { firestore, settings, getNowMs }: ServerDependencies,
  email: string,
  computeNextState: (state: SignInState, nowMs: number) => SignInState,
): Promise<SignInState> {
  const reference = firestore.collection('signInCodes').doc(computeHmac(settings.hmacSecret, [email]));

  return firestore.runTransaction(async (transaction) => {
    const storedState = signInStateSchema.parse((await transaction.get(reference)).data() ?? {});
    const nowMs = getNowMs();
    const failureTimesMs = storedState.failureTimesMs.filter((timeMs) => timeMs > nowMs - MS_PER_DAY);
    if (failureTimesMs.length >= MAX_FAILURES_PER_DAY) {
      throw new HttpError('signInLocked', `The address had ${MAX_FAILURES_PER_DAY} incorrect codes in 24 hours`);
    }
    const nextState = computeNextState({ ...storedState, failureTimesMs }, nowMs);
    transaction.set(reference, { ...nextState, expiresAt: new Date(nowMs + MS_PER_DAY) });
    return nextState;
  });
}

/** Creates a code that replaces any earlier code of the address. */
export async function createSignInCode(dependencies: ServerDependencies, email: string): Promise<string> {
  const code = padDigits(randomInt(10 ** SIGN_IN_CODE_LENGTH), SIGN_IN_CODE_LENGTH);
  const hmac = computeHmac(dependencies.settings.hmacSecret, [email, code]);

  await updateSignInState(dependencies, email, (state, nowMs) => ({
    ...state,
    code: { hmac, expiresAtMs: nowMs + SIGN_IN_CODE_LIFETIME_MIN * MS_PER_MINUTE, attemptCount: 0 },
  }));
  return code;
}

/** Resolves only for the address's current code, and only once. */
export async function consumeSignInCode(dependencies: ServerDependencies, email: string, code: string): Promise<void> {
  const submittedHmac = Buffer.from(computeHmac(dependencies.settings.hmacSecret, [email, code]));

  const nextState = await updateSignInState(dependencies, email, (state, nowMs) => {
    if (state.code === null || state.code.expiresAtMs <= nowMs || state.code.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new HttpError('codeExpired', 'The address has no usable sign-in code');
    }
    if (timingSafeEqual(submittedHmac, Buffer.from(state.code.hmac))) return { ...state, code: null };
    return {
      code: { ...state.code, attemptCount: state.code.attemptCount + 1 },
      failureTimesMs: [...state.failureTimesMs, nowMs],
    };
  });
  // Thrown after the commit: an error inside the transaction would roll back the failure count.
  if (nextState.code !== null) throw new HttpError('codeIncorrect', 'The sign-in code does not match');
}
