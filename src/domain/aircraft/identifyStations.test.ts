import { expect, it } from 'vitest';

import { createIdSequence } from '../../../dev/testing/missionFixtures';
import { identifyStations, type StationFigures } from './identifyStations';
import { getTypeModel } from './typeModels';

const FIGURES: StationFigures = { name: 'PILOT', kind: 'crew', armM: 2.8, lateralArmM: 0.5, maxWeightKg: null };

it('keeps the id of a station that keeps its name, and creates the others', () => {
  const figures = [FIGURES, { ...FIGURES, name: 'Observer' }];

  const stations = identifyStations(figures, getTypeModel('aw139').stations, createIdSequence());

  expect(stations.map(({ id }) => id)).toEqual(['pilot', 'id-1']);
});
