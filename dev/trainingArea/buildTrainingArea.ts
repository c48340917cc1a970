import { createGeographicFeatureReader } from '../../pack-builder/importers/geojson';
import { createElevationPack, createMapPack, createNavdbFileWriter } from '../../pack-builder/output/packContents';
import { writeRegion } from '../../pack-builder/output/packStore';
import type { ProgressReporter } from '../../pack-builder/progressReporter';
import { createComputedRaster, type ElevationRaster } from '../../src/domain/elevation/elevationRaster';
import { containsPosition } from '../../src/domain/geodesy/boundingBox';
import { computeIslandElevationM } from './islandTerrain';
import { createTrainingBasemap } from './trainingBasemap';
import { createTrainingNavdbContent } from './trainingNavdb';
import { TRAINING_REGION } from './trainingRegion';

const SAMPLES_PER_DEGREE = 1200;
const MAX_ZOOM = 10;
const CREDIT = 'Fictional training data, not for navigation';
const EDITION = { version: '1', expiresAt: null, credits: [CREDIT] };

/** The writers read each sample several times, and the noise function is slow. */
function createMemoizedRelief(): ElevationRaster {
  const { bounds } = TRAINING_REGION;
  const columnCount = (bounds.east - bounds.west) * SAMPLES_PER_DEGREE + 1;
  const elevationsM = new Array<number>(((bounds.north - bounds.south) * SAMPLES_PER_DEGREE + 1) * columnCount);
  return createComputedRaster(SAMPLES_PER_DEGREE, (position) => {
    if (!containsPosition(bounds, position)) return 0;
    const row = Math.round((bounds.north - position.lat) * SAMPLES_PER_DEGREE);
    const column = Math.round((position.lon - bounds.west) * SAMPLES_PER_DEGREE);
    return (elevationsM[row * columnCount + column] ??= computeIslandElevationM(position));
  });
}

/** Passes the generated island to the same writers as a real region. */
export async function buildTrainingArea(storeDirectory: string, reportProgress: ProgressReporter): Promise<void> {
  const { bounds } = TRAINING_REGION;
  const relief = createMemoizedRelief();
  const readFeatures = createGeographicFeatureReader(createTrainingBasemap());
  await writeRegion(storeDirectory, TRAINING_REGION, [
    { ...EDITION, kind: 'navdb', fileWriters: createNavdbFileWriter('main', createTrainingNavdbContent()) },
    createElevationPack(relief, bounds, CREDIT),
    createMapPack({ bounds, maxZoom: MAX_ZOOM, relief, readFeatures, attribution: CREDIT }, EDITION, reportProgress),
  ]);
}
