import { strToU8 } from 'fflate';

import { parseRouteFile } from '../../src/formats/routeFile/parseRouteFile';
import { RouteFileError, type RouteFile, type RouteFileFailure } from '../../src/formats/routeFile/routeFile';

export function createGpxText(body: string): string {
  return `<?xml version="1.0"?>\n<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1">${body}</gpx>`;
}

export function createKmlText(body: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function parseRouteFileText(text: string): RouteFile {
  return parseRouteFile(strToU8(text));
}

/** Returns null when the file imports. */
export function getRouteFileFailure(content: string | Uint8Array): RouteFileFailure | null {
  try {
    parseRouteFile(typeof content === 'string' ? strToU8(content) : content);
    return null;
  } catch (error) {
    if (error instanceof RouteFileError) return error.failure;
    throw error;
  }
}
