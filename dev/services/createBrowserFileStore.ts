import { createStore, del, delMany, get, keys, set, update } from 'idb-keyval';
import { LRUCache } from 'lru-cache';

import type { FileStore } from '../../src/services/files/FileStore';
import { listChildNames } from './listChildNames';

/** Pack parts are 4 MiB each. */
const MAX_CACHED_FILE_COUNT = 32;

/** The browser stores each Blob in a file of its own, which is slow for thousands of records, so text stays a string. */
type StoredFile = Blob | string;

function encodeFile(content: string | Uint8Array): StoredFile {
  return typeof content === 'string' ? content : new Blob([content as BlobPart]);
}

/** Keeps the files in IndexedDB. */
export function createBrowserFileStore(): FileStore {
  const database = createStore('hoverline', 'files');

  async function getFile(path: string): Promise<StoredFile> {
    const file = await get<StoredFile>(path, database);
    if (file === undefined) throw new Error(`File does not exist: ${path}`);
    return file;
  }

  async function getBlob(path: string): Promise<Blob> {
    return new Blob([await getFile(path)]);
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
    async readText(path) {
      const file = await getFile(path);
      return typeof file === 'string' ? file : file.text();
    },
    readBytes: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),
    readRange,
    writeFile: (path, content) => invalidateCache([path], set(path, encodeFile(content), database)),
    appendFile: (path, content) =>
      invalidateCache(
        [path],
        update<StoredFile>(path, (file) => new Blob([file ?? '', content as BlobPart]), database),
      ),
    async getFileSize(path) {
      const file = await get<StoredFile>(path, database);
      return file === undefined ? null : new Blob([file]).size;
    },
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
