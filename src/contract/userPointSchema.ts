import { z } from 'zod';

import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../domain/geodesy/latLon';
import {
  MAX_SITE_ELEVATION_FT,
  MAX_USER_POINT_NAME_LENGTH,
  MAX_USER_POINT_NOTES_LENGTH,
  MIN_SITE_ELEVATION_FT,
  type UserPoint,
} from '../domain/userPoints/userPoint';

export const userPointSchema = z.object({
  id: z.string().min(1),
  userId: z.string().min(1),
  name: z.string().min(1).max(MAX_USER_POINT_NAME_LENGTH),
  lat: z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG),
  lon: z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG),
  createdAt: z.iso.datetime(),
  source: z.enum(['manual', 'inflightMark']),
  isLandingSite: z.boolean(),
  elevationFt: z.number().min(MIN_SITE_ELEVATION_FT).max(MAX_SITE_ELEVATION_FT).nullable(),
  notes: z.string().max(MAX_USER_POINT_NOTES_LENGTH),
}) satisfies z.ZodType<UserPoint>;
