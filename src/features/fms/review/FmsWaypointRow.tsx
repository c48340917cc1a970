import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { colors, spacing } from '../../../config/theme';
import type { FmsRoutePoint } from '../../../domain/fms/fmsExport';
import type { FmsReview } from '../../../domain/fms/reviewFmsExport';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { useFormatters } from '../../../hooks/useFormatters';
import { OrdinalBadge } from '../OrdinalBadge';

interface FmsWaypointRowProps extends FmsRoutePoint {
  /** Null for a waypoint off the route. */
  readonly ordinal: number | null;
  readonly review: FmsReview;
  readonly hasPositionColumn: boolean;
}

export const FmsWaypointRow = memo(function FmsWaypointRow(props: FmsWaypointRowProps): ReactElement {
  const { waypoint, airway, ordinal, review, hasPositionColumn } = props;
  const { t } = useTranslation('fms');
  const { formatPosition } = useFormatters();
  const isRenamed = review.renamedWaypoints.has(waypoint);
  const mergeTarget = review.mergeTargets.get(waypoint);
  const typeLabel = waypoint.isPatternPoint ? t('waypoints.patternPoint') : t(`waypoints.type.${waypoint.type}`);
  const details = [
    isRenamed ? waypoint.name : typeLabel,
    airway && t('waypoints.via', { airway }),
    mergeTarget && t('waypoints.near', { identifier: mergeTarget.identifier }),
  ];
  const positionText = <AppText variant="secondary">{formatPosition(waypoint)}</AppText>;

  return (
    <View accessible style={styles.row}>
      {ordinal !== null && <OrdinalBadge ordinal={ordinal} />}
      <View style={styles.text}>
        <AppText variant="strong">{waypoint.identifier}</AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {joinPhrases(details)}
        </AppText>
        {!hasPositionColumn && positionText}
      </View>
      {mergeTarget && <StatusPill tone="caution" label={t('waypoints.tooClose')} />}
      {!mergeTarget && isRenamed && <StatusPill tone="info" label={t('waypoints.renamed')} />}
      {hasPositionColumn && positionText}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.control,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
