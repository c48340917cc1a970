import type { PlanWarning } from '../../domain/plan/planWarning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMissionEditor } from '../missionEditor';
import { useOpenPerformanceRow } from './useOpenPerformanceRow';

const TABS_BY_TARGET = { route: 'Route', loading: 'Loading', weather: 'Weather', performance: 'Performance' } as const;

/** Returns a function that selects a warning's first waypoint and opens the screen on which its cause is fixed. */
export function useOpenWarningCause(): (warning: PlanWarning) => void {
  const { mission, selectWaypoint, openTab } = useMissionEditor();
  const { openAircraftEditor, openDataPacks } = useAppNavigation();
  const { setOpenWaypointId } = useOpenPerformanceRow();

  return ({ target, waypointIds }) => {
    const waypointId = waypointIds[0] ?? null;
    selectWaypoint(waypointId);
    setOpenWaypointId(target === 'performance' ? waypointId : null);
    if (target === 'aircraft') openAircraftEditor(mission.aircraftId);
    else if (target === 'packs') openDataPacks();
    else openTab(TABS_BY_TARGET[target]);
  };
}
