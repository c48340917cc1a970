import { createCanvas, loadImage } from '@napi-rs/canvas';

import type { LatLon } from '../../src/domain/geodesy/latLon';
import { projectToWorld } from '../../src/domain/geodesy/mercator';
import { TILE_IMAGE_SIZE_PX, type TileSource } from '../../src/domain/packs/tileSource';

/** Water is the only colour of the chart with this much more blue than red. */
const MIN_WATER_BLUE_EXCESS = 40;

/** Classifies the pixel under `position` in the most detailed tile. */
export async function classifyTilePixel(
  source: TileSource,
  position: LatLon,
): Promise<'land' | 'water' | 'transparent'> {
  const worldPoint = projectToWorld(position);
  const x = worldPoint.x * 2 ** source.maxZoom;
  const y = worldPoint.y * 2 ** source.maxZoom;
  const bytes = await source.readTile(source.maxZoom, Math.floor(x), Math.floor(y));
  if (!bytes) throw new Error(`${source.id} has no tile at ${position.lat}, ${position.lon}`);

  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(
    await loadImage(bytes),
    -Math.floor((x % 1) * TILE_IMAGE_SIZE_PX),
    -Math.floor((y % 1) * TILE_IMAGE_SIZE_PX),
  );
  const [red = 0, , blue = 0, alpha] = context.getImageData(0, 0, 1, 1).data;
  if (alpha === 0) return 'transparent';
  return blue - red > MIN_WATER_BLUE_EXCESS ? 'water' : 'land';
}
