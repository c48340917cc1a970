import { describe, expect, it } from 'vitest';

import {
  createBandBox,
  createNorthboundMission,
  createRidgeFixture,
  createTerrainFixture,
  createTerrainSourcesFixture,
  planOverTerrain,
} from '../../../dev/testing/terrainFixtures';
import type { ElevationReader } from '../elevation/elevationReader';
import { mergeElevationReaders } from '../elevation/mergeElevationReaders';
import { METRES_PER_FOOT } from '../units/conversionFactors';
import { buildRouteProfile } from './buildRouteProfile';
import { findTerrainWarnings } from './findTerrainWarnings';
import { computeProfileGeometry } from './profileGeometry';
import { sampleProfile } from './sampleProfile';

/** 20 units for each NM of a 30 NM route. */
const PLOT = { left: 0, top: 0, right: 600, bottom: 100 };

async function analyzeRoute(elevationReader: ElevationReader) {
  const plan = await planOverTerrain(createNorthboundMission([30]), createTerrainSourcesFixture(elevationReader));
  return { plan, profile: buildRouteProfile(plan, plan.terrain) };
}

describe('a route whose middle third has no elevation data, with one void cell at 25 NM', () => {
  const elevationReader = mergeElevationReaders([
    createTerrainFixture(() => 1250, createBandBox(-5, 10)),
    createTerrainFixture(
      ({ northNm, eastNm }) => (Math.hypot(northNm - 25.076, eastNm - 0.3) < 0.01 ? null : 1250),
      createBandBox(20, 35),
    ),
  ]);

  it('hatches the gap, widened by the corridor, and the section with the void', async () => {
    const { noDataSpans } = computeProfileGeometry((await analyzeRoute(elevationReader)).profile, PLOT);

    expect(noDataSpans.map(({ x, width }) => [x / 20, (x + width) / 20])).toEqual([
      [expect.closeTo(9.4), expect.closeTo(20.6)],
      [expect.closeTo(25), expect.closeTo(25.2)],
    ]);
  });

  it('does not treat the gap as sea level', async () => {
    expect(sampleProfile((await analyzeRoute(elevationReader)).profile, 15)?.groundElevationFt).toBeNull();
  });

  it('has no safe altitude, and cautions "No terrain data"', async () => {
    const { plan, profile } = await analyzeRoute(elevationReader);

    expect(profile.legs[0]?.clearance?.safeAltFt).toBeNull();
    expect(findTerrainWarnings(plan, plan.terrain)).toMatchObject([{ kind: 'noTerrainData' }]);
  });
});

describe('computeProfileGeometry', () => {
  it('keeps a narrow peak at its full height in a small plot', async () => {
    const { profile } = await analyzeRoute(createRidgeFixture(12, 12.06, 2500));

    const { corridorPath, altitudeScale } = computeProfileGeometry(profile, { ...PLOT, right: 20 });

    const topY = Math.min(...[...corridorPath.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y)));
    expect(altitudeScale.invert(topY)).toBeCloseTo(2500, -1);
  });

  it('puts the ticks at round numbers of the displayed unit', async () => {
    const { profile } = await analyzeRoute(createRidgeFixture(12, 14, 3750));

    const { altitudeTicks } = computeProfileGeometry(profile, PLOT, METRES_PER_FOOT);

    expect(altitudeTicks.map(({ altFt }) => Math.round(altFt * METRES_PER_FOOT))).toEqual([0, 500, 1000]);
  });
});
