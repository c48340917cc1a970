import { expect, it } from 'vitest';

import { METRES_PER_FOOT } from '../../src/domain/units/conversionFactors';
import { openTrainingArea } from '../testing/trainingAreaFixtures';
import { TRAINING_SITES } from './trainingPoints';
import { TRAINING_REGION } from './trainingRegion';

const { navdb, elevationReader } = await openTrainingArea();
const landSites = Object.values(TRAINING_SITES).filter(({ runways }) => runways[0]?.surface !== 'deck');

it.each(landSites)('puts $name within 30 m of the terrain of the elevation pack', async (site) => {
  const terrainM = (await elevationReader.loadSampler([site])).getElevationM(site);

  expect(Math.abs((terrainM ?? NaN) - (site.elevationFt ?? NaN) * METRES_PER_FOOT)).toBeLessThan(30);
});

it.each(navdb.findAirwaySegmentsInBox(TRAINING_REGION.bounds))(
  'gives $id an MEA 2,000 ft above its terrain',
  async ({ from, to, meaFt }) => {
    const positions = Array.from({ length: 501 }, (_, index) => ({
      lat: from.lat + ((to.lat - from.lat) * index) / 500,
      lon: from.lon + ((to.lon - from.lon) * index) / 500,
    }));
    const sampler = await elevationReader.loadSampler(positions);
    const maxTerrainFt =
      Math.max(...positions.map((position) => sampler.getElevationM(position) ?? NaN)) / METRES_PER_FOOT;

    expect(meaFt).toBeGreaterThanOrEqual(maxTerrainFt + 2000);
  },
);
