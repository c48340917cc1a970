export interface RangeDownload {
  readonly url: string;
  readonly offset: number;
  readonly length: number;
  /** `FileStore` path that receives the bytes. An existing file is replaced. */
  readonly path: string;
  readonly signal: AbortSignal;
  readonly onProgress: (receivedBytes: number) => void;
}

export interface DownloadService {
  /** Rejects on an HTTP error status, a network or storage error, and an abort. It can leave a truncated file. */
  downloadRange(download: RangeDownload): Promise<void>;
  /** Returns the hexadecimal SHA-256 of the file at a `FileStore` path. The file is read into memory. */
  computeFileDigest(path: string): Promise<string>;
}

export function createRangeHeaders({ offset, length }: RangeDownload): Record<string, string> {
  return { Range: `bytes=${offset}-${offset + length - 1}` };
}

export function formatDigest(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
