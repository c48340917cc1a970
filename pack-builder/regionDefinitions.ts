import { z } from 'zod';

import { regionSchema } from '../src/contract/packCatalogueSchema';
import regions from './regions.json';

/** Protomaps has no deeper tiles. */
export const MAX_ZOOM = 15;

const regionDefinitionSchema = regionSchema.extend({
  maxZoom: z.int().min(0).max(MAX_ZOOM),
  sources: z.strictObject({
    /** `etopo5` only shades the map, and the region has no elevation pack. */
    relief: z.enum(['hgt', 'etopo5']),
    /** Source of fixes and airways. `cifp` also supplies navaids and airspace, and suits a region inside the USA. */
    enroute: z.enum(['cifp', 'xplane']).optional(),
    /** FAA DOF files that together cover the whole region. */
    obstacleFiles: z.array(z.string()).optional(),
    /** Where this file is present, it and Natural Earth replace the Protomaps base map. */
    seaPolygonFile: z.string().optional(),
  }),
});

export type RegionDefinition = z.infer<typeof regionDefinitionSchema>;

export function listRegionDefinitions(): RegionDefinition[] {
  const result = z.array(regionDefinitionSchema).safeParse(regions);
  if (!result.success) throw new Error(`pack-builder/regions.json is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function getRegionDefinition(regionId: string): RegionDefinition {
  const definitions = listRegionDefinitions();
  const definition = definitions.find(({ id }) => id === regionId);
  if (!definition) {
    throw new RangeError(`regionId must be one of ${definitions.map(({ id }) => id).join(', ')}, got ${regionId}`);
  }
  return definition;
}
