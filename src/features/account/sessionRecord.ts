import { z } from 'zod';

import { subscriptionSchema } from '../../contract/accountEndpoints';
import type { Subscription } from '../../domain/account/subscription';
import { createDocumentDirectory, type DocumentDirectory } from '../../services/files/createDocumentDirectory';
import type { FileStore } from '../../services/files/FileStore';

/** The app's own record of who is signed in. Launch reads it and never waits for Firebase or the network. */
export interface Session {
  readonly userId: string;
  readonly email: string;
  /** As last reported by the server. */
  readonly subscription: Subscription;
}

export const SESSION_DOCUMENT_NAME = 'session';

const sessionSchema = z.object({
  userId: z.string().regex(/^[\w-]+$/),
  email: z.string(),
  subscription: subscriptionSchema,
}) satisfies z.ZodType<Session>;

export function createSessionDirectory(fileStore: FileStore): DocumentDirectory<Session> {
  return createDocumentDirectory({ fileStore, directory: 'session', formatVersion: 1, schema: sessionSchema });
}

/** Stores a session for the next launch. */
export function writeSession(fileStore: FileStore, session: Session): Promise<void> {
  return createSessionDirectory(fileStore).writeDocument(SESSION_DOCUMENT_NAME, session);
}
