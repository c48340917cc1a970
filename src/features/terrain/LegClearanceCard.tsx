import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { StatusPill } from '../../components/StatusPill';
import { ValueTile } from '../../components/ValueTile';
import { spacing } from '../../config/theme';
import type { Waypoint } from '../../domain/mission/mission';
import { isBelowSafeAltitude } from '../../domain/terrain/profileColumns';
import type { ProfileLeg } from '../../domain/terrain/routeProfile';
import type { CorridorPoint } from '../../domain/terrain/routeTerrain';
import { useFormatters } from '../../hooks/useFormatters';

interface LegClearanceCardProps {
  /** A transit leg, or the first leg of a SAR pattern. */
  readonly profileLeg: ProfileLeg;
  readonly waypoints: readonly Waypoint[];
}

export function LegClearanceCard({ profileLeg, waypoints }: LegClearanceCardProps): ReactElement {
  const { t } = useTranslation('terrain');
  const { formatPosition, formatQuantity, formatQuantityParts } = useFormatters();
  const { leg, clearance, heightAboveGroundFt } = profileLeg;
  const { safeAltFt = null, knownSafeAltFt = null, highestPoint = null, hasObstacleData = false } = clearance ?? {};
  const isConflict = isBelowSafeAltitude(profileLeg, knownSafeAltFt);
  const name = waypoints[leg.waypointIndex]?.name ?? '';
  const pills = [
    isConflict && <StatusPill key="conflict" tone="danger" label={t('belowSafeAltitude')} />,
    heightAboveGroundFt !== null && <StatusPill key="visual" tone="caution" label={t('visualSeparation')} />,
    safeAltFt === null && <StatusPill key="terrain" label={t('noTerrainData')} />,
    !hasObstacleData && <StatusPill key="obstacles" label={t('noObstacleData')} />,
  ].filter(Boolean);

  function describePoint({ obstacle }: CorridorPoint): string {
    if (!obstacle) return t('terrain');
    return t('obstacle', {
      type: t(`obstacleTypes.${obstacle.type}`),
      height: formatQuantity('altitude', obstacle.heightAglFt),
    });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="strong" numberOfLines={2}>
        {leg.kind === 'transit'
          ? t('details.leg', { from: waypoints[leg.waypointIndex - 1]?.name ?? '', to: name })
          : t('details.pattern', { name })}
      </AppText>
      <Columns minColumnWidth={88} gap={spacing.sm}>
        <ValueTile
          label={t(heightAboveGroundFt === null ? 'details.planned' : 'details.height')}
          tone={isConflict ? 'danger' : undefined}
          {...formatQuantityParts('altitude', heightAboveGroundFt ?? leg.altFt)}
        />
        <ValueTile label={t('details.safe')} {...formatQuantityParts('altitude', safeAltFt, { rounding: 'up' })} />
        <ValueTile
          label={t('details.highest')}
          {...formatQuantityParts('altitude', highestPoint?.elevationFt ?? null, { rounding: 'up' })}
        />
      </Columns>
      {highestPoint && (
        <AppText variant="secondary">
          {t('details.highestPoint', { name: describePoint(highestPoint), position: formatPosition(highestPoint) })}
        </AppText>
      )}
      {pills.length > 0 && <View style={styles.pills}>{pills}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
