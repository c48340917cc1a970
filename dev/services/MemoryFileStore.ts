import type { FileStore } from '../../src/services/files/FileStore';
import { listChildNames } from './listChildNames';

const UNLIMITED_FREE_BYTES = 8 * 1024 ** 3;

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  /** A write that exceeds it stores the bytes that fit and then fails, as on a full disk. */
  capacityBytes = Infinity;

  private getFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File does not exist: ${path}`);
    return bytes;
  }

  private computeFreeBytes(): number {
    if (this.capacityBytes === Infinity) return UNLIMITED_FREE_BYTES;
    let usedBytes = 0;
    this.files.forEach((bytes) => (usedBytes += bytes.length));
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.getFile(path));
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getFile(path).slice();
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.getFile(path).slice(offset, offset + length);
  }

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = encodeContent(content);
    this.files.delete(path);
    const freeBytes = this.computeFreeBytes();
    this.files.set(path, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) throw new Error(`No space left to write ${bytes.length} bytes to ${path}`);
  }

  async appendFile(path: string, content: string | Uint8Array): Promise<void> {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const appendedBytes = encodeContent(content);
    const storedBytes = appendedBytes.subarray(0, this.computeFreeBytes());
    const bytes = new Uint8Array(existingBytes.length + storedBytes.length);
    bytes.set(existingBytes);
    bytes.set(storedBytes, existingBytes.length);
    this.files.set(path, bytes);
    if (storedBytes.length < appendedBytes.length) throw new Error(`No space left to append to ${path}`);
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async listDirectory(path: string): Promise<string[]> {
    return listChildNames([...this.files.keys()], path);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const filePath of [...this.files.keys()]) {
      if (filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  async getFreeBytes(): Promise<number> {
    return this.computeFreeBytes();
  }
}
