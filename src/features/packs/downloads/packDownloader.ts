import { createStore, type StoreApi } from 'zustand/vanilla';

import { computePackSizeBytes, getPackKey, type PublishedPack, type RegionPack } from '../../../domain/packs/dataPack';
import type { DownloadFailure, PackDownload } from '../../../domain/packs/packDownload';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { getPackLibrary } from '../library/packLibrary';
import { getPackStorage, readManifests } from '../library/packStorage';
import { assertFreeSpace, classifyDownloadError, transferPack } from './transferPack';

/** Limits the renders that the progress of one download causes. */
const PROGRESS_STEP_COUNT = 50;

interface DownloadsState {
  readonly isLoaded: boolean;
  readonly downloads: readonly PackDownload[];
}

/** Downloads one pack at a time. */
export interface PackDownloader {
  readonly store: StoreApi<DownloadsState>;
  /** Resolves when the downloads that an earlier launch left unfinished are in `store`. */
  readonly loading: Promise<void>;
  /** Starts or resumes a download and installs it. Resolves with its failure, or null when installed or cancelled. */
  downloadPack(regionPack: RegionPack): Promise<DownloadFailure | null>;
  /** Stops a download and deletes its parts. */
  cancelDownload(pack: PublishedPack): Promise<void>;
}

interface DownloadTask {
  readonly controller: AbortController;
  readonly result: Promise<DownloadFailure | null>;
}

function createPackDownloader(scope: UserScope): PackDownloader {
  const storage = getPackStorage(scope);
  const library = getPackLibrary(scope);
  const store = createStore<DownloadsState>(() => ({ isLoaded: false, downloads: [] }));
  const tasksByKey = new Map<string, DownloadTask>();

  function findDownload(pack: PublishedPack): PackDownload | undefined {
    return store.getState().downloads.find((download) => getPackKey(download.pack) === getPackKey(pack));
  }

  function setDownload(pack: PublishedPack, download: PackDownload | null): void {
    const otherDownloads = store.getState().downloads.filter((other) => getPackKey(other.pack) !== getPackKey(pack));
    store.setState({ downloads: download ? [...otherDownloads, download] : otherDownloads });
  }

  async function loadDownloads(): Promise<void> {
    await library.loading;
    for (const { region, pack } of await readManifests(storage.downloadManifests)) {
      const installed = await storage.installedManifests.readDocument(getPackKey(pack));
      if (installed?.pack.buildId === pack.buildId) {
        await storage.downloadManifests.deleteDocument(getPackKey(pack));
      } else {
        setDownload(pack, {
          region,
          pack,
          downloadedBytes: await storage.measureStoredBytes(pack),
          failure: 'interrupted',
        });
      }
    }
  }

  // A download that cannot be restored is started again by the user, which reuses its parts.
  const loading = loadDownloads()
    .catch(() => undefined)
    .then(() => store.setState({ isLoaded: true }));
  let queueEnd: Promise<unknown> = loading;

  async function runDownload(
    regionPack: RegionPack,
    signal: AbortSignal,
    previousTasks: Promise<unknown>,
  ): Promise<DownloadFailure | null> {
    const { pack } = regionPack;
    await loading;
    if (signal.aborted) return null;
    const previous = findDownload(pack);
    let downloadedBytes = previous?.pack.buildId === pack.buildId ? previous.downloadedBytes : 0;

    function reportProgress(byteCount: number): void {
      if (signal.aborted || byteCount < downloadedBytes + computePackSizeBytes(pack) / PROGRESS_STEP_COUNT) return;
      downloadedBytes = byteCount;
      setDownload(pack, { ...regionPack, downloadedBytes, failure: null });
    }

    setDownload(pack, { ...regionPack, downloadedBytes, failure: null });
    try {
      await assertFreeSpace(scope, pack);
      if (signal.aborted) return null;
      await storage.downloadManifests.writeDocument(getPackKey(pack), regionPack);
      await previousTasks;
      await assertFreeSpace(scope, pack);
      await transferPack(scope, pack, { signal, onProgress: reportProgress });
      await library.installPack(regionPack);
      await storage.downloadManifests.deleteDocument(getPackKey(pack));
      setDownload(pack, null);
      return null;
    } catch (error) {
      if (signal.aborted) return null;
      const failure = classifyDownloadError(error);
      setDownload(pack, { ...regionPack, downloadedBytes, failure });
      return failure;
    } finally {
      if (!signal.aborted) tasksByKey.delete(getPackKey(pack));
      // A failure only leaves unused files, and the next launch tries again.
      await storage.deleteUnusedBuilds(pack).catch(() => undefined);
    }
  }

  return {
    store,
    loading,
    downloadPack(regionPack) {
      const key = getPackKey(regionPack.pack);
      const runningTask = tasksByKey.get(key);
      if (runningTask) return runningTask.result;
      const controller = new AbortController();
      const result = runDownload(regionPack, controller.signal, queueEnd);
      queueEnd = queueEnd.then(() => result);
      tasksByKey.set(key, { controller, result });
      return result;
    },
    async cancelDownload(pack) {
      const key = getPackKey(pack);
      const runningTask = tasksByKey.get(key);
      runningTask?.controller.abort();
      tasksByKey.delete(key);
      setDownload(pack, null);
      await storage.downloadManifests.deleteDocument(key);
      // A running task deletes the parts itself when it has stopped writing, or keeps them if it was already installing.
      if (!runningTask) await storage.deleteUnusedBuilds(pack);
    },
  };
}

export const getPackDownloader = memoizeByScope(createPackDownloader);

/** Resolves with the first failure, or null when no download failed. */
export async function downloadPacks(
  scope: UserScope,
  regionPacks: readonly RegionPack[],
): Promise<DownloadFailure | null> {
  const failures = await Promise.all(regionPacks.map(getPackDownloader(scope).downloadPack));
  return failures.find((failure) => failure !== null) ?? null;
}

/** Deletes installed packs together with any download of their updates. */
export async function deletePacks(scope: UserScope, packs: readonly PublishedPack[]): Promise<void> {
  for (const pack of packs) {
    await getPackDownloader(scope).cancelDownload(pack);
    await getPackLibrary(scope).uninstallPack(pack);
  }
}
