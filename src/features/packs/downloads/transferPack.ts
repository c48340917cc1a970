import { ApiError, isConnectionError } from '../../../api/ApiError';
import { packsEndpoint, type PacksResponse } from '../../../contract/packsEndpoint';
import { BYTES_PER_MB, computePackSizeBytes, type PublishedPack } from '../../../domain/packs/dataPack';
import type { DownloadFailure } from '../../../domain/packs/packDownload';
import type { UserScope } from '../../../services/UserScope';
import { getPackStorage, type PackPart } from '../library/packStorage';

const MAX_ATTEMPTS_PER_PART = 3;
/** Left free, so that missions and traces can still be saved. */
const RESERVED_BYTES = 50 * BYTES_PER_MB;

class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

export function classifyDownloadError(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.failure;
  if (!(error instanceof ApiError)) return 'installation';
  if (isConnectionError(error)) return 'connection';
  if (error.code === 'subscriptionRequired') return 'subscriptionRequired';
  if (error.code === 'unauthenticated') return 'unauthenticated';
  return error.code === 'notFound' ? 'withdrawn' : 'server';
}

export async function assertFreeSpace(scope: UserScope, pack: PublishedPack): Promise<void> {
  const remainingBytes = computePackSizeBytes(pack) - (await getPackStorage(scope).measureStoredBytes(pack));
  const freeBytes = await scope.services.fileStore.getFreeBytes();
  if (freeBytes < remainingBytes + RESERVED_BYTES) {
    throw new DownloadError(
      'diskFull',
      `freeBytes must be at least ${remainingBytes + RESERVED_BYTES}, got ${freeBytes}`,
    );
  }
}

interface TransferOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (downloadedBytes: number) => void;
}

/** Downloads and verifies each part of `pack` that is not already stored with the right digest. */
export async function transferPack(
  scope: UserScope,
  pack: PublishedPack,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { apiClient, downloadService, fileStore } = scope.services;
  let downloadUrls: PacksResponse['downloadUrls'] | null = null;
  let verifiedBytes = 0;

  async function getDownloadUrl(fileName: string): Promise<string> {
    const download = { regionId: pack.regionId, kind: pack.kind, buildId: pack.buildId };
    downloadUrls ??= (await apiClient.callEndpoint(packsEndpoint, { download }, { signal })).downloadUrls;
    const url = downloadUrls[fileName];
    if (!url) throw new DownloadError('server', `downloadUrls has no entry for ${fileName}`);
    return url;
  }

  async function verifyPart({ path, length, digest }: PackPart): Promise<boolean> {
    return (await fileStore.getFileSize(path)) === length && (await downloadService.computeFileDigest(path)) === digest;
  }

  /** Resolves with null on success, and with the error of a failure that is worth a retry. */
  async function attemptPartDownload(part: PackPart): Promise<DownloadError | null> {
    const { offset, length, path } = part;
    const url = await getDownloadUrl(part.fileName);
    const reportProgress = (receivedBytes: number): void => onProgress(verifiedBytes + Math.min(receivedBytes, length));
    try {
      await downloadService.downloadRange({ url, offset, length, path, signal, onProgress: reportProgress });
    } catch (cause) {
      await assertFreeSpace(scope, pack);
      return new DownloadError('connection', `Download of ${path} failed`, { cause });
    }
    if (await verifyPart(part)) return null;
    await fileStore.deleteFile(path);
    return new DownloadError('corrupt', `SHA-256 of ${path} differs from ${part.digest}`);
  }

  async function downloadPart(part: PackPart): Promise<void> {
    for (let attemptCount = 1; ; attemptCount++) {
      const error = await attemptPartDownload(part);
      if (!error) return;
      if (attemptCount === MAX_ATTEMPTS_PER_PART || signal.aborted) throw error;
      // The native error has no status code, so every retry assumes that the URL has expired.
      downloadUrls = null;
    }
  }

  for (const part of getPackStorage(scope).listParts(pack)) {
    if (!(await verifyPart(part))) await downloadPart(part);
    if (signal.aborted) throw new DownloadError('interrupted', 'signal was aborted');
    verifiedBytes += part.length;
    onProgress(verifiedBytes);
  }
}
