import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { Columns } from '../../components/layout/Columns';
import { spacing } from '../../config/theme';
import type { StationKind } from '../../domain/aircraft/loadingData';
import { findStopIndex, getLoadTiming, getSpanToNextLanding, listItemsInSpan } from '../../domain/loading/loadStops';
import { getStandardWeightsKg } from '../../domain/loading/standardWeights';
import type { LoadItem } from '../../domain/mission/mission';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { describePosition, LOAD_ICONS } from '../aircraft';
import {
  createItems,
  createItemValues,
  findDefaultStationId,
  getLoadKind,
  type LoadItemValues,
} from './item/loadItemForm';
import { LoadItemSheet } from './item/LoadItemSheet';
import { LoadItemRow } from './LoadItemRow';
import { useLoadEditor } from './useLoadEditor';

/** Puts load on and off at one saved hover or landing action. */
export function ActionLoadEditor({ actionId }: { readonly actionId: string }): ReactElement {
  const { t } = useTranslation('loading');
  const { createId } = useServices();
  const formatters = useFormatters();
  const editor = useLoadEditor();
  const { mission, model, stops, isReadOnly, saveItems } = editor;
  const [editedValues, setEditedValues] = useState<LoadItemValues | null>(null);

  const stopIndex = findStopIndex(stops, actionId);
  if (stopIndex === stops.length - 1) return <AppText variant="secondary">{t('action.finalLanding')}</AppText>;

  const onwardSpan = getSpanToNextLanding(stops, stopIndex);
  const boardingItems = mission.loadItems.filter((item) => item.onActionId === actionId);
  const cockpitSeatIds = model.stations.filter(({ kind }) => kind === 'crew').map(({ id }) => id);
  const arrivingItems = listItemsInSpan(mission.loadItems, stops, {
    onIndex: stopIndex - 1,
    offIndex: stopIndex,
  }).filter(
    (item) => item.offActionId === actionId || item.kind !== 'crew' || !cockpitSeatIds.includes(item.seat ?? ''),
  );
  const stayingPassengers = arrivingItems.filter(
    (item) => (item.kind === 'passenger' || item.kind === 'baggage') && item.offActionId !== actionId,
  );
  const loadKind = stops[stopIndex]?.kind === 'hover' ? 'hook' : 'cargo';
  const createValues = (kind: StationKind): LoadItemValues =>
    createItemValues(kind, onwardSpan, findDefaultStationId(editor, kind, onwardSpan));

  function addPerson(): void {
    const values = { ...createValues('passenger'), weightKg: getStandardWeightsKg(model).male };
    if (values.seat === null) setEditedValues(values);
    else saveItems(createItems(values, editor, createId));
  }

  function setItemsUnloaded(items: readonly LoadItem[], isUnloaded: boolean): void {
    const offActionId = isUnloaded ? actionId : getLoadTiming(stops, onwardSpan).offActionId;
    saveItems(items.map((item) => ({ ...item, offActionId })));
  }

  return (
    <View style={styles.editor}>
      {(!isReadOnly || boardingItems.length > 0) && <AppText variant="label">{t('action.on')}</AppText>}
      {boardingItems.map((item) => (
        <LoadItemRow key={item.id} item={item} context={editor} onOpen={setEditedValues} />
      ))}
      {!isReadOnly && (
        <Columns gap={spacing.sm}>
          <Button icon={UserPlus} label={t('action.addPerson')} onPress={addPerson} />
          <Button
            icon={Plus}
            label={t(`action.add.${loadKind}`)}
            onPress={() => setEditedValues(createValues(loadKind))}
          />
        </Columns>
      )}
      {arrivingItems.length > 0 && (
        <AppText variant="label" style={styles.secondHeading}>
          {t('action.off')}
        </AppText>
      )}
      {!isReadOnly && stayingPassengers.length > 1 && (
        <Button label={t('action.allOff')} onPress={() => setItemsUnloaded(stayingPassengers, true)} />
      )}
      {arrivingItems.map((item) => (
        <SwitchRow
          key={item.id}
          icon={LOAD_ICONS[getLoadKind(item)]}
          label={item.name}
          hint={`${describePosition(item, model, formatters)} · ${formatters.formatQuantity('weight', item.weightKg, { rounding: 'up' })}`}
          value={item.offActionId === actionId}
          isDisabled={isReadOnly}
          onChange={(isUnloaded) => setItemsUnloaded([item], isUnloaded)}
        />
      ))}
      {editedValues && <LoadItemSheet initialValues={editedValues} onClose={() => setEditedValues(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6 },
  secondHeading: { marginTop: spacing.sm },
});
