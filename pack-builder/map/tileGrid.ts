import { zxyToTileId } from 'pmtiles';

import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import { type Point, projectBounds } from '../../src/domain/geodesy/mercator';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';

export interface Tile {
  /** PMTiles id: the position on the Hilbert curves of all zoom levels. */
  readonly id: number;
  readonly zoom: number;
  /** In a region across the antimeridian, `x` continues past the last column. */
  readonly x: number;
  readonly y: number;
}

/** Lists the tiles that cover `bounds`, from zoom 0 to `maxZoom`, by ascending id. */
export function listTiles(bounds: BoundingBox, maxZoom: number): Tile[] {
  const { left, top, right, bottom } = projectBounds(bounds);
  const tiles: Tile[] = [];
  for (let zoom = 0; zoom <= maxZoom; zoom++) {
    const tileCount = 2 ** zoom;
    const firstX = Math.floor(left * tileCount);
    for (let x = firstX; x < Math.min(right * tileCount, firstX + tileCount); x++) {
      for (let y = Math.max(0, Math.floor(top * tileCount)); y < Math.min(bottom, 1) * tileCount; y++) {
        tiles.push({ id: zxyToTileId(zoom, x % tileCount, y), zoom, x, y });
      }
    }
  }
  return tiles.sort((first, second) => first.id - second.id);
}

export function convertWorldToPixel(tile: Tile, { x, y }: Point): Point {
  const tileCount = 2 ** tile.zoom;
  return { x: (x * tileCount - tile.x) * TILE_IMAGE_SIZE_PX, y: (y * tileCount - tile.y) * TILE_IMAGE_SIZE_PX };
}
