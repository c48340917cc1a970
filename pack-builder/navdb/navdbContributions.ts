import { writeFile } from 'node:fs/promises';

import { type BoundingBox, computePathBounds, containsPosition } from '../../src/domain/geodesy/boundingBox';
import { intersectsBox, isWorldwideBox } from '../../src/domain/geodesy/boxIntersection';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { AIRAC_CYCLE_MS } from '../../src/domain/navdb/airacCycle';
import { createFix } from '../../src/domain/navdb/createNavPoint';
import type { NavdbContent } from '../../src/domain/navdb/navdb';
import { parseFaaObstacles } from '../importers/faaObstacles';
import { parseGeonamesTowns } from '../importers/geonames';
import { importOurAirportsNavaids } from '../importers/ourAirportsNavaids';
import { importOurAirportsSites } from '../importers/ourAirportsSites';
import { createNavdbFileWriter } from '../output/packContents';
import type { PackContent, PackEdition } from '../output/writePack';
import sourceEditions from '../sourceEditions.json';
import { findLocalSource, locateSource, type SourceOptions } from '../sources/locateSource';
import { parseSourceLines } from '../sources/readSource';
import { GEONAMES_FILE, getObstacleFile, getOurAirportsFile, type OurAirportsTable } from '../sources/sourceFiles';
import { loadCifp, loadXplaneAirways, loadXplaneLicence, XPLANE_COPYRIGHT } from './loadEnrouteSources';

const MIN_WORLD_TOWN_POPULATION = 15_000;

/** What one source adds to a region's navdb pack. */
export interface NavdbContribution extends Partial<NavdbContent> {
  readonly credit?: string;
  /** Files beside the main navdb, for data whose licence keeps it apart. */
  readonly fileWriters?: PackContent['fileWriters'];
}

export interface VersionedContribution extends NavdbContribution, Pick<PackEdition, 'version' | 'expiresAt'> {}

export function removeDuplicateIds<Item extends { readonly id: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function intersectsPath(bounds: BoundingBox, path: readonly LatLon[]): boolean {
  const pathBounds = computePathBounds(path);
  return pathBounds !== null && intersectsBox(bounds, pathBounds);
}

export function locateOurAirportsTable(table: OurAirportsTable, options: SourceOptions): Promise<string> {
  return locateSource(getOurAirportsFile(table, options.buildDate), options);
}

/** OurAirports has no cycle, and its files have no date. An edition counts as current for the length of an AIRAC cycle. */
export async function loadSiteContribution(
  bounds: BoundingBox,
  options: SourceOptions,
): Promise<VersionedContribution> {
  const paths = {
    airports: await locateOurAirportsTable('airports', options),
    runways: await locateOurAirportsTable('runways', options),
    frequencies: await locateOurAirportsTable('airport-frequencies', options),
  };
  const isLocal = findLocalSource(getOurAirportsFile('airports', options.buildDate).path, options) !== null;
  const editionDate = isLocal ? sourceEditions.ourAirports : options.buildDate;
  return {
    version: editionDate,
    expiresAt: new Date(Date.parse(editionDate) + AIRAC_CYCLE_MS).toISOString(),
    credit: `OurAirports, ${editionDate} (public domain)`,
    points: await importOurAirportsSites(paths, bounds),
  };
}

export async function loadNavaidContribution(bounds: BoundingBox, options: SourceOptions): Promise<NavdbContribution> {
  return { points: await importOurAirportsNavaids(await locateOurAirportsTable('navaids', options), bounds) };
}

export async function loadTownContribution(bounds: BoundingBox, options: SourceOptions): Promise<NavdbContribution> {
  const towns = await parseSourceLines(await locateSource(GEONAMES_FILE, options), 'utf8', (lines) =>
    parseGeonamesTowns(lines, bounds),
  );
  const minPopulation = isWorldwideBox(bounds) ? MIN_WORLD_TOWN_POPULATION : 0;
  return {
    credit: 'GeoNames (CC BY 4.0)',
    points: towns.filter(({ population }) => (population ?? 0) >= minPopulation),
  };
}

export async function loadObstacleContribution(
  fileName: string,
  bounds: BoundingBox,
  options: SourceOptions,
): Promise<NavdbContribution> {
  const sourcePath = await locateSource(getObstacleFile(fileName, options.buildDate), options);
  const { currencyDate, obstacles } = await parseSourceLines(sourcePath, 'latin1', (lines) =>
    parseFaaObstacles(lines, bounds),
  );
  // The pack would otherwise declare a region surveyed and free of obstacles.
  if (obstacles.length === 0) throw new RangeError(`${sourcePath} has no obstacle within ${JSON.stringify(bounds)}`);
  return {
    credit: `FAA Digital Obstacle File, ${currencyDate} (public domain)`,
    obstacles,
    obstacleCoverage: [bounds],
  };
}

export async function loadCifpContribution(
  bounds: BoundingBox,
  options: SourceOptions,
): Promise<VersionedContribution> {
  const { cycle, points, airwaySegments, airspaces } = await loadCifp(options);
  return {
    version: cycle.ident,
    expiresAt: cycle.expiresAt,
    credit: `FAA Coded Instrument Flight Procedures, cycle ${cycle.ident} (public domain)`,
    points: points.filter((point) => containsPosition(bounds, point)),
    airwaySegments: airwaySegments.filter(({ from, to }) => intersectsPath(bounds, [from, to])),
    airspaces: airspaces.filter(({ boundary }) => intersectsPath(bounds, boundary)),
    airspaceCoverage: [bounds],
  };
}

export async function loadXplaneContribution(
  bounds: BoundingBox,
  options: SourceOptions,
): Promise<VersionedContribution> {
  const { cycle, airwaySegments: worldSegments } = await loadXplaneAirways(options);
  const licence = await loadXplaneLicence(options);
  const airwaySegments = worldSegments.filter(({ from, to }) => intersectsPath(bounds, [from, to]));
  const fixes = airwaySegments
    .flatMap(({ from, to }) => [from, to])
    .filter((fix) => fix.kind === 'fix' && containsPosition(bounds, fix))
    .map(({ ident, lat, lon }) => createFix({ ident, lat, lon }));
  return {
    version: cycle.ident,
    expiresAt: cycle.expiresAt,
    credit: `X-Plane airways, cycle ${cycle.ident}, ${XPLANE_COPYRIGHT} (GPL 2.0 or later)`,
    fileWriters: {
      ...createNavdbFileWriter('xplane', { points: removeDuplicateIds(fixes), airwaySegments }),
      'xplane-LICENSE.txt': (outputPath) => writeFile(outputPath, licence),
    },
  };
}
