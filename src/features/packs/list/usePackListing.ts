import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listRegions, type RegionListing } from '../../../domain/packs/regionListing';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useAreDownloadsLoaded, usePackDownloads } from '../downloads/usePackDownloads';
import { usePublishedPacks } from '../downloads/usePublishedPacks';
import { usePackLibrary } from '../library/usePackLibrary';
import { sumPackBytes } from '../packFormatters';

export interface PackListing {
  readonly regions: readonly RegionListing[];
  readonly nowMs: number;
  readonly isOnline: boolean;
  readonly isLoading: boolean;
  readonly catalogueError: Error | null;
  readonly hasUnfinishedDownloads: boolean;
  readonly usedBytes: number;
  readonly freeBytes: number | null;
  reloadCatalogue(): void;
}

export function usePackListing(): PackListing {
  const { fileStore } = useServices();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const isLoaded = useAreDownloadsLoaded();
  const { installedPacks, damagedPacks } = usePackLibrary((state) => state);
  const downloads = usePackDownloads();
  const catalogue = usePublishedPacks({ isEnabled: true });

  const regions = useMemo(() => {
    if (!isLoaded) return [];
    const remotePacks = isOnline
      ? { publishedPacks: catalogue.data ?? [], downloads }
      : { publishedPacks: [], downloads: [] };
    return listRegions({ ...remotePacks, installedPacks, damagedPacks }, nowMs);
  }, [isLoaded, isOnline, catalogue.data, downloads, installedPacks, damagedPacks, nowMs]);

  const installedBytes = sumPackBytes([...installedPacks, ...damagedPacks].map(({ pack }) => pack));
  const { data: freeBytes = null } = useQuery({
    queryKey: ['freeBytes', installedBytes, downloads.length, nowMs],
    queryFn: () => fileStore.getFreeBytes(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    regions,
    nowMs,
    isOnline,
    isLoading: !isLoaded || catalogue.isLoading,
    catalogueError: catalogue.isFetching ? null : catalogue.error,
    hasUnfinishedDownloads: downloads.length > 0,
    usedBytes: downloads.reduce((byteCount, { downloadedBytes }) => byteCount + downloadedBytes, installedBytes),
    freeBytes,
    reloadCatalogue: () => void catalogue.refetch(),
  };
}
