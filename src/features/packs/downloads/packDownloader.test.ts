import { beforeEach, describe, expect, it, vi } from 'vitest';

import { FakePackServer } from '../../../../dev/services/FakePackServer';
import { createFakeServices, type FakeServices } from '../../../../dev/testing/createFakeServices';
import { publishNavdbPack } from '../../../../dev/testing/publishedPackFixtures';
import { packsEndpoint } from '../../../contract/packsEndpoint';
import { PART_SIZE_BYTES, type RegionPack } from '../../../domain/packs/dataPack';
import { createUserScope, type UserScope } from '../../../services/UserScope';
import { getStorageHealthStore } from '../../records/storageHealthStore';
import { getPackLibrary } from '../library/packLibrary';
import { deletePacks, downloadPacks, getPackDownloader } from './packDownloader';

// The feature's index also exports React Native components, which Vitest cannot load.
vi.mock('../../records', () => import('../../records/openUserDirectory'));

let services: FakeServices;
let server: FakePackServer;
let scope: UserScope;
let firstVersion: RegionPack;
let secondVersion: RegionPack;

async function launchApp(userId = 'pilot') {
  const launchedScope = createUserScope(userId, services);
  await getPackDownloader(launchedScope).loading;
  return launchedScope;
}

function getUsableVersion(userScope: UserScope) {
  return getPackLibrary(userScope).store.getState().navdb.findPointsByIdent('XTST', null)[0]?.name ?? null;
}

function listStoredBuildIds() {
  return [...new Set([...services.fileStore.files.keys()].flatMap((path) => /build\d+/.exec(path) ?? []))];
}

function listRequestedPartIndexes() {
  return services.downloadService.requests.map(({ offset }) => offset / PART_SIZE_BYTES);
}

function interceptPartOnce(partIndex: number, interceptBytes: (bytes: Uint8Array) => Promise<Uint8Array>) {
  services.downloadService.interceptResponse = async (bytes, { offset }) => {
    if (offset !== partIndex * PART_SIZE_BYTES) return bytes;
    services.downloadService.interceptResponse = async (nextBytes) => nextBytes;
    return interceptBytes(bytes);
  };
}

/** `killProcess` never resolves, so its caller runs no further code. */
function downloadUntilKilled(installKillPoint: (killProcess: () => Promise<never>) => void) {
  return new Promise<void>((resolve) => {
    installKillPoint(() => new Promise(() => resolve()));
    void downloadPacks(scope, [secondVersion]);
  });
}

beforeEach(async () => {
  services = createFakeServices();
  server = new FakePackServer(services);
  scope = await launchApp();
  firstVersion = publishNavdbPack(server, { version: '2701' });
  await downloadPacks(scope, [firstVersion]);
  secondVersion = publishNavdbPack(server, { version: '2702', partCount: 5 });
  services.downloadService.requests.length = 0;
});

