import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RouteToolProps } from '../routeTool';
import { describeInboundLeg, listWaypointNotes } from './describeWaypoint';
import { listWaypointChips } from './listWaypointChips';
import { QuickActionBar } from './QuickActionBar';
import { ReorderHandle } from './ReorderHandle';
import { WaypointTitle } from './WaypointTitle';

interface WaypointRowProps extends RouteToolProps {
  readonly row: PlanRow;
  readonly plan: MissionPlan;
  readonly isSelected: boolean;
  readonly isReadOnly: boolean;
  readonly onSelect: (waypointId: string) => void;
  readonly onReorder: (fromIndex: number, toIndex: number) => void;
}

/** The first tap selects the waypoint, and the second opens it. */
export const WaypointRow = memo(function WaypointRow(props: WaypointRowProps): ReactElement {
  const { row, plan, isSelected, isReadOnly, onSelect, onReorder, onOpenTool } = props;
  const { t } = useTranslation('route');
  const formatters = useFormatters();
  const { waypoint } = row;
  const waypointId = waypoint.id;
  const legText = describeInboundLeg(row, formatters);
  const notes = listWaypointNotes(row, plan, formatters);
  const noteTexts = notes.map(({ text }) => text);
  const timeText = formatters.formatEta(row.estimate?.arrival.timeMs ?? null);
  const chips = listWaypointChips(row, plan, formatters);

  function openDetails(actionId?: string): void {
    onSelect(waypointId);
    onOpenTool(
      actionId ? { kind: 'action', waypointId, actionId, returnTool: null } : { kind: 'waypoint', waypointId },
    );
  }

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.topRow}>
        <Touchable
          isRow
          accessibilityLabel={t('row.label', { number: waypoint.seq + 1, name: waypoint.name })}
          accessibilityHint={[legText, timeText, ...noteTexts].join(', ')}
          isSelected={isSelected}
          onPress={() => (isSelected ? openDetails() : onSelect(waypointId))}
          style={[styles.summary, isReadOnly && styles.summaryWithoutHandle]}
        >
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <AppText
              variant="caption"
              color={isSelected ? colors.onAccent : colors.textPrimary}
              maxFontSizeMultiplier={1}
            >
              {waypoint.seq + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <WaypointTitle waypoint={waypoint} notes={isSelected ? [] : notes} />
            <AppText variant="secondary">{legText}</AppText>
          </View>
          <AppText variant="strong">{timeText}</AppText>
        </Touchable>
        {!isReadOnly && <ReorderHandle waypoint={waypoint} onReorder={onReorder} />}
      </View>
      {isSelected && notes.length > 0 && (
        <AppText variant="secondary" style={styles.notes}>
          {noteTexts.join(' · ')}
        </AppText>
      )}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map(({ actionId, ...pillProps }, chipIndex) => (
            <Touchable
              key={chipIndex}
              accessibilityLabel={pillProps.label}
              onPress={() => openDetails(actionId)}
              style={styles.chip}
            >
              <StatusPill {...pillProps} />
            </Touchable>
          ))}
        </View>
      )}
      {isSelected && !isReadOnly && <QuickActionBar row={row} onOpenTool={onOpenTool} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: 6,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent },
  topRow: { flexDirection: 'row' },
  summary: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 5,
  },
  summaryWithoutHandle: { paddingRight: spacing.md },
  badge: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  selectedBadge: { backgroundColor: colors.accent },
  text: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingLeft: 48,
    paddingRight: spacing.xs,
    paddingBottom: 10,
  },
  notes: { marginTop: -6, paddingLeft: 48, paddingRight: spacing.xs, paddingBottom: 6, pointerEvents: 'none' },
  // The touch target extends 10 dp above and below the pill without taking space.
  chip: { maxWidth: '100%', marginVertical: -10, paddingVertical: 10 },
});
