import type { LatLon } from '../../src/domain/geodesy/latLon';
import { createFix, createNavaid, createSite, createTown } from '../../src/domain/navdb/createNavPoint';
import type { Fix, Frequency, Navaid, Runway, Site, Town } from '../../src/domain/navdb/navPoint';
import { METRES_PER_FOOT } from '../../src/domain/units/conversionFactors';
import { computeIslandElevationM, computeIslandPosition } from './islandTerrain';

// Every name and figure here is fictional. ICAO assigns no location indicator that starts with Q.

export function computeGroundPosition(bearingDeg: number, coastFraction: number): LatLon & { elevationFt: number } {
  const position = computeIslandPosition(bearingDeg, coastFraction);
  return { ...position, elevationFt: Math.round(computeIslandElevationM(position) / METRES_PER_FOOT) };
}

function createRunway(name: string, lengthFt: number, surface: Runway['surface'] = 'paved'): Runway {
  const isPaved = surface === 'paved';
  return {
    name,
    lengthFt,
    widthFt: isPaved ? 148 : 75,
    surface,
    isLighted: isPaved,
    headingTrueDeg: parseInt(name, 10) * 10,
  };
}

function createPad(sizeFt: number, surface: Runway['surface']): Runway {
  return {
    name: 'H1',
    lengthFt: sizeFt,
    widthFt: sizeFt,
    surface,
    isLighted: surface !== 'gravel',
    headingTrueDeg: null,
  };
}

function createFrequencies(frequenciesMhz: Readonly<Record<string, number>>): Frequency[] {
  return Object.entries(frequenciesMhz).map(([type, frequencyMhz]) => ({ type, description: null, frequencyMhz }));
}

function createAirport(ident: string, name: string, fields: LatLon & Partial<Site>): Site {
  return createSite({ kind: 'airport', ident, icaoCode: ident, name, ...fields });
}

function createHeliport(ident: string, name: string, position: LatLon & Pick<Site, 'elevationFt'>, pad: Runway): Site {
  return createSite({ kind: 'heliport', ident, name, ...position, runways: [pad] });
}

export const TRAINING_SITES = {
  portAlder: createAirport('QTPA', 'Port Alder International Airport', {
    ...computeGroundPosition(108, 0.91),
    size: 'large',
    municipality: 'Port Alder',
    runways: [createRunway('02/20', 8200)],
    frequencies: createFrequencies({ TWR: 118.3, GND: 121.7, APP: 119.55, ATIS: 127.25 }),
  }),
  westhaven: createAirport('QTWH', 'Westhaven Airport', {
    ...computeGroundPosition(262, 0.92),
    size: 'medium',
    municipality: 'Westhaven',
    runways: [createRunway('17/35', 5250)],
    frequencies: createFrequencies({ TWR: 120.1 }),
  }),
  northcape: createAirport('QTNC', 'Northcape Airfield', {
    ...computeGroundPosition(358, 0.92),
    municipality: 'Northcape',
    runways: [createRunway('09/27', 2600, 'grass')],
    frequencies: createFrequencies({ CTAF: 122.8 }),
  }),
  hospital: createHeliport(
    'QH01',
    'Port Alder General Hospital',
    computeGroundPosition(122, 0.92),
    createPad(80, 'paved'),
  ),
  clinic: createHeliport('QH02', 'Sainte-Hélène Clinic', computeGroundPosition(192, 0.93), createPad(65, 'paved')),
  rescueBase: createHeliport(
    'QH03',
    'Larch Valley Rescue Base',
    computeGroundPosition(60, 0.6),
    createPad(80, 'paved'),
  ),
  summitHut: createHeliport('QH04', 'Summit Hut', computeGroundPosition(300, 0.12), createPad(50, 'gravel')),
  platformAlpha: createHeliport(
    'QD01',
    'Petrel Alpha Platform',
    { lat: 44.72, lon: -34.66, elevationFt: 142 },
    createPad(72, 'deck'),
  ),
  platformBravo: createHeliport(
    'QD02',
    'Petrel Bravo Platform',
    { lat: 44.18, lon: -34.68, elevationFt: 128 },
    createPad(72, 'deck'),
  ),
} as const;

export const TRAINING_NAVAIDS: readonly Navaid[] = [
  createNavaid({
    ...computeGroundPosition(100, 0.92),
    ident: 'QPA',
    name: 'Port Alder',
    type: 'VOR/DME',
    frequencyKhz: 113_400,
  }),
  createNavaid({
    ...computeGroundPosition(270, 0.92),
    ident: 'QWH',
    name: 'Westhaven',
    type: 'VOR/DME',
    frequencyKhz: 115_800,
  }),
  createNavaid({ ...computeGroundPosition(5, 0.93), ident: 'QN', name: 'Northcape', type: 'NDB', frequencyKhz: 362 }),
];

export const TRAINING_FIXES: readonly Fix[] = [
  createFix({ ident: 'CREST', ...computeIslandPosition(20, 0.1) }),
  createFix({ ident: 'GULLS', ...computeIslandPosition(55, 1.1) }),
  createFix({ ident: 'SKUAS', ...computeIslandPosition(315, 1.1) }),
  createFix({ ident: 'TERNS', ...computeIslandPosition(150, 1.15) }),
  createFix({ ident: 'SHOAL', ...computeIslandPosition(215, 1.15) }),
];

export const TRAINING_TOWNS: readonly Town[] = [
  createTown({ name: 'Port Alder', population: 148_000, ...computeIslandPosition(127, 0.91) }),
  createTown({ name: 'Westhaven', population: 41_000, ...computeIslandPosition(248, 0.93) }),
  createTown({ name: 'Sainte-Hélène', population: 17_500, ...computeIslandPosition(186, 0.94) }),
  createTown({ name: 'Northcape', population: 9200, ...computeIslandPosition(347, 0.94) }),
  createTown({ name: 'Gull Harbour', population: 5400, ...computeIslandPosition(48, 0.94) }),
  createTown({ name: 'Skua Bay', population: 2100, ...computeIslandPosition(305, 0.94) }),
  createTown({ name: 'Larch Valley', population: 1300, ...computeIslandPosition(66, 0.64) }),
];
