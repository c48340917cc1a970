import { z } from 'zod';

import type { PackRef, PublishedRegion } from '../domain/packs/dataPack';
import type { Endpoint } from './endpoint';
import { packRefSchema, publishedRegionSchema } from './packCatalogueSchema';

export interface PacksRequest {
  /** Null only lists the regions. A download needs an active subscription (403) and a listed build (404). */
  readonly download: PackRef | null;
}

export interface PacksResponse {
  readonly regions: readonly PublishedRegion[];
  /** Expiring URLs that accept Range requests, by file name. Empty when `download` is null. */
  readonly downloadUrls: Readonly<Record<string, string>>;
}

export const packsEndpoint: Endpoint<PacksRequest, PacksResponse> = {
  name: 'packs',
  requestSchema: z.object({ download: packRefSchema.nullable() }),
  responseSchema: z.object({
    regions: z.array(publishedRegionSchema),
    downloadUrls: z.record(z.string(), z.string().regex(/^https?:\/\//)),
  }),
};
