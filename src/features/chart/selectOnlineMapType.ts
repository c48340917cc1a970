import type { BoundingBox } from '../../domain/geodesy/boundingBox';
import { intersectsBox } from '../../domain/geodesy/boxIntersection';
import type { TileSource } from '../../domain/packs/tileSource';
import type { OnlineMapType } from '../../services/onlineMap/OnlineMapView';
import type { BaseLayer } from './chartSettingsStore';

interface BaseLayerConditions {
  readonly baseLayer: BaseLayer;
  readonly isOnline: boolean;
  readonly tileSources: readonly Pick<TileSource, 'isWorld' | 'bounds' | 'maxZoom'>[];
  readonly view: { readonly zoom: number; readonly bounds: BoundingBox };
}

/** The world overview is still legible at this many zoom levels beyond its tiles. */
const WORLD_OVERZOOM_LEVELS = 2;
/** Below this zoom a regional pack covers only a small part of the screen. */
const MIN_REGIONAL_ZOOM = 6;

/** Returns the online map to show, or null for the chart of the installed packs. */
export function selectOnlineMapType({
  baseLayer,
  isOnline,
  tileSources,
  view,
}: BaseLayerConditions): OnlineMapType | null {
  if (!isOnline || baseLayer === 'chart') return null;
  if (baseLayer !== 'auto') return baseLayer;

  const hasChart = tileSources.some(({ isWorld, bounds, maxZoom }) =>
    isWorld
      ? view.zoom <= maxZoom + WORLD_OVERZOOM_LEVELS
      : view.zoom >= MIN_REGIONAL_ZOOM && intersectsBox(bounds, view.bounds),
  );
  return hasChart ? null : 'terrain';
}
