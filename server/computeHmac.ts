import { createHmac } from 'node:crypto';

/** Returns a hexadecimal digest, which is a valid Firestore document id. */
export function computeHmac(secret: string, parts: readonly (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
