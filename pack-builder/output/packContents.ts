import { writeFile } from 'node:fs/promises';

import type { ElevationRaster } from '../../src/domain/elevation/elevationRaster';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import { EMPTY_NAVDB_CONTENT, type NavdbContent } from '../../src/domain/navdb/navdb';
import { encodeElevationFile } from '../../src/formats/packs/elevationFile';
import { encodeNavdbFile } from '../../src/formats/packs/navdbFile';
import { ELEVATION_FILE_NAME, NAVDB_FILE_EXTENSION, TILE_FILE_NAME } from '../../src/formats/packs/openPack';
import { type MapContent, writeMapTiles } from '../map/writeMapTiles';
import type { ProgressReporter } from '../progressReporter';
import type { PackContent, PackEdition } from './writePack';

/** Terrain is surveyed once and has no editions. */
const ELEVATION_VERSION = '1';

export function createMapPack(
  content: MapContent,
  edition: PackEdition,
  reportProgress: ProgressReporter,
): PackContent {
  const writeTiles = (outputPath: string): Promise<void> =>
    writeMapTiles(outputPath, content, (fraction) => reportProgress('rendering map tiles', fraction));
  return { ...edition, kind: 'map', fileWriters: { [TILE_FILE_NAME]: writeTiles } };
}

export function createElevationPack(raster: ElevationRaster, bounds: BoundingBox, credit: string): PackContent {
  return {
    kind: 'elevation',
    version: ELEVATION_VERSION,
    expiresAt: null,
    credits: [credit],
    fileWriters: { [ELEVATION_FILE_NAME]: (outputPath) => writeFile(outputPath, encodeElevationFile(raster, bounds)) },
  };
}

export function createNavdbFileWriter(name: string, content: Partial<NavdbContent>): PackContent['fileWriters'] {
  return {
    [name + NAVDB_FILE_EXTENSION]: (outputPath) =>
      writeFile(outputPath, encodeNavdbFile({ ...EMPTY_NAVDB_CONTENT, ...content })),
  };
}
