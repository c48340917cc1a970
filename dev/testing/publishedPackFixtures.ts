import { createHash } from 'node:crypto';

import { EMPTY_NAVDB_CONTENT } from '../../src/domain/navdb/navdb';
import {
  BYTES_PER_MB,
  computePackSizeBytes,
  type PackFile,
  PART_SIZE_BYTES,
  type PublishedPack,
  type Region,
  type RegionPack,
} from '../../src/domain/packs/dataPack';
import { encodeNavdbFile } from '../../src/formats/packs/navdbFile';
import type { FakePackServer } from '../services/FakePackServer';
import { createSiteFixture } from './packFixtures';

export const TEST_REGION: Region = {
  id: 'highlands',
  name: 'Highlands',
  bounds: { west: -106, south: 38, east: -104, north: 40 },
};

function describeFile(name: string, content: Uint8Array): PackFile {
  const partDigests = Array.from({ length: Math.ceil(content.length / PART_SIZE_BYTES) }, (_, partIndex) =>
    createHash('sha256')
      .update(content.subarray(partIndex * PART_SIZE_BYTES, (partIndex + 1) * PART_SIZE_BYTES))
      .digest('hex'),
  );
  return { name, sizeBytes: content.length, partDigests };
}

export function createRegionPackFixture(
  overrides: Partial<PublishedPack> = {},
  region: Region = TEST_REGION,
): RegionPack {
  const { version = '2701', files = [describeFile('main.navdb', Uint8Array.of(1))] } = overrides;
  const sizeMb = computePackSizeBytes({ files }) / BYTES_PER_MB;
  return {
    region,
    pack: {
      regionId: region.id,
      kind: 'navdb',
      buildId: `build${version}`,
      version,
      expiresAt: null,
      sizeMb,
      files,
      credits: ['Test data'],
      ...overrides,
    },
  };
}

interface NavdbPackOptions extends Partial<Pick<PublishedPack, 'version' | 'expiresAt'>> {
  /** Pads the file to this many whole parts. */
  readonly partCount?: number;
}

/** Publishes a navdb pack of `TEST_REGION` whose one site, XTST, has the pack's version as its name. */
export function publishNavdbPack(server: FakePackServer, options: NavdbPackOptions = {}): RegionPack {
  const { version = '2701', expiresAt = null, partCount = 0 } = options;
  const navdbFile = encodeNavdbFile({ ...EMPTY_NAVDB_CONTENT, points: [createSiteFixture({ name: version })] });
  const content = new Uint8Array(Math.max(navdbFile.length, partCount * PART_SIZE_BYTES));
  content.set(navdbFile);
  const regionPack = createRegionPackFixture({ version, expiresAt, files: [describeFile('main.navdb', content)] });
  server.publishPack(regionPack, [content]);
  return regionPack;
}
