import type { SyncRequest, SyncResponse } from '../../src/contract/syncEndpoint';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';
import { getAttachmentKey, type SyncRepository } from './SyncRepository';
import { uploadAttachment } from './uploadAttachment';

/** The caller has authorized `request.userId`, and `repository` holds that user's data. */
export async function runSyncOperation(repository: SyncRepository, request: SyncRequest): Promise<SyncResponse> {
  switch (request.operation) {
    case 'push':
      return { results: await pushMutations(repository, request.userId, request.mutations) };
    case 'pull':
      return pullChanges(repository, request.cursor);
    case 'upload':
      await uploadAttachment(repository, request);
      return {};
    case 'download':
      return { body: await repository.readAttachment(getAttachmentKey(request, request.attachmentName)) };
  }
}
