import { PMTiles } from 'pmtiles';
import { z } from 'zod';

import { isWorldwideBox } from '../../domain/geodesy/boxIntersection';
import type { TileSource } from '../../domain/packs/tileSource';
import type { RangeReader } from './rangeReader';

const metadataSchema = z.object({ attribution: z.string() });

export function openPmtilesArchive(id: string, readRange: RangeReader): PMTiles {
  return new PMTiles({
    getKey: () => id,
    getBytes: async (offset, length) => ({ data: (await readRange(offset, length)).buffer as ArrayBuffer }),
  });
}

/** The pack builder leaves directories uncompressed, because Hermes has no `DecompressionStream`. */
export async function openTileFile(id: string, readRange: RangeReader): Promise<TileSource> {
  const archive = openPmtilesArchive(id, readRange);
  const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = await archive.getHeader();
  const { attribution } = metadataSchema.parse(await archive.getMetadata());
  const bounds = { west: minLon, south: minLat, east: maxLon, north: maxLat };
  return {
    id,
    bounds,
    isWorld: isWorldwideBox(bounds),
    minZoom,
    maxZoom,
    attribution,
    async readTile(zoom, x, y) {
      const tile = await archive.getZxy(zoom, x, y);
      return tile ? new Uint8Array(tile.data) : null;
    },
  };
}
