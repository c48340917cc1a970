import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readBuiltRegions } from '../../pack-builder/output/packStore';
import type { ElevationReader } from '../../src/domain/elevation/elevationReader';
import type { Navdb } from '../../src/domain/navdb/navdb';
import { listRegionPacks, type RegionPack } from '../../src/domain/packs/dataPack';
import { getPackFilePath } from '../../src/domain/packs/packPaths';
import type { TileSource } from '../../src/domain/packs/tileSource';
import { openElevationPack, openMapPack, openNavdbPack } from '../../src/formats/packs/openPack';
import type { FakePackServer } from '../services/FakePackServer';
import { TRAINING_REGION } from '../trainingArea/trainingRegion';
import { createStoreFileOpener, getBuiltPack } from './packStoreFixtures';

export interface TrainingArea {
  readonly navdb: Navdb;
  readonly elevationReader: ElevationReader;
  readonly tileSource: TileSource;
}

/** The build runs in a child process, because jest's sandbox cannot load esbuild and slows arithmetic severely. */
function prepareStoreDirectory(): string {
  const nodeArguments = ['--import', 'tsx', 'dev/packs/trainingStoreCommand.ts'];
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }).trim();
}

/** Prepared at import, so that a first build counts against no test's timeout. */
const STORE_DIRECTORY = prepareStoreDirectory();

/** Opens the built packs. `dev/trainingArea/trainingPoints.ts` lists what they contain. */
export async function openTrainingArea(): Promise<TrainingArea> {
  const openFile = createStoreFileOpener(STORE_DIRECTORY);
  return {
    navdb: await openNavdbPack(await getBuiltPack(STORE_DIRECTORY, TRAINING_REGION.id, 'navdb'), openFile),
    elevationReader: await openElevationPack(
      await getBuiltPack(STORE_DIRECTORY, TRAINING_REGION.id, 'elevation'),
      openFile,
    ),
    tileSource: await openMapPack(await getBuiltPack(STORE_DIRECTORY, TRAINING_REGION.id, 'map'), openFile),
  };
}

/** Pass the result to `downloadPacks` to install it. */
export async function publishTrainingArea(server: FakePackServer): Promise<RegionPack[]> {
  const regionPacks = (await readBuiltRegions(STORE_DIRECTORY)).flatMap(listRegionPacks);
  for (const { region, pack } of regionPacks) {
    const contents = await Promise.all(
      pack.files.map(({ name }) => readFile(path.join(STORE_DIRECTORY, getPackFilePath(pack, name)))),
    );
    server.publishPack({ region, pack }, contents);
  }
  return regionPacks;
}
