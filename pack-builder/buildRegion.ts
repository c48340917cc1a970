import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ElevationRaster } from '../src/domain/elevation/elevationRaster';
import type { PublishedRegion } from '../src/domain/packs/dataPack';
import { parseEtopo5 } from './importers/etopo5';
import { importHgtTiles, listHgtTiles } from './importers/hgt';
import { loadBasemap, OPENSTREETMAP_ATTRIBUTION } from './map/loadBasemap';
import { createNavdbPack } from './navdb/createNavdbPack';
import { createElevationPack, createMapPack } from './output/packContents';
import { writeRegion } from './output/packStore';
import type { PackContent } from './output/writePack';
import type { RegionDefinition } from './regionDefinitions';
import { locateSource, type SourceOptions } from './sources/locateSource';
import { parseSourceBytes } from './sources/readSource';
import { ETOPO5_FILE, getHgtFile } from './sources/sourceFiles';

const SRTM3_SAMPLES_PER_DEGREE = 1200;

interface Relief {
  readonly raster: ElevationRaster;
  readonly credit: string;
}

async function loadRelief(region: RegionDefinition, options: SourceOptions, workDirectory: string): Promise<Relief> {
  if (region.sources.relief === 'etopo5') {
    const raster = await parseSourceBytes(await locateSource(ETOPO5_FILE, options), parseEtopo5);
    return { raster, credit: 'ETOPO5 relief, NOAA National Geophysical Data Center' };
  }
  const raster = await importHgtTiles(
    listHgtTiles(region.bounds),
    ({ name }) => locateSource(getHgtFile(region.id, name), options),
    workDirectory,
  );
  const surveys = raster.samplesPerDegree === SRTM3_SAMPLES_PER_DEGREE ? 'SRTM' : 'Mapzen; 3DEP and SRTM';
  return { raster, credit: `${surveys} data courtesy of the U.S. Geological Survey` };
}

/** Loads the sources of one pack at a time. */
async function* generateRegionPacks(region: RegionDefinition, options: SourceOptions): AsyncGenerator<PackContent> {
  const { bounds, maxZoom } = region;
  options.reportProgress('building the navigation database');
  yield await createNavdbPack(region, options);

  await mkdir(options.cacheDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(options.cacheDirectory, 'unpacked-'));
  try {
    options.reportProgress('reading the terrain');
    const { raster, credit } = await loadRelief(region, options, workDirectory);
    if (region.sources.relief === 'hgt') yield createElevationPack(raster, bounds, credit);

    const { version, credits, readFeatures } = await loadBasemap(region, options);
    const content = { bounds, maxZoom, relief: raster, readFeatures, attribution: OPENSTREETMAP_ATTRIBUTION };
    yield createMapPack(content, { version, expiresAt: null, credits: [...credits, credit] }, options.reportProgress);
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

export function buildRegion(
  region: RegionDefinition,
  storeDirectory: string,
  options: SourceOptions,
): Promise<PublishedRegion> {
  return writeRegion(storeDirectory, region, generateRegionPacks(region, options));
}
