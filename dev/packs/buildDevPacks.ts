import { cp } from 'node:fs/promises';
import path from 'node:path';

import { writeAirwayNetwork } from '../../pack-builder/airways/airwayStore';
import { writeCatalogue } from '../../pack-builder/output/packStore';
import { listRegionDefinitions } from '../../pack-builder/regionDefinitions';
import { AIRWAY_DIRECTORY } from '../../src/formats/airways/airwayGraphFile';
import { createTrainingAirwayNetwork } from '../trainingArea/createTrainingAirwayNetwork';
import { TRAINING_REGION } from '../trainingArea/trainingRegion';
import { buildRealRegions } from './buildRealRegions';
import { prepareTrainingStore } from './prepareTrainingStore';

interface DevPackOptions {
  readonly outputDirectory: string;
  readonly isTrainingAreaOnly: boolean;
}

/** Fills the pack store that the dev backend serves. */
export async function buildDevPacks({ outputDirectory, isTrainingAreaOnly }: DevPackOptions): Promise<void> {
  const trainingDirectory = path.join(await prepareTrainingStore(), TRAINING_REGION.id);
  await cp(trainingDirectory, path.join(outputDirectory, TRAINING_REGION.id), { recursive: true });
  await writeCatalogue(outputDirectory);
  await writeAirwayNetwork(outputDirectory, createTrainingAirwayNetwork());
  const regionIds = listRegionDefinitions().map(({ id }) => id);
  if (!isTrainingAreaOnly) await buildRealRegions(outputDirectory, [...regionIds, AIRWAY_DIRECTORY]);
}
