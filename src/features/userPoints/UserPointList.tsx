import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../config/theme';
import { matchUserPoints } from '../../domain/search/matchUserPoints';
import { sortUserPoints } from '../../domain/userPoints/sortUserPoints';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { ReadOnlyNotice } from '../account';
import { UserPointRow } from './UserPointRow';

interface UserPointListProps {
  readonly userPoints: readonly UserPoint[];
  readonly query: string;
  readonly onOpen: (userPoint: UserPoint) => void;
  readonly onCreate: () => void;
}

export function UserPointList({ userPoints, query, onOpen, onCreate }: UserPointListProps): ReactElement {
  const { t } = useTranslation('userPoints');
  const sortedPoints = useMemo(() => sortUserPoints(userPoints), [userPoints]);
  const matches = useMemo(() => matchUserPoints(sortedPoints, query), [sortedPoints, query]);

  const emptyState =
    userPoints.length === 0 ? (
      <EmptyState
        icon={MapPin}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('new'), icon: Plus, onPress: onCreate }}
      />
    ) : (
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message', { query })} />
    );

  return (
    <FlatList
      data={matches}
      keyExtractor={({ userPoint }) => userPoint.id}
      renderItem={({ item }) => <UserPointRow userPoint={item.userPoint} onPress={onOpen} />}
      ListHeaderComponent={<ReadOnlyNotice />}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
