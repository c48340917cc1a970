import { FilterMode, MipmapMode, Skia, type SkImage, type SkPaint, type SkRect } from '@shopify/react-native-skia';

import type { MapLayerBuilder, MapView } from '../../../components/map';
import { projectBounds, type Box } from '../../../domain/geodesy/mercator';
import { containsBox, intersectBoxes, listWorldCopies } from '../../../domain/math/boxGeometry';
import { TILE_IMAGE_SIZE_PX, type TileSource } from '../../../domain/packs/tileSource';
import type { ImageCache } from './createImageCache';
import { createSkiaData } from './createSkiaData';
import { resolveTile, type TileLoader } from './resolveTile';
import { computeTileBox, listTiles, wrapTile, type TileAddress } from './tileGrid';

interface TileDrawing {
  readonly image: SkImage;
  readonly sourceRect: SkRect;
  readonly worldBox: Box;
}

/** A tile is drawn between 208 and 416 dp wide. */
const TILE_ZOOM_BIAS = 0.3;
/** A few tiles of this coarser level load first and cover the view until the detailed ones arrive. */
const PREVIEW_ZOOM_DIFFERENCE = 3;
/** Compresses the pale chart into dark blue-greys. It does not invert, which would turn ridges into valleys. */
const NIGHT_COLOR_MATRIX = [
  [0.36, 0.18, 0, 0, -0.3],
  [0.08, 0.47, 0, 0, -0.29],
  [0.08, 0.16, 0.33, 0, -0.27],
  [0, 0, 0, 1, 0],
].flat();

async function loadTileImage(source: TileSource, { zoom, x, y }: TileAddress): Promise<SkImage | null> {
  const bytes = await source.readTile(zoom, x, y);
  if (!bytes) return null;
  const data = createSkiaData(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

function createTileLoader(source: TileSource, cache: ImageCache, onLoad: () => void): TileLoader<SkImage> {
  const formatKey = ({ zoom, x, y }: TileAddress): string => `${source.id}/${zoom}/${x}/${y}`;
  return {
    getImage: (tile) => cache.getImage(formatKey(wrapTile(tile))),
    requestImage: (tile) =>
      cache.requestImage(formatKey(wrapTile(tile)), () => loadTileImage(source, wrapTile(tile)), onLoad),
  };
}

function computeSourceRect(imageTile: TileAddress, { left, top, right, bottom }: Box): SkRect {
  const imageBox = computeTileBox(imageTile);
  const scale = TILE_IMAGE_SIZE_PX * 2 ** imageTile.zoom;
  return {
    x: (left - imageBox.left) * scale,
    y: (top - imageBox.top) * scale,
    width: (right - left) * scale,
    height: (bottom - top) * scale,
  };
}

function listTileDrawings(source: TileSource, view: MapView, loader: TileLoader<SkImage>): TileDrawing[] {
  const zoom = Math.min(source.maxZoom, Math.floor(view.zoom + TILE_ZOOM_BIAS));
  if (zoom < source.minZoom) return [];

  return listWorldCopies(projectBounds(source.bounds), view.worldBox).flatMap((sourceBox) => {
    const visibleBox = intersectBoxes(sourceBox, view.worldBox);
    listTiles(visibleBox, Math.max(source.minZoom, zoom - PREVIEW_ZOOM_DIFFERENCE)).forEach(loader.requestImage);
    return listTiles(visibleBox, zoom).flatMap((tile) => {
      const resolved = resolveTile(tile, source.minZoom, loader);
      if (!resolved) return [];
      const worldBox = intersectBoxes(computeTileBox(tile), visibleBox);
      return { image: resolved.image, sourceRect: computeSourceRect(resolved.imageTile, worldBox), worldBox };
    });
  });
}

/** Omits the sources below the topmost one that covers the whole view. */
function listVisibleSources(sources: readonly TileSource[], { worldBox, zoom }: MapView): readonly TileSource[] {
  const coveringIndex = sources.findLastIndex(
    ({ bounds, minZoom }) => zoom >= minZoom && containsBox(projectBounds(bounds), worldBox),
  );
  return sources.slice(Math.max(0, coveringIndex));
}

function createTilePaint(isNight: boolean): SkPaint {
  const paint = Skia.Paint();
  // Anti-aliased edges would show as seams between tiles.
  paint.setAntiAlias(false);
  if (isNight) {
    const colorFilter = Skia.ColorFilter.MakeMatrix(NIGHT_COLOR_MATRIX);
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  return paint;
}

/** `sources` is in drawing order. */
export function createTileLayerBuilder(sources: readonly TileSource[], cache: ImageCache): MapLayerBuilder {
  return (view, requestUpdate) => {
    const drawings = listVisibleSources(sources, view).flatMap((source) =>
      listTileDrawings(source, view, createTileLoader(source, cache, requestUpdate)),
    );
    return {
      drawRaster(canvas, projectBox) {
        const paint = createTilePaint(view.isNight);
        for (const { image, sourceRect, worldBox } of drawings) {
          canvas.drawImageRectOptions(
            image,
            sourceRect,
            projectBox(worldBox),
            FilterMode.Linear,
            MipmapMode.None,
            paint,
          );
        }
        paint.dispose();
      },
    };
  };
}
