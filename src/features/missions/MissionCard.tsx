import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, type Tone } from '../../config/theme';
import type { Mission, MissionStatus } from '../../domain/mission/mission';
import { hasUnacknowledgedWarning } from '../../domain/plan/planReadiness';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAircraftName } from '../missionEditor';
import { useMissionPlan } from '../plan';
import { MissionSyncPill } from '../sync';
import { ProfileThumbnail } from '../terrain';

const STATUS_TONES: Record<MissionStatus, Tone> = {
  draft: 'neutral',
  planned: 'success',
  flown: 'info',
  archived: 'neutral',
};

/** Names the departure and every landing. */
function formatStops({ waypoints }: Mission): string {
  return waypoints
    .filter(
      ({ seq, actions }) => seq === 0 || seq === waypoints.length - 1 || actions.some(({ kind }) => kind === 'landing'),
    )
    .map(({ name }) => name)
    .join(' → ');
}

interface MissionCardProps {
  readonly mission: Mission;
  /** True when the map shows this mission's route. */
  readonly isOnMap: boolean;
  readonly nowMs: number;
  readonly onOpenMenu: (missionId: string) => void;
}

export const MissionCard = memo(function MissionCard({
  mission,
  isOnMap,
  nowMs,
  onOpenMenu,
}: MissionCardProps): ReactElement {
  const { t } = useTranslation('missions');
  const { openMissionEditor } = useAppNavigation();
  const { formatRelativeDateTime, formatQuantity, formatDuration } = useFormatters();
  const { plan, isLoading } = useMissionPlan(mission);
  const hasRoute = plan !== null && plan.legs.length > 0;
  const figures = hasRoute
    ? [formatQuantity('distance', plan.totals.distanceNm, { decimals: 0 }), formatDuration(plan.totals.durationMin)]
    : [];
  const summary = [formatRelativeDateTime(mission.departureAt, nowMs), ...figures].join(' · ');
  const statusLabel = t(`status.${mission.status}`);
  const needsReview =
    mission.status === 'planned' && plan !== null && !isLoading && hasUnacknowledgedWarning(mission, plan.warnings);

  return (
    <View>
      <Touchable
        isRow
        accessibilityLabel={`${mission.name}, ${statusLabel}`}
        accessibilityHint={needsReview ? `${t('needsReview')}. ${summary}` : summary}
        onPress={() => openMissionEditor(mission.id)}
        onLongPress={() => onOpenMenu(mission.id)}
        style={[styles.card, isOnMap && styles.selectedCard]}
      >
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {mission.name}
          </AppText>
          <StatusPill label={statusLabel} tone={needsReview ? 'neutral' : STATUS_TONES[mission.status]} />
        </View>
        <View style={styles.bodyRow}>
          <View style={styles.details}>
            <AppText numberOfLines={1} ellipsizeMode="middle">
              {formatStops(mission) || t('noRoute')}
            </AppText>
            <AppText variant="secondary">{summary}</AppText>
            <View style={styles.aircraftRow}>
              <AppText variant="secondary" numberOfLines={1}>
                {plan ? formatAircraftName(plan.aircraft) : t('noAircraft')}
              </AppText>
              {needsReview && <StatusPill label={t('needsReview')} tone="danger" />}
              <MissionSyncPill missionId={mission.id} />
            </View>
          </View>
          {hasRoute && <ProfileThumbnail plan={plan} />}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        color={colors.textSecondary}
        accessibilityLabel={t('menu.options', { name: mission.name })}
        onPress={() => onOpenMenu(mission.id)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: 13,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, paddingRight: spacing.xxl },
  title: { flex: 1, fontSize: 16, lineHeight: 24 },
  bodyRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  details: { flex: 1, gap: 2 },
  aircraftRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  menuButton: { position: 'absolute', top: 4, right: 2 },
});
