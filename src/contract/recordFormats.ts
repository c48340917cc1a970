import type { z } from 'zod';

import type { Aircraft } from '../domain/aircraft/aircraft';
import { findTypeModel } from '../domain/aircraft/typeModels';
import type { Mission } from '../domain/mission/mission';
import type { OwnedRecord, RecordKind } from '../domain/sync/remoteRecord';
import type { Trace } from '../domain/traces/trace';
import type { UserPoint } from '../domain/userPoints/userPoint';
import { aircraftSchema } from './aircraftSchema';
import { missionSchema } from './missionSchema';
import { traceSchema } from './traceSchema';
import { userPointSchema } from './userPointSchema';

/** One hour at the 2 s sampling interval. */
export const POINTS_PER_TRACE_CHUNK = 1_800;
const MAX_TRACE_CHUNK_COUNT = 1_000;

/** How one kind of record is stored on a device and on the server. */
export interface RecordFormat<Item> {
  readonly kind: RecordKind;
  readonly formatVersion: number;
  readonly schema: z.ZodType<Item>;
  /** Names of the immutable parts that travel separately from the record. */
  listAttachmentNames(record: Item): string[];
}

export const aircraftFormat: RecordFormat<Aircraft> = {
  kind: 'aircraft',
  formatVersion: 1,
  // A newer app on another device can add a type model that this version cannot plan with.
  schema: aircraftSchema.refine(({ typeModelId }) => findTypeModel(typeModelId) !== null),
  listAttachmentNames: () => [],
};

export const userPointFormat: RecordFormat<UserPoint> = {
  kind: 'userPoints',
  formatVersion: 1,
  schema: userPointSchema,
  listAttachmentNames: () => [],
};

export const missionFormat: RecordFormat<Mission> = {
  kind: 'missions',
  formatVersion: 1,
  schema: missionSchema,
  listAttachmentNames: ({ appliedWeatherSetId }) => (appliedWeatherSetId === null ? [] : [appliedWeatherSetId]),
};

export const traceFormat: RecordFormat<Trace> = {
  kind: 'traces',
  formatVersion: 1,
  schema: traceSchema.refine(({ pointCount }) => pointCount <= MAX_TRACE_CHUNK_COUNT * POINTS_PER_TRACE_CHUNK),
  listAttachmentNames: ({ pointCount }) =>
    Array.from({ length: Math.ceil(pointCount / POINTS_PER_TRACE_CHUNK) }, (_, chunkIndex) => String(chunkIndex)),
};

export const RECORD_FORMATS: Record<RecordKind, RecordFormat<OwnedRecord>> = {
  aircraft: aircraftFormat,
  userPoints: userPointFormat,
  missions: missionFormat,
  traces: traceFormat,
};

/** Returns null when `body` is not JSON or fails the schema. */
export function parseJsonBody<Content>(schema: z.ZodType<Content>, body: string): Content | null {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return null;
  }
}
