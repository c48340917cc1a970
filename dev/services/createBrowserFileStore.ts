import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';

import type { FileStore } from '../../src/services/files/FileStore';
import { listChildNames } from './listChildNames';

/** Keeps each file as a Blob in IndexedDB, so that a range is read without loading the whole file. */
export function createBrowserFileStore(): FileStore {
  const database = createStore('hoverline', 'files');

  async function getBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, database);
    if (!blob) throw new Error(`File does not exist: ${path}`);
    return blob;
  }

  return {
    readText: async (path) => (await getBlob(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),
    readRange: async (path, offset, length) =>
      new Uint8Array(await (await getBlob(path)).slice(offset, offset + length).arrayBuffer()),
    writeFile: (path, content) => set(path, new Blob([content as BlobPart]), database),
    appendFile: (path, content) => update<Blob>(path, (blob) => new Blob([blob ?? '', content as BlobPart]), database),
    getFileSize: async (path) => (await get<Blob>(path, database))?.size ?? null,
    listDirectory: async (path) => listChildNames(await keys<string>(database), path),
    deleteFile: (path) => del(path, database),
    async deleteDirectory(path) {
      const filePaths = await keys<string>(database);
      await delMany(
        filePaths.filter((filePath) => filePath.startsWith(`${path}/`)),
        database,
      );
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
