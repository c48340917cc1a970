import type { LookupTable } from '../aircraft/typeModel';

/** Returns the index of the last of the ascending `keys` that is at most `key`, or -1. */
function findFloorIndex(keys: readonly number[], key: number): number {
  let index = keys.length - 1;
  while (index >= 0 && (keys[index] ?? Infinity) > key) index -= 1;
  return index;
}

/**
 * Interpolates linearly between the values of the two `keys` around `key`, and reads only one value when `key` equals
 * one of them. Returns null outside `keys` and beside a null value.
 */
export function interpolateAxis(
  keys: readonly number[],
  key: number,
  readValue: (index: number) => number | null | undefined,
): number | null {
  const lowerIndex = findFloorIndex(keys, key);
  const lowerKey = keys[lowerIndex];
  if (lowerKey === undefined) return null;
  const lowerValue = readValue(lowerIndex) ?? null;
  if (lowerValue === null || lowerKey === key) return lowerValue;

  const upperKey = keys[lowerIndex + 1];
  if (upperKey === undefined) return null;
  const upperValue = readValue(lowerIndex + 1) ?? null;
  if (upperValue === null) return null;
  return lowerValue + ((upperValue - lowerValue) * (key - lowerKey)) / (upperKey - lowerKey);
}

/** Interpolates `table` at one coordinate per axis. */
export function interpolateTable(table: LookupTable, coordinates: readonly number[], axisIndex = 0): number | null {
  const coordinate = coordinates[axisIndex];
  if (coordinate === undefined) throw new RangeError(`coordinates has no value for axis ${axisIndex}`);
  return interpolateAxis(table.keys, coordinate, (index) => {
    const value = table.values[index];
    return typeof value === 'object' && value !== null ? interpolateTable(value, coordinates, axisIndex + 1) : value;
  });
}

/** Builds a table from flat `rows`, with one axis per entry of `axisKeys`. */
export function createLookupTable<Key extends string, Row extends Readonly<Record<Key, number>>>(
  rows: readonly Row[],
  [axisKey, ...innerAxisKeys]: readonly [Key, ...Key[]],
  readValue: (row: Row) => number | null,
): LookupTable {
  const [nextAxisKey, ...laterAxisKeys] = innerAxisKeys;
  const keys = [...new Set<number>(rows.map((row) => row[axisKey]))].sort((left, right) => left - right);
  const values = keys.map((key) => {
    const matchingRows = rows.filter((row) => row[axisKey] === key);
    if (nextAxisKey) return createLookupTable(matchingRows, [nextAxisKey, ...laterAxisKeys], readValue);
    return matchingRows[0] ? readValue(matchingRows[0]) : null;
  });
  return { keys, values };
}
