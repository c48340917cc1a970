/** Google's front end appends the peer's address to `X-Forwarded-For`; the client controls every earlier entry. */
export function parseClientIp(forwardedFor: string | undefined): string {
  return forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
}
