import { createCanvas, ImageData } from '@napi-rs/canvas';
import { Compression, TileType } from 'pmtiles';

import type { ElevationRaster } from '../../src/domain/elevation/elevationRaster';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import { projectBounds } from '../../src/domain/geodesy/mercator';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';
import { writePmtiles } from '../output/writePmtiles';
import type { FeatureReader } from './chartFeature';
import { drawFeatures } from './drawFeatures';
import { readTileTerrain } from './readTileTerrain';
import { renderRelief } from './renderRelief';
import { convertWorldToPixel, type Tile } from './tileGrid';

const WEBP_QUALITY = 80;

export interface MapContent {
  readonly bounds: BoundingBox;
  readonly maxZoom: number;
  readonly relief: ElevationRaster;
  readonly readFeatures: FeatureReader;
  readonly attribution: string;
}

async function renderTile({ bounds, relief, readFeatures }: MapContent, tile: Tile): Promise<Uint8Array> {
  const features = await readFeatures(tile);
  const canvas = createCanvas(TILE_IMAGE_SIZE_PX, TILE_IMAGE_SIZE_PX);
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  context.putImageData(new ImageData(renderRelief(readTileTerrain(relief, tile)), width, height), 0, 0);
  drawFeatures(context, features, tile.zoom);

  const { left, top, right, bottom } = projectBounds(bounds);
  const northWest = convertWorldToPixel(tile, { x: left, y: top });
  const southEast = convertWorldToPixel(tile, { x: right, y: bottom });
  context.clearRect(Math.round(northWest.x) - width, 0, width, height);
  context.clearRect(0, Math.round(northWest.y) - height, width, height);
  context.clearRect(Math.round(southEast.x), 0, width, height);
  context.clearRect(0, Math.round(southEast.y), width, height);
  return canvas.encode('webp', WEBP_QUALITY);
}

/** Renders the base chart, which has no names or symbols, into a PMTiles archive. */
export function writeMapTiles(
  outputPath: string,
  content: MapContent,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return writePmtiles(outputPath, {
    bounds: content.bounds,
    maxZoom: content.maxZoom,
    tileType: TileType.Webp,
    tileCompression: Compression.None,
    metadata: { attribution: content.attribution },
    createTile: (tile) => renderTile(content, tile),
    onProgress,
  });
}
