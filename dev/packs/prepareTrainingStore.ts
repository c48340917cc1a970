import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { createConsoleProgressReporter } from '../../pack-builder/progressReporter';
import { buildTrainingArea } from '../trainingArea/buildTrainingArea';
import { TRAINING_REGION } from '../trainingArea/trainingRegion';
import { computeCodeDigest } from './computeCodeDigest';

/** Returns the directory of a cached pack store that holds the Training Area. Parallel processes may call it. */
export async function prepareTrainingStore(): Promise<string> {
  const storeDirectory = path.resolve(
    '.cache/trainingArea',
    await computeCodeDigest('dev/trainingArea/buildTrainingArea.ts'),
  );
  if (existsSync(storeDirectory)) return storeDirectory;

  const stagingDirectory = `${storeDirectory}.${process.pid}`;
  try {
    await buildTrainingArea(stagingDirectory, createConsoleProgressReporter(TRAINING_REGION.id));
    await rename(stagingDirectory, storeDirectory);
  } catch (error) {
    // The rename fails when another process has finished first.
    if (!existsSync(storeDirectory)) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  return storeDirectory;
}
