import type { PullResponse } from '../../src/contract/syncEndpoint';
import type { RemoteRecord } from '../../src/domain/sync/remoteRecord';
import type { SyncRepository } from './SyncRepository';

const MAX_PAGE_RECORD_COUNT = 200;
/** A page ends with the record that passes this length, so that it fits the 20 s timeout on a slow link. */
const TARGET_PAGE_LENGTH = 400_000;

export async function pullChanges(repository: SyncRepository, requestedCursor: number): Promise<PullResponse> {
  const latestSequence = await repository.readSequence();
  // A cursor is ahead of the server only after the database was restored from a backup.
  const startCursor = requestedCursor > latestSequence ? 0 : requestedCursor;
  if (startCursor === latestSequence) return { changes: [], cursor: latestSequence, hasMore: false };

  const changes: RemoteRecord[] = [];
  let pageLength = 0;
  for await (const change of repository.readChanges(startCursor, MAX_PAGE_RECORD_COUNT)) {
    changes.push(change);
    pageLength += change.body?.length ?? 0;
    if (pageLength >= TARGET_PAGE_LENGTH) break;
  }
  const cursor = changes.at(-1)?.sequence ?? latestSequence;
  return { changes, cursor, hasMore: cursor < latestSequence };
}
