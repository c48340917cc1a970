import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it, vi } from 'vitest';

import { createTemporaryDirectory } from '../../dev/testing/packSourceFixtures';
import { TEST_REGION } from '../../dev/testing/publishedPackFixtures';
import type { PublishedRegion } from '../../src/domain/packs/dataPack';
import { writeRegion } from './packStore';
import { type PackBucket, publishRegions } from './publishRegions';

async function createPublisher() {
  const storeDirectory = await createTemporaryDirectory();
  const objects = new Map<string, string>();
  const bucket: PackBucket = {
    file: (name) => ({
      exists: async () => [objects.has(name)],
      download: async () => [Buffer.from(objects.get(name) ?? '')],
      save: async (content) => void objects.set(name, content),
    }),
    upload: vi.fn(async (localPath, { destination }) => objects.set(destination, await readFile(localPath, 'utf8'))),
  };
  const fileWriters = { 'main.navdb': (outputPath: string) => writeFile(outputPath, 'content') };
  return {
    storeDirectory,
    objects,
    upload: vi.mocked(bucket.upload),
    buildRegion: (id: string) =>
      writeRegion(storeDirectory, { ...TEST_REGION, id }, [
        { kind: 'navdb', version: '1', expiresAt: null, credits: [], fileWriters },
      ]),
    publishRegion: (region: PublishedRegion) => publishRegions(storeDirectory, [region], bucket, () => undefined),
  };
}

it('uploads the files before the catalogue', async () => {
  const { objects, buildRegion, publishRegion } = await createPublisher();
  const region = await buildRegion('north');

  await publishRegion(region);

  expect([...objects.keys()]).toEqual([
    `packs/north/navdb/${region.packs[0]?.buildId}/main.navdb`,
    'packs/catalogue.json',
  ]);
});

it('keeps the other regions of the published catalogue', async () => {
  const { objects, buildRegion, publishRegion } = await createPublisher();

  for (const id of ['north', 'south', 'south']) await publishRegion(await buildRegion(id));

  expect(JSON.parse(objects.get('packs/catalogue.json') ?? '')).toMatchObject({
    regions: [{ id: 'north' }, { id: 'south' }],
  });
});

it('does not upload a build twice', async () => {
  const { upload, buildRegion, publishRegion } = await createPublisher();

  for (const id of ['north', 'north']) await publishRegion(await buildRegion(id));

  expect(upload).toHaveBeenCalledOnce();
});

it('publishes nothing when a file differs from its digests', async () => {
  const { storeDirectory, objects, buildRegion, publishRegion } = await createPublisher();
  const region = await buildRegion('north');
  await writeFile(path.join(storeDirectory, `north/navdb/${region.packs[0]?.buildId}/main.navdb`), 'CONTENT');

  await expect(publishRegion(region)).rejects.toThrow('differs from its digests');
  expect(objects.size).toBe(0);
});
