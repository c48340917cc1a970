import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { HttpError } from '../http/HttpError';
import type { ServerDependencies } from '../ServerDependencies';

// The verified address lives in the server-written user document, not in Firebase Authentication, where a signed-in
// client can change its own address to someone else's.

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export async function findUserId(firestore: Firestore, email: string): Promise<string | null> {
  const matches = await firestore.collection('users').where('email', '==', email).limit(1).get();
  return matches.docs[0]?.id ?? null;
}

export async function readUserEmail(firestore: Firestore, userId: string): Promise<string> {
  const email: unknown = (await getUserReference(firestore, userId).get()).get('email');
  if (typeof email !== 'string') throw new HttpError('unauthenticated', `User ${userId} has no verified address`);
  return email;
}

export async function writeUser(
  { firestore, getNowMs }: ServerDependencies,
  userId: string,
  email: string,
): Promise<void> {
  await getUserReference(firestore, userId).set({ authSubject: userId, email, createdAt: new Date(getNowMs()) });
}

export async function findOrCreateUser(dependencies: ServerDependencies, email: string): Promise<string> {
  const existingUserId = await findUserId(dependencies.firestore, email);
  if (existingUserId !== null) return existingUserId;

  const { uid } = await dependencies.auth.createUser({});
  await writeUser(dependencies, uid, email);
  return uid;
}
