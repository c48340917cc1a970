import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';
import { LRUCache } from 'lru-cache';

import type { FileStore } from '../../src/services/files/FileStore';
import { listChildNames } from './listChildNames';

/** Pack parts are 4 MiB each. */
const MAX_CACHED_FILE_COUNT = 32;

/** Keeps each file as a Blob in IndexedDB. */
export function createBrowserFileStore(): FileStore {
  const database = createStore('hoverline', 'files');

  async function getBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, database);
    if (!blob) throw new Error(`File does not exist: ${path}`);
    return blob;
  }

  // Each IndexedDB request and Blob read waits for a task, whereas a device reads a range synchronously.
  const bufferCache = new LRUCache<string, Promise<ArrayBuffer>>({ max: MAX_CACHED_FILE_COUNT });

  async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const bufferPromise = bufferCache.get(path) ?? getBlob(path).then((blob) => blob.arrayBuffer());
    bufferCache.set(path, bufferPromise);
    return new Uint8Array((await bufferPromise).slice(offset, offset + length));
  }

  function invalidateCache(paths: readonly string[], mutation: Promise<void>): Promise<void> {
    paths.forEach((path) => bufferCache.delete(path));
    return mutation;
  }

  return {
    readText: async (path) => (await getBlob(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),
    readRange,
    writeFile: (path, content) => invalidateCache([path], set(path, new Blob([content as BlobPart]), database)),
    appendFile: (path, content) =>
      invalidateCache(
        [path],
        update<Blob>(path, (blob) => new Blob([blob ?? '', content as BlobPart]), database),
      ),
    getFileSize: async (path) => (await get<Blob>(path, database))?.size ?? null,
    listDirectory: async (path) => listChildNames(await keys<string>(database), path),
    deleteFile: (path) => invalidateCache([path], del(path, database)),
    async deleteDirectory(path) {
      const filePaths = (await keys<string>(database)).filter((filePath) => filePath.startsWith(`${path}/`));
      await invalidateCache(filePaths, delMany(filePaths, database));
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
