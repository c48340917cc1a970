import type { Box } from '../../../domain/geodesy/mercator';

export interface TileAddress {
  readonly zoom: number;
  /** Outside [0, 2^zoom) in a copy of the world beyond the antimeridian. */
  readonly x: number;
  readonly y: number;
}

export function computeTileBox({ zoom, x, y }: TileAddress): Box {
  const size = 2 ** -zoom;
  return { left: x * size, top: y * size, right: (x + 1) * size, bottom: (y + 1) * size };
}

export function getAncestorTile({ zoom, x, y }: TileAddress, ancestorZoom: number): TileAddress {
  const divisor = 2 ** (zoom - ancestorZoom);
  return { zoom: ancestorZoom, x: Math.floor(x / divisor), y: Math.floor(y / divisor) };
}

export function wrapTile({ zoom, x, y }: TileAddress): TileAddress {
  const columnCount = 2 ** zoom;
  return { zoom, x: x - columnCount * Math.floor(x / columnCount), y };
}

/** Returns the tiles that cover a box in world coordinates, nearest to its centre first. */
export function listTiles({ left, top, right, bottom }: Box, zoom: number): TileAddress[] {
  const rowCount = 2 ** zoom;
  const tiles = [];
  for (let y = Math.max(0, Math.floor(top * rowCount)); y < Math.min(1, bottom) * rowCount; y++) {
    for (let x = Math.floor(left * rowCount); x < right * rowCount; x++) tiles.push({ zoom, x, y });
  }
  const computeCenterDistance = ({ x, y }: TileAddress): number =>
    Math.hypot((x + 0.5) / rowCount - (left + right) / 2, (y + 0.5) / rowCount - (top + bottom) / 2);
  return tiles.sort((first, second) => computeCenterDistance(first) - computeCenterDistance(second));
}
