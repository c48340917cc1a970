import { HttpError } from './HttpError';

/** The app's session record and Firebase's session are stored separately, so they can name different users. */
export function assertSameUser(requestUserId: string, tokenUserId: string): void {
  if (requestUserId !== tokenUserId)
    throw new HttpError('unauthenticated', 'userId is not the subject of the ID token');
}
