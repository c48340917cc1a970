import type { MutationResult } from '../../src/contract/syncEndpoint';
import { getRecordKey, type RecordRef, type RemoteRecord } from '../../src/domain/sync/remoteRecord';

export interface PushKeys {
  readonly recordKeys: readonly string[];
  readonly attachmentKeys: readonly string[];
}

/** Those of the `PushKeys` that exist, and the user's latest sequence number. */
export interface PushSnapshot {
  readonly sequence: number;
  readonly recordsByKey: ReadonlyMap<string, RemoteRecord>;
  readonly attachmentKeys: ReadonlySet<string>;
}

export interface PushPlan {
  readonly results: MutationResult[];
  /** In ascending sequence. */
  readonly writes: readonly RemoteRecord[];
  readonly obsoleteAttachmentKeys: readonly string[];
}

/** One user's synced data. */
export interface SyncRepository {
  /** Reads the snapshot and writes the plan in one transaction. `planPush` runs again when the transaction retries. */
  commitPush(keys: PushKeys, planPush: (snapshot: PushSnapshot) => PushPlan): Promise<PushPlan>;
  readSequence(): Promise<number>;
  /** Yields the records whose sequence exceeds `cursor`, in ascending sequence. */
  readChanges(cursor: number, maxCount: number): AsyncIterable<RemoteRecord>;
  /** Leaves an existing attachment unchanged. */
  createAttachment(attachmentKey: string, body: string): Promise<void>;
  readAttachment(attachmentKey: string): Promise<string | null>;
}

/** An attachment belongs to one record, so it can be deleted as soon as that record stops referring to it. */
export function getAttachmentKey(recordRef: RecordRef, attachmentName: string): string {
  return `${getRecordKey(recordRef)}.${attachmentName}`;
}
