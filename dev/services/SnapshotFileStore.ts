import { MemoryFileStore } from './MemoryFileStore';

/** Records every state in which a killed process could leave the files: during and after each change. */
export class SnapshotFileStore extends MemoryFileStore {
  readonly snapshots: Map<string, Uint8Array>[] = [];

  /** Records the write with none, half and all of the bytes after `startOffset`. */
  private recordWrite(path: string, startOffset: number): void {
    const bytes = this.files.get(path) ?? new Uint8Array();
    for (const length of [startOffset, Math.floor((startOffset + bytes.length) / 2), bytes.length]) {
      this.snapshots.push(new Map(this.files).set(path, bytes.subarray(0, length)));
    }
  }

  override async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    await super.writeFile(path, content);
    this.recordWrite(path, 0);
  }

  override async appendFile(path: string, content: string | Uint8Array): Promise<void> {
    const startOffset = this.files.get(path)?.length ?? 0;
    await super.appendFile(path, content);
    this.recordWrite(path, startOffset);
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    this.snapshots.push(new Map(this.files));
  }

  override async deleteDirectory(path: string): Promise<void> {
    await super.deleteDirectory(path);
    this.snapshots.push(new Map(this.files));
  }
}
