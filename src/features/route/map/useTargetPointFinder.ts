import type { MapTarget } from '../../../components/map';
import type { RoutePoint } from '../../../domain/mission/mission';
import { convertNavPointToRoutePoint } from '../../../domain/navdb/convertNavPointToRoutePoint';
import { convertUserPointToRoutePoint } from '../../../domain/userPoints/userPoint';
import { useUserScope } from '../../../hooks/useUserScope';
import { findChartFeatures } from '../../chart';
import { getUserPointStore } from '../../records';
import { isUserPointTarget } from '../../userPoints';

/** Returns a function that finds the user point, site, navaid or fix under a touch. A town's label covers too wide an area. */
export function useTargetPointFinder(): (targets: readonly MapTarget[]) => RoutePoint | null {
  const userPointStore = getUserPointStore(useUserScope());

  return (targets) => {
    const userPointTarget = targets.find(isUserPointTarget);
    const userPoint = userPointTarget && userPointStore.getRecord(userPointTarget.id);
    if (userPoint) return convertUserPointToRoutePoint(userPoint);

    const navPoints = findChartFeatures(targets).flatMap((feature) =>
      feature.kind === 'point' ? [feature.point] : [],
    );
    const navPoint = navPoints.find(({ kind }) => kind !== 'town');
    return navPoint ? convertNavPointToRoutePoint(navPoint) : null;
  };
}
