import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { packCatalogueSchema } from '../../src/contract/packCatalogueSchema';
import type { PackCatalogue, PublishedRegion } from '../../src/domain/packs/dataPack';
import { BUCKET_PACK_PREFIX, CATALOGUE_PATH, getPackFilePath } from '../../src/domain/packs/packPaths';
import type { ProgressReporter } from '../progressReporter';
import { describePackFile } from './writePack';

/** The part of a Cloud Storage `Bucket` that publishing uses. */
export interface PackBucket {
  file(name: string): {
    exists(): Promise<[boolean]>;
    download(): Promise<[Buffer]>;
    save(content: string, options: { contentType: string }): Promise<void>;
  };
  upload(localPath: string, options: { destination: string }): Promise<unknown>;
}

async function updateCatalogue(bucket: PackBucket, regions: readonly PublishedRegion[]): Promise<void> {
  const file = bucket.file(`${BUCKET_PACK_PREFIX}/${CATALOGUE_PATH}`);
  const [exists] = await file.exists();
  const previousRegions = exists
    ? packCatalogueSchema.parse(JSON.parse((await file.download())[0].toString())).regions
    : [];
  const otherRegions = previousRegions.filter((previous) => !regions.some(({ id }) => id === previous.id));
  const catalogue: PackCatalogue = { formatVersion: 1, regions: [...otherRegions, ...regions] };
  await file.save(JSON.stringify(catalogue), { contentType: 'application/json' });
}

/**
 * Uploads the builds that the bucket lacks, and the catalogue last, so that it never lists an incomplete pack. Earlier
 * builds stay in the bucket for downloads that are in progress.
 */
export async function publishRegions(
  storeDirectory: string,
  regions: readonly PublishedRegion[],
  bucket: PackBucket,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const pack of regions.flatMap(({ packs }) => packs)) {
    for (const file of pack.files) {
      const destination = `${BUCKET_PACK_PREFIX}/${getPackFilePath(pack, file.name)}`;
      const [isUploaded] = await bucket.file(destination).exists();
      if (isUploaded) continue;

      const localPath = path.join(storeDirectory, getPackFilePath(pack, file.name));
      if (!isDeepStrictEqual(await describePackFile(localPath), file)) {
        throw new Error(
          `${localPath} differs from its digests in the catalogue: delete its directory and build it again`,
        );
      }
      reportProgress(`uploading ${destination}`);
      await bucket.upload(localPath, { destination });
    }
  }
  await updateCatalogue(bucket, regions);
}
