import type { PackRef } from './dataPack';

/** Paths are relative to the root of a pack store: the builder's output, the bucket's prefix or a device's directory. */
export const CATALOGUE_PATH = 'catalogue.json';

/** Prefix of the pack store in the Firebase project's Storage bucket. */
export const BUCKET_PACK_PREFIX = 'packs';

export function getPackDirectory({ regionId, kind, buildId }: PackRef): string {
  return `${regionId}/${kind}/${buildId}`;
}

export function getPackFilePath(ref: PackRef, fileName: string): string {
  return `${getPackDirectory(ref)}/${fileName}`;
}
