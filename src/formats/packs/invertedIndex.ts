import { computeOffsets, encodeRecordTable, openRecordTable } from './recordTable';
import { getSection, type Sections } from './sectionFile';

const MIN_CODE_UNIT = '\u0000';
const MAX_CODE_UNIT = '\uffff';

export interface InvertedIndex {
  /** Returns the indexes of the rows that have `key`, ascending. */
  findRowsByKey(key: string): Uint32Array;
  /** Returns a row's index once for each of its keys that starts with `prefix`. */
  findRowsByPrefix(prefix: string): Uint32Array;
}

/** Keys are sorted and their posting lists concatenated, so all the rows of a prefix form one slice. */
export function encodeInvertedIndex(name: string, keysByRow: readonly (readonly string[])[]): Sections {
  const postingsByKey = new Map<string, number[]>();
  keysByRow.forEach((rowKeys, rowIndex) => {
    for (const key of rowKeys) {
      const postings = postingsByKey.get(key);
      if (postings) postings.push(rowIndex);
      else postingsByKey.set(key, [rowIndex]);
    }
  });
  const keys = [...postingsByKey.keys()].sort();
  const postingLists = keys.map((key) => postingsByKey.get(key) ?? []);
  return {
    ...encodeRecordTable(`${name}.keys`, keys),
    [`${name}.postingOffsets`]: computeOffsets(postingLists).buffer,
    [`${name}.postings`]: Uint32Array.from(postingLists.flat()).buffer,
  };
}

export function openInvertedIndex(sections: Sections, name: string): InvertedIndex {
  const keys = openRecordTable<string>(sections, `${name}.keys`);
  const postingOffsets = new Uint32Array(getSection(sections, `${name}.postingOffsets`));
  const postings = new Uint32Array(getSection(sections, `${name}.postings`));

  function findLowerBound(key: string): number {
    let low = 0;
    let high = keys.rowCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (keys.readRow(middle) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function findRowsInKeyRange(startKey: string, endKey: string): Uint32Array {
    return postings.subarray(postingOffsets[findLowerBound(startKey)], postingOffsets[findLowerBound(endKey)]);
  }

  return {
    findRowsByKey: (key) => findRowsInKeyRange(key, key + MIN_CODE_UNIT),
    findRowsByPrefix: (prefix) => findRowsInKeyRange(prefix, prefix + MAX_CODE_UNIT),
  };
}
