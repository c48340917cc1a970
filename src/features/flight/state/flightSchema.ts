import { z } from 'zod';

import { aircraftSchema } from '../../../contract/aircraftSchema';
import { sarPatternSchema } from '../../../contract/legActionSchema';
import { positionShape } from '../../../contract/missionFieldSchemas';
import { missionSchema } from '../../../contract/missionSchema';
import type { Flight } from '../../../domain/guidance/flight';

const positionSchema = z.object(positionShape);
const progressShape = { legIndex: z.int().nonnegative(), hasArrived: z.boolean() };

const diversionSchema = z.object({
  ...progressShape,
  from: positionSchema,
  target: z.object({
    ...positionShape,
    name: z.string(),
    description: z.string().nullable(),
    stopKind: z.enum(['hover', 'landing']).nullable(),
  }),
  pattern: sarPatternSchema.nullable(),
});

export const flightSchema = z.object({
  mission: missionSchema.nullable(),
  aircraft: aircraftSchema.nullable(),
  payloadKg: z.number().nullable(),
  guidance: z.object({
    ...progressShape,
    direct: z.object({ from: positionSchema, resumeLegIndex: z.int().nonnegative() }).nullable(),
    diversion: diversionSchema.nullable(),
  }),
  reachedActionIds: z.array(z.string()).default([]),
  fuel: z
    .object({ enteredFuelKg: z.number(), burnedKg: z.number(), burnKgPerH: z.number(), updatedAtMs: z.number() })
    .nullable(),
  pendingUplift: z.object({ ...positionShape, fuelKg: z.number() }).nullable(),
  departedFrom: positionSchema.nullable(),
}) satisfies z.ZodType<Flight>;
