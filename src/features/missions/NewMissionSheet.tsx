import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { getTypeModel } from '../../domain/aircraft/typeModels';
import { createMission } from '../../domain/mission/createMission';
import type { RoutePoint } from '../../domain/mission/mission';
import { createWaypoint, setWaypoints } from '../../domain/mission/waypointEdits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useUserScope } from '../../hooks/useUserScope';
import { getIsoTime } from '../../services/clock/Clock';
import { usePreferences } from '../preferences';
import { getAircraftStore, getMissionStore, useRecords } from '../records';
import { type MissionDetails, MissionDetailsSheet } from './MissionDetailsSheet';
import { computeDefaultDepartureAt } from './useMissionCommands';

export interface InitialRoute {
  readonly name: string;
  readonly waypoints: readonly RoutePoint[];
}

interface NewMissionSheetProps {
  readonly route: InitialRoute;
  readonly onClose: () => void;
}

export function NewMissionSheet({ route, onClose }: NewMissionSheetProps): ReactElement {
  const { t } = useTranslation('missions');
  const scope = useUserScope();
  const nowMs = useNow();
  const { formatUtc } = useFormatters();
  const { planningDefaults } = usePreferences();
  const { openMissionEditor, openAircraftEditor } = useAppNavigation();
  const fleet = useRecords(getAircraftStore);
  const [latestMission] = [...useRecords(getMissionStore)].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const defaultAircraft = fleet.find(({ id }) => id === latestMission?.aircraftId) ?? fleet[0];

  function addAircraft(): void {
    onClose();
    openAircraftEditor();
  }

  function openNewMission(details: MissionDetails): void {
    const aircraft = fleet.find(({ id }) => id === details.aircraftId);
    if (!aircraft) return;
    const mission = createMission({
      ...details,
      userId: scope.userId,
      updatedAt: getIsoTime(scope.services.clock),
      aircraft,
      typeModel: getTypeModel(aircraft.typeModelId),
      defaultPilotName: t('defaultPilotName'),
      createId: scope.services.createId,
    });
    const waypoints = route.waypoints.map((point) => createWaypoint(scope.services.createId(), mission.id, point));
    void getMissionStore(scope).saveRecord(setWaypoints(mission, waypoints));
    openMissionEditor(mission.id);
  }

  if (!defaultAircraft) {
    return (
      <ConfirmDialog
        title={t('needsAircraft.title')}
        message={t('needsAircraft.message')}
        confirmLabel={t('needsAircraft.action')}
        onConfirm={addAircraft}
        onCancel={onClose}
      />
    );
  }
  return (
    <MissionDetailsSheet
      title={t('newMission')}
      submitLabel={t('createMission')}
      initialDetails={{
        name: '',
        aircraftId: defaultAircraft.id,
        departureAt: computeDefaultDepartureAt(nowMs),
        settings: planningDefaults,
      }}
      fallbackName={route.name || t('defaultName', { date: formatUtc(nowMs, 'd MMM') })}
      onSubmit={openNewMission}
      onClose={onClose}
    />
  );
}
