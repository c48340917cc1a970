import type { Aircraft } from '../../src/domain/aircraft/aircraft';
import { mergeOperatorData, type AircraftModel } from '../../src/domain/aircraft/mergeOperatorData';
import { getTypeModel } from '../../src/domain/aircraft/typeModels';
import { createSampleAw139, createSampleH225, createSampleR66 } from '../sampleData/sampleAircraft';

const USER_ID = 'user-1';

/** An H225 with illustrative envelopes, stations and fuel arms. */
export function createAircraftFixture(overrides: Partial<Aircraft> = {}): Aircraft {
  return { ...createSampleH225(USER_ID), ...overrides };
}

export function createAw139Fixture(overrides: Partial<Aircraft> = {}): Aircraft {
  return { ...createSampleAw139(USER_ID), ...overrides };
}

export function createR66Fixture(overrides: Partial<Aircraft> = {}): Aircraft {
  return { ...createSampleR66(USER_ID), ...overrides };
}

export function createAircraftModelFixture(aircraft: Aircraft = createAircraftFixture()): AircraftModel {
  return mergeOperatorData(aircraft, getTypeModel(aircraft.typeModelId));
}
