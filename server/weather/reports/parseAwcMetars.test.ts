import { describe, expect, it } from 'vitest';

import { computeFlightCategory } from '../../../src/domain/weather/flightCategory';
import { parseAwcMetars } from './parseAwcMetars';

const RECORD = {
  icaoId: 'ENZV',
  lat: 58.88,
  lon: 5.63,
  obsTime: 1_799_596_800,
  rawOb: 'METAR ENZV 101600Z AUTO 27010KT //// ////// Q1001',
};

describe('parseAwcMetars', () => {
  it('gives no flight category to a report without visibility and cloud values', () => {
    const metars = parseAwcMetars([{ ...RECORD, visib: null, clouds: [], cover: 'CLR', fltCat: 'VFR' }]);

    expect(metars.map(({ conditions }) => computeFlightCategory(conditions))).toEqual([null]);
  });

  it.each([
    [
      'the lowest broken layer',
      {
        clouds: [
          { cover: 'SCT', base: 800 },
          { cover: 'BKN', base: 1100 },
          { cover: 'OVC', base: 3000 },
        ],
      },
      1100,
    ],
    ['scattered cloud', { clouds: [{ cover: 'SCT', base: 800 }] }, 'none'],
    ['CAVOK', { rawOb: 'METAR ENZV 101600Z 27010KT CAVOK' }, 'none'],
    ['NSC in the trend only', { rawOb: 'METAR ENZV 101600Z 27010KT 9999 ////// BECMG NSC' }, null],
    ['a broken layer of unknown height', { clouds: [{ cover: 'BKN', base: null }] }, null],
    ['a vertical visibility in hundreds of feet', { clouds: [{ cover: 'OVX', base: 0 }], vertVis: 2 }, 200],
  ])('derives the ceiling from %s', (_description, fields, expectedCeilingFt) => {
    expect(parseAwcMetars([{ ...RECORD, ...fields }])[0]?.conditions.ceilingFt).toBe(expectedCeilingFt);
  });

  it('reads a variable wind and a visibility of "6+"', () => {
    expect(parseAwcMetars([{ ...RECORD, wdir: 'VRB', wspd: 3, visib: '6+' }])[0]?.conditions).toMatchObject({
      wind: { windDirDeg: null, windKt: 3 },
      visibility: { visKm: expect.closeTo(9.656), isLowerBound: true },
    });
  });

  it('keeps zero as a reading', () => {
    expect(parseAwcMetars([{ ...RECORD, temp: 0, visib: 0 }])).toMatchObject([
      { tempC: 0, conditions: { visibility: { visKm: 0 } } },
    ]);
  });

  it('skips malformed records and keeps the rest', () => {
    expect(parseAwcMetars([{}, null, { ...RECORD, obsTime: 1e20 }, RECORD])).toHaveLength(1);
  });
});
