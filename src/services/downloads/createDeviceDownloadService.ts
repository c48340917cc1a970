import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File } from 'expo-file-system';

import { getDeviceFile } from '../files/createDeviceFileStore';
import { createRangeHeaders, type DownloadService, formatDigest } from './DownloadService';

/**
 * Uses Range requests instead of `DownloadTask`, whose resume data exists only after an orderly pause and is tied to a
 * signed URL that expires.
 */
export function createDeviceDownloadService(): DownloadService {
  return {
    async downloadRange(download) {
      const file = getDeviceFile(download.path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(download.url, file, {
        headers: createRangeHeaders(download),
        idempotent: true,
        signal: download.signal,
        onProgress: ({ bytesWritten }) => download.onProgress(bytesWritten),
      });
    },
    // The digest is native: SHA-256 in JavaScript takes 0.5 s per MiB on Hermes.
    computeFileDigest: async (path) =>
      formatDigest(await digest(CryptoDigestAlgorithm.SHA256, await getDeviceFile(path).bytes())),
  };
}
