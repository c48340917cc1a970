import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createElevationFixture, createObstacleFixture } from '../../../dev/testing/packFixtures';
import {
  convertOffsetToPosition,
  createTerrainFixture,
  createTerrainSourcesFixture,
} from '../../../dev/testing/terrainFixtures';
import { mergeElevationReaders } from '../elevation/mergeElevationReaders';
import { computeDestination, solveGeodesic } from '../geodesy/geodesic';
import type { LatLon } from '../geodesy/latLon';
import { scanCorridor, type TerrainSources } from './scanCorridor';

const HALF_WIDTH_NM = 0.5;
const PEAK = { lat: 60, lon: 10 };
const PEAK_ELEVATION_M = 762;

function scanLeg(sources: TerrainSources, from = convertOffsetToPosition(0), to = convertOffsetToPosition(10)) {
  return scanCorridor(sources, { from, to, ...solveGeodesic(from, to) }, HALF_WIDTH_NM);
}

/** Sea level except for the one cell at `peak`. */
function createPeakFixture(peak: LatLon, west: number, east: number) {
  return createElevationFixture({
    bounds: { west, south: Math.floor(peak.lat) - 1, east, north: Math.ceil(peak.lat) + 1 },
    getElevationM: ({ lat, lon }) => (Math.hypot(lat - peak.lat, lon - peak.lon) < 1e-6 ? PEAK_ELEVATION_M : 0),
  });
}

function createPassingLegs(minOffsetNm: number, maxOffsetNm: number) {
  const thousandths = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
  return fc
    .tuple(fc.integer({ min: 0, max: 359 }), fc.constantFrom(-90, 90), thousandths, thousandths, thousandths)
    .map(([courseDeg, sideDeg, offset, before, after]) => {
      const abeam = computeDestination(PEAK, courseDeg + sideDeg, minOffsetNm + offset * (maxOffsetNm - minOffsetNm));
      return [
        computeDestination(abeam, courseDeg + 180, 15 * before),
        computeDestination(abeam, courseDeg, 15 * after),
      ] as const;
    });
}

describe('scanCorridor', () => {
  const peakSources = createTerrainSourcesFixture(createPeakFixture(PEAK, 9, 11));

  it('finds a one-cell peak anywhere in the corridor, on any course', async () => {
    const property = fc.asyncProperty(createPassingLegs(0, HALF_WIDTH_NM), async (leg) => {
      const { highestPoint } = await scanLeg(peakSources, ...leg);
      expect(highestPoint).toMatchObject({
        elevationFt: expect.closeTo(2500),
        lat: expect.closeTo(60, 6),
        lon: expect.closeTo(10, 6),
      });
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('ignores a peak that is more than a cell outside the corridor', async () => {
    const property = fc.asyncProperty(createPassingLegs(0.55, 1), async (leg) => {
      expect((await scanLeg(peakSources, ...leg)).highestPoint?.elevationFt).toBe(0);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('includes terrain within the half width beyond the end of the leg', async () => {
    const scan = await scanLeg(peakSources, computeDestination(PEAK, 200, 5), computeDestination(PEAK, 200, 0.45));

    expect(scan.highestPoint?.elevationFt).toBeCloseTo(2500);
  });

  it('scans across the antimeridian', async () => {
    const peak = { lat: -17, lon: -179.9 };
    const reader = mergeElevationReaders([createPeakFixture(peak, 179, 180), createPeakFixture(peak, -180, -179)]);

    const scan = await scanLeg(
      createTerrainSourcesFixture(reader),
      { lat: -17, lon: 179.8 },
      { lat: -17, lon: -179.8 },
    );

    expect(scan).toMatchObject({ unknownFraction: 0, highestPoint: { elevationFt: expect.closeTo(2500) } });
  });

  it('takes an obstacle in the corridor as the highest point, and ignores a taller one outside', async () => {
    const obstacles = [
      createObstacleFixture({ ...convertOffsetToPosition(4, 0.45), id: 'inside', topElevationFt: 900 }),
      createObstacleFixture({ ...convertOffsetToPosition(6, -0.55), id: 'outside', topElevationFt: 1500 }),
    ];

    const { highestPoint } = await scanLeg(createTerrainSourcesFixture(undefined, { obstacles }));

    expect(highestPoint).toMatchObject({
      elevationFt: 900,
      legFraction: expect.closeTo(0.4),
      obstacle: { id: 'inside' },
    });
  });

  it('reports obstacles as unknown where the pack has no obstacle coverage', async () => {
    const scan = await scanLeg(createTerrainSourcesFixture(undefined, { obstacleCoverage: [] }));

    expect(scan.hasObstacleData).toBe(false);
  });

  it('is incomplete where the centre line is covered and the side of the corridor is not', async () => {
    const reader = createTerrainFixture(() => 0, { west: -1, south: -1, east: 0, north: 1 });

    const scan = await scanLeg(
      createTerrainSourcesFixture(reader),
      convertOffsetToPosition(0, -0.3),
      convertOffsetToPosition(10, -0.3),
    );

    expect(scan.unknownFraction).toBe(1);
  });
});
