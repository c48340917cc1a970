import { describe, expect, it } from 'vitest';

import { parseAwcSigmets } from './parseAwcSigmets';

const TRIANGLE = [
  { lat: -48, lon: 177 },
  { lat: -48, lon: 183 },
  { lat: -52, lon: 179 },
];
/** Valid on 10 January 2027 from 22:55Z to 23:55Z. */
const RECORD = {
  validTimeFrom: 1_799_621_700,
  validTimeTo: 1_799_625_300,
  hazard: 'TURB',
  top: 30_000,
  coords: TRIANGLE,
  rawSigmet: 'OCNL SEV TURB',
};

describe('parseAwcSigmets', () => {
  it('closes an open ring and wraps its longitudes', () => {
    expect(parseAwcSigmets([RECORD])[0]?.polygon?.map(({ lon }) => lon)).toEqual([177, -177, 179, 177]);
  });

  it('returns one report for each usable ring of a bulletin', () => {
    expect(parseAwcSigmets([{ ...RECORD, coords: [TRIANGLE, [{ lat: 5, lon: null }], TRIANGLE] }])).toHaveLength(2);
  });

  it('keeps a bulletin without an area', () => {
    expect(parseAwcSigmets([{ ...RECORD, coords: null }])).toMatchObject([{ raw: 'OCNL SEV TURB', polygon: null }]);
  });

  it('skips an empty record and a cancellation', () => {
    expect(parseAwcSigmets([{}, { ...RECORD, rawSigmet: 'CNL SIGMET 2' }, RECORD])).toHaveLength(1);
  });

  it('reads TOP ABV as an open top', () => {
    expect(parseAwcSigmets([{ ...RECORD, rawSigmet: 'EMBD TS TOP ABV\nFL300' }])).toMatchObject([
      { baseFt: null, topFt: null },
    ]);
  });

  it('extends a convective SIGMET to the end time in its text, across midnight', () => {
    const record = { ...RECORD, rawSigmet: undefined, rawAirSigmet: 'CONVECTIVE SIGMET 8C\nVALID UNTIL 0055Z' };

    expect(parseAwcSigmets([record])[0]?.validTo).toBe('2027-01-11T00:55:00.000Z');
  });
});
