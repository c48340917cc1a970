import { useTranslation } from 'react-i18next';

import { useMapCamera } from '../../components/map';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { computePathBounds } from '../../domain/geodesy/boundingBox';
import type { RoutePoint, Waypoint } from '../../domain/mission/mission';
import { MAX_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { removeWaypoint } from '../../domain/mission/waypointEdits';
import { placePoint, type Placement } from '../../domain/route/pointPlacement';
import { useServices } from '../../hooks/useServices';
import { useMissionEditor } from '../missionEditor';

/** Shows about 50 NM across a phone. */
const DEPARTURE_ZOOM = 9;

interface RouteEdits {
  /** Adds or moves a waypoint and selects it. The camera stays where it is. */
  placeMapPoint(point: RoutePoint, placement: Placement): void;
  /** Like `placeMapPoint`, for a point that may be off screen: the camera then shows the whole route. */
  placeSearchResult(point: RoutePoint, placement: Placement): void;
  deleteWaypoint(waypoint: Waypoint): void;
}

export function useRouteEdits(): RouteEdits {
  const { t } = useTranslation(['route', 'common']);
  const { createId } = useServices();
  const showToast = useShowToast();
  const camera = useMapCamera();
  const { storedMission, editMission, selectWaypoint, undoEdit } = useMissionEditor();
  const { waypoints } = storedMission;

  function placeMapPoint(point: RoutePoint, placement: Placement): void {
    if (placement.kind !== 'replace' && waypoints.length >= MAX_WAYPOINT_COUNT) {
      showToast({ message: t('waypointLimit'), tone: 'caution' });
      return;
    }
    const waypointId = placement.kind === 'replace' ? placement.waypointId : createId();
    editMission((mission) => placePoint(mission, point, placement, waypointId));
    selectWaypoint(waypointId);
  }

  return {
    placeMapPoint,
    placeSearchResult(point, placement) {
      placeMapPoint(point, placement);
      const otherPoints = waypoints.filter(({ id }) => placement.kind !== 'replace' || id !== placement.waypointId);
      const bounds = computePathBounds([...otherPoints, point]);
      if (bounds && otherPoints.length > 0) camera.fitBounds(bounds);
      else camera.centerOn(point, DEPARTURE_ZOOM);
    },
    deleteWaypoint({ id, name }) {
      // Shown first, so that the editor's toast about a rescheduled load replaces it.
      showToast({ message: t('waypointRemoved', { name }), action: { label: t('common:undo'), onPress: undoEdit } });
      editMission((mission) => removeWaypoint(mission, id));
    },
  };
}
