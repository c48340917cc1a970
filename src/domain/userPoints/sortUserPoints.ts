import { normalizeSearchText } from '../navdb/searchWords';
import type { UserPoint } from './userPoint';

const NUMBER_WIDTH = 10;

/** Sorts by name, with LZ 2 before LZ 10. Precomputed keys replace `localeCompare`, which is slow on Hermes. */
export function sortUserPoints(userPoints: readonly UserPoint[]): UserPoint[] {
  return userPoints
    .map((userPoint) => ({
      userPoint,
      sortKey: normalizeSearchText(userPoint.name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')),
    }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ userPoint }) => userPoint);
}
