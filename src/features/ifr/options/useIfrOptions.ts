import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { ifrRoutesEndpoint } from '../../../contract/ifrRoutesEndpoint';
import { hasGnss } from '../../../domain/ifr/aircraftEquipment';
import type { AirwayEdition } from '../../../domain/ifr/airwayNetwork';
import { findClearRoutes, type NoClearRouteReason, type SectorQuery } from '../../../domain/ifr/findClearRoutes';
import { createIfrOption, type IfrOption } from '../../../domain/ifr/ifrOption';
import { getSectorSites } from '../../../domain/ifr/sectorSites';
import type { PlanSector } from '../../../domain/plan/missionPlan';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useHandleApiError, useSubscription } from '../../account';
import { useMissionEditor } from '../../missionEditor';
import { useArePacksLoaded, useElevationReader, useInstalledPacks, useNavdb } from '../../packs';

export type UnavailableOptions =
  | { readonly status: 'offline' | 'unsubscribed' | 'locked' | 'loading' }
  | { readonly status: 'failed'; readonly error: unknown; readonly retrySearch: () => void }
  | { readonly status: 'noRoute'; readonly reason: NoClearRouteReason };

type IfrOptionsState =
  | UnavailableOptions
  | { readonly status: 'ready'; readonly options: readonly IfrOption[]; readonly edition: AirwayEdition | null };

/** Searches for the sector's routes, and computes the open mission on each. */
export function useIfrOptions(sector: PlanSector, ceilingFt: number): IfrOptionsState {
  const { apiClient, createId } = useServices();
  const { plan, isReadOnly } = useMissionEditor();
  const isOnline = useIsOnline();
  const isSubscribed = useSubscription().isActive;
  const arePacksLoaded = useArePacksLoaded();
  const handleApiError = useHandleApiError();
  const terrainSources = { elevationReader: useElevationReader(), navdb: useNavdb() };
  const packBuildIds = useInstalledPacks().map(({ pack }) => pack.buildId);
  const sectorQuery: SectorQuery = {
    ...getSectorSites(plan, sector),
    takeOffTimeMs: sector.takeOff.timeMs,
    ceilingFt,
    cruiseSpeedKt: plan.aircraft.cruiseSpeedKt,
    hasGnss: hasGnss(plan.aircraft),
  };

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['ifrRoutes', sectorQuery, packBuildIds],
    queryFn: ({ signal }) =>
      findClearRoutes(sectorQuery, terrainSources, (query) =>
        apiClient.callEndpoint(ifrRoutesEndpoint, query, { signal }),
      ).catch((cause: unknown) => {
        handleApiError(cause);
        throw cause;
      }),
    enabled: isOnline && !isReadOnly && arePacksLoaded,
  });
  const options = useMemo(
    () => data?.routes.map((route) => createIfrOption(plan, sector, route, createId)) ?? [],
    [createId, data, plan, sector],
  );

  if (isReadOnly) return { status: isSubscribed ? 'locked' : 'unsubscribed' };
  if (!isOnline) return { status: 'offline' };
  if (error && !isFetching) return { status: 'failed', error, retrySearch: () => void refetch() };
  if (!data) return { status: 'loading' };
  if (data.noRouteReason) return { status: 'noRoute', reason: data.noRouteReason };
  return { status: 'ready', options, edition: data.edition };
}
