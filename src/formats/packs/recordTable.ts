import { LRUCache } from 'lru-cache';

import { decodeAsciiJson, encodeAsciiJson } from './asciiJson';
import { concatenateBytes } from './rangeReader';
import { getSection, type Sections } from './sectionFile';

const MAX_CACHED_RECORDS = 4096;

/** Returns the start of each list within their concatenation, followed by the total length. */
export function computeOffsets(lists: readonly ArrayLike<number>[]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  let offset = 0;
  lists.forEach((list, index) => {
    offset += list.length;
    offsets[index + 1] = offset;
  });
  return offsets;
}

/** Stores each row as a JSON text of its own, so that one can be decoded without the others. */
export function encodeRecordTable(name: string, rows: readonly unknown[]): Sections {
  const encodedRows = rows.map(encodeAsciiJson);
  return {
    [`${name}.rowOffsets`]: computeOffsets(encodedRows).buffer,
    [`${name}.rows`]: concatenateBytes(encodedRows).buffer,
  };
}

export interface RecordTable<Row> {
  readonly rowCount: number;
  readRow(rowIndex: number): Row;
}

export function openRecordTable<Row>(sections: Sections, name: string): RecordTable<Row> {
  const offsets = new Uint32Array(getSection(sections, `${name}.rowOffsets`));
  const bytes = new Uint8Array(getSection(sections, `${name}.rows`));
  return {
    rowCount: offsets.length - 1,
    readRow: (rowIndex) => decodeAsciiJson(bytes.subarray(offsets[rowIndex], offsets[rowIndex + 1])) as Row,
  };
}

/** Returns a getter that decodes a row on first use and keeps the most recently used records. */
export function createRecordGetter<Row, Item extends object>(
  table: RecordTable<Row>,
  decodeRow: (row: Row) => Item,
): (rowIndex: number) => Item {
  const cache = new LRUCache<number, Item>({ max: Math.min(table.rowCount + 1, MAX_CACHED_RECORDS) });
  return (rowIndex) => {
    const cachedRecord = cache.get(rowIndex);
    if (cachedRecord) return cachedRecord;
    const record = decodeRow(table.readRow(rowIndex));
    cache.set(rowIndex, record);
    return record;
  };
}
