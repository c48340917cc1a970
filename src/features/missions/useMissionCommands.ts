import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/overlays/ToastProvider';
import { duplicateMission } from '../../domain/mission/duplicateMission';
import type { Mission } from '../../domain/mission/mission';
import { archiveMission } from '../../domain/mission/missionStatus';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserScope } from '../../hooks/useUserScope';
import { getIsoTime } from '../../services/clock/Clock';
import { useRequireSubscription } from '../account';
import { getAircraftStore, getMissionStore } from '../records';

const DEFAULT_LEAD_TIME_MS = 30 * MS_PER_MINUTE;

export function computeDefaultDepartureAt(nowMs: number): string {
  return roundToNearestMinutes(nowMs + DEFAULT_LEAD_TIME_MS, { nearestTo: 15 }).toISOString();
}

interface MissionCommands {
  openDuplicate(mission: Mission): void;
  archiveWithUndo(mission: Mission): void;
  deleteWithUndo(mission: Mission): void;
}

export function useMissionCommands(): MissionCommands {
  const { t } = useTranslation(['missions', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();
  const requireSubscription = useRequireSubscription();
  const { openMissionEditor, openMissionList } = useAppNavigation();
  const missionStore = getMissionStore(scope);
  const { clock, createId } = scope.services;

  function offerUndo(message: string, originalMission: Mission): void {
    showToast({
      message,
      action: { label: t('common:undo'), onPress: () => void missionStore.saveRecord(originalMission) },
    });
  }

  return {
    openDuplicate(mission) {
      if (!requireSubscription()) return;
      const copy = duplicateMission(mission, {
        name: t('copyName', { name: mission.name }),
        departureAt: computeDefaultDepartureAt(clock.getEpochMs()),
        updatedAt: getIsoTime(clock),
        createId,
      });
      void missionStore.saveRecord(copy);
      openMissionEditor(copy.id);
    },
    archiveWithUndo(mission) {
      if (!requireSubscription()) return;
      const aircraft = getAircraftStore(scope).getRecord(mission.aircraftId);
      void missionStore.saveRecord(archiveMission(mission, aircraft, getIsoTime(clock)));
      offerUndo(t('menu.archived', { name: mission.name }), mission);
    },
    deleteWithUndo(mission) {
      if (!requireSubscription()) return;
      openMissionList();
      void missionStore.deleteRecord(mission.id);
      offerUndo(t('menu.deleted', { name: mission.name }), mission);
    },
  };
}
