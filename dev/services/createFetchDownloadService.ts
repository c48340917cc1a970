import { concatenateBytes } from '../../src/formats/packs/rangeReader';
import { createRangeHeaders, type DownloadService, formatDigest } from '../../src/services/downloads/DownloadService';
import type { FileStore } from '../../src/services/files/FileStore';
import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

/** Stand-in for a browser or Node. It fails while `networkMonitor` is offline, so the dev panel can interrupt it. */
export function createFetchDownloadService(
  fileStore: FileStore,
  networkMonitor: Pick<NetworkMonitor, 'isOnline'>,
): DownloadService {
  function assertOnline(): void {
    if (!networkMonitor.isOnline()) throw new Error('networkMonitor reports no connection');
  }

  return {
    async downloadRange(download) {
      assertOnline();
      const { url, path, signal, onProgress } = download;
      const response = await fetch(url, { headers: createRangeHeaders(download), signal, cache: 'no-store' });
      if (!response.ok || !response.body) throw new Error(`Response has status ${response.status}`);

      const reader = response.body.getReader();
      const chunks: Uint8Array[] = [];
      let receivedBytes = 0;
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        assertOnline();
        chunks.push(result.value);
        receivedBytes += result.value.length;
        onProgress(receivedBytes);
      }
      await fileStore.writeFile(path, concatenateBytes(chunks));
    },
    async computeFileDigest(path) {
      const bytes = new Uint8Array(await fileStore.readBytes(path));
      return formatDigest(await crypto.subtle.digest('SHA-256', bytes));
    },
  };
}
