import { describe, expect, it } from 'vitest';

import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  type OffsetNm,
  startFlightFixture,
} from '../../../dev/testing/flightFixtures';
import { createHoverAction, createSarPatternAction, saveAction } from '../mission/actionEdits';
import type { Mission } from '../mission/mission';
import type { Ownship } from '../position/ownship';

const RIGHT_TURN_MISSION = createOffsetMission([0, 10], [10, 10]);
const REVERSAL_MISSION = createOffsetMission([0, 10], [0, 0]);
const HOVER_MISSION = saveAction(RIGHT_TURN_MISSION, createHoverAction('hover', 'waypoint-1'));

function getActiveAfter(mission: Mission, ...ownships: Ownship[]) {
  return applyOwnships(startFlightFixture(mission), ownships).active;
}

describe('a fly-over waypoint', () => {
  it.each<[string, OffsetNm, string]>([
    ['short of it', [0, 9.99], 'B'],
    ['beyond it', [0, 10.01], 'C'],
    ['past the bisector inside the turn', [0.6, 9.5], 'C'],
    ['abeam but short of the bisector outside the turn', [-0.6, 10.5], 'B'],
  ])('with the aircraft %s', (_, offset, expectedName) => {
    expect(getActiveAfter(RIGHT_TURN_MISSION, createOwnshipAt(offset))?.leg.name).toBe(expectedName);
  });

  it.each([-0.1, 0.1])('of an out-and-back route stays active %d NM beside the outbound leg', (eastNm) => {
    expect(getActiveAfter(REVERSAL_MISSION, createOwnshipAt([eastNm, 3]))?.leg.name).toBe('B');
  });

  it('sequences when the aircraft reverses just short of it', () => {
    expect(getActiveAfter(REVERSAL_MISSION, createOwnshipAt([0, 9.5], { trackTrueDeg: 180 }))?.leg.name).toBe('C');
  });

  it('stays active while a stationary tablet lies beyond it', () => {
    expect(getActiveAfter(RIGHT_TURN_MISSION, createOwnshipAt([5, 30], { gsKt: 0 }))?.leg.name).toBe('B');
  });

  it('sequences through a duplicate of itself', () => {
    const ownship = createOwnshipAt([0, 10.1]);

    expect(getActiveAfter(createOffsetMission([0, 10], [0, 10], [10, 10]), ownship, ownship)?.leg.name).toBe('D');
  });
});

describe('a hover waypoint', () => {
  it('stays active after a pass at speed', () => {
    expect(getActiveAfter(HOVER_MISSION, createOwnshipAt([0, 10]), createOwnshipAt([1, 11]))?.leg.name).toBe('B');
  });

  it('stays active during the hover', () => {
    const active = getActiveAfter(
      HOVER_MISSION,
      createOwnshipAt([0, 10], { gsKt: 1 }),
      createOwnshipAt([0.1, 10.1], { gsKt: 20 }),
    );

    expect(active).toMatchObject({ leg: { name: 'B' }, hasArrived: true });
  });

  it('sequences when the aircraft has arrived and left again', () => {
    const active = getActiveAfter(HOVER_MISSION, createOwnshipAt([0, 10], { gsKt: 1 }), createOwnshipAt([0.6, 10]));

    expect(active).toMatchObject({ leg: { name: 'C' }, hasArrived: false });
  });
});

describe('the last waypoint', () => {
  it('stays the target when the aircraft passes it by 0.5 NM and circles', () => {
    const circle: OffsetNm[] = [
      [0, 10],
      [0, 10.5],
      [0.5, 11],
      [1, 10],
      [0, 9.5],
    ];

    expect(
      getActiveAfter(createOffsetMission([0, 10]), ...circle.map((offset) => createOwnshipAt(offset)))?.leg.name,
    ).toBe('B');
  });

  it('stays the target after a landing and a take-off there', () => {
    const active = getActiveAfter(
      createOffsetMission([0, 10]),
      createOwnshipAt([0, 10], { gsKt: 0 }),
      createOwnshipAt([2, 10]),
    );

    expect(active).toMatchObject({ leg: { name: 'B' }, hasArrived: false });
  });
});

describe('a SAR pattern', () => {
  // An expanding square of 10 legs with 0.5 NM spacing, starting north and turning right.
  const searchMission = saveAction(RIGHT_TURN_MISSION, createSarPatternAction('search', 'waypoint-1'));

  it('is flown leg by leg', () => {
    const active = getActiveAfter(searchMission, createOwnshipAt([0, 10.01]), createOwnshipAt([0.01, 10.5]));

    expect(active?.leg).toMatchObject({
      pattern: { legNumber: 2, legCount: 10 },
      courseTrueDeg: expect.closeTo(90, 1),
    });
  });

  it('puts a hover that follows it at the end of the return leg', () => {
    const { routeLegs } = startFlightFixture(saveAction(searchMission, createHoverAction('hover', 'waypoint-1')));

    expect(routeLegs.filter(({ stopKind }) => stopKind === 'hover')).toMatchObject([{ kind: 'patternReturn' }]);
  });
});