describe('an installed pack', () => {
  it('opens at launch with no network call', async () => {
    services = createFakeServices(services.fileStore);

    expect(getUsableVersion(await launchApp())).toBe('2701');
    expect(services.apiClient.getRequests(packsEndpoint)).toEqual([]);
  });

  it('is not visible to another user of the device', async () => {
    expect(getUsableVersion(await launchApp('planner'))).toBeNull();
  });

  it('leaves no file when it is deleted', async () => {
    await deletePacks(scope, [firstVersion.pack]);

    expect(getUsableVersion(scope)).toBeNull();
    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it('is reported as damaged when a part is truncated', async () => {
    await services.fileStore.writeFile('users/pilot/packs/files/highlands/navdb/build2701/main.navdb.0', 'HLNAVDB1');

    expect(getPackLibrary(await launchApp()).store.getState()).toMatchObject({
      installedPacks: [],
      damagedPacks: [firstVersion],
    });
  });

  it('is repaired by downloading only its damaged part', async () => {
    await downloadPacks(scope, [secondVersion]);
    await services.fileStore.deleteFile('users/pilot/packs/files/highlands/navdb/build2702/main.navdb.3');
    scope = await launchApp();

    await downloadPacks(scope, [secondVersion]);

    expect(getUsableVersion(scope)).toBe('2702');
    expect(listRequestedPartIndexes()).toEqual([0, 1, 2, 3, 4, 3]);
  });
});

describe.each([
  ['unreadable', '{'],
  ['newerFormat', '{"formatVersion":2,"content":{}}'],
])('an installed manifest with the problem %s', (reason, content) => {
  const path = 'users/pilot/packs/installed/highlands-navdb.1.json';

  beforeEach(async () => {
    await services.fileStore.writeFile(path, content);
    scope = await launchApp();
  });

  it('is reported to the user', () => {
    expect(getStorageHealthStore(scope).getState().fileProblems).toEqual([{ path, reason }]);
  });

  it('keeps the files of its pack', () => {
    expect(listStoredBuildIds()).toEqual(['build2701']);
  });
});

describe('an update', () => {
  it('replaces the installed version and deletes its files', async () => {
    expect(await downloadPacks(scope, [secondVersion])).toBeNull();

    expect(getUsableVersion(scope)).toBe('2702');
    expect(listStoredBuildIds()).toEqual(['build2702']);
  });

  it('is downloaded once when it is requested twice', async () => {
    await downloadPacks(scope, [secondVersion, secondVersion]);

    expect(listRequestedPartIndexes()).toEqual([0, 1, 2, 3, 4]);
  });

  it('continues with a new URL when the first one expires', async () => {
    interceptPartOnce(1, async (bytes) => {
      server.expireUrls();
      return bytes;
    });

    expect(await downloadPacks(scope, [secondVersion])).toBeNull();
    expect(listRequestedPartIndexes()).toEqual([0, 1, 2, 2, 3, 4]);
  });

  it('deletes its parts and keeps the installed version when it is cancelled', async () => {
    interceptPartOnce(2, async (bytes) => {
      await getPackDownloader(scope).cancelDownload(secondVersion.pack);
      return bytes;
    });

    await downloadPacks(scope, [secondVersion]);

    expect(listStoredBuildIds()).toEqual(['build2701']);
    expect(getPackDownloader(await launchApp()).store.getState().downloads).toEqual([]);
  });

  it.each([
    [
      'every response is corrupt',
      'corrupt',
      () => (services.downloadService.interceptResponse = async (bytes) => bytes.fill(7)),
    ],
    [
      'the connection drops',
      'connection',
      () => (services.downloadService.interceptResponse = () => Promise.reject(new Error('ECONNRESET'))),
    ],
    ['the disk is too small', 'diskFull', () => (services.fileStore.capacityBytes = 6 * PART_SIZE_BYTES)],
    [
      'the disk fills during the transfer',
      'diskFull',
      () =>
        interceptPartOnce(2, async (bytes) => {
          services.fileStore.capacityBytes = 2.5 * PART_SIZE_BYTES;
          return bytes;
        }),
    ],
    ['the subscription has lapsed', 'subscriptionRequired', () => (server.isSubscriptionActive = false)],
    ['the build is no longer listed', 'withdrawn', () => server.withdrawPacks()],
  ])('keeps the installed version when %s', async (_, expectedFailure, injectFault) => {
    injectFault();

    expect(await downloadPacks(scope, [secondVersion])).toBe(expectedFailure);
    expect(getUsableVersion(await launchApp())).toBe('2701');
  });
});

describe('a kill at 40% of version 2', () => {
  beforeEach(async () => {
    await downloadUntilKilled((killProcess) => interceptPartOnce(2, killProcess));
    scope = await launchApp();
  });

  it('leaves version 1 usable', () => {
    expect(getUsableVersion(scope)).toBe('2701');
  });

  it('lists the download as interrupted, with its progress', () => {
    expect(getPackDownloader(scope).store.getState().downloads).toEqual([
      { ...secondVersion, downloadedBytes: 2 * PART_SIZE_BYTES, failure: 'interrupted' },
    ]);
  });

  it('resumes at the first missing part', async () => {
    services.downloadService.requests.length = 0;

    await downloadPacks(scope, [secondVersion]);

    expect(listRequestedPartIndexes()).toEqual([2, 3, 4]);
    expect(getUsableVersion(scope)).toBe('2702');
  });
});

describe('a kill during the switch to version 2', () => {
  function killWhileWritingManifest() {
    const writeFile = services.fileStore.writeFile.bind(services.fileStore);
    return downloadUntilKilled((killProcess) => {
      const spy = vi.spyOn(services.fileStore, 'writeFile').mockImplementation(async (path, content) => {
        if (!path.includes('/installed/')) return writeFile(path, content);
        spy.mockRestore();
        await writeFile(path, content.slice(0, 100));
        return killProcess();
      });
    });
  }

  it('leaves version 1 usable when the manifest is half written', async () => {
    await killWhileWritingManifest();

    expect(getUsableVersion(await launchApp())).toBe('2701');
  });

  it('resumes without transferring a part again', async () => {
    await killWhileWritingManifest();

    await downloadPacks(await launchApp(), [secondVersion]);

    expect(listRequestedPartIndexes()).toEqual([0, 1, 2, 3, 4]);
    expect(getUsableVersion(await launchApp())).toBe('2702');
  });

  it('leaves only version 2 when version 1 was about to be deleted', async () => {
    await downloadUntilKilled((killProcess) =>
      vi.spyOn(services.fileStore, 'deleteDirectory').mockImplementationOnce(killProcess),
    );

    expect(getUsableVersion(await launchApp())).toBe('2702');
    expect(listStoredBuildIds()).toEqual(['build2702']);
  });
});
