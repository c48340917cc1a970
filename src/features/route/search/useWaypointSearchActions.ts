import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import type { Mission, RoutePoint, Waypoint } from '../../../domain/mission/mission';
import { MIN_WAYPOINT_COUNT } from '../../../domain/mission/missionLimits';
import type { Placement } from '../../../domain/route/pointPlacement';
import { useServices } from '../../../hooks/useServices';
import { useMissionEditor } from '../../missionEditor';
import { getMissionStore, useRecords } from '../../records';
import type { RouteToolProps } from '../routeTool';
import { useRouteEdits } from '../useRouteEdits';
import type { SearchActionProps } from './SearchResultList';

function findLatestDeparture(missions: readonly Mission[]): Waypoint | undefined {
  const [latestMission] = missions
    .filter(({ waypoints }) => waypoints.length > 0)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return latestMission?.waypoints[0];
}

/** The actions of a search that adds a waypoint, or that moves the waypoint `waypointId`. Each one ends the search. */
export function useWaypointSearchActions(
  waypointId: string | null,
  onOpenTool: RouteToolProps['onOpenTool'],
): SearchActionProps {
  const { t } = useTranslation('route');
  const { createId } = useServices();
  const { waypoints } = useMissionEditor().storedMission;
  const missions = useRecords(getMissionStore);
  const latestDeparture = useMemo(() => findLatestDeparture(missions), [missions]);
  const { placeSearchResult } = useRouteEdits();

  function selectPoint(point: RoutePoint, placement: Placement): void {
    placeSearchResult(point, placement);
    onOpenTool(null);
  }

  const shortcuts: ButtonProps[] = [
    {
      icon: Crosshair,
      label: t('search.chooseOnMap'),
      onPress: () => onOpenTool({ kind: 'mapPlacement', waypointId }),
    },
  ];
  if (waypointId !== null)
    return { shortcuts, onSelect: (point) => selectPoint(point, { kind: 'replace', waypointId }) };

  const appendPoint = (point: RoutePoint): void => selectPoint(point, { kind: 'append' });
  const returnToPoint = (point: RoutePoint): void =>
    selectPoint(point, { kind: 'return', landingActionId: createId() });
  const isEmpty = waypoints.length === 0;
  const departure = isEmpty ? latestDeparture : waypoints[0];
  const destination = waypoints.at(-1);
  if (departure && (departure.lat !== destination?.lat || departure.lon !== destination.lon)) {
    const base = { ...departure, elevationFt: departure.altFt ?? departure.elevationFt };
    const label = t(isEmpty ? 'search.startAt' : 'search.returnTo', { name: base.name });
    shortcuts.push({ icon: House, label, onPress: () => (isEmpty ? appendPoint(base) : returnToPoint(base)) });
  }
  return {
    shortcuts,
    onSelect: appendPoint,
    onRouteApplied: () => onOpenTool(null),
    onInsertEnRoute:
      waypoints.length >= MIN_WAYPOINT_COUNT ? (point) => selectPoint(point, { kind: 'enRoute' }) : undefined,
  };
}
