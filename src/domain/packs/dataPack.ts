import type { BoundingBox } from '../geodesy/boundingBox';

export const PACK_KINDS = ['navdb', 'map', 'elevation'] as const;
export type PackKind = (typeof PACK_KINDS)[number];

/** A file is downloaded, verified and stored in parts of this size; the last part may be shorter. */
export const PART_SIZE_BYTES = 4 * 1024 * 1024;
export const BYTES_PER_MB = 1_000_000;

export interface PackFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** Hexadecimal SHA-256 of each part. */
  readonly partDigests: readonly string[];
}

/** Identifies one immutable build of a pack. */
export interface PackRef {
  readonly regionId: string;
  readonly kind: PackKind;
  /** Digest of the pack's content. */
  readonly buildId: string;
}

export interface PublishedPack extends PackRef {
  /** The source's own AIRAC cycle ("2611") or edition date. */
  readonly version: string;
  /** ISO 8601. Null for data with no validity period. */
  readonly expiresAt: string | null;
  readonly sizeMb: number;
  readonly files: readonly PackFile[];
  /** One line per source: publisher, edition and licence. */
  readonly credits: readonly string[];
}

export interface Region {
  readonly id: string;
  readonly name: string;
  readonly bounds: BoundingBox;
}

export interface PublishedRegion extends Region {
  readonly packs: readonly PublishedPack[];
}

/** A pack with its region: what a device stores, so that it stays usable when the catalogue no longer lists it. */
export interface RegionPack {
  readonly region: Region;
  readonly pack: PublishedPack;
}

export interface PackCatalogue {
  readonly formatVersion: 1;
  readonly regions: readonly PublishedRegion[];
}

/** Every version of a pack has the same key, and a device installs one version per key. */
export function getPackKey({ regionId, kind }: Pick<PackRef, 'regionId' | 'kind'>): string {
  return `${regionId}-${kind}`;
}

export function computePackSizeBytes({ files }: Pick<PublishedPack, 'files'>): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

export function listRegionPacks({ packs, ...region }: PublishedRegion): RegionPack[] {
  return packs.map((pack) => ({ region, pack }));
}

export function isPackExpired({ expiresAt }: Pick<PublishedPack, 'expiresAt'>, nowMs: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs;
}

/** Returns null when the catalogue does not list that build. */
export function findPublishedPack(regions: readonly PublishedRegion[], ref: PackRef): PublishedPack | null {
  const region = regions.find(({ id }) => id === ref.regionId);
  return region?.packs.find(({ kind, buildId }) => kind === ref.kind && buildId === ref.buildId) ?? null;
}
