import type { ElevationReader } from '../../domain/elevation/elevationReader';
import { mergeNavdbs } from '../../domain/navdb/mergeNavdbs';
import type { Navdb } from '../../domain/navdb/navdb';
import type { PublishedPack } from '../../domain/packs/dataPack';
import { getPackDirectory, getPackFilePath } from '../../domain/packs/packPaths';
import type { TileSource } from '../../domain/packs/tileSource';
import { openElevationFile } from './elevationFile';
import { openNavdbFile } from './navdbFile';
import type { RangeReader } from './rangeReader';
import { openTileFile } from './tileFile';

export const TILE_FILE_NAME = 'tiles.pmtiles';
export const ELEVATION_FILE_NAME = 'terrain.elevation';
export const NAVDB_FILE_EXTENSION = '.navdb';

/** Returns a reader of the file at a path relative to the root of a pack store. */
export type PackFileOpener = (path: string) => RangeReader;

/** A navdb pack has one file per licence, with no record in common. */
export async function openNavdbPack(pack: PublishedPack, openFile: PackFileOpener): Promise<Navdb> {
  const navdbFiles = pack.files.filter(({ name }) => name.endsWith(NAVDB_FILE_EXTENSION));
  const navdbs = await Promise.all(navdbFiles.map(({ name }) => openNavdbFile(openFile(getPackFilePath(pack, name)))));
  return mergeNavdbs(navdbs.map((navdb) => ({ navdb, excludedAreas: [] })));
}

export function openElevationPack(pack: PublishedPack, openFile: PackFileOpener): Promise<ElevationReader> {
  return openElevationFile(getPackDirectory(pack), openFile(getPackFilePath(pack, ELEVATION_FILE_NAME)));
}

export function openMapPack(pack: PublishedPack, openFile: PackFileOpener): Promise<TileSource> {
  return openTileFile(getPackDirectory(pack), openFile(getPackFilePath(pack, TILE_FILE_NAME)));
}
