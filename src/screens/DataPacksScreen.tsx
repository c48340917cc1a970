import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback } from 'react';

import type { MainRoutes } from '../config/routes';
import { MapChrome } from '../features/chart';
import { DataPackManager } from '../features/packs';

export function DataPacksScreen({ route, navigation }: BottomTabScreenProps<MainRoutes, 'DataPacks'>): ReactElement {
  const selectRegion = useCallback(
    (regionId: string | null) => navigation.setParams({ regionId: regionId ?? undefined }),
    [navigation],
  );
  return (
    <DataPackManager
      selectedRegionId={route.params?.regionId ?? null}
      onSelectRegion={selectRegion}
      mapChrome={<MapChrome />}
    />
  );
}
