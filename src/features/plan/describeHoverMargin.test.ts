import { expect, it } from 'vitest';

import { createMissionFixture, createNorthboundPoints } from '../../../dev/testing/missionFixtures';
import { addHover, computePlanFixture, LINEAR_HOVER_AIRCRAFT } from '../../../dev/testing/planFixtures';
import { createFormatters } from '../../config/createFormatters';
import { updateWaypoint } from '../../domain/mission/waypointEdits';
import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import { describeHoverMargin } from './describeHoverMargin';

const FORMATTERS = createFormatters(DEFAULT_UNIT_PREFERENCES, 0.8);

/** The aircraft weighs 8,185 kg in the hover. */
const MISSION = addHover(createMissionFixture({ points: createNorthboundPoints([20, 20]) }), 1);

it.each([
  ['within the chart', { altFt: 5000, tempC: 20 }, { value: '+415', tone: 'success' }],
  ['colder than the chart', { altFt: 8000, tempC: -30 }, { value: '≥ +615', tone: 'success' }],
  ['above the chart', { altFt: 11_000, tempC: 0 }, { value: 'Off chart', tone: 'danger' }],
  ['at an unknown elevation', { elevationFt: null }, { value: 'No data', tone: 'neutral' }],
])('describes the margin of a hover %s', (_, changes, expectedDescription) => {
  const plan = computePlanFixture(updateWaypoint(MISSION, 'waypoint-1', changes), { aircraft: LINEAR_HOVER_AIRCRAFT });

  expect(describeHoverMargin(plan.totals, FORMATTERS)).toMatchObject(expectedDescription);
});
