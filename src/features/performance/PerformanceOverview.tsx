import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Columns } from '../../components/layout/Columns';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../config/theme';
import { listRowWarnings } from '../../domain/plan/rowStatus';
import { isSiteTemperatureAssumed } from '../../domain/plan/warnings/findRouteWarnings';
import { useLayout } from '../../hooks/useLayout';
import { EnvelopeCard } from '../aircraft';
import { useMissionEditor } from '../missionEditor';
import { WarningCard } from '../warnings';
import { FuelCard } from './fuel/FuelCard';
import { TimeOnSceneCard } from './fuel/TimeOnSceneCard';
import { PerformanceTotals } from './PerformanceTotals';
import { PerformanceList } from './table/PerformanceList';
import { MIN_TABLE_WIDTH, TableHeader } from './table/TableRow';

const CHART_COLUMN_WIDTH = 332;

interface PerformanceOverviewProps {
  /** The sheet of an open row is wider than the charts that it covers, so the table narrows to stay visible. */
  readonly isRowOpen: boolean;
  readonly onOpenRow: (waypointId: string) => void;
}

/** `split` has the charts beside the table. The other two have them below the rows. */
function useArrangement(): 'split' | 'table' | 'cards' {
  const { width, contentInsets, isWide } = useLayout();
  const { fontScale } = useWindowDimensions();
  const contentWidth = width - contentInsets.left - contentInsets.right - (isWide ? 2 * spacing.md : 0);
  const tableWidth = MIN_TABLE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  if (contentWidth >= tableWidth + spacing.md + CHART_COLUMN_WIDTH) return 'split';
  return contentWidth >= tableWidth ? 'table' : 'cards';
}

/** Totals, rows, the most severe warning with its remedy, and the CG and fuel charts. */
export function PerformanceOverview({ isRowOpen, onOpenRow }: PerformanceOverviewProps): ReactElement {
  const { t } = useTranslation('performance');
  const { plan, selectedWaypointId } = useMissionEditor();
  const arrangement = useArrangement();
  const { workPanelWidth } = useLayout();
  const selectedEstimate = plan.rows.find(({ waypoint }) => waypoint.id === selectedWaypointId)?.estimate;
  const [warning] = listRowWarnings(plan.warnings);

  const totals = <PerformanceTotals plan={plan} />;
  const warningCard = warning && <WarningCard key={warning.id} warning={warning} />;
  const envelopeCard = (
    <EnvelopeCard
      plan={plan}
      axis="longitudinal"
      selectedPoint={selectedEstimate?.heaviest.balance}
      minChartHeight={180}
      style={styles.chartCard}
    />
  );
  const fuelCard = <FuelCard plan={plan} selectedPoint={selectedEstimate?.arrival ?? null} style={styles.chartCard} />;
  const sceneCard = (
    <TimeOnSceneCard
      steps={plan.steps}
      waypoints={plan.mission.waypoints}
      style={arrangement === 'split' && styles.tableSection}
    />
  );
  const footnote = plan.rows.some(isSiteTemperatureAssumed) ? (
    <AppText variant="secondary" style={styles.footnote}>
      {t('row.isaFootnote')}
    </AppText>
  ) : null;

  if (arrangement === 'split') {
    return (
      <View style={[styles.content, styles.split]}>
        <View style={styles.tableColumn}>
          {totals}
          <View style={styles.table}>
            <TableHeader />
            <PerformanceList
              variant="table"
              onOpenRow={onOpenRow}
              ListFooterComponent={
                <>
                  {footnote}
                  {sceneCard}
                </>
              }
            />
          </View>
          {warningCard}
        </View>
        <ScrollView
          indicatorStyle="white"
          style={[styles.chartColumn, isRowOpen && { width: workPanelWidth - spacing.md }]}
          contentContainerStyle={styles.charts}
        >
          {envelopeCard}
          {fuelCard}
        </ScrollView>
      </View>
    );
  }

  return (
    <PerformanceList
      variant={arrangement}
      onOpenRow={onOpenRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {totals}
          {warningCard}
          {arrangement === 'table' && <TableHeader />}
        </View>
      }
      ListFooterComponent={
        <>
          {footnote}
          <View style={styles.footer}>
            <Columns minColumnWidth={300} gap={spacing.sm}>
              {envelopeCard}
              {fuelCard}
            </Columns>
            {sceneCard}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  split: { flex: 1, flexDirection: 'row', gap: spacing.md },
  tableColumn: { flex: 1, gap: spacing.md },
  table: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  tableSection: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.control },
  chartColumn: { width: CHART_COLUMN_WIDTH, flexGrow: 0, borderRadius: radii.card },
  charts: { flexGrow: 1, gap: spacing.md },
  chartCard: { flexGrow: 1 },
  header: { gap: spacing.sm },
  footer: { gap: spacing.sm, marginTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
