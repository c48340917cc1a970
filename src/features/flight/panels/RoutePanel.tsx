import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../config/theme';
import { convertRoutePointToTarget } from '../../../domain/guidance/guidanceLeg';
import type { Waypoint } from '../../../domain/mission/mission';
import { getWaypointRole } from '../../../domain/route/waypointRole';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';
import { FlightSheet } from './FlightSheet';
import { usePanelActions } from './panelStore';
import { panelStyles, ROW_PITCH } from './panelStyles';

export function RoutePanel(): ReactElement {
  const { t } = useTranslation('flight');
  const { formatBearing, formatQuantity } = useFormatters();
  const { openPanel, closePanel } = usePanelActions();
  const { activateNextLeg, goDirectTo, goDirectToLeg } = useFlightActions();
  const { flight, plan, routeLegs, active } = useFlight((context) => context);
  const waypoints = flight.mission?.waypoints ?? [];
  const activeWaypointId = flight.guidance.diversion ? null : routeLegs[flight.guidance.legIndex]?.waypointId;

  const previousWaypointIndex = Math.max(0, (routeLegs[flight.guidance.legIndex]?.waypointIndex ?? 0) - 1);
  const [initialOffset] = useState({ x: 0, y: previousWaypointIndex * ROW_PITCH });

  /** No leg leads to the departure, so a direct-to there is a diversion. */
  function goDirectToWaypoint(waypoint: Waypoint): void {
    const legIndex = routeLegs.findIndex(({ kind, waypointId }) => kind === 'transit' && waypointId === waypoint.id);
    if (legIndex >= 0) goDirectToLeg(legIndex);
    else goDirectTo({ ...convertRoutePointToTarget(waypoint), stopKind: 'landing' });
    closePanel();
  }

  function describeWaypoint(waypoint: Waypoint): string {
    const role = t(`route.roles.${getWaypointRole(waypoint, waypoints.length)}`);
    const leg = plan?.rows[waypoint.seq]?.leg;
    if (!leg) return role;
    return [
      role,
      formatBearing(leg.courseMagneticDeg, 'M'),
      formatQuantity('distance', leg.distanceNm),
      formatQuantity('altitude', leg.altFt),
    ].join(' · ');
  }

  const footer = (
    <Columns gap={spacing.sm}>
      <Button
        size="flight"
        label={t('route.changeMission')}
        accessibilityLabel={t('route.changeMissionLabel')}
        onPress={() => openPanel({ kind: 'missions' })}
      />
      <Button
        size="flight"
        icon={SkipForward}
        label={t('guidance.nextLeg')}
        isDisabled={!active?.nextLeg}
        onPress={activateNextLeg}
      />
    </Columns>
  );
  return (
    <FlightSheet title={flight.mission?.name ?? t('menu.route')} subtitle={t('route.hint')} footer={footer}>
      <FlatList
        data={waypoints}
        contentOffset={initialOffset}
        keyExtractor={({ id }) => id}
        contentContainerStyle={panelStyles.list}
        renderItem={({ item }) => (
          <ListRow
            title={`${item.seq + 1}  ${item.name}`}
            subtitle={describeWaypoint(item)}
            accessibilityLabel={t('route.directTo', { name: item.name })}
            isSelected={item.id === activeWaypointId}
            trailing={item.id === activeWaypointId && <StatusPill label={t('route.active')} tone="info" />}
            onPress={() => goDirectToWaypoint(item)}
            style={panelStyles.row}
          />
        )}
      />
    </FlightSheet>
  );
}
