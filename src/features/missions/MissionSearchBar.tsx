import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { colors, spacing } from '../../config/theme';
import type { StatusFilter } from './listMissionSections';

const STATUS_FILTERS: readonly StatusFilter[] = ['all', 'draft', 'planned', 'flown', 'archived'];

export interface MissionSearch {
  readonly searchText: string;
  readonly statusFilter: StatusFilter;
}

interface MissionSearchBarProps {
  readonly search: MissionSearch;
  readonly onChange: (search: MissionSearch) => void;
}

export function MissionSearchBar({ search, onChange }: MissionSearchBarProps): ReactElement {
  const { t } = useTranslation('missions');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getFilterLabel = (filter: StatusFilter): string => (filter === 'all' ? t('all') : t(`status.${filter}`));
  const filterActions = STATUS_FILTERS.map((statusFilter) => ({
    title: getFilterLabel(statusFilter),
    isSelected: statusFilter === search.statusFilter,
    onPress: () => onChange({ ...search, statusFilter }),
  }));
  return (
    <View style={styles.bar}>
      <SearchField
        placeholder={t('search')}
        value={search.searchText}
        onChangeText={(searchText) => onChange({ ...search, searchText })}
        style={styles.searchField}
      />
      <Button
        icon={ListFilter}
        label={getFilterLabel(search.statusFilter)}
        accessibilityLabel={`${t('filter')}: ${getFilterLabel(search.statusFilter)}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.filterButton}
      />
      {isMenuOpen && <ActionMenu title={t('filter')} actions={filterActions} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  searchField: { flex: 1 },
  filterButton: { backgroundColor: colors.control },
});
