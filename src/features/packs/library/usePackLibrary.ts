import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ElevationReader } from '../../../domain/elevation/elevationReader';
import type { Navdb } from '../../../domain/navdb/navdb';
import { isPackExpired, type RegionPack } from '../../../domain/packs/dataPack';
import type { TileSource } from '../../../domain/packs/tileSource';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { useNow } from '../../../hooks/useNow';
import { useUserScope } from '../../../hooks/useUserScope';
import { getPackLibrary, type PackLibraryState } from './packLibrary';

const EXPIRY_CHECK_INTERVAL_MS = 5 * MS_PER_MINUTE;

export function usePackLibrary<Selection>(selectValue: (state: PackLibraryState) => Selection): Selection {
  return useStore(getPackLibrary(useUserScope()).store, selectValue);
}

export function useArePacksLoaded(): boolean {
  return usePackLibrary(({ isLoaded }) => isLoaded);
}

export function useInstalledPacks(): readonly RegionPack[] {
  return usePackLibrary(({ installedPacks }) => installedPacks);
}

/** The installed navdbs as one. Its identity changes only when a navdb pack is installed or deleted. */
export function useNavdb(): Navdb {
  return usePackLibrary(({ navdb }) => navdb);
}

/** The installed elevation packs as one. Its identity changes only when one is installed or deleted. */
export function useElevationReader(): ElevationReader {
  return usePackLibrary(({ elevationReader }) => elevationReader);
}

/** In drawing order: the world first, the smallest region last. */
export function useTileSources(): readonly TileSource[] {
  return usePackLibrary(({ tileSources }) => tileSources);
}

/** Expiry is read from the installed manifests, so it needs no catalogue and no connection. */
export function useExpiredNavdbPacks(): readonly RegionPack[] {
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  return usePackLibrary(
    useShallow(({ installedPacks }) =>
      installedPacks.filter(({ pack }) => pack.kind === 'navdb' && isPackExpired(pack, nowMs)),
    ),
  );
}
