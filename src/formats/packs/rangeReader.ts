/** Returns a new buffer with `byteOffset` 0, shorter than `length` when the range passes the end of the file. */
export type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

export async function readExactRange(readRange: RangeReader, offset: number, length: number): Promise<ArrayBuffer> {
  const bytes = await readRange(offset, length);
  if (bytes.length !== length) {
    throw new Error(`Pack file is truncated: expected ${length} bytes at offset ${offset}, got ${bytes.length}`);
  }
  return bytes.buffer as ArrayBuffer;
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
