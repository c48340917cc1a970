import { expect, it } from 'vitest';

import { computeAiracCycle, parseAiracCycle } from './airacCycle';

it.each([
  ['1310', '2013-09-19', '2013-10-17'],
  ['2014', '2020-12-31', '2021-01-28'],
  ['2611', '2026-10-29', '2026-11-26'],
])('gives cycle %s its published dates', (ident, effectiveDate, expiryDate) => {
  expect(parseAiracCycle(ident)).toEqual({
    ident,
    effectiveAt: `${effectiveDate}T00:00:00.000Z`,
    expiresAt: `${expiryDate}T00:00:00.000Z`,
  });
});

it('assigns early January to the last cycle of the previous year', () => {
  expect(computeAiracCycle(Date.parse('2027-01-10')).ident).toBe('2613');
});

it.each(['2614', '2600', '26.1', ''])('rejects the cycle "%s"', (ident) => {
  expect(() => parseAiracCycle(ident)).toThrow('ident must be an AIRAC cycle');
});
