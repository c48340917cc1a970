import Info from 'lucide-react-native/icons/info';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Columns } from '../../../components/layout/Columns';
import { Panel } from '../../../components/layout/Panel';
import { spacing } from '../../../config/theme';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { createPositionPoint } from '../../../domain/route/positionPoint';
import { convertUserPointToRoutePoint, type UserPoint } from '../../../domain/userPoints/userPoint';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { RouteCursorLayer } from '../../routeMap';
import { formatUserPointLocation } from '../../userPoints';
import type { RouteToolProps } from '../routeTool';
import { AddToRouteButtons } from './AddToRouteButtons';
import { useGroundElevationFt } from './useGroundElevationFt';

interface PositionCardProps extends RouteToolProps {
  readonly tappedPosition: LatLon;
  readonly userPoint: UserPoint | null;
  /** Undefined where no airspace or airway is under the tap. */
  readonly onShowAirspace: (() => void) | undefined;
}

/** The details of a user point, or of a tapped position that has no chart symbol. */
export function PositionCard({
  tappedPosition,
  userPoint,
  onShowAirspace,
  onOpenTool,
}: PositionCardProps): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const formatters = useFormatters();
  const { isReadOnly } = useMissionEditor();
  const position = userPoint ?? tappedPosition;
  const groundElevationFt = useGroundElevationFt(position);
  const point = userPoint ? convertUserPointToRoutePoint(userPoint) : createPositionPoint('', position);
  const title = userPoint?.name ?? t('map.position');
  const canSave = !userPoint && !isReadOnly;
  const closeCard = (): void => onOpenTool(null);
  useBackHandler(closeCard);

  return (
    <Panel role="region" aria-label={title} style={styles.card}>
      <RouteCursorLayer position={position} />
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">
            {formatUserPointLocation({ ...point, elevationFt: point.elevationFt ?? groundElevationFt }, formatters)}
          </AppText>
          {Boolean(userPoint?.notes) && <AppText numberOfLines={4}>{userPoint?.notes}</AppText>}
        </View>
        <IconButton icon={X} accessibilityLabel={t('common:close')} onPress={closeCard} />
      </View>
      {(canSave || onShowAirspace) && (
        <Columns gap={6}>
          {onShowAirspace && <Button icon={Info} label={t('map.showAirspace')} onPress={onShowAirspace} />}
          {canSave && (
            <Button
              icon={MapPinPlus}
              label={t('map.savePoint')}
              onPress={() => onOpenTool({ kind: 'newUserPoint', position })}
            />
          )}
        </Columns>
      )}
      {!isReadOnly && <AddToRouteButtons point={point} onAdded={closeCard} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { width: 348, maxWidth: '100%', gap: 6, padding: spacing.md },
  header: { flexDirection: 'row', gap: spacing.sm, paddingLeft: 6, paddingBottom: 2 },
  text: { flex: 1, justifyContent: 'center' },
});
