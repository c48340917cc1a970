import { z } from 'zod';

import { MAX_POINT_NAME_LENGTH, MAX_USER_POINT_NOTES_LENGTH, type UserPoint } from '../domain/userPoints/userPoint';
import { idSchema, positionShape, rangeSchemas } from './missionFieldSchemas';

export const userPointSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string().min(1).max(MAX_POINT_NAME_LENGTH),
  ...positionShape,
  createdAt: z.iso.datetime(),
  source: z.enum(['manual', 'inflightMark']),
  isLandingSite: z.boolean(),
  elevationFt: rangeSchemas.altitudeFt.nullable(),
  notes: z.string().max(MAX_USER_POINT_NOTES_LENGTH),
}) satisfies z.ZodType<UserPoint>;
