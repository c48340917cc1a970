import { z } from 'zod';

import { CEILING_RANGE_FT } from '../domain/ifr/ifrLimits';
import { type IfrRouteQuery, type IfrRoutesResponse, PLAIN_NO_ROUTE_KINDS, ROUTE_MERITS } from '../domain/ifr/ifrRoute';
import { airwayEditionSchema } from './airwayCatalogueSchema';
import type { Endpoint } from './endpoint';
import { positionShape, rangeSchemas } from './missionFieldSchemas';

const MAX_EXCLUDED_FIX_COUNT = 50;

const excludedIdentsSchema = z.array(z.string().max(5)).max(MAX_EXCLUDED_FIX_COUNT);

const waypointSchema = z.object({
  ...positionShape,
  ident: z.string(),
  kind: z.enum(['fix', 'navaid']),
  airway: z.string().nullable(),
  meaFt: z.number().nullable(),
  altFt: rangeSchemas.altitudeFt,
});

const routeSchema = z.object({
  merits: z.array(z.enum(ROUTE_MERITS)),
  distanceNm: z.number(),
  durationMin: z.number(),
  highestMeaFt: z.number(),
  airways: z.array(z.string()),
  waypoints: z.array(waypointSchema).min(2),
  arrivalAltFt: rangeSchemas.altitudeFt,
});

const noRouteReasonSchema = z.union([
  z.object({ kind: z.literal('aboveCeiling'), meaFt: z.number(), requiredCeilingFt: z.number().nullable() }),
  z.object({ kind: z.enum(PLAIN_NO_ROUTE_KINDS) }),
]);

export const ifrRoutesEndpoint: Endpoint<IfrRouteQuery, IfrRoutesResponse> = {
  name: 'ifrRoutes',
  requestSchema: z.object({
    departure: z.object(positionShape),
    destination: z.object(positionShape),
    ceilingFt: z.number().min(CEILING_RANGE_FT.min).max(CEILING_RANGE_FT.max),
    cruiseSpeedKt: rangeSchemas.speedKt.min(1),
    hasGnss: z.boolean(),
    excludedEntryIdents: excludedIdentsSchema,
    excludedExitIdents: excludedIdentsSchema,
  }),
  responseSchema: z.object({
    edition: airwayEditionSchema.nullable(),
    routes: z.array(routeSchema),
    noRouteReason: noRouteReasonSchema.nullable(),
  }),
};
