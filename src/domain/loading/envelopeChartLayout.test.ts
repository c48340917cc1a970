import { describe, expect, it } from 'vitest';

import { createAircraftModelFixture } from '../../../dev/testing/aircraftFixtures';
import { getTypeModel } from '../aircraft/typeModels';
import { DEFAULT_UNIT_PREFERENCES } from '../units/unitPreferences';
import { assessBalance } from './assessBalance';
import { computeEnvelopeChartLayout, type EnvelopeChartInput } from './envelopeChartLayout';
import { summarizeEnvelopeTrace } from './envelopeTrace';

const model = createAircraftModelFixture();
const INPUT: EnvelopeChartInput = {
  model,
  axis: 'longitudinal',
  units: DEFAULT_UNIT_PREFERENCES,
  width: 300,
  height: 240,
  points: [],
  zeroFuelPoints: [],
};

function createBalance(weightKg: number, armM: number | null) {
  return assessBalance(model, { weightKg, externalKg: 0, momentKgM: armM && weightKg * armM, lateralMomentKgM: 0 }, 0);
}

describe('computeEnvelopeChartLayout', () => {
  it('returns null without an envelope', () => {
    expect(computeEnvelopeChartLayout({ ...INPUT, model: getTypeModel('h225') })).toBeNull();
  });

  it('extends the axes to a point far outside the envelope', () => {
    const marker = computeEnvelopeChartLayout({ ...INPUT, points: [createBalance(9000, 6)] })?.markers[0];

    expect(marker?.isOutside).toBe(true);
    expect(marker?.x).toBeLessThan(INPUT.width);
  });

  it('plots no point whose CG is unknown', () => {
    expect(computeEnvelopeChartLayout({ ...INPUT, points: [createBalance(9000, null)] })?.markers).toEqual([]);
  });

  it("puts ticks on round values of the user's unit", () => {
    const layout = computeEnvelopeChartLayout({ ...INPUT, units: { ...DEFAULT_UNIT_PREFERENCES, weight: 'lb' } });

    expect(layout?.yAxis.ticks.map(({ text }) => text)).toContain('20,000');
  });
});

it.each([
  [4.6, 'inside'],
  [4.3, 'outside'],
  [null, 'noData'],
])('summarizes a trace whose zero-fuel CG is %s as %s', (armM, expectedStatus) => {
  const trace = { points: [createBalance(9000, 4.6)], zeroFuelPoints: [createBalance(8000, armM)] };

  expect(summarizeEnvelopeTrace(trace, 'longitudinal')).toBe(expectedStatus);
});
