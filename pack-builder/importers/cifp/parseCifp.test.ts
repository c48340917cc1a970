import { describe, expect, it } from 'vitest';

import { createFixedWidthLine } from '../../../dev/testing/packSourceFixtures';
import { computePathBounds } from '../../../src/domain/geodesy/boundingBox';
import { solveGeodesic } from '../../../src/domain/geodesy/geodesic';
import { parseCifp } from './parseCifp';

type Fields = Record<number, string>;

const ORIGIN = 'N00000000E000000000';
const FIX_RECORDS = ['AAAAA', 'BBBBB', 'CCCCC', 'DDDDD'].map((ident, index) => ({
  1: 'SUSAEA',
  14: ident,
  20: 'K20',
  33: `N3${index}000000W104000000`,
}));

function parseRecords(...records: Fields[]) {
  return parseCifp([{ 1: 'HDR01', 36: '2611' }, ...records].map((fields) => createFixedWidthLine(132, fields)));
}

function createAirwayRecord(ident: string, fields: Fields = {}) {
  return { 1: 'SUSAER', 14: 'V1', 30: ident, 35: 'K2EA0', 45: 'OL', 84: '09000', ...fields };
}

async function parseLegs(...records: Fields[]) {
  const { airwaySegments } = await parseRecords(...FIX_RECORDS, ...records);
  return airwaySegments.map(({ from, to }) => `${from.ident}-${to.ident}`);
}

function createAirspaceRecord(fields: Fields) {
  return { 1: 'SUSAURK2R1', 25: '0', 82: 'GND  A', 88: 'FL180M', 94: 'R-1', ...fields };
}

it('takes the position of a navaid without a VOR from its DME', async () => {
  const { points } = await parseRecords({
    1: 'SUSAD',
    14: 'XYZ',
    20: 'K2011250 D',
    56: 'S38300000W104451800',
    94: 'LONG MESA',
  });

  expect(points).toMatchObject([{ type: 'DME', name: 'Long Mesa', frequencyKhz: 112_500, lat: -38.5, lon: -104.755 }]);
});

it('rejects a record that is not 132 characters long', async () => {
  await expect(parseCifp(['HDR01'])).rejects.toThrow('a record must have 132 characters, got 5');
});

describe('airways', () => {
  it('has no segment across a gap', async () => {
    const records = [
      createAirwayRecord('AAAAA'),
      createAirwayRecord('BBBBB', { 41: 'E' }),
      createAirwayRecord('CCCCC'),
      createAirwayRecord('DDDDD'),
    ];

    expect(await parseLegs(...records)).toEqual(['AAAAA-BBBBB', 'CCCCC-DDDDD']);
  });

  it('does not join airways of one name in two areas', async () => {
    expect(await parseLegs(createAirwayRecord('AAAAA', { 1: 'SPACER' }), createAirwayRecord('BBBBB'))).toEqual([]);
  });

  it.each([
    ['09000', 9000, 9000],
    ['1000016500', 10_000, 16_500],
    ['UNKNN', null, null],
  ])('reads the MEA columns "%s"', async (text, meaFt, reverseMeaFt) => {
    const { airwaySegments } = await parseRecords(
      ...FIX_RECORDS,
      createAirwayRecord('AAAAA', { 84: text }),
      createAirwayRecord('BBBBB'),
    );

    expect(airwaySegments).toMatchObject([{ meaFt, reverseMeaFt }]);
  });

  it('names a fix that is not defined', async () => {
    await expect(parseLegs(createAirwayRecord('AAAAA'), createAirwayRecord('ZZZZZ'))).rejects.toThrow(
      'airway USA V1 refers to the undefined fix EA K2 ZZZZZ',
    );
  });
});

describe('airspace', () => {
  const circleRecord = createAirspaceRecord({ 31: 'CE', 52: ORIGIN, 71: '0050' });

  it('expands a circle at its radius', async () => {
    const { airspaces } = await parseRecords(circleRecord);
    const radiiNm = airspaces[0]?.boundary.map((position) =>
      solveGeodesic({ lat: 0, lon: 0 }, position).distanceNm.toFixed(2),
    );

    expect(new Set(radiiNm)).toEqual(new Set(['5.00']));
  });

  it.each([
    ['R', 0, 0.1],
    ['L', -0.1, 0],
  ])('sweeps an arc of type %s from north to south on its own side', async (edgeType, expectedWest, expectedEast) => {
    const { airspaces } = await parseRecords(
      createAirspaceRecord({ 31: edgeType, 33: 'N00060000E000000000', 52: ORIGIN }),
      { 1: 'SUSAURK2R1', 25: '2' },
      createAirspaceRecord({ 31: 'GE', 33: 'S00060000E000000000' }),
    );

    expect(computePathBounds(airspaces[0]?.boundary ?? [])).toMatchObject({
      west: expect.closeTo(expectedWest, 2),
      east: expect.closeTo(expectedEast, 2),
    });
  });

  it.each([
    ['FL180M', { altitudeFt: 18_000, reference: 'flightLevel' }],
    ['12499M', { altitudeFt: 12_499, reference: 'msl' }],
    ['01500A', { altitudeFt: 1500, reference: 'agl' }],
    ['UNLTDM', null],
  ])('reads the upper limit %s', async (text, expectedLimit) => {
    expect((await parseRecords({ ...circleRecord, 88: text })).airspaces[0]?.upperLimit).toEqual(expectedLimit);
  });
});
