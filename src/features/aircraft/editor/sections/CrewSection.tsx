import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { useFormErrors, useFormField } from '../../../../components/forms/FormProvider';
import { Columns } from '../../../../components/layout/Columns';
import { ListRow } from '../../../../components/ListRow';
import { spacing } from '../../../../config/theme';
import type { StandardLoadItem } from '../../../../domain/aircraft/aircraft';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { STANDARD_CREW_WEIGHT_KG } from '../../../../domain/loading/standardWeights';
import { useFormatters } from '../../../../hooks/useFormatters';
import { describePosition } from '../../describePosition';
import { LOAD_ICONS } from '../../loadIcons';
import type { AircraftDraft, Draft } from '../aircraftDraft';
import { StandardLoadSheet } from './StandardLoadSheet';

const ITEM_KINDS = ['crew', 'cargo'] as const;

export function CrewSection({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  const { t } = useTranslation('aircraft');
  const formatters = useFormatters();
  const { values } = useFormikContext<AircraftDraft>();
  const errors = useFormErrors();
  const { value: items, onChange, isDisabled } = useFormField<readonly StandardLoadItem[]>('standardLoad');
  const [editedItem, setEditedItem] = useState<Draft<StandardLoadItem> | null>(null);
  const stations = values.operatorData.stations ?? typeModel.stations;
  const otherItems = items.filter((item) => item !== editedItem);
  const isNew = otherItems.length === items.length;

  function addItem(kind: StandardLoadItem['kind']): void {
    const freeCrewSeat = stations.find(
      (station) => station.kind === 'crew' && items.every((item) => item.seat !== station.id),
    );
    const item = { kind, name: '', weightKg: null, seat: null, armM: null, lateralArmM: 0 };
    setEditedItem(
      kind === 'crew' ? { ...item, weightKg: STANDARD_CREW_WEIGHT_KG, seat: freeCrewSeat?.id ?? null } : item,
    );
  }

  function saveItems(nextItems: readonly StandardLoadItem[]): void {
    onChange(nextItems);
    setEditedItem(null);
  }

  return (
    <>
      <Card title={t('fields.standardLoad')}>
        <AppText variant="secondary">
          {t('standardLoad.hint', { weight: formatters.formatQuantity('weight', STANDARD_CREW_WEIGHT_KG) })}
        </AppText>
        {!isDisabled && (
          <Columns minColumnWidth={200} gap={spacing.sm}>
            {ITEM_KINDS.map((kind) => (
              <Button key={kind} icon={Plus} label={t(`standardLoad.add.${kind}`)} onPress={() => addItem(kind)} />
            ))}
          </Columns>
        )}
      </Card>
      <View style={styles.list}>
        {items.map((item, index) => {
          const error = errors[`standardLoad.${index}.seat`];
          return (
            <ListRow
              key={index}
              icon={LOAD_ICONS[item.kind]}
              tone={error ? 'danger' : 'neutral'}
              title={item.name}
              subtitle={error ?? describePosition(item, { stations }, formatters)}
              trailing={<AppText variant="strong">{formatters.formatQuantity('weight', item.weightKg)}</AppText>}
              accessibilityLabel={t('standardLoad.editLabel', { name: item.name })}
              hasChevron={!isDisabled}
              onPress={isDisabled ? undefined : () => setEditedItem(item)}
            />
          );
        })}
      </View>
      {editedItem && (
        <StandardLoadSheet
          initialItem={editedItem}
          otherItems={otherItems}
          stations={stations}
          onSave={(savedItem) =>
            saveItems(isNew ? [...items, savedItem] : items.map((item) => (item === editedItem ? savedItem : item)))
          }
          onDelete={isNew ? undefined : () => saveItems(otherItems)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
