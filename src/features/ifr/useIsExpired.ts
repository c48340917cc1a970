import type { AirwayEdition } from '../../domain/ifr/airwayNetwork';
import { useNow } from '../../hooks/useNow';

/** Returns a predicate for data that has expired, or will have by the take-off. */
export function useIsExpired(takeOffTimeMs: number): (edition: Pick<AirwayEdition, 'expiresAt'>) => boolean {
  const timeMs = Math.max(useNow(), takeOffTimeMs);
  return ({ expiresAt }) => expiresAt !== null && Date.parse(expiresAt) <= timeMs;
}
