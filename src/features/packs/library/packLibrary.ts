import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ElevationReader } from '../../../domain/elevation/elevationReader';
import { mergeElevationReaders } from '../../../domain/elevation/mergeElevationReaders';
import { compareBoxAreas } from '../../../domain/geodesy/boxIntersection';
import { mergeRegionalNavdbs } from '../../../domain/navdb/mergeNavdbs';
import type { Navdb } from '../../../domain/navdb/navdb';
import {
  computePackSizeBytes,
  getPackKey,
  PACK_KINDS,
  type PackKind,
  type PublishedPack,
  type RegionPack,
} from '../../../domain/packs/dataPack';
import type { TileSource } from '../../../domain/packs/tileSource';
import { openElevationPack, openMapPack, openNavdbPack } from '../../../formats/packs/openPack';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { getPackStorage, type PackStorage, readManifests } from './packStorage';

export interface PackLibraryState {
  readonly isLoaded: boolean;
  readonly installedPacks: readonly RegionPack[];
  /** Installed packs whose files are missing or unreadable. Their data is not used. */
  readonly damagedPacks: readonly RegionPack[];
  readonly navdb: Navdb;
  readonly elevationReader: ElevationReader;
  /** In drawing order: the largest region first. */
  readonly tileSources: readonly TileSource[];
}

/** The installed packs of one user. */
export interface PackLibrary {
  readonly store: StoreApi<PackLibraryState>;
  /** Resolves when the installed packs have been opened. It never rejects. */
  readonly loading: Promise<void>;
  /** Switches to a downloaded and verified build. On a rejection the previous version stays installed. */
  installPack(regionPack: RegionPack): Promise<void>;
  uninstallPack(pack: PublishedPack): Promise<void>;
}

/** Has the one reader that suits the pack's kind. */
interface PackReaders {
  readonly navdb?: Navdb;
  readonly elevationReader?: ElevationReader;
  readonly tileSource?: TileSource;
}

interface LibraryEntry extends PackReaders {
  readonly regionPack: RegionPack;
  readonly isDamaged: boolean;
}

async function openReaders(storage: PackStorage, pack: PublishedPack): Promise<PackReaders> {
  const storedBytes = await storage.measureStoredBytes(pack);
  if (storedBytes !== computePackSizeBytes(pack)) {
    throw new Error(`Pack ${getPackKey(pack)} must have ${computePackSizeBytes(pack)} bytes, got ${storedBytes}`);
  }
  switch (pack.kind) {
    case 'navdb':
      return { navdb: await openNavdbPack(pack, storage.openFile) };
    case 'elevation':
      return { elevationReader: await openElevationPack(pack, storage.openFile) };
    case 'map':
      return { tileSource: await openMapPack(pack, storage.openFile) };
  }
}

function mergeReaders(entries: readonly LibraryEntry[], kind: PackKind): Partial<PackLibraryState> {
  switch (kind) {
    case 'navdb': {
      const navdbs = entries.flatMap(({ regionPack, navdb }) =>
        navdb ? { bounds: regionPack.region.bounds, navdb } : [],
      );
      return { navdb: mergeRegionalNavdbs(navdbs) };
    }
    case 'elevation':
      return {
        elevationReader: mergeElevationReaders(entries.flatMap(({ elevationReader }) => elevationReader ?? [])),
      };
    case 'map': {
      const tileSources = entries.flatMap(({ tileSource }) => tileSource ?? []);
      return { tileSources: tileSources.sort((first, second) => compareBoxAreas(second.bounds, first.bounds)) };
    }
  }
}

function createPackLibrary(scope: UserScope): PackLibrary {
  const storage = getPackStorage(scope);
  const entriesByKey = new Map<string, LibraryEntry>();
  const store = createStore<PackLibraryState>(() => ({
    isLoaded: false,
    installedPacks: [],
    damagedPacks: [],
    navdb: mergeRegionalNavdbs([]),
    elevationReader: mergeElevationReaders([]),
    tileSources: [],
  }));

  /** The merged readers of other kinds keep their identity, which consumers use as a cache key. */
  function publishEntries(changedKinds: readonly PackKind[]): void {
    const entries = [...entriesByKey.values()];
    const state: Partial<PackLibraryState> = {
      isLoaded: true,
      installedPacks: entries.filter(({ isDamaged }) => !isDamaged).map(({ regionPack }) => regionPack),
      damagedPacks: entries.filter(({ isDamaged }) => isDamaged).map(({ regionPack }) => regionPack),
    };
    store.setState(changedKinds.reduce((merged, kind) => ({ ...merged, ...mergeReaders(entries, kind) }), state));
  }

  async function loadPacks(): Promise<void> {
    const regionPacks = await readManifests(storage.installedManifests).catch(() => []);
    const entries = regionPacks.map(async (regionPack): Promise<LibraryEntry> => {
      const readers = await openReaders(storage, regionPack.pack).catch(() => null);
      return { ...readers, regionPack, isDamaged: readers === null };
    });
    for (const entry of await Promise.all(entries)) entriesByKey.set(getPackKey(entry.regionPack.pack), entry);
    publishEntries(PACK_KINDS);
    // A failure only leaves unused files, and the next launch tries again.
    await storage.deleteAllUnusedBuilds().catch(() => undefined);
  }

  const loading = loadPacks();

  return {
    store,
    loading,
    async installPack(regionPack) {
      await loading;
      const { pack } = regionPack;
      const readers = await openReaders(storage, pack);
      await storage.installedManifests.writeDocument(getPackKey(pack), regionPack);
      entriesByKey.set(getPackKey(pack), { ...readers, regionPack, isDamaged: false });
      publishEntries([pack.kind]);
    },
    async uninstallPack(pack) {
      await loading;
      await storage.installedManifests.deleteDocument(getPackKey(pack));
      entriesByKey.delete(getPackKey(pack));
      publishEntries([pack.kind]);
      await storage.deleteUnusedBuilds(pack);
    },
  };
}

export const getPackLibrary = memoizeByScope(createPackLibrary);
