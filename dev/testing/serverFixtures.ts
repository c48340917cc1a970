import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { placeOrder } from '../../server/orders/orderRepository';
import type { ApiClient } from '../../src/api/ApiClient';
import { createApiClient } from '../../src/api/createApiClient';
import type { AuthService } from '../../src/services/auth/AuthService';
import { createFirebaseAuthService } from '../../src/services/auth/createFirebaseAuthService';
import { getFunctionsUrl, getServiceUrl, PROJECT_ID } from '../backend/backendAddresses';
import { createTestAccount } from '../backend/controlClient';
import type { TestAccount, TestAccountOptions } from '../backend/testLogins';
import { createDevDependencies } from '../functions/createDevDependencies';

/** The dependencies that the emulated functions use, for direct access from a test. */
export const emulatorDependencies = createDevDependencies();

export interface EmulatorClient {
  readonly authService: AuthService;
  readonly apiClient: ApiClient;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@hoverline.test`;
}

/** Returns the app's own auth service and API client, signed out. */
export function createEmulatorClient(): EmulatorClient {
  const auth = initializeAuth(initializeApp({ apiKey: 'emulator-api-key', projectId: PROJECT_ID }, randomUUID()));
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });
  const authService = createFirebaseAuthService(auth);
  return {
    authService,
    apiClient: createApiClient({ baseUrl: getFunctionsUrl(), getIdToken: authService.getIdToken }),
  };
}

/** Returns a client that is signed in to a new account. */
export async function createSignedInClient(
  options: Partial<TestAccountOptions> = {},
): Promise<EmulatorClient & TestAccount> {
  const account = await createTestAccount(options);
  const client = createEmulatorClient();
  await client.authService.signInWithCustomToken(await emulatorDependencies.auth.createCustomToken(account.userId));
  return { ...account, ...client };
}

/** Places an order for 12 months and returns its reference. */
export async function placeOrderFixture({ userId, email }: TestAccount): Promise<string> {
  const plan = { id: 'annual', name: 'Annual', durationMonths: 12, price: 100, currency: 'EUR' };
  const billing = { organisation: 'Alpine Air', address: 'Hangar 1', purchaseOrder: '' };
  const order = await placeOrder(emulatorDependencies, { userId, email, plan, billing });
  if (order === null) throw new Error(`User ${userId} already has a pending order`);
  return order.reference;
}
