import { open } from 'node:fs/promises';

import type { RangeReader } from '../../src/formats/packs/rangeReader';

export function createFileRangeReader(filePath: string): RangeReader {
  return async (offset, length) => {
    const file = await open(filePath);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return bytesRead === length ? buffer : buffer.slice(0, bytesRead);
    } finally {
      await file.close();
    }
  };
}
