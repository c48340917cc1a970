import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordFormat } from '../../contract/recordFormats';
import type { OwnedRecord } from '../../domain/sync/remoteRecord';
import { applyLocalEdit, type StoredRecord, updateSyncStateField } from '../../domain/sync/storedRecord';
import type { UserScope } from '../../services/UserScope';
import { mapInBatches } from './mapInBatches';
import { openUserDirectory } from './openUserDirectory';
import { runReportedWrite } from './storageHealthStore';

export interface RecordStoreState<Item> {
  readonly status: 'loading' | 'ready' | 'failed';
  readonly storedRecords: ReadonlyMap<string, StoredRecord<Item>>;
}

/** Each write updates the state at once, and resolves to whether it reached the disk. */
export interface RecordStore<Item> extends StoreApi<RecordStoreState<Item>> {
  readonly format: RecordFormat<Item>;
  /** Resolves when loading has ended. After a failure it loads again. */
  loadRecords(): Promise<void>;
  getRecord(id: string): Item | null;
  listRecords(): Item[];
  saveRecord(record: Item): Promise<boolean>;
  saveRecords(records: readonly Item[]): Promise<boolean>;
  deleteRecord(id: string): Promise<boolean>;
  deleteRecords(ids: readonly string[]): Promise<boolean>;
  /** Writes records with the given sync metadata. */
  putStoredRecords(entries: readonly (readonly [id: string, storedRecord: StoredRecord<Item>])[]): Promise<boolean>;
}

export function listLiveRecords<Item>(storedRecords: ReadonlyMap<string, StoredRecord<Item>>): Item[] {
  return [...storedRecords.values()].flatMap(({ record }) => (record === null ? [] : [record]));
}

export function createRecordStore<Item extends OwnedRecord>(
  scope: UserScope,
  format: RecordFormat<Item>,
): RecordStore<Item> {
  const directory = openUserDirectory<StoredRecord<Item>>(scope, format.kind, {
    formatVersion: format.formatVersion,
    schema: z.object({
      record: format.schema.nullable(),
      baseRevision: z.int().nonnegative(),
      isDirty: z.boolean(),
      pendingMutationId: z.string().nullable(),
      isEditedSincePush: z.boolean(),
      conflictCopy: z.object({ revision: z.int().positive(), record: format.schema.nullable() }).nullable(),
    }),
  });
  const store = createStore<RecordStoreState<Item>>(() => ({ status: 'loading', storedRecords: new Map() }));

  async function readAllRecords(): Promise<void> {
    store.setState({ status: 'loading' });
    try {
      const ids = await directory.listNames();
      const documents = await mapInBatches(ids, (id) => directory.readDocument(id));
      const storedRecords = new Map<string, StoredRecord<Item>>();
      ids.forEach((id, index) => {
        const storedRecord = documents[index];
        if (storedRecord) storedRecords.set(id, storedRecord);
      });
      // A record saved during loading is newer than its file.
      store.getState().storedRecords.forEach((storedRecord, id) => storedRecords.set(id, storedRecord));
      store.setState({ status: 'ready', storedRecords });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  async function writeLatestRecord(id: string): Promise<void> {
    const storedRecord = store.getState().storedRecords.get(id);
    if (storedRecord) await directory.writeDocument(id, storedRecord);
  }

  const putStoredRecords: RecordStore<Item>['putStoredRecords'] = async (entries) => {
    store.setState(({ storedRecords }) => {
      const nextRecords = new Map(storedRecords);
      entries.forEach(([id, storedRecord]) => nextRecords.set(id, updateSyncStateField(storedRecord)));
      return { storedRecords: nextRecords };
    });
    const results = await Promise.all(
      entries.map(([id]) => runReportedWrite(scope, `${format.kind}/${id}`, () => writeLatestRecord(id))),
    );
    return results.every(Boolean);
  };

  function createDirtyEntry(id: string, record: Item | null): [string, StoredRecord<Item>] {
    return [id, applyLocalEdit(store.getState().storedRecords.get(id), record)];
  }

  let loadPromise = readAllRecords();
  return {
    ...store,
    format,
    loadRecords() {
      if (store.getState().status === 'failed') loadPromise = readAllRecords();
      return loadPromise;
    },
    getRecord: (id) => store.getState().storedRecords.get(id)?.record ?? null,
    listRecords: () => listLiveRecords(store.getState().storedRecords),
    saveRecord: (record) => putStoredRecords([createDirtyEntry(record.id, record)]),
    saveRecords: (records) => putStoredRecords(records.map((record) => createDirtyEntry(record.id, record))),
    deleteRecord: (id) => putStoredRecords([createDirtyEntry(id, null)]),
    deleteRecords: (ids) => putStoredRecords(ids.map((id) => createDirtyEntry(id, null))),
    putStoredRecords,
  };
}
