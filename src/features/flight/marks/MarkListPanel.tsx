import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { getUserPointStore, useRecords } from '../../records';
import { FlightSheet } from '../panels/FlightSheet';
import { usePanelActions } from '../panels/panelStore';
import { panelStyles } from '../panels/panelStyles';

export function MarkListPanel(): ReactElement {
  const { t } = useTranslation('flight');
  const { formatAge, formatPosition } = useFormatters();
  const { openPanel } = usePanelActions();
  const nowMs = useNow();
  const userPoints = useRecords(getUserPointStore);
  const marks = useMemo(
    () =>
      userPoints
        .filter(({ source }) => source === 'inflightMark')
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [userPoints],
  );

  return (
    <FlightSheet title={t('marks.title')}>
      <FlatList
        data={marks}
        keyExtractor={({ id }) => id}
        contentContainerStyle={panelStyles.list}
        ListEmptyComponent={
          <EmptyState icon={MapPin} title={t('marks.emptyTitle')} message={t('marks.emptyMessage')} />
        }
        renderItem={({ item }) => (
          <ListRow
            icon={MapPin}
            title={item.name}
            subtitle={`${formatAge(item.createdAt, nowMs)} · ${formatPosition(item)}`}
            hasChevron
            onPress={() => openPanel({ kind: 'mark', userPointId: item.id })}
            style={panelStyles.row}
          />
        )}
      />
    </FlightSheet>
  );
}
