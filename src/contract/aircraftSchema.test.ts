import { describe, expect, it } from 'vitest';

import { createSampleAircraft } from '../../dev/sampleData/sampleAircraft';
import { createAircraftFixture, createR66Fixture } from '../../dev/testing/aircraftFixtures';
import { NO_OPERATOR_DATA, type Aircraft, type OperatorData } from '../domain/aircraft/aircraft';
import { getIssueFault } from '../domain/aircraft/aircraftFault';
import { aircraftSchema } from './aircraftSchema';

function listFaults(aircraft: Aircraft) {
  const issues = aircraftSchema.safeParse(aircraft).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')}: ${getIssueFault(issue) ?? issue.code}`);
}

function createWithOperatorData(overrides: Partial<OperatorData>) {
  return createAircraftFixture({ operatorData: { ...createAircraftFixture().operatorData, ...overrides } });
}

function createEnvelope(armsM: number[], weightsKg: number[]) {
  return armsM.map((armM, index) => ({ armM, weightKg: weightsKg[index] ?? 0 }));
}

describe('aircraftSchema', () => {
  it.each(createSampleAircraft('user-1'))('accepts $registration unchanged', (aircraft) => {
    expect(aircraftSchema.parse(aircraft)).toEqual(aircraft);
  });

  it('accepts an H225 with no operator data', () => {
    expect(listFaults(createAircraftFixture({ operatorData: NO_OPERATOR_DATA, standardLoad: [] }))).toEqual([]);
  });

  it.each<[Partial<Aircraft>, string]>([
    [{ registration: 'N 225/HL' }, 'registration: registrationFormat'],
    [{ typeModelId: 's92' }, 'typeModelId: unknownTypeModel'],
    [{ emptyWeightKg: 14_770 }, 'emptyWeightKg: too_big'],
    [{ emptyArmM: 7.42 }, 'emptyArmM: farFromEnvelope'],
    [{ maxFuelKg: 3000 }, 'maxFuelKg: beyondFuelArms'],
    [{ fuelBurnKgPerH: 12 }, 'fuelBurnKgPerH: too_small'],
    [{ minCruiseSpeedKt: 145 }, 'minCruiseSpeedKt: aboveCruiseSpeed'],
    [{ maxCruiseSpeedKt: 130 }, 'maxCruiseSpeedKt: belowCruiseSpeed'],
    [{ icao: { equipment: 'SQ', surveillance: 'C', pbn: '' } }, 'icao.equipment: unknownCode'],
    [{ icao: { equipment: 'SGR', surveillance: 'C', pbn: '' } }, 'icao.pbn: pbnMismatch'],
  ])('rejects %o', (overrides, expectedFault) => {
    expect(listFaults(createAircraftFixture(overrides))).toEqual([expectedFault]);
  });

  it('requires a burn for a type with no charted flow', () => {
    expect(listFaults(createR66Fixture({ fuelBurnKgPerH: null }))).toEqual(['fuelBurnKgPerH: burnRequired']);
  });

  it.each([
    ['selfIntersecting', createEnvelope([4.4, 4.9, 4.4, 4.9], [6000, 11_000, 11_000, 6000])],
    ['tooFewVertices', createEnvelope([4.4, 4.9], [6000, 11_000])],
    ['zeroArea', createEnvelope([4.5, 4.5, 4.5], [6000, 8000, 11_000])],
  ])('rejects an envelope as %s', (fault, envelope) => {
    expect(listFaults(createWithOperatorData({ envelope }))).toEqual([`operatorData.envelope: ${fault}`]);
  });

  it('accepts an envelope that repeats its first vertex', () => {
    const envelope = createEnvelope([4.4, 4.4, 4.9, 4.9, 4.4], [6000, 11_000, 11_000, 6000, 6000]);

    expect(listFaults(createWithOperatorData({ envelope }))).toEqual([]);
  });

  it('names the cell at which a hover limit rises with altitude', () => {
    const hoverOge = {
      pressureAltsFt: [0, 2000],
      tempsC: [0, 20],
      limitsKg: [
        [10_000, 9500],
        [9700, 9600],
      ],
    };

    expect(listFaults(createWithOperatorData({ hoverOge }))).toEqual([
      'operatorData.hoverOge.limitsKg.1.1: limitRises',
    ]);
  });

  it('rejects usual crew in a seat that the aircraft does not have', () => {
    const stations = createAircraftFixture().operatorData.stations?.filter(({ id }) => id !== 'copilot');

    expect(listFaults(createWithOperatorData({ stations }))).toEqual(['standardLoad.1.seat: unknownStation']);
  });
});
