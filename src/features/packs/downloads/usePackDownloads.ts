import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ApiError } from '../../../api/ApiError';
import type { RegionPack } from '../../../domain/packs/dataPack';
import type { PackDownload } from '../../../domain/packs/packDownload';
import { useUserScope } from '../../../hooks/useUserScope';
import { useHandleApiError, useRequireSubscription } from '../../account';
import { downloadPacks, getPackDownloader } from './packDownloader';
import { PUBLISHED_PACKS_QUERY_KEY } from './usePublishedPacks';

interface DownloadCommands {
  startDownloads(regionPacks: readonly RegionPack[]): Promise<void>;
  cancelDownloads(regionPacks: readonly RegionPack[]): Promise<void>;
}

export function usePackDownloads(): readonly PackDownload[] {
  return useStore(getPackDownloader(useUserScope()).store, ({ downloads }) => downloads);
}

/** True once the installed packs and the unfinished downloads of an earlier launch are both known. */
export function useAreDownloadsLoaded(): boolean {
  return useStore(getPackDownloader(useUserScope()).store, ({ isLoaded }) => isLoaded);
}

export function useDownloadCommands(): DownloadCommands {
  const scope = useUserScope();
  const queryClient = useQueryClient();
  const requireSubscription = useRequireSubscription();
  const handleApiError = useHandleApiError();

  return {
    async startDownloads(regionPacks) {
      if (!requireSubscription()) return;
      const failure = await downloadPacks(scope, regionPacks);
      if (failure === 'subscriptionRequired' || failure === 'unauthenticated') {
        handleApiError(new ApiError(failure, 'The packs endpoint refused the download'));
      }
      if (failure === 'withdrawn') await queryClient.invalidateQueries({ queryKey: PUBLISHED_PACKS_QUERY_KEY });
    },
    async cancelDownloads(regionPacks) {
      // A download whose manifest cannot be deleted reappears as interrupted at the next launch.
      await Promise.allSettled(regionPacks.map(({ pack }) => getPackDownloader(scope).cancelDownload(pack)));
    },
  };
}
