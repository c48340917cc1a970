import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { splitSearchWords } from '../navdb/searchWords';
import type { UserPoint } from '../userPoints/userPoint';

export interface UserPointMatch {
  readonly userPoint: UserPoint;
  /** On the scale of `computeMatchRank`: 0 for the whole name, 1 for whole words, 2 for prefixes. */
  readonly matchRank: number;
}

/** Records are immutable, so the words of each name are computed once and not on every keystroke. */
const getNameWords = memoizeByIdentity(({ name }: UserPoint) => splitSearchWords(name));

function computeNameMatchRank(nameWords: readonly string[], queryWords: readonly string[]): number {
  if (!queryWords.every((word) => nameWords.includes(word))) return 2;
  return nameWords.length === queryWords.length ? 0 : 1;
}

/** Returns, in their given order, the points in which every word of `query` is a prefix of a word of the name. */
export function matchUserPoints(userPoints: readonly UserPoint[], query: string): UserPointMatch[] {
  const queryWords = splitSearchWords(query);
  return userPoints
    .filter((userPoint) =>
      queryWords.every((prefix) => getNameWords(userPoint).some((word) => word.startsWith(prefix))),
    )
    .map((userPoint) => ({ userPoint, matchRank: computeNameMatchRank(getNameWords(userPoint), queryWords) }));
}
