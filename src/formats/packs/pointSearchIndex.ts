import { RADIANS_PER_DEGREE } from '../../domain/geodesy/angles';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { SearchOptions } from '../../domain/navdb/navdb';
import type { NavPoint } from '../../domain/navdb/navPoint';
import { getExactMatchKey, listPointWords, normalizeIdent, splitSearchWords } from '../../domain/navdb/searchWords';
import { encodeInvertedIndex, openInvertedIndex } from './invertedIndex';
import { getSection, type Sections } from './sectionFile';

type RowList = ArrayLike<number>;

interface Candidate {
  readonly row: number;
  readonly cost: number;
}

export interface PointSearchIndex {
  searchRows(query: string, options: SearchOptions): number[];
  findRowsByIdent(ident: string, near: LatLon | null): number[];
}

/** The chord between two unit vectors orders points by great-circle distance without trigonometry. */
function computeUnitVector({ lat, lon }: LatLon): [number, number, number] {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  return [Math.cos(latRad) * Math.cos(lonRad), Math.cos(latRad) * Math.sin(lonRad), Math.sin(latRad)];
}

export function encodePointSearchIndex(points: readonly NavPoint[]): Sections {
  const identsByRow = points.map((point) => [getExactMatchKey(point)]);
  return {
    ...encodeInvertedIndex('idents', identsByRow),
    ...encodeInvertedIndex('words', points.map(listPointWords)),
    unitVectors: Float32Array.from(points.flatMap(computeUnitVector)).buffer,
  };
}

function intersectRowLists(rowLists: readonly RowList[], rowCount: number): RowList {
  return [...rowLists]
    .sort((first, second) => first.length - second.length)
    .reduce((commonRows, rows) => {
      if (commonRows.length === 0) return commonRows;
      const isCommon = new Uint8Array(rowCount);
      for (let index = 0, { length } = commonRows; index < length; index++) isCommon[commonRows[index] ?? 0] = 1;
      const intersection: number[] = [];
      for (let index = 0, { length } = rows; index < length; index++) {
        const row = rows[index] ?? 0;
        if (isCommon[row]) intersection.push(row);
      }
      return intersection;
    });
}

function keepBestCandidates(candidates: Candidate[], limit: number): Candidate[] {
  return candidates
    .sort((first, second) => first.cost - second.cost || first.row - second.row)
    .filter(({ row }, index) => row !== candidates[index + 1]?.row)
    .slice(0, limit);
}

/** Returns up to `limit` distinct rows, nearest first. Without `near` they are in row order, which is display priority. */
function selectBestRows(rows: RowList, unitVectors: Float32Array, { near, limit }: SearchOptions): number[] {
  const [nearX, nearY, nearZ] = near ? computeUnitVector(near) : [0, 0, 0];
  let candidates: Candidate[] = [];
  let maxCost = Infinity;
  for (let index = 0, { length } = rows; index < length; index++) {
    const row = rows[index] ?? 0;
    const deltaX = (unitVectors[3 * row] ?? 0) - nearX;
    // One axis is enough to reject most rows of a long list.
    if (near && deltaX * deltaX > maxCost) continue;
    const deltaY = (unitVectors[3 * row + 1] ?? 0) - nearY;
    const deltaZ = (unitVectors[3 * row + 2] ?? 0) - nearZ;
    const cost = near ? deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ : row;
    if (cost > maxCost) continue;

    candidates.push({ row, cost });
    if (candidates.length > 2 * limit) {
      candidates = keepBestCandidates(candidates, limit);
      maxCost = candidates[limit - 1]?.cost ?? Infinity;
    }
  }
  return keepBestCandidates(candidates, limit).map(({ row }) => row);
}

export function openPointSearchIndex(sections: Sections): PointSearchIndex {
  const idents = openInvertedIndex(sections, 'idents');
  const words = openInvertedIndex(sections, 'words');
  const unitVectors = new Float32Array(getSection(sections, 'unitVectors'));
  const rowCount = unitVectors.length / 3;

  return {
    searchRows(query, options) {
      const queryWords = [...new Set(splitSearchWords(query))];
      if (queryWords.length === 0) return [];

      // One finder for each value of computeMatchRank, in order.
      const rowFinders = [
        (): RowList => idents.findRowsByKey(normalizeIdent(query)),
        (): RowList => intersectRowLists(queryWords.map(words.findRowsByKey), rowCount),
        (): RowList => intersectRowLists(queryWords.map(words.findRowsByPrefix), rowCount),
      ];
      const rankedRows = new Set<number>();
      for (const findRows of rowFinders) {
        if (rankedRows.size >= options.limit) break;
        for (const row of selectBestRows(findRows(), unitVectors, options)) rankedRows.add(row);
      }
      return [...rankedRows].slice(0, options.limit);
    },
    findRowsByIdent(ident, near) {
      const rows = idents.findRowsByKey(normalizeIdent(ident));
      return selectBestRows(rows, unitVectors, { near, limit: rows.length });
    },
  };
}
