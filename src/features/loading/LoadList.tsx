import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../config/theme';
import { STATION_KINDS } from '../../domain/aircraft/loadingData';
import { listItemsInSpan, type StopSpan } from '../../domain/loading/loadStops';
import type { LoadItem } from '../../domain/mission/mission';
import { getLoadKind, type LoadItemValues } from './item/loadItemForm';
import { LoadItemRow } from './LoadItemRow';
import { useLoadEditor } from './useLoadEditor';

interface LoadListProps {
  readonly span: StopSpan;
  readonly onOpenItem: (values: LoadItemValues) => void;
}

export function LoadList({ span, onOpenItem }: LoadListProps): ReactElement {
  const { t } = useTranslation('loading');
  const editor = useLoadEditor();
  const { mission, model, stops } = editor;
  const [areOthersShown, setAreOthersShown] = useState(false);
  const itemsOnBoard = listItemsInSpan(mission.loadItems, stops, span);
  const otherItems = mission.loadItems.filter((item) => item.kind !== 'fuel' && !itemsOnBoard.includes(item));

  function renderRows(items: readonly LoadItem[]): ReactElement[] {
    const getKindIndex = (item: LoadItem): number => STATION_KINDS.indexOf(getLoadKind(item));
    const getStationIndex = (item: LoadItem): number => model.stations.findIndex((station) => station.id === item.seat);
    return [...items]
      .sort((left, right) => getKindIndex(left) - getKindIndex(right) || getStationIndex(left) - getStationIndex(right))
      .map((item) => <LoadItemRow key={item.id} item={item} context={editor} onOpen={onOpenItem} />);
  }

  return (
    <View style={styles.list}>
      <AppText variant="label" role="heading">
        {t('list.title')}
      </AppText>
      {itemsOnBoard.length === 0 && (
        <AppText tone="neutral" align="center" style={styles.empty}>
          {t('list.empty')}
        </AppText>
      )}
      {renderRows(itemsOnBoard)}
      {otherItems.length > 0 && (
        <Button
          variant="plain"
          label={areOthersShown ? t('list.hideOthers') : t('list.showOthers', { count: otherItems.length })}
          onPress={() => setAreOthersShown(!areOthersShown)}
        />
      )}
      {areOthersShown && renderRows(otherItems)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  empty: { padding: spacing.lg },
});
