import { getApiErrorCode } from '../../../api/ApiError';
import { type Mutation, type MutationResult, pushEndpoint, uploadEndpoint } from '../../../contract/syncEndpoint';
import { acknowledgePush } from '../../../domain/sync/reconcileRecord';
import { RECORD_KINDS, type RecordKind, type RecordRef } from '../../../domain/sync/remoteRecord';
import { getSyncState } from '../../../domain/sync/storedRecord';
import { applyRemoteRecords } from './applyRemoteRecords';
import { createMutationBatch } from './createMutationBatch';
import type { PushFailure, SyncCollection, SyncContext } from './syncContext';

type PushOutcome = RecordRef & Pick<Mutation, 'mutationId'> & MutationResult;

async function acknowledgeOutcomes({ store }: SyncCollection, outcomes: readonly PushOutcome[]): Promise<void> {
  const entries = outcomes.flatMap((outcome) => {
    const stored = store.getState().storedRecords.get(outcome.recordId);
    if (outcome.outcome !== 'accepted' || stored?.pendingMutationId !== outcome.mutationId) return [];
    return [[outcome.recordId, acknowledgePush(stored, outcome.revision)] as const];
  });
  if (entries.length > 0) await store.putStoredRecords(entries);
}

async function sendMutations(context: SyncContext, kind: RecordKind, mutations: Mutation[]): Promise<PushOutcome[]> {
  if (mutations.length === 0) return [];
  const { results } = await context.apiClient.callEndpoint(pushEndpoint, {
    operation: 'push',
    userId: context.userId,
    mutations,
  });
  const outcomes = mutations.flatMap(({ recordId, mutationId }, mutationIndex) => {
    const result = results[mutationIndex];
    return result ? [{ kind, recordId, mutationId, ...result }] : [];
  });

  await acknowledgeOutcomes(context.collections[kind], outcomes);
  await applyRemoteRecords(
    context,
    results.flatMap((result) => (result.outcome === 'conflict' ? [result.remoteRecord] : [])),
  );
  return outcomes;
}

/** Resolves with the reason why the record's attachments cannot be uploaded, or null. */
async function uploadAttachments(
  { userId, apiClient, collections }: SyncContext,
  { kind, recordId }: RecordRef,
  missingNames: readonly string[],
): Promise<PushFailure['reason'] | null> {
  const { store, attachments } = collections[kind];
  const record = store.getRecord(recordId);
  if (record === null || attachments === undefined) return null;

  const bodiesByName = await attachments.readAttachments(record);
  // An edit since the push may have replaced an attachment.
  for (const attachmentName of store.format.listAttachmentNames(record).filter((name) => missingNames.includes(name))) {
    const body = bodiesByName.get(attachmentName);
    if (body === undefined) return 'attachmentUnavailable';
    try {
      await apiClient.callEndpoint(uploadEndpoint, {
        operation: 'upload',
        userId,
        kind,
        recordId,
        attachmentName,
        body,
      });
    } catch (error) {
      if (getApiErrorCode(error) === 'payloadTooLarge') return 'tooLarge';
      if (getApiErrorCode(error) === 'invalidRequest') return 'invalid';
      throw error;
    }
  }
  return null;
}

/** Pushes each record once. `retryIds` are those that lacked attachments, which are now uploaded. */
async function pushRecordIds(
  context: SyncContext,
  kind: RecordKind,
  recordIds: string[],
): Promise<{ failures: PushFailure[]; retryIds: string[] }> {
  const failures: PushFailure[] = [];
  const retryIds: string[] = [];
  let remainingIds = recordIds;
  while (remainingIds.length > 0) {
    const batch = await createMutationBatch(context, kind, remainingIds);
    remainingIds = batch.remainingIds;
    failures.push(...batch.failures);

    for (const outcome of await sendMutations(context, kind, batch.mutations)) {
      const { recordId } = outcome;
      if (outcome.outcome === 'rejected') failures.push({ kind, recordId, reason: outcome.reason });
      if (outcome.outcome !== 'attachmentsMissing') continue;
      const reason = await uploadAttachments(context, outcome, outcome.attachmentNames);
      if (reason === null) retryIds.push(recordId);
      else failures.push({ kind, recordId, reason });
    }
  }
  return { failures, retryIds };
}

/** Pushes every dirty record that has no conflict, and returns those that the server did not take. */
export async function pushRecords(context: SyncContext): Promise<PushFailure[]> {
  const failures: PushFailure[] = [];
  for (const kind of RECORD_KINDS) {
    const { storedRecords } = context.collections[kind].store.getState();
    const dirtyIds = [...storedRecords].filter(([, stored]) => getSyncState(stored) === 'local').map(([id]) => id);
    const firstPass = await pushRecordIds(context, kind, dirtyIds);
    const secondPass = await pushRecordIds(context, kind, firstPass.retryIds);
    failures.push(...firstPass.failures, ...secondPass.failures);
  }
  return failures;
}
