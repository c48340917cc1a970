import { convertNavPointToRoutePoint } from '../../src/domain/navdb/convertNavPointToRoutePoint';
import { computeIslandPosition } from '../trainingArea/islandTerrain';
import { TRAINING_SITES } from '../trainingArea/trainingPoints';
import { definePosition, type SampleMission, type SamplePoint } from './buildSampleMission';
import { createSampleAw139, createSampleH225, createSampleR66 } from './sampleAircraft';

function defineSite(name: keyof typeof TRAINING_SITES, action?: SamplePoint['action']): SamplePoint {
  return { ...convertNavPointToRoutePoint(TRAINING_SITES[name]), action };
}

function defineIslandPoint(
  name: string,
  bearingDeg: number,
  coastFraction: number,
  action?: SamplePoint['action'],
): SamplePoint {
  const { lat, lon } = computeIslandPosition(bearingDeg, coastFraction);
  return definePosition(name, lat, lon, action);
}

export const TRAINING_MISSIONS: readonly SampleMission[] = [
  {
    name: 'Larch Valley search',
    createAircraft: createSampleH225,
    status: 'draft',
    leadTimeH: 2,
    fuelKg: 1600,
    tempC: 12,
    points: [
      defineSite('northcape'),
      defineIslandPoint('VALLEY', 25, 0.6),
      defineIslandPoint('DATUM', 60, 0.35, 'search'),
      defineIslandPoint('HOIST', 135, 0.35, 'hover'),
      defineSite('hospital'),
    ],
    passengers: [{ name: 'Survivor', weightKg: 90, seat: '3A', transfer: 'boards' }],
  },
  {
    name: 'Crew change, Petrel Alpha',
    createAircraft: createSampleAw139,
    status: 'planned',
    leadTimeH: 24,
    fuelKg: 800,
    tempC: 12,
    points: [defineSite('portAlder'), defineSite('platformAlpha', 'landing'), defineSite('portAlder')],
    passengers: [
      { name: 'Maria Ortega', weightKg: 68, seat: '1A', transfer: 'leaves' },
      { name: 'Jonas Berg', weightKg: 88, seat: '1D', transfer: 'boards' },
    ],
  },
  {
    name: 'Coastal patrol',
    createAircraft: createSampleR66,
    status: 'flown',
    leadTimeH: -44,
    cruiseAltFt: 2500,
    fuelKg: 170,
    tempC: 12,
    points: [
      defineSite('portAlder'),
      defineIslandPoint('HARBOUR', 125, 1.08),
      defineIslandPoint('REEF', 150, 1.1),
      defineIslandPoint('LIGHT', 175, 1.08),
      defineSite('clinic'),
    ],
    passengers: [{ name: 'Observer', weightKg: 78, seat: 'frontLeft' }],
  },
];
