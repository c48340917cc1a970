import { NO_OPERATOR_DATA, type Aircraft, type StandardLoadItem } from '../../src/domain/aircraft/aircraft';
import type { Station, StationKind } from '../../src/domain/aircraft/loadingData';
import { getTypeModel } from '../../src/domain/aircraft/typeModels';

// Every figure in this file is illustrative. None comes from a flight manual or a weighing record.

const SAMPLE_AIRCRAFT_IDS = {
  h225: '5a3c1e00-0000-4000-8000-000000000225',
  aw139: '5a3c1e00-0000-4000-8000-000000000139',
  r66: '5a3c1e00-0000-4000-8000-000000000066',
} as const;

const H225_SEAT_LATERAL_ARMS_M = { A: -0.66, B: -0.22, C: 0.22, D: 0.66 } as const;
const H225_SEAT_ROWS = [
  { armM: 2.6, letters: ['A', 'C', 'D'] },
  { armM: 3.4, letters: ['A', 'C', 'D'] },
  { armM: 4.2, letters: ['A', 'C', 'D'] },
  { armM: 5, letters: ['A', 'C', 'D'] },
  { armM: 5.8, letters: ['A', 'C', 'D'] },
  { armM: 6.6, letters: ['A', 'B', 'C', 'D'] },
] as const;
const AW139_CREW_LATERAL_ARMS_M: Readonly<Record<string, number>> = { pilot: 0.55, copilot: -0.55 };

const COMMON_FIELDS = {
  emptyLateralArmM: 0,
  fuelDensityKgPerL: 0.8,
  fuelBurnKgPerH: null,
  climbRateFtPerMin: 1000,
  descentRateFtPerMin: 1000,
  icao: { equipment: 'SBDGR', surveillance: 'EB1', pbn: 'B2C2D2O2S1' },
} as const;

function createStation(
  id: string,
  name: string,
  kind: StationKind,
  figures: Pick<Station, 'armM'> & Partial<Station>,
): Station {
  return { id, name, kind, lateralArmM: 0, maxWeightKg: null, parentStationId: null, ...figures };
}

function createCrewMember(name: string, seat: string): StandardLoadItem {
  return { kind: 'crew', name, weightKg: 85, seat, armM: null, lateralArmM: null };
}

const H225_STATIONS: readonly Station[] = [
  createStation('pilot', 'Pilot', 'crew', { armM: 1.3, lateralArmM: 0.45 }),
  createStation('copilot', 'Co-pilot', 'crew', { armM: 1.3, lateralArmM: -0.45 }),
  ...H225_SEAT_ROWS.flatMap(({ armM, letters }, rowIndex) =>
    letters.map((letter) => {
      const name = `${rowIndex + 1}${letter}`;
      return createStation(name, name, 'passenger', { armM, lateralArmM: H225_SEAT_LATERAL_ARMS_M[letter] });
    }),
  ),
  createStation('baggage', 'Baggage', 'baggage', { armM: 7.8, maxWeightKg: 350 }),
  createStation('hook', 'Cargo hook', 'hook', { armM: 4.67, maxWeightKg: 3800 }),
];

export function createSampleH225(userId: string): Aircraft {
  return {
    ...COMMON_FIELDS,
    id: SAMPLE_AIRCRAFT_IDS.h225,
    userId,
    registration: 'N225HL',
    typeModelId: 'h225',
    emptyWeightKg: 6700,
    emptyArmM: 4.72,
    maxFuelKg: 2297,
    cruiseSpeedKt: 140,
    minCruiseSpeedKt: 80,
    maxCruiseSpeedKt: 150,
    standardLoad: [createCrewMember('Captain', 'pilot'), createCrewMember('First officer', 'copilot')],
    operatorData: {
      ...NO_OPERATOR_DATA,
      stations: H225_STATIONS,
      envelope: [
        { armM: 4.4, weightKg: 6000 },
        { armM: 4.4, weightKg: 9000 },
        { armM: 4.52, weightKg: 11_000 },
        { armM: 4.82, weightKg: 11_000 },
        { armM: 4.92, weightKg: 8000 },
        { armM: 4.92, weightKg: 6000 },
      ],
      lateralEnvelope: {
        axis: 'weight',
        vertices: [
          { lateralArmM: -0.1, weightKg: 6000 },
          { lateralArmM: -0.08, weightKg: 11_000 },
          { lateralArmM: 0.09, weightKg: 11_000 },
          { lateralArmM: 0.11, weightKg: 6000 },
        ],
      },
      fuelArms: [
        { fuelKg: 400, armM: 4.55, lateralArmM: 0 },
        { fuelKg: 1400, armM: 4.7, lateralArmM: 0 },
        { fuelKg: 2800, armM: 4.85, lateralArmM: 0 },
      ],
    },
  };
}

export function createSampleAw139(userId: string): Aircraft {
  const stations = getTypeModel('aw139').stations.map((station) => ({
    ...station,
    lateralArmM: AW139_CREW_LATERAL_ARMS_M[station.id] ?? station.lateralArmM,
  }));
  return {
    ...COMMON_FIELDS,
    id: SAMPLE_AIRCRAFT_IDS.aw139,
    userId,
    registration: 'N139HL',
    typeModelId: 'aw139',
    emptyWeightKg: 4500,
    emptyArmM: 5.38,
    maxFuelKg: 1254,
    cruiseSpeedKt: 140,
    minCruiseSpeedKt: 80,
    maxCruiseSpeedKt: 155,
    standardLoad: [createCrewMember('Captain', 'pilot'), createCrewMember('First officer', 'copilot')],
    operatorData: { ...NO_OPERATOR_DATA, stations },
  };
}

export function createSampleR66(userId: string): Aircraft {
  return {
    ...COMMON_FIELDS,
    id: SAMPLE_AIRCRAFT_IDS.r66,
    userId,
    registration: 'N66HL',
    typeModelId: 'r66',
    emptyWeightKg: 600,
    emptyArmM: 2.76,
    maxFuelKg: 223,
    fuelBurnKgPerH: 70,
    cruiseSpeedKt: 105,
    minCruiseSpeedKt: 60,
    maxCruiseSpeedKt: 115,
    icao: { equipment: 'GV', surveillance: 'EB1', pbn: '' },
    standardLoad: [createCrewMember('Pilot', 'pilot')],
    operatorData: NO_OPERATOR_DATA,
  };
}

export function createSampleAircraft(userId: string): Aircraft[] {
  return [createSampleH225(userId), createSampleAw139(userId), createSampleR66(userId)];
}
