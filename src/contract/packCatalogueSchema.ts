import { z } from 'zod';

import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../domain/geodesy/latLon';
import {
  PACK_KINDS,
  PART_SIZE_BYTES,
  type PackCatalogue,
  type PackRef,
  type PublishedPack,
  type PublishedRegion,
  type Region,
} from '../domain/packs/dataPack';

/** These values become path segments, so they exclude separators and a leading dot. */
const pathSegmentSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/);
const latitudeSchema = z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG);
const longitudeSchema = z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG);

const regionBoundsSchema = z
  .object({ west: longitudeSchema, south: latitudeSchema, east: longitudeSchema, north: latitudeSchema })
  .refine(({ south, north }) => south < north, 'south must be less than north')
  .refine(({ west, east }) => west !== east, 'west must differ from east');

export const regionSchema = z.object({
  id: pathSegmentSchema,
  name: z.string().min(1),
  bounds: regionBoundsSchema,
}) satisfies z.ZodType<Region>;

export const packRefSchema = z.object({
  regionId: pathSegmentSchema,
  kind: z.enum(PACK_KINDS),
  buildId: pathSegmentSchema,
}) satisfies z.ZodType<PackRef>;

const packFileSchema = z
  .object({
    name: pathSegmentSchema,
    sizeBytes: z.int().positive(),
    partDigests: z.array(z.string().regex(/^[0-9a-f]{64}$/)),
  })
  .refine(
    ({ sizeBytes, partDigests }) => partDigests.length === Math.ceil(sizeBytes / PART_SIZE_BYTES),
    'partDigests must have one digest per part of sizeBytes',
  );

export const publishedPackSchema = packRefSchema.extend({
  version: z.string().min(1),
  expiresAt: z.iso.datetime().nullable(),
  sizeMb: z.number().nonnegative(),
  files: z.array(packFileSchema).min(1),
  credits: z.array(z.string()),
}) satisfies z.ZodType<PublishedPack>;

export const publishedRegionSchema = regionSchema.extend({
  packs: z.array(publishedPackSchema),
}) satisfies z.ZodType<PublishedRegion>;

export const packCatalogueSchema = z.object({
  formatVersion: z.literal(1),
  regions: z.array(publishedRegionSchema),
}) satisfies z.ZodType<PackCatalogue>;
