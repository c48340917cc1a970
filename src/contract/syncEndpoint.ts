import { z } from 'zod';

import { getRecordKey, RECORD_KINDS, type RemoteRecord } from '../domain/sync/remoteRecord';
import { emptyBodySchema } from './accountEndpoints';
import type { Endpoint } from './endpoint';

/** Of one record or attachment. Firestore limits a document to 1 MiB. */
export const MAX_BODY_BYTES = 900_000;
export const MAX_MUTATIONS_PER_PUSH = 200;

/** These ids become file names and Firestore document ids. */
export const syncIdSchema = z.string().regex(/^[\w-]{1,128}$/);

const kindSchema = z.enum(RECORD_KINDS);

export const remoteRecordSchema = z.object({
  kind: kindSchema,
  recordId: z.string(),
  revision: z.int().positive(),
  sequence: z.int().positive(),
  formatVersion: z.int(),
  mutationIds: z.array(z.string()).readonly(),
  body: z.string().nullable(),
}) satisfies z.ZodType<RemoteRecord>;

/** `recordId` and `body` are validated per mutation, so that one invalid record does not fail the request. */
const mutationSchema = z.strictObject({
  kind: kindSchema,
  recordId: z.string(),
  mutationId: syncIdSchema,
  baseRevision: z.int32().nonnegative(),
  formatVersion: z.int(),
  body: z.string().nullable(),
});

const mutationsSchema = z
  .array(mutationSchema)
  .min(1)
  .max(MAX_MUTATIONS_PER_PUSH)
  .refine(
    (mutations) => new Set(mutations.map(getRecordKey)).size === mutations.length,
    'mutations must name distinct records',
  );

const rejectionReasonSchema = z.enum(['invalid', 'tooLarge', 'appOutdated', 'serverOutdated']);

const mutationResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('accepted'), revision: z.int().positive() }),
  z.object({ outcome: z.literal('conflict'), remoteRecord: remoteRecordSchema }),
  z.object({ outcome: z.literal('attachmentsMissing'), attachmentNames: z.array(syncIdSchema) }),
  z.object({ outcome: z.literal('rejected'), reason: rejectionReasonSchema }),
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

/** `userId` names the device directory being synced. The server refuses it unless it is the token's subject. */
const requestSchema = z.strictObject({ userId: z.string() });
const attachmentRequestSchema = requestSchema.extend({
  kind: kindSchema,
  recordId: syncIdSchema,
  attachmentName: syncIdSchema,
});

function defineOperation<Request, Response>(
  operationRequestSchema: z.ZodType<Request>,
  responseSchema: z.ZodType<Response>,
): Endpoint<Request, Response> {
  return { name: 'sync', requestSchema: operationRequestSchema, responseSchema };
}

const pushRequestSchema = requestSchema.extend({ operation: z.literal('push'), mutations: mutationsSchema });
const pullRequestSchema = requestSchema.extend({ operation: z.literal('pull'), cursor: z.int().nonnegative() });
const uploadRequestSchema = attachmentRequestSchema.extend({ operation: z.literal('upload'), body: z.string() });
const downloadRequestSchema = attachmentRequestSchema.extend({ operation: z.literal('download') });
const syncRequestSchema = z.discriminatedUnion('operation', [
  pushRequestSchema,
  pullRequestSchema,
  uploadRequestSchema,
  downloadRequestSchema,
]);

/** `results` is in the order of `mutations`. */
const pushResponseSchema = z.object({ results: z.array(mutationResultSchema) });
const pullResponseSchema = z.object({ changes: z.array(remoteRecordSchema), cursor: z.int(), hasMore: z.boolean() });
/** `body` is null when no current revision refers to the attachment. */
const downloadResponseSchema = z.object({ body: z.string().nullable() });
const syncResponseSchema = z.union([pushResponseSchema, pullResponseSchema, downloadResponseSchema, emptyBodySchema]);

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** The server's view of the function. The app calls the four narrower views below. */
export const syncEndpoint = defineOperation(syncRequestSchema, syncResponseSchema);
export const pushEndpoint = defineOperation(pushRequestSchema, pushResponseSchema);
export const pullEndpoint = defineOperation(pullRequestSchema, pullResponseSchema);
export const uploadEndpoint = defineOperation(uploadRequestSchema, emptyBodySchema);
export const downloadEndpoint = defineOperation(downloadRequestSchema, downloadResponseSchema);
