import { randomBytes } from 'node:crypto';

import { type DocumentReference, type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/units/conversionFactors';
import { computeHmac } from '../computeHmac';
import type { ServerDependencies } from '../ServerDependencies';

/** A `link` token travels in a URL and is exchanged once for a `session` token, which travels in the cookie. */
const TOKEN_LIFETIMES_MS = { link: 2 * MS_PER_MINUTE, session: MS_PER_HOUR };

type TokenPurpose = keyof typeof TOKEN_LIFETIMES_MS;

const tokenDocumentSchema = z.object({ userId: z.string(), expiresAt: z.instanceof(Timestamp) }).optional();

function getTokenReference(
  { firestore, settings }: ServerDependencies,
  purpose: TokenPurpose,
  token: string,
): DocumentReference {
  return firestore.collection('portalTokens').doc(computeHmac(settings.hmacSecret, [purpose, token]));
}

function parseTokenUserId(snapshot: DocumentSnapshot, nowMs: number): string | null {
  const document = tokenDocumentSchema.parse(snapshot.data());
  return document !== undefined && document.expiresAt.toMillis() > nowMs ? document.userId : null;
}

export async function createPortalToken(
  dependencies: ServerDependencies,
  purpose: TokenPurpose,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(dependencies.getNowMs() + TOKEN_LIFETIMES_MS[purpose]);
  await getTokenReference(dependencies, purpose, token).create({ userId, expiresAt });
  return token;
}

/** Resolves with the token's user id, or null when the token is unknown or expired. */
export async function readPortalToken(
  dependencies: ServerDependencies,
  purpose: TokenPurpose,
  token: string,
): Promise<string | null> {
  return parseTokenUserId(await getTokenReference(dependencies, purpose, token).get(), dependencies.getNowMs());
}

/** Like `readPortalToken`, and deletes the token in the same transaction. */
export function consumePortalToken(
  dependencies: ServerDependencies,
  purpose: TokenPurpose,
  token: string,
): Promise<string | null> {
  const reference = getTokenReference(dependencies, purpose, token);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) transaction.delete(reference);
    return parseTokenUserId(snapshot, dependencies.getNowMs());
  });
}
