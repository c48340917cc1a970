import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  type ReadOptions,
  type Transaction,
} from 'firebase-admin/firestore';

import { remoteRecordSchema } from '../../src/contract/syncEndpoint';
import { getRecordKey } from '../../src/domain/sync/remoteRecord';
import { getUserReference } from '../accounts/users';
import type { PushKeys, PushSnapshot, SyncRepository } from './SyncRepository';

async function readExistingDocuments(
  transaction: Transaction,
  references: readonly DocumentReference[],
  readOptions: ReadOptions = {},
): Promise<DocumentSnapshot[]> {
  if (references.length === 0) return [];
  return (await transaction.getAll(...references, readOptions)).filter((snapshot) => snapshot.exists);
}

function parseSequence(counterSnapshot: DocumentSnapshot): number {
  return Number(counterSnapshot.get('sequence') ?? 0);
}

export function createFirestoreSyncRepository(firestore: Firestore, userId: string): SyncRepository {
  const user = getUserReference(firestore, userId);
  const counter = user.collection('counters').doc('sync');
  const records = user.collection('records');
  const attachments = user.collection('attachments');

  async function readPushSnapshot(transaction: Transaction, keys: PushKeys): Promise<PushSnapshot> {
    // Every push reads the counter first, which serializes the user's pushes.
    const sequence = parseSequence(await transaction.get(counter));
    const [recordSnapshots, attachmentSnapshots] = await Promise.all([
      readExistingDocuments(
        transaction,
        keys.recordKeys.map((key) => records.doc(key)),
      ),
      readExistingDocuments(
        transaction,
        keys.attachmentKeys.map((key) => attachments.doc(key)),
        { fieldMask: [] },
      ),
    ]);
    return {
      sequence,
      recordsByKey: new Map(
        recordSnapshots.map((snapshot) => [snapshot.id, remoteRecordSchema.parse(snapshot.data())]),
      ),
      attachmentKeys: new Set(attachmentSnapshots.map((snapshot) => snapshot.id)),
    };
  }

  return {
    commitPush: (keys, planPush) =>
      firestore.runTransaction(async (transaction) => {
        const plan = planPush(await readPushSnapshot(transaction, keys));
        const lastWrite = plan.writes.at(-1);
        if (lastWrite) transaction.set(counter, { sequence: lastWrite.sequence });
        for (const record of plan.writes) transaction.set(records.doc(getRecordKey(record)), record);
        for (const key of plan.obsoleteAttachmentKeys) transaction.delete(attachments.doc(key));
        return plan;
      }),

    readSequence: async () => parseSequence(await counter.get()),

    async *readChanges(cursor, maxCount) {
      // The stream is typed as bytes, but it is in object mode and yields snapshots.
      const stream: AsyncIterable<unknown> = records.orderBy('sequence').startAfter(cursor).limit(maxCount).stream();
      for await (const snapshot of stream) yield remoteRecordSchema.parse((snapshot as DocumentSnapshot).data());
    },

    async createAttachment(attachmentKey, body) {
      try {
        await attachments.doc(attachmentKey).create({ body });
      } catch (error) {
        if (!(error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS)) throw error;
      }
    },

    async readAttachment(attachmentKey) {
      const body: unknown = (await attachments.doc(attachmentKey).get()).get('body');
      return typeof body === 'string' ? body : null;
    },
  };
}
