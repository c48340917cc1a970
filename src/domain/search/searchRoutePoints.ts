import { distance as computeGreatCircleKm } from 'geokdbush';

import { parseCoordinates } from '../coordinates/parseCoordinates';
import { parsePlaceBearingDistance, type PlaceBearingDistance } from '../coordinates/parsePlaceBearingDistance';
import { computeDestination, solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { computeMagneticVariationDeg } from '../geodesy/magneticVariation';
import type { RoutePoint } from '../mission/mission';
import { convertNavPointToRoutePoint } from '../navdb/convertNavPointToRoutePoint';
import type { Navdb } from '../navdb/navdb';
import type { NavPoint } from '../navdb/navPoint';
import { computeMatchRank, splitSearchWords } from '../navdb/searchWords';
import { createPositionPoint } from '../route/positionPoint';
import { convertUserPointToRoutePoint, type UserPoint } from '../userPoints/userPoint';
import { matchUserPoints } from './matchUserPoints';

const MAX_RESULT_COUNT = 25;
const MAX_REFERENCE_POINT_COUNT = 3;
const MAX_SUGGESTION_COUNT = 6;
/** About 50 m. */
const SAME_SITE_TOLERANCE_DEG = 0.0005;
/** About the range of a helicopter. */
const NEARBY_DISTANCE_NM = 500;

export interface SearchContext {
  readonly navdb: Navdb;
  readonly userPoints: readonly UserPoint[];
  /** Equal matches are ordered by their distance from here. */
  readonly near: LatLon;
  /** The date of the magnetic variation. */
  readonly timeMs: number;
}

/** A `point` that is computed from coordinates or an offset has an empty name. */
export type SearchResult = { readonly point: RoutePoint } & (
  | { readonly source: 'coordinates' | 'mirroredCoordinates' | 'userPoint' }
  | { readonly source: 'navdb'; readonly navPoint: NavPoint }
  | { readonly source: 'offset'; readonly origin: RoutePoint; readonly offset: PlaceBearingDistance }
);

interface RankedResult {
  readonly result: SearchResult;
  readonly rank: number;
}

function rankNavPoint(navPoint: NavPoint, rank: number): RankedResult {
  return { result: { source: 'navdb', navPoint, point: convertNavPointToRoutePoint(navPoint) }, rank };
}

function rankUserPoint(userPoint: UserPoint, rank: number): RankedResult {
  return { result: { source: 'userPoint', point: convertUserPointToRoutePoint(userPoint) }, rank };
}

function selectBestResults(candidates: readonly RankedResult[], near: LatLon, limit: number): RankedResult[] {
  return candidates
    .map(({ result, rank }) => ({
      result,
      rank,
      distanceKm: computeGreatCircleKm(near.lon, near.lat, result.point.lon, result.point.lat),
    }))
    .sort((first, second) => first.rank - second.rank || first.distanceKm - second.distanceKm)
    .slice(0, limit);
}

function searchNames(query: string, { navdb, userPoints, near }: SearchContext, limit: number): RankedResult[] {
  if (splitSearchWords(query).length === 0) return [];
  const candidates = [
    ...matchUserPoints(userPoints, query).map(({ userPoint, matchRank }) => rankUserPoint(userPoint, matchRank)),
    ...navdb.searchPoints(query, { near, limit }).map((point) => rankNavPoint(point, computeMatchRank(point, query))),
  ];
  return selectBestResults(candidates, near, limit);
}

/** Dispatchers often omit the sign of a local position, so a nearby reading in another hemisphere is offered too. */
function searchCoordinates(query: string, { near }: SearchContext): SearchResult[] {
  const isNearby = (position: LatLon): boolean => solveGeodesic(near, position).distanceNm <= NEARBY_DISTANCE_NM;
  const hasSignOrHemisphere = /[a-z+\-\u2010-\u2015\u2212]/i.test(query);

  const readings = parseCoordinates(query);
  const mirroredReadings = readings
    .filter((position) => !hasSignOrHemisphere && !isNearby(position))
    .map(({ lat, lon }) => ({ lat: near.lat < 0 ? -lat : lat, lon: near.lon < 0 ? -lon : lon }))
    .filter(isNearby);

  return [
    ...mirroredReadings.map((position) => ({
      source: 'mirroredCoordinates' as const,
      point: createPositionPoint('', position),
    })),
    ...readings.map((position) => ({ source: 'coordinates' as const, point: createPositionPoint('', position) })),
  ];
}

function searchOffsets(query: string, context: SearchContext): SearchResult[] {
  const offset = parsePlaceBearingDistance(query);
  if (!offset) return [];

  const origins = searchNames(offset.place, context, MAX_REFERENCE_POINT_COUNT);
  return origins
    .filter(({ rank }) => rank === origins[0]?.rank)
    .map(({ result: { point: origin } }) => {
      const variationDeg = offset.bearingReference === 'true' ? 0 : computeMagneticVariationDeg(origin, context.timeMs);
      const position = computeDestination(origin, offset.bearingDeg + variationDeg, offset.distanceNm);
      return { source: 'offset', origin, offset, point: createPositionPoint('', position) };
    });
}

/** Reads `query` as coordinates, as place/bearing/distance, and as the identifier or name of a point. */
export function searchRoutePoints(query: string, context: SearchContext): SearchResult[] {
  const nameResults = searchNames(query, context, MAX_RESULT_COUNT).map(({ result }) => result);
  return [...searchCoordinates(query, context), ...searchOffsets(query, context), ...nameResults];
}

/** Returns the nearest sites and user points other than the one at `near`, for an empty search box. */
export function suggestRoutePoints({ navdb, userPoints, near }: SearchContext): SearchResult[] {
  const candidates = [
    ...userPoints.map((userPoint) => rankUserPoint(userPoint, 0)),
    ...navdb.findNearestSites(near, { limit: MAX_SUGGESTION_COUNT + 1 }).map((site) => rankNavPoint(site, 0)),
  ].filter(({ result: { point } }) => Math.hypot(point.lat - near.lat, point.lon - near.lon) > SAME_SITE_TOLERANCE_DEG);
  return selectBestResults(candidates, near, MAX_SUGGESTION_COUNT).map(({ result }) => result);
}
