import type { ApiClient } from '../../../api/ApiClient';
import type { RejectionReason } from '../../../contract/syncEndpoint';
import type { OwnedRecord, RecordKind, RecordRef } from '../../../domain/sync/remoteRecord';
import type { RecordStore } from '../../records';

/** The device's copy of the attachments of one kind of record. */
export interface AttachmentStorage<Item> {
  /** Returns the bodies by attachment name. An attachment that is missing or damaged on this device is left out. */
  readAttachments(record: Item): Promise<ReadonlyMap<string, string>>;
  hasAttachments(record: Item): Promise<boolean>;
  /** `bodies` is in the order of the record's attachment names. Resolves with false when they are invalid. */
  saveAttachments(record: Item, bodies: readonly string[]): Promise<boolean>;
  deleteAttachments?(recordId: string): Promise<void>;
}

export interface SyncCollection {
  readonly store: RecordStore<OwnedRecord>;
  readonly attachments?: AttachmentStorage<OwnedRecord>;
}

export interface SyncContext {
  readonly userId: string;
  readonly apiClient: ApiClient;
  readonly collections: Readonly<Record<RecordKind, SyncCollection>>;
  readonly createId: () => string;
}

/** A record that could not be pushed. It stays in the queue and blocks no other record. */
export interface PushFailure extends RecordRef {
  readonly reason: RejectionReason | 'attachmentUnavailable';
}

/** An incoming change that was not applied. */
export interface SkippedChange extends RecordRef {
  readonly sequence: number;
  readonly reason: 'unreadable' | 'newerFormat';
}
