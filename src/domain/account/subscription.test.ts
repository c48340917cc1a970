import { expect, it } from 'vitest';

import { applyPeriodEnd } from './subscription';

const periodEnd = '2027-01-10T12:00:00.000Z';

it.each([
  ['active', '2027-01-10T11:59:59Z', 'active'],
  ['active', '2027-01-10T12:00:00Z', 'expired'],
  ['expired', '2026-01-01T00:00:00Z', 'expired'],
] as const)('reads a cached %s subscription at %s as %s', (status, now, expectedStatus) => {
  expect(applyPeriodEnd({ status, periodEnd, pendingOrderReference: null }, Date.parse(now)).status).toBe(
    expectedStatus,
  );
});
