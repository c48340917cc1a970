import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useMissionEditor } from '../missionEditor';
import { useOpenPerformanceRow } from '../warnings';
import { RowDetailsSheet } from './details/RowDetailsSheet';
import { PerformanceOverview } from './PerformanceOverview';

export function PerformanceTab(): ReactElement | null {
  const { t } = useTranslation('performance');
  const { plan, selectWaypoint, openTab } = useMissionEditor();
  const { openWaypointId, setOpenWaypointId } = useOpenPerformanceRow();
  useEffect(() => () => setOpenWaypointId(null), [setOpenWaypointId]);

  // The tab stays mounted behind the others, and must not render for each step of a drag on the map.
  if (!useIsScreenFocused()) return null;

  if (plan.rows.length < MIN_WAYPOINT_COUNT) {
    return (
      <EmptyState
        icon={Gauge}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), variant: 'secondary', onPress: () => openTab('Route') }}
      />
    );
  }

  function openRowDetails(waypointId: string): void {
    selectWaypoint(waypointId);
    setOpenWaypointId(waypointId);
  }

  const openRow = plan.rows.find(({ waypoint }) => waypoint.id === openWaypointId);
  return (
    <>
      <PerformanceOverview onOpenRow={openRowDetails} />
      {openRow && <RowDetailsSheet row={openRow} onClose={() => setOpenWaypointId(null)} />}
    </>
  );
}
