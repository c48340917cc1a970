import { expect, it } from 'vitest';

import { createRegionPackFixture } from '../../dev/testing/publishedPackFixtures';
import { publishedPackSchema } from './packCatalogueSchema';

const { pack } = createRegionPackFixture();

it('accepts a published pack', () => {
  expect(publishedPackSchema.parse(pack)).toEqual(pack);
});

it.each([
  ['a regionId that leaves the pack directory', { regionId: '..' }],
  ['a buildId with a path separator', { buildId: 'a/../../missions' }],
  ['a file with no digest for its part', { files: [{ name: 'main.navdb', sizeBytes: 1, partDigests: [] }] }],
])('rejects %s', (_, overrides) => {
  expect(publishedPackSchema.safeParse({ ...pack, ...overrides }).success).toBe(false);
});
