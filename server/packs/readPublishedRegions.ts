import { packCatalogueSchema } from '../../src/contract/packCatalogueSchema';
import type { PublishedRegion } from '../../src/domain/packs/dataPack';
import { CATALOGUE_PATH } from '../../src/domain/packs/packPaths';
import type { PackStore } from './PackStore';

/** Returns no regions until the first catalogue is published. */
export async function readPublishedRegions(packStore: PackStore): Promise<readonly PublishedRegion[]> {
  const content = await packStore.readFile(CATALOGUE_PATH);
  return content === null ? [] : packCatalogueSchema.parse(JSON.parse(content.toString('utf8'))).regions;
}
