export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set this clock back. */
  getEpochMs(): number;
  /** Milliseconds since an arbitrary origin; never decreases. Use it for ages and intervals. */
  getMonotonicMs(): number;
}

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
