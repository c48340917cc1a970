import type { FlownRoute } from '../route/flownRoute';
import type { OverheadNote, ProfileLeg } from './routeProfile';
import { roundUpAltitudeFt } from './terrainClearance';

/** Returns at most one descent and one climb for each waypoint, in the order flown. */
export function listOverheadNotes({ rows, aircraft }: FlownRoute, legs: readonly ProfileLeg[]): OverheadNote[] {
  const sums = rows.map(({ waypoint }) => ({ waypointId: waypoint.id, descentFt: 0, climbFt: 0 }));
  for (const { leg, overheadClimbFt, overheadDescentFt } of legs) {
    const startSum = sums[leg.kind === 'transit' ? leg.waypointIndex - 1 : leg.waypointIndex];
    const endSum = sums[leg.waypointIndex];
    if (startSum) startSum.climbFt += overheadClimbFt;
    if (endSum) endSum.descentFt += overheadDescentFt;
  }

  return sums.flatMap(({ waypointId, descentFt, climbFt }) => {
    function createNote(
      direction: OverheadNote['direction'],
      exactHeightFt: number,
      rateFtPerMin: number,
    ): OverheadNote {
      const heightFt = roundUpAltitudeFt(exactHeightFt);
      return { waypointId, direction, heightFt, durationMin: heightFt / rateFtPerMin };
    }
    const notes = [
      createNote('descent', descentFt, aircraft.descentRateFtPerMin),
      createNote('climb', climbFt, aircraft.climbRateFtPerMin),
    ];
    return notes.filter(({ heightFt }) => heightFt > 0);
  });
}
