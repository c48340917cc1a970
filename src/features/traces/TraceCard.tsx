import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { ValueTile } from '../../components/ValueTile';
import { colors, radii, spacing } from '../../config/theme';
import { computeTraceDurationMs, type Trace } from '../../domain/traces/trace';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';

interface TraceCardProps {
  readonly trace: Trace;
  /** True when the map shows this trace. */
  readonly isOnMap: boolean;
  readonly onOpenMenu: (traceId: string) => void;
}

export const TraceCard = memo(function TraceCard({ trace, isOnMap, onOpenMenu }: TraceCardProps): ReactElement {
  const { t } = useTranslation('traces');
  const { openTraceReplay } = useAppNavigation();
  const { formatDate, formatTime, formatDuration, formatQuantityParts } = useFormatters();
  const name = trace.missionName ?? t('noMission');
  const period = `${formatDate(trace.startedAt)} · ${formatTime(trace.startedAt)} – ${formatTime(trace.endedAt)}`;

  return (
    <View>
      <Touchable
        isRow
        accessibilityLabel={`${name}, ${period}`}
        onPress={() => openTraceReplay(trace.id)}
        onLongPress={() => onOpenMenu(trace.id)}
        style={[styles.card, isOnMap && styles.selectedCard]}
      >
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {name}
        </AppText>
        <AppText variant="secondary">{period}</AppText>
        <View style={styles.figures}>
          <ValueTile
            label={t('duration')}
            value={formatDuration(computeTraceDurationMs(trace) / MS_PER_MINUTE)}
            style={styles.figure}
          />
          <ValueTile
            label={t('distance')}
            {...formatQuantityParts('distance', trace.distanceNm)}
            style={styles.figure}
          />
          <ValueTile
            label={t('maxAltitude')}
            {...formatQuantityParts('altitude', trace.maxAltFt)}
            style={styles.figure}
          />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        color={colors.textSecondary}
        accessibilityLabel={t('options', { name })}
        onPress={() => onOpenMenu(trace.id)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: 13,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent },
  title: { paddingRight: spacing.xxl, fontSize: 16, lineHeight: 24 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 10 },
  figure: { flexGrow: 1, minWidth: 88 },
  menuButton: { position: 'absolute', top: 4, right: 2 },
});
