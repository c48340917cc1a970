import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { formatPositionKey } from '../../formats/routeFile/exportDocument';
import type { NamedRoute } from '../../formats/routeFile/routeFile';

/** Each user point is a file and a sync record of its own. */
export const MAX_IMPORTED_USER_POINT_COUNT = 10_000;

export interface UserPointSelection {
  readonly newPoints: readonly UserPointFields[];
  readonly alreadySavedCount: number;
}

function formatPointKey(point: UserPointFields): string {
  return `${point.name}@${formatPositionKey(point)}`;
}

export function convertRoutesToUserPoints(routes: readonly NamedRoute[]): UserPointFields[] {
  return routes
    .flatMap(({ waypoints }) => waypoints)
    .map(({ name, lat, lon }) => ({ name, lat, lon, isLandingSite: false, elevationFt: null, notes: '' }));
}

/** A point with the name and position of a saved point or of an earlier candidate is not new. */
export function selectNewUserPoints(
  candidates: readonly UserPointFields[],
  savedPoints: readonly UserPointFields[],
): UserPointSelection {
  const savedKeys = new Set(savedPoints.map(formatPointKey));
  const candidateKeys = new Set<string>();
  const newPoints = candidates.filter((point) => {
    const key = formatPointKey(point);
    const isNew = !savedKeys.has(key) && !candidateKeys.has(key);
    candidateKeys.add(key);
    return isNew;
  });
  return { newPoints, alreadySavedCount: candidateKeys.size - newPoints.length };
}
