import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { listRouteRemovals } from '../../domain/ifr/listRouteRemovals';
import type { Mission, Waypoint } from '../../domain/mission/mission';
import { MAX_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { setWaypoints } from '../../domain/mission/waypointEdits';
import { useMissionEditor } from '../missionEditor';
import { BulletList } from './BulletList';

interface RouteReplacement {
  /** Saves the route of `editedMission` as one undo step. It asks first when that removes an action or a constraint. */
  replaceRoute(editedMission: Mission): void;
  /** The caller renders it. */
  readonly confirmDialog: ReactElement | null;
}

export function useRouteReplacement(
  toastMessage: string,
  onReplaced: (waypoints: readonly Waypoint[]) => void,
): RouteReplacement {
  const { t } = useTranslation(['ifr', 'common']);
  const showToast = useShowToast();
  const { storedMission, editMission, undoEdit } = useMissionEditor();
  const [pendingMission, setPendingMission] = useState<Mission | null>(null);

  function saveRoute({ waypoints }: Mission): void {
    setPendingMission(null);
    // Shown first, so that the editor's toast about a rescheduled load replaces it.
    showToast({ message: toastMessage, action: { label: t('common:undo'), onPress: undoEdit } });
    editMission((mission) => setWaypoints(mission, waypoints));
    onReplaced(waypoints);
  }

  function replaceRoute(editedMission: Mission): void {
    if (editedMission.waypoints.length > MAX_WAYPOINT_COUNT) {
      showToast({ message: t('faults.tooManyWaypoints'), tone: 'caution' });
    } else if (listRouteRemovals(storedMission, editedMission).length > 0) {
      setPendingMission(editedMission);
    } else {
      saveRoute(editedMission);
    }
  }

  // A change that sync delivers meanwhile withdraws the question, because the pending route would overwrite it.
  if (pendingMission?.updatedAt !== storedMission.updatedAt) return { replaceRoute, confirmDialog: null };

  const removals = listRouteRemovals(storedMission, pendingMission);
  const confirmDialog = (
    <ConfirmDialog
      title={t('replace.title')}
      message={t('replace.message')}
      confirmLabel={t('replace.confirm')}
      onConfirm={() => saveRoute(pendingMission)}
      onCancel={() => setPendingMission(null)}
    >
      <BulletList items={removals.map(({ kind, name }) => t(`replace.removals.${kind}`, { name }))} />
    </ConfirmDialog>
  );
  return { replaceRoute, confirmDialog };
}
