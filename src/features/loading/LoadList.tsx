import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../config/theme';
import { STATION_KINDS, type StationKind } from '../../domain/aircraft/loadingData';
import { getSpanToNextLanding, listItemsInSpan, type StopSpan } from '../../domain/loading/loadStops';
import type { LoadItem } from '../../domain/mission/mission';
import { createItemValues, findDefaultStationId, getLoadKind, type LoadItemValues } from './item/loadItemForm';
import { LoadItemRow } from './LoadItemRow';
import { PassengerListSheet } from './PassengerListSheet';
import { useLoadEditor } from './useLoadEditor';

interface LoadListProps {
  readonly span: StopSpan;
  readonly onOpenItem: (values: LoadItemValues) => void;
}

export function LoadList({ span, onOpenItem }: LoadListProps): ReactElement {
  const { t } = useTranslation('loading');
  const editor = useLoadEditor();
  const { mission, model, stops, isReadOnly } = editor;
  const [isPasting, setIsPasting] = useState(false);
  const [areOthersShown, setAreOthersShown] = useState(false);
  const newItemSpan = getSpanToNextLanding(stops, span.onIndex);
  const itemsOnBoard = listItemsInSpan(mission.loadItems, stops, span);
  const otherItems = mission.loadItems.filter((item) => item.kind !== 'fuel' && !itemsOnBoard.includes(item));

  function addItem(kind: StationKind): void {
    onOpenItem(createItemValues(kind, newItemSpan, findDefaultStationId(editor, kind, newItemSpan)));
  }

  function renderRows(items: readonly LoadItem[]): ReactElement[] {
    const getKindIndex = (item: LoadItem): number => STATION_KINDS.indexOf(getLoadKind(item));
    const getStationIndex = (item: LoadItem): number => model.stations.findIndex((station) => station.id === item.seat);
    return [...items]
      .sort((left, right) => getKindIndex(left) - getKindIndex(right) || getStationIndex(left) - getStationIndex(right))
      .map((item) => <LoadItemRow key={item.id} item={item} context={editor} onOpen={onOpenItem} />);
  }

  return (
    <View style={styles.list}>
      {!isReadOnly && (
        <View style={styles.actions}>
          <Button
            icon={UserPlus}
            label={t('list.addPassenger')}
            onPress={() => addItem('passenger')}
            style={styles.action}
          />
          <Button icon={Plus} label={t('list.addLoad')} onPress={() => addItem('baggage')} style={styles.action} />
          <Button
            icon={ClipboardPaste}
            label={t('list.pasteList')}
            onPress={() => setIsPasting(true)}
            style={styles.action}
          />
        </View>
      )}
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
      {isPasting && <PassengerListSheet initialSpan={newItemSpan} onClose={() => setIsPasting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 6 },
  action: { flexGrow: 1 },
  empty: { padding: spacing.lg },
});
