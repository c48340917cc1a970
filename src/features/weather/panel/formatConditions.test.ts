import { describe, expect, it } from 'vitest';

import { createConditionsFixture } from '../../../../dev/testing/weatherFixtures';
import { convertStatuteMilesToKm } from '../../../domain/weather/flightCategory';
import { formatVisibilityParts } from './formatConditions';

describe('formatVisibilityParts', () => {
  it.each([
    ['9999', 6, true, '10+ km'],
    ['6000', 3.73, false, '6 km'],
    ['0800', 0.5, false, '800 m'],
    ['4500', 2.8, false, '4,500 m'],
    ['P6SM', 6, true, '6+ SM'],
    ['1 1/4SM', 1.25, false, '1.25 SM'],
  ])('shows %s, which the feed gives as %d SM, in its own unit', (group, statuteMiles, isLowerBound, expectedText) => {
    const conditions = createConditionsFixture({
      visibility: { visKm: convertStatuteMilesToKm(statuteMiles), isLowerBound },
    });

    const { value, unit } = formatVisibilityParts(conditions, `METAR ESMS 101620Z 27010KT ${group} FEW020`);

    expect(`${value} ${unit}`).toBe(expectedText);
  });
});
