import { describe, expect, it } from 'vitest';

import {
  ALPHA,
  createAirwayFixture,
  DELTA,
  EAST_AIRPORT,
  IFR_FIXTURE_TIME_MS,
  NORTH,
  SOUTH,
  TWO_AIRWAY_SEGMENTS,
  WEST_AIRPORT,
} from '../../../dev/testing/ifrFixtures';
import type { RouteContext } from '../../domain/ifr/validation/findRouteFaults';
import { validateFlightPlan } from './validateFlightPlan';

const MESSAGE = `(FPL-N225HL-IG
-EC25/M-SDGR/S
-KWST1600
-N0120A090 DCT ALPHA V1 DELTA DCT
-KEST0105
-PBN/B2 DOF/270110 PER/H)`;

const SEGMENTS = [
  ...TWO_AIRWAY_SEGMENTS,
  ...createAirwayFixture('V3', [ALPHA, DELTA], { meaFt: null }),
  ...createAirwayFixture('V4', [ALPHA, DELTA], { maxAltFt: 8000 }),
  ...createAirwayFixture('V5', [DELTA, ALPHA], { reverseMeaFt: 12_000 }),
  ...createAirwayFixture('T6', [ALPHA, DELTA], { isRnav: true }),
  ...createAirwayFixture('V8', [ALPHA, SOUTH]),
  ...createAirwayFixture('V8', [NORTH, DELTA]),
];
const ROUTE_CONTEXT: RouteContext = {
  departure: WEST_AIRPORT,
  destination: EAST_AIRPORT,
  hasGnss: false,
  timeMs: IFR_FIXTURE_TIME_MS,
  data: { findAirwaySegments: (name) => SEGMENTS.filter(({ airway }) => airway === name), findPoint: () => null },
};

it('accepts a consistent message', () => {
  expect(validateFlightPlan(MESSAGE, ROUTE_CONTEXT)).toEqual([]);
});

describe('syntax and the rules between items', () => {
  it.each([
    ['PER/H)', 'PER/H', { kind: 'malformedMessage' }],
    ['PER/H', 'RMK/A-B', { kind: 'malformedMessage' }],
    ['N225HL', 'N225HLXY', { kind: 'malformedItem', item: 7 }],
    ['-IG', '-QG', { kind: 'malformedItem', item: 8 }],
    ['SDGR/S', '/', { kind: 'malformedItem', item: 10 }],
    ['1600', '2460', { kind: 'malformedItem', item: 13 }],
    ['N0120A090 ', '', { kind: 'malformedItem', item: 15 }],
    ['0105', '0105 KAAA KBBB KCCC', { kind: 'malformedItem', item: 16 }],
    ['DCT ALPHA', 'DCT 3560N09200W', { kind: 'unexpectedElement', element: '3560N09200W' }],
    ['DCT ALPHA', 'DCT DCT ALPHA', { kind: 'unexpectedElement', element: 'DCT' }],
    ['V1 DELTA', 'V1 35N090W', { kind: 'notOnAirway', point: '35N090W' }],
    ['EC25', 'ZZZZ', { kind: 'missingEntry', otherEntry: 'TYP/' }],
    ['KWST', 'ZZZZ', { kind: 'missingEntry', otherEntry: 'DEP/' }],
    ['KEST', 'ZZZZ', { kind: 'missingEntry', otherEntry: 'DEST/' }],
    ['0105', '0105 ZZZZ', { kind: 'missingEntry', otherEntry: 'ALTN/' }],
    ['PER/H', 'DEST/RIG', { kind: 'missingEntry', entry: 'DEST/', otherEntry: 'ZZZZ' }],
    ['PBN/B2 ', '', { kind: 'missingEntry', entry: 'R', otherEntry: 'PBN/' }],
    ['SDGR', 'SDG', { kind: 'missingEntry', entry: 'PBN/', otherEntry: 'R' }],
    ['SDGR', 'SDGRZ', { kind: 'missingEntry', entry: 'Z' }],
    ['SDGR', 'SDR', { kind: 'missingEntry', entry: 'PBN/B2', otherEntry: 'G' }],
    ['PBN/B2', 'PBN/B5', { kind: 'missingEntry', otherEntry: 'I' }],
    [/SDGR(.*)PBN/s, 'SDGRW$1STS/NONRVSM PBN', { kind: 'conflictingEntry' }],
    ['-IG', '-YG', { kind: 'flightRulesMismatch' }],
    ['DELTA', 'DELTA VFR', { kind: 'flightRulesMismatch' }],
    [/-IG(.*)DELTA/s, '-YG$1DELTA IFR', { kind: 'flightRulesMismatch' }],
    ['A090', 'VFR', { kind: 'flightRulesMismatch' }],
    ['PER/H', 'EET/ALPHA0030 DELTA0010', { kind: 'elapsedTimesOutOfOrder' }],
    ['PER/H', 'DLE/BRAVO0010', { kind: 'delayPointNotInRoute', point: 'BRAVO' }],
    ['PER/H', 'DLE/DELTA0105', { kind: 'delaysTooLong' }],
  ])('rejects %s replaced by %j', (original, replacement, expectedFault) => {
    expect(validateFlightPlan(MESSAGE.replace(original, replacement), null)).toMatchObject([expectedFault]);
  });
});

describe('the route on the navigation data', () => {
  it.each([
    ['ALPHA', 'NORTH', { kind: 'notOnAirway', point: 'NORTH', airway: 'V1' }],
    ['V1', 'V8', { kind: 'airwayGap' }],
    ['A090', 'A070', { kind: 'belowMea', altFt: 8500 }],
    ['V1 DELTA', 'V1 BRAVO/N0120A070 V1 DELTA', { kind: 'belowMea', from: 'BRAVO' }],
    ['V1', 'V5', { kind: 'belowMea', altFt: 12_000 }],
    ['A090', 'A100', { kind: 'wrongCruisingLevel' }],
    ['V1', 'V3', { kind: 'unknownMea' }],
    ['V1', 'V4', { kind: 'aboveMaxAltitude', altFt: 8000 }],
    ['V1', 'T6', { kind: 'gnssRequired' }],
    ['V1 DELTA', 'V1 BRAVO', { kind: 'directLegTooLong', from: 'BRAVO', to: 'KEST' }],
    ['DCT ALPHA', 'DCT BRAVO', { kind: 'directLegTooLong', from: 'KWST', to: 'BRAVO' }],
  ])('rejects %s replaced by %j', (original, replacement, expectedFault) => {
    expect(validateFlightPlan(MESSAGE.replace(original, replacement), ROUTE_CONTEXT)[0]).toMatchObject(expectedFault);
  });

  it('does not limit the length of a VFR leg', () => {
    const message = MESSAGE.replace('-IG', '-YG').replace('V1 DELTA', 'V1 BRAVO/N0120VFR VFR');

    expect(validateFlightPlan(message, ROUTE_CONTEXT)).toEqual([]);
  });
});
