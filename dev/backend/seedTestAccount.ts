import { grantAdminRole } from '../../server/accounts/roles';
import { getSubscriptionReference } from '../../server/accounts/subscriptions';
import { findUserId, writeUser } from '../../server/accounts/users';
import type { ServerDependencies } from '../../server/ServerDependencies';
import { createSubscriptionFixture } from '../services/FakeSubscriptionService';
import type { TestAccount } from './testLogins';

async function createUser(dependencies: ServerDependencies, { userId, email }: TestAccount): Promise<string> {
  await dependencies.auth.createUser({ uid: userId });
  await writeUser(dependencies, userId, email);
  return userId;
}

/** Creates the account if it is missing and resets its subscription. Its synced records are kept. */
export async function seedTestAccount(dependencies: ServerDependencies, account: TestAccount): Promise<void> {
  const { firestore } = dependencies;
  const userId = (await findUserId(firestore, account.email)) ?? (await createUser(dependencies, account));
  const { periodEnd } = createSubscriptionFixture(account.subscriptionStatus);
  if (periodEnd !== null) {
    await getSubscriptionReference(firestore, userId).set({ periodEnd: new Date(periodEnd) }, { merge: true });
  }
  if (account.isAdmin) await grantAdminRole(firestore, userId);
}
