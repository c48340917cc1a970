import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { useMissionEditor } from '../missionEditor';
import { useOpenPerformanceRow } from '../warnings';
import { RowDetailsSheet } from './details/RowDetailsSheet';
import { PerformanceOverview } from './PerformanceOverview';

export function PerformanceTab(): ReactElement | null {
  const { t } = useTranslation('performance');
  const { plan, isPlanLoading, selectWaypoint, openTab } = useMissionEditor();
  const { openWaypointId, setOpenWaypointId } = useOpenPerformanceRow();
  useEffect(() => () => setOpenWaypointId(null), [setOpenWaypointId]);

  if (plan.rows.length < MIN_WAYPOINT_COUNT) {
    return (
      <EmptyState
        icon={Gauge}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openTab('Route') }}
      />
    );
  }

  // After the first load the previous terrain stays in use during an edit, so the table does not flicker.
  const isFirstLoad = isPlanLoading && plan.terrain === null;

  function openRowDetails(waypointId: string): void {
    selectWaypoint(waypointId);
    setOpenWaypointId(waypointId);
  }

  const openRow = plan.rows.find(({ waypoint }) => waypoint.id === openWaypointId);
  return (
    <>
      {isFirstLoad ? (
        <LoadingState label={t('loading')} />
      ) : (
        <PerformanceOverview isRowOpen={openRow !== undefined} onOpenRow={openRowDetails} />
      )}
      {openRow && <RowDetailsSheet row={openRow} onClose={() => setOpenWaypointId(null)} />}
    </>
  );
}
