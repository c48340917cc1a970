import { subDays } from 'date-fns/subDays';

import { createGeographicFeatureReader, parseGeojsonFeatures } from '../importers/geojson';
import { extractProtomapsRegion, importProtomaps } from '../importers/protomaps';
import { MAX_ZOOM, type RegionDefinition } from '../regionDefinitions';
import sourceEditions from '../sourceEditions.json';
import { findLocalSource, locateSource, type SourceOptions } from '../sources/locateSource';
import { parseSourceBytes } from '../sources/readSource';
import { getNaturalEarthFile, getProtomapsFile, type SourceFile } from '../sources/sourceFiles';
import type { FeatureClass, FeatureReader } from './chartFeature';

export const OPENSTREETMAP_ATTRIBUTION = '© OpenStreetMap contributors';

const NATURAL_EARTH_LAYERS: readonly (readonly [name: string, FeatureClass])[] = [
  ['ne_10m_lakes_europe', 'water'],
  ['ne_10m_rivers_europe', 'river'],
  ['ne_10m_admin_0_boundary_lines_land', 'countryBorder'],
];

export interface Basemap {
  readonly version: string;
  readonly credits: readonly string[];
  readonly readFeatures: FeatureReader;
}

/** Prefers an archive in the source directory, which may have more zoom levels than the region uses. */
function selectProtomapsFile({ id, maxZoom }: RegionDefinition, options: SourceOptions): SourceFile {
  // The planet archive of the current day may not be published yet.
  const planetBuildDate = subDays(`${options.buildDate}T12:00Z`, 1).toISOString().slice(0, 10);
  for (let zoom = maxZoom; zoom <= MAX_ZOOM; zoom++) {
    const file = getProtomapsFile(id, zoom, planetBuildDate);
    if (findLocalSource(file.path, options)) return file;
  }
  return getProtomapsFile(id, maxZoom, planetBuildDate);
}

async function loadProtomapsBasemap(region: RegionDefinition, options: SourceOptions): Promise<Basemap> {
  const sourcePath = await locateSource(selectProtomapsFile(region, options), options, (url, outputPath) =>
    extractProtomapsRegion(url, outputPath, region, (fraction) =>
      options.reportProgress('downloading the base map', fraction),
    ),
  );
  const { editionDate, readFeatures } = await importProtomaps(sourcePath);
  return {
    version: editionDate,
    credits: [`${OPENSTREETMAP_ATTRIBUTION}, ${editionDate}, through Protomaps (ODbL 1.0)`],
    readFeatures,
  };
}

async function loadCoastlineBasemap(seaPolygonPath: string, options: SourceOptions): Promise<Basemap> {
  const features = await parseSourceBytes(seaPolygonPath, (bytes) => parseGeojsonFeatures(bytes, 'water'));
  for (const [name, featureClass] of NATURAL_EARTH_LAYERS) {
    const sourcePath = await locateSource(getNaturalEarthFile(name), options);
    features.push(...(await parseSourceBytes(sourcePath, (bytes) => parseGeojsonFeatures(bytes, featureClass))));
  }
  return {
    version: sourceEditions.naturalEarth,
    credits: [`Coastline ${OPENSTREETMAP_ATTRIBUTION} (ODbL 1.0)`, 'Natural Earth (public domain)'],
    readFeatures: createGeographicFeatureReader(features),
  };
}

export function loadBasemap(region: RegionDefinition, options: SourceOptions): Promise<Basemap> {
  const { seaPolygonFile } = region.sources;
  const seaPolygonPath = seaPolygonFile && findLocalSource(`basemap/coastline/${seaPolygonFile}`, options);
  return seaPolygonPath ? loadCoastlineBasemap(seaPolygonPath, options) : loadProtomapsBasemap(region, options);
}
