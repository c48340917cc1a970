import { cp } from 'node:fs/promises';
import path from 'node:path';

import { writeCatalogue } from '../../pack-builder/output/packStore';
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
  if (!isTrainingAreaOnly) await buildRealRegions(outputDirectory);
}
