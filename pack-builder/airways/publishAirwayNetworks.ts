import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { AirwayCatalogue } from '../../src/contract/airwayCatalogueSchema';
import type { AirwayNetwork } from '../../src/domain/ifr/airwayNetwork';
import { BUCKET_PACK_PREFIX } from '../../src/domain/packs/packPaths';
import { AIRWAY_CATALOGUE_PATH, getAirwayBuildDirectory } from '../../src/formats/airways/airwayGraphFile';
import type { PackBucket } from '../output/publishRegions';

/** Uploads the graphs, and their catalogue last. Without a network to publish, the bucket keeps its catalogue. */
export async function publishAirwayNetworks(
  storeDirectory: string,
  networks: readonly AirwayNetwork[],
  bucket: PackBucket,
): Promise<void> {
  if (networks.length === 0) return;
  for (const buildDirectory of networks.map(getAirwayBuildDirectory)) {
    for (const fileName of await readdir(path.join(storeDirectory, buildDirectory))) {
      const destination = `${BUCKET_PACK_PREFIX}/${buildDirectory}/${fileName}`;
      await bucket.upload(path.join(storeDirectory, buildDirectory, fileName), { destination });
    }
  }
  const catalogue: AirwayCatalogue = { formatVersion: 1, networks };
  await bucket
    .file(`${BUCKET_PACK_PREFIX}/${AIRWAY_CATALOGUE_PATH}`)
    .save(JSON.stringify(catalogue), { contentType: 'application/json' });
}
