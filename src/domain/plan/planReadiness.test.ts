import { describe, expect, it } from 'vitest';

import { getPlanReadiness } from './planReadiness';
import { createPlanWarnings } from './planWarning';

describe('getPlanReadiness', () => {
  it.each([
    [[], 'ready'],
    [['outsideForecast'], 'ready'],
    [['outsideForecast', 'noCrew'], 'needsAcknowledgement'],
    [['noCrew', 'tooFewWaypoints'], 'blocked'],
  ] as const)('with the causes %j is %s', (kinds, expectedReadiness) => {
    expect(getPlanReadiness(createPlanWarnings(kinds.map((kind) => ({ kind, waypointIds: [] }))), false)).toBe(
      expectedReadiness,
    );
  });

  it('is not ready while terrain or weather loads', () => {
    expect(getPlanReadiness([], true)).toBe('loading');
  });
});
