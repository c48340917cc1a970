import { distance as computeGreatCircleKm } from 'geokdbush';

import type { ElevationReader } from '../elevation/elevationReader';
import { solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import type { Navdb } from '../navdb/navdb';
import type { Runway, Site } from '../navdb/navPoint';
import { METRES_PER_FOOT } from '../units/conversionFactors';
import type { UserPoint } from '../userPoints/userPoint';

export type LandingSiteKind = 'airport' | 'heliport' | 'userSite';

export interface LandingSite extends LatLon {
  readonly id: string;
  readonly name: string;
  readonly kind: LandingSiteKind;
  readonly ident: string | null;
  readonly elevationFt: number | null;
  /** The longest runway or pad. */
  readonly runway: Runway | null;
}

export interface NearbySite {
  readonly site: LandingSite;
  readonly distanceNm: number;
  readonly bearingTrueDeg: number;
}

interface NearestSiteQuery {
  readonly navdb: Navdb;
  readonly userPoints: readonly UserPoint[];
  readonly position: LatLon;
  /** Null includes every kind. */
  readonly kind: LandingSiteKind | null;
  readonly limit: number;
}

/** Nearest first. A navdb holds no closed site. */
export function findNearestLandingSites({ navdb, userPoints, position, kind, limit }: NearestSiteQuery): NearbySite[] {
  const publishedSites =
    kind === 'userSite' ? [] : navdb.findNearestSites(position, { limit, kinds: kind ? [kind] : undefined });
  const userSites = kind === null || kind === 'userSite' ? findNearestUserSites(userPoints, position, limit) : [];
  return [...publishedSites.map(convertPublishedSite), ...userSites.map(convertUserSite)]
    .map((site) => {
      const { distanceNm, courseTrueDeg } = solveGeodesic(position, site);
      return { site, distanceNm, bearingTrueDeg: courseTrueDeg };
    })
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, limit);
}

/** A site with no published or entered elevation takes the terrain's, where that is known. */
export async function fillSiteElevations(
  nearbySites: readonly NearbySite[],
  elevationReader: ElevationReader,
): Promise<NearbySite[]> {
  const sampler = await elevationReader.loadSampler(
    nearbySites.map(({ site }) => site).filter(({ elevationFt }) => elevationFt === null),
  );
  return nearbySites.map((nearbySite) => {
    const { site } = nearbySite;
    const elevationM = site.elevationFt === null ? sampler.getElevationM(site) : null;
    return elevationM === null
      ? nearbySite
      : { ...nearbySite, site: { ...site, elevationFt: elevationM / METRES_PER_FOOT } };
  });
}

function findNearestUserSites(userPoints: readonly UserPoint[], { lat, lon }: LatLon, limit: number): UserPoint[] {
  return userPoints
    .filter(({ isLandingSite }) => isLandingSite)
    .map((userPoint) => ({ userPoint, distanceKm: computeGreatCircleKm(lon, lat, userPoint.lon, userPoint.lat) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, limit)
    .map(({ userPoint }) => userPoint);
}

function convertPublishedSite({ id, name, lat, lon, kind, ident, elevationFt, runways }: Site): LandingSite {
  return { id, name, lat, lon, kind, ident, elevationFt, runway: runways[0] ?? null };
}

function convertUserSite({ id, name, lat, lon, elevationFt }: UserPoint): LandingSite {
  return { id, name, lat, lon, elevationFt, kind: 'userSite', ident: null, runway: null };
}
