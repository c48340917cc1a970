import { z } from 'zod';

import type { AirwayEdition, AirwayNetwork } from '../domain/ifr/airwayNetwork';

export interface AirwayCatalogue {
  readonly formatVersion: 1;
  readonly networks: readonly AirwayNetwork[];
}

const pathSegmentSchema = z.string().regex(/^[a-z0-9]+$/);
const boxSchema = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

export const airwayEditionSchema = z.object({
  name: z.string(),
  cycle: z.string(),
  expiresAt: z.iso.datetime().nullable(),
  credit: z.string(),
}) satisfies z.ZodType<AirwayEdition>;

export const airwayCatalogueSchema = z.object({
  formatVersion: z.literal(1),
  networks: z.array(
    z.object({
      id: pathSegmentSchema,
      edition: airwayEditionSchema,
      coverage: z.array(boxSchema).nullable(),
      buildId: pathSegmentSchema,
    }),
  ),
}) satisfies z.ZodType<AirwayCatalogue>;
