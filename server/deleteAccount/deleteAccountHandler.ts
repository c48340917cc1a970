import type { Firestore } from 'firebase-admin/firestore';

import { deleteAccountEndpoint, type EmptyBody } from '../../src/contract/accountEndpoints';
import { getRoleReference } from '../accounts/roles';
import { getSubscriptionReference } from '../accounts/subscriptions';
import { getUserReference } from '../accounts/users';
import { assertSameUser } from '../http/assertSameUser';
import type { UserHandler } from '../http/EndpointHandler';

async function deleteOwnedDocuments(firestore: Firestore, collectionName: string, userId: string): Promise<void> {
  const { docs } = await firestore.collection(collectionName).where('userId', '==', userId).select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

export const deleteAccountHandler: UserHandler<{ userId: string }, EmptyBody> = {
  endpoint: deleteAccountEndpoint,
  access: 'signedIn',
  maxBodyBytes: 1_024,
  maxRequestsPerHour: 10,
  async handleRequest(request, { dependencies: { firestore, auth }, userId }) {
    assertSameUser(request.userId, userId);
    // The subscription goes first, which stops other devices from pushing during the deletion.
    await getSubscriptionReference(firestore, userId).delete();
    await Promise.all([
      getRoleReference(firestore, userId).delete(),
      deleteOwnedDocuments(firestore, 'orders', userId),
      deleteOwnedDocuments(firestore, 'portalTokens', userId),
      // The default writer starts at 500 deletions per second, which a large account cannot fit into 20 s.
      firestore.recursiveDelete(getUserReference(firestore, userId), firestore.bulkWriter({ throttling: false })),
    ]);
    // The sign-in goes last, so that the user can repeat a deletion that failed part-way.
    await auth.deleteUser(userId);
    return {};
  },
};
