import {
  type BlockSource,
  type BlockSummary,
  createElevationReader,
} from '../../src/domain/elevation/createElevationReader';
import { createComputedRaster } from '../../src/domain/elevation/elevationRaster';
import type { ElevationReader } from '../../src/domain/elevation/elevationReader';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { Airspace } from '../../src/domain/navdb/airspace';
import { type AirwaySegment, formatAirwaySegmentId } from '../../src/domain/navdb/airway';
import { createFix, createNavaid, createSite, createTown } from '../../src/domain/navdb/createNavPoint';
import { EMPTY_NAVDB_CONTENT, type Navdb, type NavdbContent } from '../../src/domain/navdb/navdb';
import type { Fix, Navaid, Site, Town } from '../../src/domain/navdb/navPoint';
import type { Obstacle } from '../../src/domain/navdb/obstacle';
import { createRasterLevels, type RasterLevel, summarizeBlock } from '../../src/formats/packs/elevationLevels';
import { encodeNavdbSections, openNavdbSections } from '../../src/formats/packs/navdbSections';
import type { RangeReader } from '../../src/formats/packs/rangeReader';

const POSITION: LatLon = { lat: 39, lon: -105 };

/** Builds the real tables and indexes in memory. A point's id is derived from its kind, identifier and position. */
export function createNavdbFixture(content: Partial<NavdbContent> = {}): Navdb {
  return openNavdbSections(encodeNavdbSections({ ...EMPTY_NAVDB_CONTENT, ...content }));
}

export function createSiteFixture(overrides: Partial<Site> = {}): Site {
  return createSite({
    ...POSITION,
    kind: 'airport',
    ident: 'XTST',
    name: 'Test Airport',
    elevationFt: 1000,
    ...overrides,
  });
}

export function createNavaidFixture(overrides: Partial<Navaid> = {}): Navaid {
  return createNavaid({
    ...POSITION,
    ident: 'TST',
    name: 'Test',
    type: 'VOR/DME',
    frequencyKhz: 112_500,
    ...overrides,
  });
}

export function createFixFixture(overrides: Partial<Fix> = {}): Fix {
  return createFix({ ...POSITION, ident: 'AAAAA', ...overrides });
}

export function createTownFixture(overrides: Partial<Town> = {}): Town {
  return createTown({ ...POSITION, name: 'Testville', population: 10_000, ...overrides });
}

export function createObstacleFixture(overrides: Partial<Obstacle> = {}): Obstacle {
  const { lat, lon } = { ...POSITION, ...overrides };
  return {
    id: `obstacle:${lat}:${lon}`,
    lat,
    lon,
    type: 'tower',
    heightAglFt: 500,
    topElevationFt: 1500,
    isLighted: true,
    isVerified: true,
    ...overrides,
  };
}

/** The boundary defaults to the outline of `box`. */
export function createAirspaceFixture({
  box = { west: -105.1, south: 38.9, east: -104.9, north: 39.1 },
  ...overrides
}: Partial<Airspace> & { box?: BoundingBox } = {}): Airspace {
  const name = overrides.name ?? 'R-1';
  const southWest = { lat: box.south, lon: box.west };
  return {
    id: `airspace:${name}`,
    name,
    type: 'restricted',
    lowerLimit: { altitudeFt: 0, reference: 'agl' },
    upperLimit: { altitudeFt: 12_000, reference: 'msl' },
    boundary: [
      southWest,
      { lat: box.south, lon: box.east },
      { lat: box.north, lon: box.east },
      { lat: box.north, lon: box.west },
      southWest,
    ],
    ...overrides,
  };
}

export function createAirwaySegmentFixture(overrides: Partial<AirwaySegment> = {}): AirwaySegment {
  const {
    airway = 'V1',
    from = { ...POSITION, ident: 'AAAAA', kind: 'fix' },
    to = { lat: 39.5, lon: -105, ident: 'BBBBB', kind: 'fix' },
    meaFt = 9000,
  } = overrides;
  return {
    id: formatAirwaySegmentId(airway, from, to),
    airway,
    from,
    to,
    level: 'low',
    isRnav: false,
    meaFt,
    reverseMeaFt: meaFt,
    maxAltFt: 17_500,
    publishedDistanceNm: null,
    ...overrides,
  };
}

function createMemoryBlockSource({ grid, computeBlockSamples }: RasterLevel): BlockSource {
  const summaries: BlockSummary[] = [];
  return {
    grid,
    getBlockSummary: (blockIndex) => (summaries[blockIndex] ??= summarizeBlock(computeBlockSamples(blockIndex))),
    readBlockSamples: async (blockIndex) => computeBlockSamples(blockIndex),
  };
}

interface ElevationFixtureOptions {
  readonly bounds: BoundingBox;
  /** Called at multiples of 1 / `samplesPerDegree` degrees, for the blocks that are used. Null is a void. */
  readonly getElevationM: (position: LatLon) => number | null;
  readonly samplesPerDegree?: number;
}

export function createElevationFixture(options: ElevationFixtureOptions): ElevationReader {
  const { bounds, getElevationM, samplesPerDegree = 1200 } = options;
  const { full, coarse } = createRasterLevels(createComputedRaster(samplesPerDegree, getElevationM), bounds);
  const levels = { full: createMemoryBlockSource(full), coarse: createMemoryBlockSource(coarse) };
  return createElevationReader({ id: `fixture:${bounds.west}:${bounds.south}`, bounds, levels });
}

export function createMemoryRangeReader(bytes: Uint8Array): RangeReader {
  return async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length));
}
