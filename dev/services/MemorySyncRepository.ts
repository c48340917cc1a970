import type { PushKeys, PushPlan, PushSnapshot, SyncRepository } from '../../server/sync/SyncRepository';
import { getRecordKey, type RemoteRecord } from '../../src/domain/sync/remoteRecord';

/** Lets the server's sync logic run without Firestore. */
export class MemorySyncRepository implements SyncRepository {
  readonly recordsByKey = new Map<string, RemoteRecord>();
  readonly attachmentsByKey = new Map<string, string>();
  private sequence = 0;

  /** Stores a record without validation, under the next sequence number. */
  writeRecord(record: Omit<RemoteRecord, 'sequence'>): void {
    this.sequence += 1;
    this.recordsByKey.set(getRecordKey(record), { ...record, sequence: this.sequence });
  }

  /** Stores a record without validation, under its own sequence number. */
  restoreRecord(record: RemoteRecord): void {
    this.sequence = Math.max(this.sequence, record.sequence);
    this.recordsByKey.set(getRecordKey(record), record);
  }

  async commitPush(_keys: PushKeys, planPush: (snapshot: PushSnapshot) => PushPlan): Promise<PushPlan> {
    const attachmentKeys = new Set(this.attachmentsByKey.keys());
    const plan = planPush({ sequence: this.sequence, recordsByKey: this.recordsByKey, attachmentKeys });
    for (const record of plan.writes) this.writeRecord(record);
    for (const key of plan.obsoleteAttachmentKeys) this.attachmentsByKey.delete(key);
    return plan;
  }

  async readSequence(): Promise<number> {
    return this.sequence;
  }

  async *readChanges(cursor: number, maxCount: number): AsyncIterable<RemoteRecord> {
    yield* [...this.recordsByKey.values()]
      .filter(({ sequence }) => sequence > cursor)
      .sort((left, right) => left.sequence - right.sequence)
      .slice(0, maxCount);
  }

  async createAttachment(attachmentKey: string, body: string): Promise<void> {
    if (!this.attachmentsByKey.has(attachmentKey)) this.attachmentsByKey.set(attachmentKey, body);
  }

  async readAttachment(attachmentKey: string): Promise<string | null> {
    return this.attachmentsByKey.get(attachmentKey) ?? null;
  }
}
