import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { publishedRegionSchema } from '../../src/contract/packCatalogueSchema';
import type { PackCatalogue, PublishedPack, PublishedRegion, Region } from '../../src/domain/packs/dataPack';
import { CATALOGUE_PATH } from '../../src/domain/packs/packPaths';
import { type PackContent, writePack } from './writePack';

/** Each region has an entry file of its own, so that regions can be built in parallel. */
const REGION_FILE_NAME = 'region.json';

export async function writeJsonAtomically(outputPath: string, value: unknown): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}`;
  await writeFile(temporaryPath, `${JSON.stringify(value, null, 2)}\n`);
  await rename(temporaryPath, outputPath);
}

async function deleteOtherBuilds(storeDirectory: string, { regionId, kind, buildId }: PublishedPack): Promise<void> {
  const kindDirectory = path.join(storeDirectory, regionId, kind);
  for (const name of await readdir(kindDirectory)) {
    if (name !== buildId) await rm(path.join(kindDirectory, name), { recursive: true });
  }
}

/** Returns the regions that have been built into the store, ordered by id. */
export async function readBuiltRegions(storeDirectory: string): Promise<PublishedRegion[]> {
  const names = existsSync(storeDirectory) ? await readdir(storeDirectory) : [];
  const regionPaths = names
    .sort()
    .map((name) => path.join(storeDirectory, name, REGION_FILE_NAME))
    .filter((regionPath) => existsSync(regionPath));
  return Promise.all(
    regionPaths.map(async (regionPath) => publishedRegionSchema.parse(JSON.parse(await readFile(regionPath, 'utf8')))),
  );
}

export async function writeCatalogue(storeDirectory: string): Promise<void> {
  const catalogue: PackCatalogue = { formatVersion: 1, regions: await readBuiltRegions(storeDirectory) };
  await writeJsonAtomically(path.join(storeDirectory, CATALOGUE_PATH), catalogue);
}

/** Writes the packs of a region, then replaces the region's previous builds in the catalogue and on disk. */
export async function writeRegion(
  storeDirectory: string,
  { id, name, bounds }: Region,
  contents: AsyncIterable<PackContent> | Iterable<PackContent>,
): Promise<PublishedRegion> {
  const packs: PublishedPack[] = [];
  for await (const content of contents) packs.push(await writePack(storeDirectory, id, content));

  const region = { id, name, bounds, packs };
  await writeJsonAtomically(path.join(storeDirectory, id, REGION_FILE_NAME), region);
  await writeCatalogue(storeDirectory);
  await Promise.all(packs.map((pack) => deleteOtherBuilds(storeDirectory, pack)));
  return region;
}
