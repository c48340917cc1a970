import History from 'lucide-react-native/icons/history';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { PanelScreen } from '../../components/layout/PanelScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MapGestureSurface, useMapPadding } from '../../components/map';
import { sizes, spacing } from '../../config/theme';
import { sumBy } from '../../domain/collections/sumBy';
import { computeTraceDurationMs } from '../../domain/traces/trace';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { getTraceStore, useRecord, useRecords } from '../records';
import { TraceCard } from './TraceCard';
import { TraceMap } from './TraceMap';
import { TraceMenu } from './TraceMenu';

/** Newest first. In the wide layout the map shows the newest. */
export function TraceList(): ReactElement {
  const { t } = useTranslation('traces');
  const { isWide, contentInsets, workPanelWidth } = useLayout();
  const { formatDuration } = useFormatters();
  const { openFlight } = useAppNavigation();
  const records = useRecords(getTraceStore);
  const [menuTraceId, setMenuTraceId] = useState<string | null>(null);
  const menuTrace = useRecord(getTraceStore, menuTraceId);
  const traces = useMemo(
    () => [...records].sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt)),
    [records],
  );

  const mapInsets = { ...contentInsets, right: contentInsets.right + (isWide ? workPanelWidth + sizes.panelInset : 0) };
  useMapPadding(mapInsets);

  const mapTrace = isWide ? traces[0] : undefined;
  const totalDurationMs = sumBy(traces, computeTraceDurationMs);
  const totals = t('totals', { count: traces.length, duration: formatDuration(totalDurationMs / MS_PER_MINUTE) });
  return (
    <>
      {mapTrace ? <TraceMap trace={mapTrace} insets={mapInsets} /> : <MapGestureSurface />}
      <PanelScreen variant="work">
        <ScreenHeader title={t('title')} subtitle={traces.length > 0 && totals} />
        <FlatList
          data={traces}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TraceCard trace={item} isOnMap={item === mapTrace} onOpenMenu={setMenuTraceId} />}
          ListEmptyComponent={
            <EmptyState
              icon={History}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('openFlight'), onPress: () => openFlight() }}
            />
          }
          contentContainerStyle={styles.list}
        />
      </PanelScreen>
      <TraceMenu trace={menuTrace} onClose={() => setMenuTraceId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
