import { describe, expect, it } from 'vitest';

import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  getOffsetPosition,
  startFlightFixture,
  updateFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createSarPatternAction } from '../mission/actionEdits';
import { getActiveGuidance, goDirectToLeg, INITIAL_GUIDANCE, resumeRoute, startDiversion } from './guidance';
import type { GuidanceTarget } from './guidanceLeg';

const context = startFlightFixture(createOffsetMission([0, 10], [10, 10], [10, 20]));
const OFF_ROUTE_POSITION = getOffsetPosition([5, 5]);
const SITE: GuidanceTarget = { ...getOffsetPosition([8, 5]), name: 'SITE', description: null, stopKind: 'landing' };

describe('direct to C from 5 NM off leg A-B', () => {
  const guidance = goDirectToLeg(INITIAL_GUIDANCE, 1, OFF_ROUTE_POSITION);

  it('takes the course from the present position', () => {
    expect(getActiveGuidance(context.routeLegs, guidance)?.leg).toMatchObject({
      name: 'C',
      courseTrueDeg: expect.closeTo(45, 0),
    });
  });

  it('sequences to the next waypoint of the route', () => {
    const { active } = applyOwnships(updateFlightFixture(context, { guidance }), [createOwnshipAt([10.1, 10.1])]);

    expect(active?.leg).toMatchObject({ name: 'D', from: getOffsetPosition([10, 10]) });
  });

  it('is undone by resuming the route', () => {
    expect(resumeRoute(guidance, context.routeLegs, getOffsetPosition([4, 5]))).toEqual(INITIAL_GUIDANCE);
  });
});

describe('a diversion', () => {
  const guidance = startDiversion(INITIAL_GUIDANCE, OFF_ROUTE_POSITION, SITE, null);

  it('needs no mission', () => {
    expect(getActiveGuidance([], guidance)?.leg).toMatchObject({ name: 'SITE', distanceNm: expect.closeTo(3, 2) });
  });

  it('suspends the sequencing of the route', () => {
    const { flight } = applyOwnships(updateFlightFixture(context, { guidance }), [createOwnshipAt([5, 15])]);

    expect(flight.guidance.legIndex).toBe(0);
  });

  it('resumes at the same waypoint from beyond that waypoint', () => {
    const ownship = createOwnshipAt([5, 15]);
    const resumed = updateFlightFixture(context, { guidance: resumeRoute(guidance, context.routeLegs, ownship) });

    expect(applyOwnships(resumed, [ownship]).active?.leg.name).toBe('B');
  });

  it('starts the first leg of a search that commences at the present position', () => {
    const ownship = createOwnshipAt([8, 5]);
    const searchGuidance = startDiversion(
      INITIAL_GUIDANCE,
      ownship,
      SITE,
      createSarPatternAction('', '').params.pattern,
    );

    const { active } = applyOwnships(updateFlightFixture(context, { guidance: searchGuidance }), [ownship]);

    expect(active?.leg.pattern).toEqual({ legNumber: 1, legCount: 10 });
  });
});
