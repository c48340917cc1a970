import { z } from 'zod';

import { type EmptyBody, emptyBodySchema } from './accountEndpoints';
import type { Endpoint } from './endpoint';

export const MAX_SUPPORT_SUBJECT_LENGTH = 120;
export const MAX_SUPPORT_MESSAGE_LENGTH = 10_000;

export const supportRequestSchema = z.strictObject({
  subject: z.string().trim().min(1).max(MAX_SUPPORT_SUBJECT_LENGTH),
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  /** App version and operating system. */
  clientDescription: z.string().max(200),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportEndpoint: Endpoint<SupportRequest, EmptyBody> = {
  name: 'support',
  requestSchema: supportRequestSchema,
  responseSchema: emptyBodySchema,
};
