import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { packsEndpoint } from '../../../contract/packsEndpoint';
import { listRegionPacks, type RegionPack } from '../../../domain/packs/dataPack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useServices } from '../../../hooks/useServices';

export const PUBLISHED_PACKS_QUERY_KEY = ['publishedPacks'];
const STALE_TIME_MS = 30_000;

/** Fetches the catalogue while the device is online and the screen is focused. */
export function usePublishedPacks({
  isEnabled,
}: {
  readonly isEnabled: boolean;
}): UseQueryResult<readonly RegionPack[]> {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  return useQuery({
    queryKey: PUBLISHED_PACKS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { regions } = await apiClient.callEndpoint(packsEndpoint, { download: null }, { signal });
      return regions.flatMap(listRegionPacks);
    },
    enabled: isEnabled && isOnline && isFocused,
    staleTime: STALE_TIME_MS,
  });
}
