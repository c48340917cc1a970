import { useMemo } from 'react';

import { useMapLayer } from '../../../components/map';
import { useTileSources } from '../../packs';
import { createTileLayerBuilder } from './createTileLayerBuilder';
import { useImageCache } from './useImageCache';

/**
 * Must exceed the tile count of the largest view: about 160 on a rotated 13-inch tablet. An entry holds the encoded
 * bytes; Skia decodes a tile when it first draws it, and keeps the texture within its own GPU budget.
 */
const MAX_CACHED_TILES = 512;

export function TileLayer(): null {
  const sources = useTileSources();
  const cache = useImageCache(MAX_CACHED_TILES);
  const buildContent = useMemo(() => createTileLayerBuilder(sources, cache), [cache, sources]);
  useMapLayer('tiles', buildContent);
  return null;
}
