import { syncEndpoint, type SyncRequest, type SyncResponse } from '../../src/contract/syncEndpoint';
import { assertActiveSubscription } from '../accounts/subscriptions';
import { assertSameUser } from '../http/assertSameUser';
import type { UserHandler } from '../http/EndpointHandler';
import { createFirestoreSyncRepository } from './createFirestoreSyncRepository';
import { runSyncOperation } from './runSyncOperation';

export const syncHandler: UserHandler<SyncRequest, SyncResponse> = {
  endpoint: syncEndpoint,
  access: 'signedIn',
  maxBodyBytes: 4_000_000,
  maxRequestsPerHour: 10_000,
  async handleRequest(request, { dependencies, userId }) {
    assertSameUser(request.userId, userId);
    const isWrite = request.operation === 'push' || request.operation === 'upload';
    if (isWrite) await assertActiveSubscription(dependencies, userId);
    return runSyncOperation(createFirestoreSyncRepository(dependencies.firestore, userId), request);
  },
};
