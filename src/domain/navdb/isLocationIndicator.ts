/** True for the form of an ICAO location indicator. A national code such as "19CO" does not have it. */
export function isLocationIndicator(ident: string): boolean {
  return /^[A-Z]{4}$/.test(ident);
}
