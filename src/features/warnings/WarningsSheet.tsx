import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { spacing } from '../../config/theme';
import type { PlanWarning } from '../../domain/plan/planWarning';
import type { OverheadNote } from '../../domain/terrain/routeProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from '../missionEditor';
import { getRouteAnalysis, OverheadNotice } from '../terrain';
import { WarningCard } from './WarningCard';

/** A longer list fills the sheet and is virtualized. */
const MAX_FITTED_ENTRY_COUNT = 8;

type Entry = PlanWarning | { readonly id: string; readonly severity: 'note'; readonly note: OverheadNote };

interface WarningsSheetProps {
  readonly title: string;
  readonly footer?: ReactNode;
  readonly onClose: () => void;
}

/** Every error, warning and caution of the open mission, then its overhead climbs and descents. */
export function WarningsSheet({ title, footer, onClose }: WarningsSheetProps): ReactElement {
  const { t } = useTranslation('warnings');
  const { formatDateTime } = useFormatters();
  const { mission, plan, isPlanLoading, isReadOnly, editMission } = useMissionEditor();
  const { overheadNotes } = getRouteAnalysis(plan).profile;
  const noteEntries = mission.waypoints
    .flatMap(({ id }) => overheadNotes.filter(({ waypointId }) => waypointId === id))
    .map((note, index): Entry => ({ id: `note:${index}`, severity: 'note', note }));
  const entries = [...plan.warnings, ...noteEntries];
  const isVirtualized = entries.length > MAX_FITTED_ENTRY_COUNT;
  const acknowledgedAt = mission.acknowledgement?.acknowledgedAt;

  function renderEntry(entry: Entry, index: number): ReactElement {
    return (
      <View key={entry.id} style={styles.entry}>
        {entries[index - 1]?.severity !== entry.severity && (
          <AppText variant="label" role="heading" style={styles.heading}>
            {t(`list.sections.${entry.severity}`)}
          </AppText>
        )}
        {entry.severity === 'note' ? (
          <OverheadNotice plan={plan} note={entry.note} onEditMission={isReadOnly ? null : editMission} />
        ) : (
          <WarningCard warning={entry} onNavigate={onClose} />
        )}
      </View>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={acknowledgedAt && t('list.acknowledgedAt', { time: formatDateTime(acknowledgedAt) })}
      contentMode={isVirtualized ? 'fill' : 'scroll'}
      footer={footer}
      onClose={onClose}
    >
      {entries.length === 0 && isPlanLoading && <Notice tone="neutral" title={t('list.loading')} />}
      {entries.length === 0 && !isPlanLoading && (
        <EmptyState icon={CircleCheck} tone="success" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      )}
      {isVirtualized ? (
        <FlatList
          data={entries}
          renderItem={({ item, index }) => renderEntry(item, index)}
          contentContainerStyle={styles.list}
        />
      ) : (
        entries.map(renderEntry)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  entry: { gap: spacing.sm },
  heading: { paddingHorizontal: 6, paddingTop: spacing.xs },
});
