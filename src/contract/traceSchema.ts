import { z } from 'zod';

import type { Trace } from '../domain/traces/trace';

export const traceSchema = z.object({
  id: z.string().min(1),
  userId: z.string().min(1),
  missionId: z.string().min(1).nullable(),
  missionName: z.string().nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  pointCount: z.int().nonnegative(),
  distanceNm: z.number().nonnegative(),
  maxAltFt: z.number().nullable(),
}) satisfies z.ZodType<Trace>;
