import { useMapView } from '../../components/map';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OnlineMapType } from '../../services/onlineMap/OnlineMapView';
import { useArePacksLoaded, useTileSources } from '../packs';
import { useChartSettings } from './chartSettingsStore';
import { selectOnlineMapType } from './selectOnlineMapType';

/** Null until the packs are known, so that launch does not start the online map only to remove it. */
export function useOnlineMapType(): OnlineMapType | null {
  const { baseLayer } = useChartSettings();
  const isOnline = useIsOnline();
  const tileSources = useTileSources();
  const arePacksLoaded = useArePacksLoaded();
  return useMapView((view) =>
    arePacksLoaded ? selectOnlineMapType({ baseLayer, isOnline, tileSources, view }) : null,
  );
}
