import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { StationKind } from '../../domain/aircraft/loadingData';
import { getSpanToNextLanding, type StopSpan } from '../../domain/loading/loadStops';
import { createItemValues, findDefaultStationId, type LoadItemValues } from './item/loadItemForm';
import { PassengerListSheet } from './PassengerListSheet';
import { useLoadEditor } from './useLoadEditor';

interface LoadActionsProps {
  readonly span: StopSpan;
  readonly onOpenItem: (values: LoadItemValues) => void;
}

/** New load comes on at the start of the selected sector and goes off at the next landing. */
export function LoadActions({ span, onOpenItem }: LoadActionsProps): ReactElement {
  const { t } = useTranslation('loading');
  const editor = useLoadEditor();
  const [isPasting, setIsPasting] = useState(false);
  const newItemSpan = getSpanToNextLanding(editor.stops, span.onIndex);

  function addItem(kind: StationKind): void {
    onOpenItem(createItemValues(kind, newItemSpan, findDefaultStationId(editor, kind, newItemSpan)));
  }

  return (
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
      {isPasting && <PassengerListSheet initialSpan={newItemSpan} onClose={() => setIsPasting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1 },
});
