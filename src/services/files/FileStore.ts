/** The app's private storage. Paths are relative and separated by `/`. Writes create missing parent directories. */
export interface FileStore {
  /** Reads reject when the file does not exist. */
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns a new buffer with `byteOffset` 0, shorter than `length` when the range passes the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces the content. The write is not atomic: an interruption can leave a truncated file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  appendFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the names of the direct children, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletions succeed when the path does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
