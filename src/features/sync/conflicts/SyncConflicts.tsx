import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { PanelScreen } from '../../../components/layout/PanelScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import type { Formatters } from '../../../config/createFormatters';
import { spacing } from '../../../config/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAircraftStore, getMissionStore, getTraceStore, getUserPointStore } from '../../records';
import { ConflictCard, type ConflictCardProps } from './ConflictCard';
import { listDifferences, type RecordSection } from './listDifferences';
import { MissionConflictCard } from './MissionConflictCard';
import { copyAircraft, copyUserPoint } from './recordCopies';
import { listAircraftSections, listTraceSections, listUserPointSections } from './recordSections';
import { useConflicts } from './useConflicts';

interface RecordConflictCardProps<Item> extends Omit<ConflictCardProps<Item>, 'differences'> {
  readonly listSections: (record: Item, formatters: Formatters) => RecordSection[];
}

/** The card of a record that refers to no other record. */
function RecordConflictCard<Item>({ listSections, ...cardProps }: RecordConflictCardProps<Item>): ReactElement {
  const formatters = useFormatters();
  const { local, remote } = cardProps.conflict;
  const listCopySections = (record: Item | null): RecordSection[] => (record ? listSections(record, formatters) : []);
  return (
    <ConflictCard
      {...cardProps}
      differences={listDifferences(listCopySections(local), listCopySections(remote), formatters)}
    />
  );
}

export function SyncConflicts(): ReactElement {
  const { t } = useTranslation('sync');
  const { goBack, openMissionList } = useAppNavigation();
  const cards = [
    ...useConflicts(getMissionStore).map((conflict) => (
      <MissionConflictCard key={conflict.recordId} conflict={conflict} />
    )),
    ...useConflicts(getAircraftStore).map((conflict) => (
      <RecordConflictCard
        key={conflict.recordId}
        conflict={conflict}
        listSections={listAircraftSections}
        copyRecord={copyAircraft}
      />
    )),
    ...useConflicts(getUserPointStore).map((conflict) => (
      <RecordConflictCard
        key={conflict.recordId}
        conflict={conflict}
        listSections={listUserPointSections}
        copyRecord={copyUserPoint}
      />
    )),
    // Two copies of a trace always share their points, so there is no second one to keep.
    ...useConflicts(getTraceStore).map((conflict) => (
      <RecordConflictCard key={conflict.recordId} conflict={conflict} listSections={listTraceSections} />
    )),
  ];

  return (
    <PanelScreen variant="wide">
      <ScreenHeader title={t('conflicts.title')} subtitle={t('conflicts.subtitle')} onBack={goBack} />
      <FlatList
        data={cards}
        renderItem={({ item }) => item}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('conflicts.emptyTitle')}
            message={t('conflicts.emptyMessage')}
            action={{ label: t('conflicts.backToMissions'), onPress: openMissionList }}
          />
        }
        contentContainerStyle={styles.list}
      />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 780,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
