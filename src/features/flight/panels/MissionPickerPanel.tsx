import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import type { Mission } from '../../../domain/mission/mission';
import { MIN_WAYPOINT_COUNT } from '../../../domain/mission/missionLimits';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getMissionStore, useRecords } from '../../records';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';
import { FlightSheet } from './FlightSheet';
import { usePanelActions } from './panelStore';
import { panelStyles } from './panelStyles';

/** The departure nearest to `nowMs` comes first. */
function listFlyableMissions(missions: readonly Mission[], nowMs: number): Mission[] {
  const computeOffsetMs = ({ departureAt }: Mission): number => Math.abs(Date.parse(departureAt) - nowMs);
  return missions
    .filter(({ status, waypoints }) => status !== 'archived' && waypoints.length >= MIN_WAYPOINT_COUNT)
    .sort((first, second) => computeOffsetMs(first) - computeOffsetMs(second));
}

export function MissionPickerPanel(): ReactElement {
  const { t } = useTranslation(['flight', 'missions']);
  const { formatRelativeDateTime } = useFormatters();
  const { openMissionList } = useAppNavigation();
  const { closePanel } = usePanelActions();
  const { loadMission, clearMission } = useFlightActions();
  const [openedAtMs] = useState(useServices().clock.getEpochMs);
  const activeMissionId = useFlight(({ flight }) => flight.mission?.id);
  const allMissions = useRecords(getMissionStore);
  const missions = useMemo(() => listFlyableMissions(allMissions, openedAtMs), [allMissions, openedAtMs]);

  function selectMission(missionId: string | null): void {
    if (missionId) loadMission(missionId);
    else clearMission();
    closePanel();
  }

  return (
    <FlightSheet
      title={t('missions.title')}
      footer={
        activeMissionId && <Button size="flight" label={t('missions.none')} onPress={() => selectMission(null)} />
      }
    >
      <FlatList
        data={missions}
        keyExtractor={({ id }) => id}
        contentContainerStyle={panelStyles.list}
        ListEmptyComponent={
          <EmptyState
            icon={Route}
            title={t('missions.emptyTitle')}
            message={t('missions.emptyMessage')}
            action={{ size: 'flight', label: t('missions.openMissions'), onPress: openMissionList }}
          />
        }
        renderItem={({ item: { id, name, status, departureAt, waypoints } }) => (
          <ListRow
            title={name}
            subtitle={`${waypoints[0]?.name} → ${waypoints.at(-1)?.name} · ${formatRelativeDateTime(departureAt, openedAtMs)}`}
            isSelected={id === activeMissionId}
            trailing={
              <StatusPill label={t(`missions:status.${status}`)} tone={status === 'planned' ? 'success' : 'neutral'} />
            }
            onPress={() => selectMission(id)}
            style={panelStyles.row}
          />
        )}
      />
    </FlightSheet>
  );
}
