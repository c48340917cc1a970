import { parseJsonBody } from '../../../contract/recordFormats';
import { downloadEndpoint, syncIdSchema } from '../../../contract/syncEndpoint';
import { reconcileRecord } from '../../../domain/sync/reconcileRecord';
import { type OwnedRecord, RECORD_KINDS, type RecordRef, type RemoteRecord } from '../../../domain/sync/remoteRecord';
import type { SkippedChange, SyncCollection, SyncContext } from './syncContext';

interface ParsedChange extends RemoteRecord {
  readonly record: OwnedRecord | null;
}

function createSkippedChange(
  { kind, recordId, sequence }: RemoteRecord,
  reason: SkippedChange['reason'],
): SkippedChange {
  return { kind, recordId, sequence, reason };
}

/** Resolves with false when the server no longer has an attachment, or when one is invalid. */
async function downloadAttachments(
  { userId, apiClient, collections }: SyncContext,
  { kind, recordId }: RecordRef,
  record: OwnedRecord,
): Promise<boolean> {
  const { store, attachments } = collections[kind];
  if (attachments === undefined || (await attachments.hasAttachments(record))) return true;

  const bodies: string[] = [];
  for (const attachmentName of store.format.listAttachmentNames(record)) {
    if (!syncIdSchema.safeParse(attachmentName).success) return false;
    const { body } = await apiClient.callEndpoint(downloadEndpoint, {
      operation: 'download',
      userId,
      kind,
      recordId,
      attachmentName,
    });
    if (body === null) return false;
    bodies.push(body);
  }
  return attachments.saveAttachments(record, bodies);
}

/** Downloads again each attachment of a synced record that is missing or damaged on this device. */
export async function restoreAttachments(context: SyncContext): Promise<void> {
  for (const kind of RECORD_KINDS) {
    for (const [recordId, { record, baseRevision }] of context.collections[kind].store.getState().storedRecords) {
      if (record !== null && baseRevision > 0) await downloadAttachments(context, { kind, recordId }, record);
    }
  }
}

/** Validates a change and stores its attachments, so that the record never appears without them. */
async function prepareChange(context: SyncContext, change: RemoteRecord): Promise<ParsedChange | SkippedChange> {
  const { format } = context.collections[change.kind].store;
  if (!syncIdSchema.safeParse(change.recordId).success) return createSkippedChange(change, 'unreadable');
  if (change.body === null) return { ...change, record: null };
  if (change.formatVersion > format.formatVersion) return createSkippedChange(change, 'newerFormat');

  const record = parseJsonBody(format.schema, change.body);
  const isUsable = record?.id === change.recordId && (await downloadAttachments(context, change, record));
  return isUsable ? { ...change, record } : createSkippedChange(change, 'unreadable');
}

/** Reads and updates the store with no `await` in between, so that no concurrent edit is overwritten. */
async function commitChanges({ store, attachments }: SyncCollection, changes: readonly ParsedChange[]): Promise<void> {
  const { storedRecords } = store.getState();
  const entries = changes.flatMap((change) => {
    const stored = storedRecords.get(change.recordId);
    const next = reconcileRecord(stored, change);
    return next === stored ? [] : [[change.recordId, next] as const];
  });
  if (entries.length === 0 || !(await store.putStoredRecords(entries))) return;

  for (const [recordId, { record }] of entries) {
    const isDeletedRemotely = record === null && Boolean(storedRecords.get(recordId)?.record);
    if (isDeletedRemotely) await attachments?.deleteAttachments?.(recordId);
  }
}

/** A pull returns the device's own pushes too. They need no parsing. */
function isAlreadyApplied({ store }: SyncCollection, change: RemoteRecord): boolean {
  const stored = store.getState().storedRecords.get(change.recordId);
  return stored !== undefined && !stored.isDirty && stored.baseRevision === change.revision;
}

/** Applies the server's copies to the stores, and returns those that it left out. */
export async function applyRemoteRecords(
  context: SyncContext,
  changes: readonly RemoteRecord[],
): Promise<SkippedChange[]> {
  const skippedChanges: SkippedChange[] = [];
  for (const kind of RECORD_KINDS) {
    const collection = context.collections[kind];
    const parsedChanges: ParsedChange[] = [];
    for (const change of changes) {
      if (change.kind !== kind || isAlreadyApplied(collection, change)) continue;
      const preparedChange = await prepareChange(context, change);
      if ('reason' in preparedChange) skippedChanges.push(preparedChange);
      else parsedChanges.push(preparedChange);
    }
    await commitChanges(collection, parsedChanges);
  }
  return skippedChanges;
}
