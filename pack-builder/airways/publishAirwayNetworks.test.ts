import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../dev/testing/packSourceFixtures';
import { createTrainingAirwayNetwork } from '../../dev/trainingArea/createTrainingAirwayNetwork';
import type { PackBucket } from '../output/publishRegions';
import { writeAirwayNetwork } from './airwayStore';
import { publishAirwayNetworks } from './publishAirwayNetworks';

function createRecordingBucket(objectNames: string[]): PackBucket {
  return {
    file: (name) => ({
      exists: async () => [false],
      download: async () => [Buffer.alloc(0)],
      save: async () => void objectNames.push(name),
    }),
    upload: async (_localPath, { destination }) => objectNames.push(destination),
  };
}

it('uploads the graph and its licence before the catalogue', async () => {
  const storeDirectory = await createTemporaryDirectory();
  const network = await writeAirwayNetwork(storeDirectory, { ...createTrainingAirwayNetwork(), licence: 'GPL' });
  const objectNames: string[] = [];

  await publishAirwayNetworks(storeDirectory, [network], createRecordingBucket(objectNames));

  expect(objectNames).toEqual([
    `packs/airways/training/${network.buildId}/LICENSE.txt`,
    `packs/airways/training/${network.buildId}/graph.json`,
    'packs/airways/catalogue.json',
  ]);
});

it('keeps the published catalogue when no network is built', async () => {
  const objectNames: string[] = [];

  await publishAirwayNetworks(await createTemporaryDirectory(), [], createRecordingBucket(objectNames));

  expect(objectNames).toEqual([]);
});
