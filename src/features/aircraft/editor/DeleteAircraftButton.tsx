import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import { useUserScope } from '../../../hooks/useUserScope';
import { getAircraftStore, getMissionStore } from '../../records';
import { listDependentMissions } from '../aircraftRecords';

const MAX_LISTED_MISSION_COUNT = 5;

interface DeleteAircraftButtonProps {
  readonly aircraft: Aircraft;
  readonly onDeleted: () => void;
}

export function DeleteAircraftButton({ aircraft, onDeleted }: DeleteAircraftButtonProps): ReactElement {
  const { t } = useTranslation(['aircraft', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();
  const [missionNames, setMissionNames] = useState<readonly string[]>([]);
  const { registration } = aircraft;

  function deleteAircraft(): void {
    const missions = listDependentMissions(getMissionStore(scope).listRecords(), aircraft.id);
    setMissionNames(missions.map((mission) => mission.name));
    if (missions.length > 0) return;

    const aircraftStore = getAircraftStore(scope);
    void aircraftStore.deleteRecord(aircraft.id);
    showToast({
      message: t('editor.deleted', { registration }),
      action: { label: t('common:undo'), onPress: () => void aircraftStore.saveRecord(aircraft) },
    });
    onDeleted();
  }

  const names =
    missionNames.slice(0, MAX_LISTED_MISSION_COUNT).join(', ') +
    (missionNames.length > MAX_LISTED_MISSION_COUNT ? ', …' : '');
  return (
    <>
      <IconButton icon={Trash2} accessibilityLabel={t('editor.delete')} onPress={deleteAircraft} />
      {missionNames.length > 0 && (
        <ConfirmDialog
          title={t('editor.inUseTitle', { registration })}
          message={t('editor.inUseMessage', { count: missionNames.length, names })}
          confirmLabel={t('common:close')}
          onConfirm={() => setMissionNames([])}
        />
      )}
    </>
  );
}
