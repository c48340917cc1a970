import { serializeGpx } from '../gpx/serializeGpx';
import { serializeKml } from '../kml/serializeKml';

/** Keyed by file extension. */
export const EXPORT_FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', serializeDocument: serializeGpx },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', serializeDocument: serializeKml },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
