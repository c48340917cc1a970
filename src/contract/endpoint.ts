import type { z } from 'zod';

/** One Cloud Function: a JSON POST whose two bodies are validated by both the app and the server. */
export interface Endpoint<Request, Response> {
  readonly name: string;
  readonly requestSchema: z.ZodType<Request>;
  readonly responseSchema: z.ZodType<Response>;
}
