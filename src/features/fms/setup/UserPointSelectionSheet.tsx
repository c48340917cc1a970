import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { Columns } from '../../../components/layout/Columns';
import { Sheet } from '../../../components/overlays/Sheet';
import { spacing } from '../../../config/theme';
import { matchUserPoints } from '../../../domain/search/matchUserPoints';
import type { UserPoint } from '../../../domain/userPoints/userPoint';
import { useFormatters } from '../../../hooks/useFormatters';
import { ChoiceRow } from './ChoiceRow';

interface UserPointSelectionSheetProps {
  readonly userPoints: readonly UserPoint[];
  readonly initialSelectedIds: ReadonlySet<string>;
  /** The selection is reported only here, so that a tap does not rebuild the export. */
  readonly onClose: (selectedIds: ReadonlySet<string>) => void;
}

export function UserPointSelectionSheet(props: UserPointSelectionSheetProps): ReactElement {
  const { userPoints, initialSelectedIds, onClose } = props;
  const { t } = useTranslation(['fms', 'common']);
  const { formatPosition } = useFormatters();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(initialSelectedIds);
  const matches = useMemo(
    () => matchUserPoints(userPoints, query).map(({ userPoint }) => userPoint),
    [userPoints, query],
  );

  function toggleUserPoint(id: string): void {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
    setSelectedIds(nextIds);
  }

  function closeSheet(): void {
    onClose(selectedIds);
  }

  const footer = (
    <Columns minColumnWidth={90} gap={spacing.sm}>
      <Button label={t('common:clear')} isDisabled={selectedIds.size === 0} onPress={() => setSelectedIds(new Set())} />
      <Button
        label={t('userPoints.selectAll')}
        isDisabled={matches.length === 0}
        onPress={() => setSelectedIds(new Set([...selectedIds, ...matches.map(({ id }) => id)]))}
      />
      <Button variant="primary" label={t('common:done')} onPress={closeSheet} />
    </Columns>
  );
  const subtitle =
    selectedIds.size === 0
      ? t('userPoints.sheetHint')
      : t('userPoints.chosen', { count: selectedIds.size, total: userPoints.length });

  return (
    <Sheet title={t('userPoints.choose')} subtitle={subtitle} contentMode="fill" footer={footer} onClose={closeSheet}>
      <SearchField placeholder={t('userPoints.search')} value={query} onChangeText={setQuery} style={styles.search} />
      <FlatList
        data={matches}
        extraData={selectedIds}
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={item.name}
            subtitle={formatPosition(item)}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleUserPoint(item.id)}
          />
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('userPoints.noMatch')} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  list: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
