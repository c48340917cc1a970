import { expect, it } from 'vitest';

import { createRegionPackFixture } from '../../../dev/testing/publishedPackFixtures';
import { listRegions, type PackInventory } from './regionListing';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');
const EMPTY_INVENTORY: PackInventory = { publishedPacks: [], installedPacks: [], damagedPacks: [], downloads: [] };

const expiredPack = createRegionPackFixture({ version: '2611', expiresAt: '2026-11-26T00:00:00.000Z' });
const currentPack = createRegionPackFixture({ version: '2613', expiresAt: '2027-01-21T00:00:00.000Z' });
const nextPack = createRegionPackFixture({ version: '2701', expiresAt: '2027-02-18T00:00:00.000Z' });
const mapPack = createRegionPackFixture({ kind: 'map' });

it.each<[string, Partial<PackInventory>, string, string | undefined]>([
  ['published only', { publishedPacks: [currentPack] }, 'none', 'download'],
  ['installed', { publishedPacks: [currentPack], installedPacks: [currentPack] }, 'installed', undefined],
  [
    'installed without its map',
    { publishedPacks: [currentPack, mapPack], installedPacks: [currentPack] },
    'partlyInstalled',
    undefined,
  ],
  ['superseded', { publishedPacks: [nextPack], installedPacks: [currentPack] }, 'updateAvailable', 'update'],
  ['expired and superseded', { publishedPacks: [currentPack], installedPacks: [expiredPack] }, 'expired', 'update'],
  ['expired and no longer listed', { installedPacks: [expiredPack] }, 'expired', undefined],
  ['damaged', { publishedPacks: [currentPack], damagedPacks: [currentPack] }, 'damaged', 'download'],
  [
    'being downloaded',
    { publishedPacks: [currentPack], downloads: [{ ...currentPack, downloadedBytes: 0, failure: null }] },
    'downloading',
    undefined,
  ],
  [
    'partly downloaded',
    { publishedPacks: [currentPack], downloads: [{ ...currentPack, downloadedBytes: 1, failure: 'connection' }] },
    'stopped',
    'resume',
  ],
  [
    'partly downloaded and superseded',
    { publishedPacks: [nextPack], downloads: [{ ...currentPack, downloadedBytes: 1, failure: 'withdrawn' }] },
    'stopped',
    'download',
  ],
])('derives the status and the action of a navdb that is %s', (_, inventory, expectedStatus, expectedAction) => {
  const [listing] = listRegions({ ...EMPTY_INVENTORY, ...inventory }, NOW_MS);

  expect([listing?.status, listing?.packs[0]?.offer?.action]).toEqual([expectedStatus, expectedAction]);
});

it('shows the installed version while another is published', () => {
  const [listing] = listRegions(
    { ...EMPTY_INVENTORY, publishedPacks: [nextPack], installedPacks: [currentPack] },
    NOW_MS,
  );

  expect(listing?.packs).toMatchObject([{ version: '2613', offer: { pack: { version: '2701' } } }]);
});
