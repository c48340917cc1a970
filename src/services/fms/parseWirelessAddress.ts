const HTTP_SCHEME = /^https?:\/\//i;
/** Whitespace, credentials, a query, a fragment or another scheme. */
const UNSUPPORTED_SYNTAX = /[\s@?#\\]|:\//;

/** Converts `host[:port][/directory]`, with or without a scheme, to a URL that ends in a slash. Null is invalid. */
export function parseWirelessAddress(address: string): string | null {
  const scheme = HTTP_SCHEME.exec(address.trim())?.[0] ?? 'http://';
  const location = address.trim().replace(HTTP_SCHEME, '');
  if (UNSUPPORTED_SYNTAX.test(location)) return null;
  try {
    const { hostname, href } = new URL(scheme + location);
    // The URL parser expands an incomplete address such as 192.168.1 to 192.168.0.1, which is another host.
    const hasEnteredHost = location.toLowerCase().replace(/(:\d+)?(\/.*)?$/, '') === hostname;
    if (!hasEnteredHost) return null;
    return href.endsWith('/') ? href : `${href}/`;
  } catch {
    return null;
  }
}
