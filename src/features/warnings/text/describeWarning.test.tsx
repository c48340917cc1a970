import fc from 'fast-check';

import { missionArbitrary } from '../../../../dev/testing/missionArbitraries';
import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
} from '../../../../dev/testing/missionFixtures';
import {
  addHover,
  computePlanFixture,
  getTimeAfterDeparture,
  getWarning,
  LINEAR_HOVER_AIRCRAFT,
} from '../../../../dev/testing/planFixtures';
import { createSigmetFixture } from '../../../../dev/testing/weatherFixtures';
import { createFormatters } from '../../../config/createFormatters';
import { saveLoadItem, setStartFuelKg } from '../../../domain/mission/loadEdits';
import { updateConstraint, updateWaypoint } from '../../../domain/mission/waypointEdits';
import { findRemedies } from '../../../domain/plan/remedies/findRemedies';
import type { WarningCause } from '../../../domain/plan/warningCause';
import { DEFAULT_UNIT_PREFERENCES } from '../../../domain/units/unitPreferences';
import { describeRemedy } from './describeRemedy';
import { describeWarning } from './describeWarning';
import { joinNames } from './textContext';

const FORMATTERS = createFormatters(DEFAULT_UNIT_PREFERENCES, 0.8);
const MISSION = createMissionFixture({ points: createNorthboundPoints([20, 20]) });
const HIGH_HOVER_MISSION = updateWaypoint(addHover(MISSION, 1), 'waypoint-1', { altFt: 8000 });

describe('describeWarning', () => {
  it.each([
    [
      'hoverLimit',
      updateWaypoint(HIGH_HOVER_MISSION, 'waypoint-1', { tempC: 20 }),
      'Too heavy to hover out of ground effect at B',
      '8,185 kg in the hover; the limit is 8,000 kg at 8,000 ft and 20 °C.',
    ],
    [
      'hoverLimit',
      updateWaypoint(HIGH_HOVER_MISSION, 'waypoint-1', { altFt: 11_000, tempC: 0 }),
      'Outside the hover chart at B',
      '11,000 ft at 0 °C is higher than the chart goes.',
    ],
    [
      'hoverWorstCase',
      HIGH_HOVER_MISSION,
      'No hover margin on a hot day at B',
      'The temperature is not known, so ISA is assumed. At 24 °C and 8,215 kg you would be 299 kg over the limit.',
    ],
    [
      'fuelBelowReserve',
      setStartFuelKg(MISSION, 450),
      'Fuel falls below reserve at C',
      '250 kg is left at C; the reserve is 300 kg. You need 500 kg on board.',
    ],
    [
      'timeConstraintMissed',
      updateConstraint(MISSION, 'waypoint-2', { timeAt: getTimeAfterDeparture(10) }),
      'You cannot reach C by 16:10Z',
      'The earliest arrival is 16:16Z, 6 min late.',
    ],
    [
      'sharedSeat',
      saveLoadItem(MISSION, createLoadItemFixture({ seat: 'pilot' })),
      'Seat taken twice: Pilot',
      'Pilot and Ada Moreno have the same seat at A, B and C.',
    ],
  ] as const)('names the waypoints and figures of %s', (kind, mission, title, detail) => {
    const plan = computePlanFixture(mission, { aircraft: LINEAR_HOVER_AIRCRAFT });

    expect(describeWarning(getWarning(plan, kind), plan, FORMATTERS)).toMatchObject({ title, detail });
  });

  it('gives the levels of a SIGMET', () => {
    const warning: WarningCause = {
      kind: 'sigmet',
      waypointIds: ['waypoint-1'],
      sigmet: createSigmetFixture({ topFt: 12_000 }),
    };

    expect(describeWarning(warning, computePlanFixture(MISSION), FORMATTERS).detail).toContain('Surface to 12,000 ft');
  });

  it('gives fuel in the unit that the user chose', () => {
    const plan = computePlanFixture(setStartFuelKg(MISSION, 440));
    const litreFormatters = createFormatters({ ...DEFAULT_UNIT_PREFERENCES, fuel: 'l' }, 0.8);

    expect(describeWarning(getWarning(plan, 'fuelBelowReserve'), plan, litreFormatters).detail).toBe(
      '300 L is left at C; the reserve is 375 L. You need 625 L on board.',
    );
  });

  it('leaves no placeholder or missing figure in the warnings and remedies of seeded random missions', () => {
    const texts = fc.sample(missionArbitrary, { seed: 5, numRuns: 60 }).flatMap((mission) => {
      const plan = computePlanFixture(mission);
      return plan.warnings.flatMap((warning) => [
        describeWarning(warning, plan, FORMATTERS),
        ...findRemedies(plan, warning).map((remedy) => describeRemedy(remedy, plan, FORMATTERS)),
      ]);
    });

    expect(texts.filter((text) => /undefined|NaN|Infinity|–|\{\{/.test(JSON.stringify(text)))).toEqual([]);
  });
});

describe('joinNames', () => {
  it('counts the names after the second when there are more than three', () => {
    expect(joinNames(['A', 'B', 'C', 'D', 'E'])).toBe('A, B and 3 more');
  });
});
