import { createHash } from 'node:crypto';

import type { DownloadService, RangeDownload } from '../../src/services/downloads/DownloadService';
import type { FileStore } from '../../src/services/files/FileStore';

/** Serves `contentByUrl` into a `FileStore`. For tests only: it needs Node. */
export class FakeDownloadService implements DownloadService {
  readonly contentByUrl = new Map<string, Uint8Array>();
  readonly requests: RangeDownload[] = [];
  /** Runs before the bytes are stored. Replace it to delay, fail or corrupt a transfer. */
  interceptResponse = async (bytes: Uint8Array, _download: RangeDownload): Promise<Uint8Array> => bytes;
  private readonly fileStore: FileStore;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  async downloadRange(download: RangeDownload): Promise<void> {
    const { url, offset, length, path, signal, onProgress } = download;
    this.requests.push(download);
    const content = this.contentByUrl.get(url);
    if (!content) throw new Error('Response has status 403');
    const bytes = await this.interceptResponse(new Uint8Array(content.subarray(offset, offset + length)), download);
    if (signal.aborted) throw new Error('signal was aborted');
    await this.fileStore.writeFile(path, bytes);
    onProgress(bytes.length);
  }

  async computeFileDigest(path: string): Promise<string> {
    return createHash('sha256')
      .update(await this.fileStore.readBytes(path))
      .digest('hex');
  }
}
