import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PanelScreen } from '../../components/layout/PanelScreen';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { ReadOnlyNotice, useRequireSubscription } from '../account';
import { RouteImportSheet, useRouteImport } from '../importExport';
import { formatAircraftName } from '../missionEditor';
import { NotCurrentBanner } from '../packs';
import { getAircraftStore, getMissionStore, useRecord, useRecords } from '../records';
import { SyncNotices, useSyncRefreshControl } from '../sync';
import { FirstMissionChecklist } from './FirstMissionChecklist';
import { listMissionSections } from './listMissionSections';
import { MissionCard } from './MissionCard';
import { MissionListHeader } from './MissionListHeader';
import { MissionListMap } from './MissionListMap';
import { MissionMenu } from './MissionMenu';
import { type MissionSearch, MissionSearchBar } from './MissionSearchBar';
import { type InitialRoute, NewMissionSheet } from './NewMissionSheet';
import { useMissionsWhileFocused } from './useMissionsWhileFocused';

const EMPTY_ROUTE: InitialRoute = { name: '', waypoints: [] };
const EMPTY_SEARCH: MissionSearch = { searchText: '', statusFilter: 'all' };

export function MissionList(): ReactElement {
  const { t } = useTranslation('missions');
  const { isWide } = useLayout();
  const nowMs = useNow();
  const requireSubscription = useRequireSubscription();
  const refreshControl = useSyncRefreshControl();
  const routeImport = useRouteImport();
  const missions = useMissionsWhileFocused();
  const fleet = useRecords(getAircraftStore);
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const [newMissionRoute, setNewMissionRoute] = useState<InitialRoute | null>(null);
  const [menuMissionId, setMenuMissionId] = useState<string | null>(null);
  const menuMission = useRecord(getMissionStore, menuMissionId);

  const sections = useMemo(() => {
    const aircraftNames = new Map(fleet.map((aircraft) => [aircraft.id, formatAircraftName(aircraft)]));
    return listMissionSections(missions, {
      ...search,
      nowMs,
      getAircraftName: ({ aircraftId }) => aircraftNames.get(aircraftId) ?? '',
    });
  }, [missions, fleet, search, nowMs]);
  const firstMission = sections[0]?.data[0] ?? null;
  const hasMissions = missions.length > 0;
  const startCreating = (): void => setNewMissionRoute(requireSubscription() ? EMPTY_ROUTE : null);

  function renderEmptyList(): ReactElement {
    if (!hasMissions) return <FirstMissionChecklist onCreate={startCreating} />;
    if (search.searchText.trim() === '' && search.statusFilter === 'all') {
      return (
        <EmptyState
          icon={Archive}
          title={t('allArchivedTitle')}
          action={{ label: t('create'), variant: 'secondary', onPress: startCreating }}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatchTitle')}
        action={{ label: t('showAll'), variant: 'secondary', onPress: () => setSearch(EMPTY_SEARCH) }}
      />
    );
  }

  return (
    <>
      {isWide && <MissionListMap mission={firstMission} />}
      <PanelScreen variant="work">
        <MissionListHeader onCreate={hasMissions ? startCreating : null} onImport={routeImport.pickFile} />
        {hasMissions && <MissionSearchBar search={search} onChange={setSearch} />}
        <SectionList
          sections={sections}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MissionCard
              mission={item}
              isOnMap={isWide && item === firstMission}
              nowMs={nowMs}
              onOpenMenu={setMenuMissionId}
            />
          )}
          renderSectionHeader={({ section }) => (
            <AppText variant="label" role="heading" style={styles.sectionHeader}>
              {t(`sections.${section.key}`)}
            </AppText>
          )}
          ListHeaderComponent={
            <>
              <ReadOnlyNotice />
              <SyncNotices />
              {!isWide && <NotCurrentBanner />}
            </>
          }
          ListHeaderComponentStyle={styles.notices}
          refreshControl={refreshControl}
          ListEmptyComponent={renderEmptyList()}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      </PanelScreen>
      <RouteImportSheet
        routeImport={routeImport}
        routeDestination={{ kind: 'newMission', onImportRoute: setNewMissionRoute }}
      />
      {newMissionRoute && <NewMissionSheet route={newMissionRoute} onClose={() => setNewMissionRoute(null)} />}
      {menuMission && <MissionMenu mission={menuMission} onClose={() => setMenuMissionId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  notices: { gap: spacing.sm },
  sectionHeader: { paddingHorizontal: spacing.xs },
});
