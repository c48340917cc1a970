import { definePosition, type SampleMission, type SamplePoint } from './buildSampleMission';
import { createSampleAw139, createSampleH225, createSampleR66 } from './sampleAircraft';

function defineAirport(ident: string, description: string, lat: number, lon: number, elevationFt: number): SamplePoint {
  return { name: ident, navRef: ident, kind: 'airport', description, lat, lon, elevationFt };
}

const CENTENNIAL = defineAirport('KAPA', 'Centennial Airport', 39.5701, -104.849, 5885);
const COLORADO_SPRINGS = defineAirport('KCOS', 'Colorado Springs Airport', 38.8058, -104.701, 6187);
const PUEBLO = defineAirport('KPUB', 'Pueblo Memorial Airport', 38.2891, -104.497, 4726);
const METROPOLITAN = defineAirport('KBJC', 'Rocky Mountain Metropolitan Airport', 39.9088, -105.117, 5673);
const HOSPITAL: SamplePoint = {
  ...defineAirport('19CO', 'UCH-MHS Memorial Central Heliport', 38.84038, -104.79939, 6155),
  kind: 'heliport',
};

export const COLORADO_MISSIONS: readonly SampleMission[] = [
  {
    name: 'Cheesman Lake search',
    createAircraft: createSampleH225,
    status: 'draft',
    leadTimeH: 2,
    fuelKg: 1780,
    tempC: 4,
    points: [
      CENTENNIAL,
      definePosition('CHATFIELD', 39.51, -105.07),
      definePosition('BUFFALO', 39.39, -105.26),
      definePosition('DATUM', 39.222, -105.267, 'search'),
      definePosition('HOIST', 39.132, -105.176, 'hover'),
      definePosition('WOODLAND', 38.998, -105.05),
      HOSPITAL,
    ],
    passengers: [
      { name: 'Survivor 1', weightKg: 90, seat: '3A', transfer: 'boards' },
      { name: 'Survivor 2', weightKg: 90, seat: '3C', transfer: 'boards' },
    ],
  },
  {
    name: 'Crew change, Pueblo',
    createAircraft: createSampleAw139,
    status: 'planned',
    leadTimeH: 24,
    fuelKg: 800,
    tempC: 6,
    points: [COLORADO_SPRINGS, { ...PUEBLO, action: 'landing' }, COLORADO_SPRINGS],
    passengers: [
      { name: 'Maria Ortega', weightKg: 68, seat: '1A', transfer: 'leaves' },
      { name: 'Tom Whitaker', weightKg: 92, seat: '1D', transfer: 'leaves' },
      { name: 'Priya Raman', weightKg: 61, seat: '1B', transfer: 'leaves' },
      { name: 'Jonas Berg', weightKg: 88, seat: '1A', transfer: 'boards' },
      { name: 'Chloé Martin', weightKg: 64, seat: '1D', transfer: 'boards' },
    ],
  },
  {
    name: 'Power line patrol',
    createAircraft: createSampleR66,
    status: 'planned',
    leadTimeH: 50,
    fuelKg: 170,
    tempC: 3,
    points: [
      METROPOLITAN,
      definePosition('GOLDEN', 39.77, -105.24),
      definePosition('EVERGREEN', 39.64, -105.33),
      definePosition('WATERTON', 39.48, -105.1),
      CENTENNIAL,
    ],
    passengers: [{ name: 'Line inspector', weightKg: 84, seat: 'frontLeft' }],
  },
  {
    name: 'Pipeline survey',
    createAircraft: createSampleAw139,
    status: 'flown',
    leadTimeH: -44,
    cruiseAltFt: 8500,
    fuelKg: 800,
    tempC: 5,
    points: [
      COLORADO_SPRINGS,
      definePosition('ELLICOTT', 38.84, -104.39),
      definePosition('CALHAN', 39.04, -104.3),
      definePosition('KIOWA', 39.35, -104.46),
      CENTENNIAL,
    ],
    passengers: [{ name: 'Surveyor', weightKg: 78, seat: '1A' }],
  },
];
