import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { Compression, PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';

import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import { TILE_IMAGE_SIZE_PX } from '../../src/domain/packs/tileSource';
import { openPmtilesArchive } from '../../src/formats/packs/tileFile';
import type { ChartFeature, FeatureClass, FeatureReader } from '../map/chartFeature';
import type { Tile } from '../map/tileGrid';
import { writePmtiles } from '../output/writePmtiles';
import { createFileRangeReader } from '../sources/createFileRangeReader';

const GEOMETRY_NAMES = ['unknown', 'point', 'line', 'area'];

/**
 * By layer of the Protomaps schema, then by geometry and `kind_detail`, `kind` or `*`. The `landcover` layer is not
 * drawn: it has a licence of its own.
 */
const FEATURE_CLASSES: Readonly<Record<string, Readonly<Record<string, FeatureClass>>>> = {
  landuse: { 'area residential': 'builtUpArea', 'area commercial': 'builtUpArea', 'area industrial': 'builtUpArea' },
  water: { 'area *': 'water', 'line river': 'river', 'line stream': 'stream', 'line canal': 'stream' },
  boundaries: { 'line country': 'countryBorder', 'line region': 'stateBorder' },
  roads: {
    'line motorway': 'highway',
    'line highway': 'primaryRoad',
    'line trunk': 'primaryRoad',
    'line primary': 'primaryRoad',
    'line major_road': 'secondaryRoad',
    'line minor_road': 'minorRoad',
    'line runway': 'runway',
    'line taxiway': 'taxiway',
  },
};

const metadataSchema = z.object({ 'planetiler:osm:osmosisreplicationtime': z.iso.datetime() });

export interface ProtomapsBasemap {
  /** Date of the OpenStreetMap data, `YYYY-MM-DD`. */
  readonly editionDate: string;
  readonly readFeatures: FeatureReader;
}

function convertFeature(
  feature: VectorTileFeature,
  classes: Readonly<Record<string, FeatureClass>>,
): ChartFeature | null {
  const geometry = GEOMETRY_NAMES[feature.type];
  const { kind, kind_detail: kindDetail } = feature.properties;
  const featureClass =
    classes[`${geometry} ${kindDetail}`] ?? classes[`${geometry} ${kind}`] ?? classes[`${geometry} *`];
  if (!featureClass) return null;
  const scale = TILE_IMAGE_SIZE_PX / feature.extent;
  return {
    featureClass,
    paths: feature.loadGeometry().map((path) => path.map(({ x, y }) => ({ x: x * scale, y: y * scale }))),
  };
}

function parseVectorTile(bytes: Uint8Array): ChartFeature[] {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return Object.entries(FEATURE_CLASSES).flatMap(([layerName, classes]) => {
    const layer = layers[layerName];
    if (!layer) return [];
    return Array.from(
      { length: layer.length },
      (_, index) => convertFeature(layer.feature(index), classes) ?? [],
    ).flat();
  });
}

async function readArchiveTile(archive: PMTiles, { zoom, x, y }: Tile): Promise<Uint8Array | null> {
  const response = await archive.getZxy(zoom, x % 2 ** zoom, y);
  return response ? new Uint8Array(response.data) : null;
}

export async function importProtomaps(sourcePath: string): Promise<ProtomapsBasemap> {
  const archive = openPmtilesArchive(sourcePath, createFileRangeReader(sourcePath));
  const metadata = metadataSchema.safeParse(await archive.getMetadata().catch(() => null));
  if (!metadata.success) throw new Error(`${sourcePath}: not a PMTiles archive of the Protomaps base map`);
  return {
    editionDate: metadata.data['planetiler:osm:osmosisreplicationtime'].slice(0, 10),
    async readFeatures(tile) {
      const bytes = await readArchiveTile(archive, tile);
      // Without its tile, sea would be drawn as land.
      if (!bytes) throw new Error(`${sourcePath} lacks tile ${tile.zoom}/${tile.x}/${tile.y} of the region`);
      return parseVectorTile(bytes);
    },
  };
}

/** Copies one region out of a remote archive by Range requests. */
export async function extractProtomapsRegion(
  url: string,
  outputPath: string,
  { bounds, maxZoom }: { readonly bounds: BoundingBox; readonly maxZoom: number },
  onProgress: (fraction: number) => void,
): Promise<void> {
  const archive = new PMTiles(url);
  await writePmtiles(outputPath, {
    bounds,
    maxZoom,
    tileType: TileType.Mvt,
    tileCompression: Compression.None,
    metadata: await archive.getMetadata(),
    createTile: (tile) => readArchiveTile(archive, tile),
    onProgress,
  });
}
