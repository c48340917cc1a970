import { describe, expect, it } from 'vitest';

import {
  createConditionsFixture,
  createTafFixture,
  createTafPeriodFixture,
} from '../../../dev/testing/weatherFixtures';
import type { TafPeriod } from './aeroReport';
import { buildTafTimeline } from './tafTimeline';

/** The TAF starts at 12Z without a ceiling. The added group gives only a ceiling of 800 ft, from 15Z. */
function buildTimeline(overrides: Partial<TafPeriod>) {
  const conditions = { wind: null, visibility: null, ceilingFt: 800, weatherCodes: null };
  const group = createTafPeriodFixture({ validFrom: '2027-01-10T15:00:00Z', conditions, ...overrides });
  return buildTafTimeline(createTafFixture({ periods: [createTafPeriodFixture(), group] }));
}

function listCeilings(overrides: Partial<TafPeriod>) {
  return buildTimeline(overrides).map(({ startMs, prevailing, changes }) => [
    new Date(startMs).getUTCHours(),
    prevailing.ceilingFt,
    ...changes.map(({ conditions }) => conditions.ceilingFt),
  ]);
}

describe('buildTafTimeline', () => {
  it('replaces the prevailing conditions at an FM group', () => {
    expect(listCeilings({ change: 'from' })).toEqual([
      [12, 'none'],
      [15, 800],
    ]);
  });

  it('shows a TEMPO group beside the prevailing conditions until it ends', () => {
    expect(listCeilings({ change: 'temporary', validTo: '2027-01-10T18:00:00Z' })).toEqual([
      [12, 'none'],
      [15, 'none', 800],
      [18, 'none'],
    ]);
  });

  it('shows both conditions of a BECMG group until it is established', () => {
    expect(listCeilings({ change: 'becoming', establishedAt: '2027-01-10T17:00:00Z' })).toEqual([
      [12, 'none'],
      [15, 'none', 800],
      [17, 800],
    ]);
  });

  it('reads an element that a change group omits as unchanged', () => {
    expect(buildTimeline({ change: 'temporary' })[1]?.changes[0]?.conditions).toEqual(
      createConditionsFixture({ ceilingFt: 800 }),
    );
  });
});
