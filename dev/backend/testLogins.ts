import type { SubscriptionStatus } from '../../src/domain/account/subscription';

export interface TestAccountOptions {
  readonly subscriptionStatus: SubscriptionStatus;
  readonly isAdmin: boolean;
}

export interface TestAccount extends TestAccountOptions {
  readonly userId: string;
  readonly email: string;
}

export function defineTestAccount(name: string, options: Partial<TestAccountOptions> = {}): TestAccount {
  return {
    userId: `test-${name}`,
    email: `${name}@hoverline.test`,
    subscriptionStatus: 'active',
    isAdmin: false,
    ...options,
  };
}

/** Seeded at every start of the backend. Each signs in with a mailed code, like any other account. */
export const TEST_LOGINS = {
  pilot: defineTestAccount('pilot'),
  new: defineTestAccount('new'),
  expired: defineTestAccount('expired', { subscriptionStatus: 'expired' }),
  admin: defineTestAccount('admin', { isAdmin: true }),
};
