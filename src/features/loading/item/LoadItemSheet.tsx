import { useFormik } from 'formik';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/fields/ChoiceChips';
import { FormQuantityField } from '../../../components/forms/FormQuantityField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Columns } from '../../../components/layout/Columns';
import { STATION_KINDS, type StationKind } from '../../../domain/aircraft/loadingData';
import { findOccupant } from '../../../domain/loading/seatAssignment';
import { getItemWeightRangeKg, MAX_ITEM_NAME_LENGTH } from '../../../domain/loading/standardWeights';
import { isSeat } from '../../../domain/loading/stations';
import { useServices } from '../../../hooks/useServices';
import { LOAD_ICONS, PositionFields } from '../../aircraft';
import { useLoadEditor } from '../useLoadEditor';
import {
  createItems,
  findDefaultStationId,
  isGroup,
  listStationsForKind,
  validateItemValues,
  type LoadItemValues,
} from './loadItemForm';
import { StandardWeightButtons } from './StandardWeightButtons';
import { StopFields } from './StopFields';

interface LoadItemSheetProps {
  readonly initialValues: LoadItemValues;
  /** Offers to choose the person's next seat on the cabin plan. */
  readonly onMove?: (itemId: string) => void;
  readonly onClose: () => void;
}

export function LoadItemSheet({ initialValues, onMove, onClose }: LoadItemSheetProps): ReactElement {
  const { t } = useTranslation('loading');
  const { createId } = useServices();
  const editor = useLoadEditor();
  const { mission, model, stops, isReadOnly } = editor;
  const formik = useFormik({
    initialValues,
    validate: (values) => validateItemValues(values, editor),
    onSubmit(values) {
      editor.saveItems(createItems(values, editor, createId));
      onClose();
    },
  });
  const { values } = formik;
  const { id: itemId, kind } = values;
  const otherItems = mission.loadItems.filter((item) => item.id !== itemId);
  const passengerSeatCount = model.stations.filter((station) => station.kind === 'passenger').length;

  function changeKind(nextKind: StationKind): void {
    const isSeatKept =
      listStationsForKind(model, nextKind).some((station) => station.id === values.seat) &&
      isSeat(values) === isSeat({ kind: nextKind });
    void formik.setValues({
      ...values,
      kind: nextKind,
      seat: isSeatKept ? values.seat : findDefaultStationId(editor, nextKind, values),
    });
  }

  function deleteItem(id: string): void {
    editor.removeItem({ id, name: initialValues.name });
    onClose();
  }

  const canMove = onMove && itemId !== null && isSeat(values) && !formik.dirty && model.stations.some(isSeat);
  return (
    <FormSheet
      title={itemId === null ? t('item.addTitle') : initialValues.name}
      formik={formik}
      isReadOnly={isReadOnly}
      submitLabel={itemId === null ? t('item.add') : undefined}
      secondaryAction={
        canMove ? { label: t('item.move'), icon: ArrowLeftRight, onPress: () => onMove(itemId) } : undefined
      }
      onDelete={itemId === null ? undefined : () => deleteItem(itemId)}
      onClose={onClose}
    >
      <ChoiceChips
        isLabelHidden
        label={t('item.kind')}
        options={STATION_KINDS.map((value) => ({ value, label: t(`kinds.${value}`), icon: LOAD_ICONS[value] }))}
        value={kind}
        isDisabled={isReadOnly}
        onChange={changeKind}
      />
      <FormTextField
        name="name"
        label={t('item.name')}
        placeholder={t(`kinds.${kind}`)}
        autoCapitalize="words"
        maxLength={MAX_ITEM_NAME_LENGTH}
      />
      <Columns>
        <FormQuantityField name="weightKg" kind="weight" label={t('item.weight')} {...getItemWeightRangeKg(kind)} />
        {itemId === null && kind === 'passenger' && passengerSeatCount > 1 && (
          <FormQuantityField name="count" kind="count" label={t('item.count')} min={1} max={passengerSeatCount} />
        )}
      </Columns>
      {!isReadOnly && (kind === 'crew' || kind === 'passenger') && <StandardWeightButtons model={model} kind={kind} />}
      <StopFields
        stops={stops}
        span={values}
        error={formik.errors.offIndex}
        isDisabled={isReadOnly}
        onChange={(span) => void formik.setValues({ ...values, ...span })}
      />
      {isGroup(values) ? (
        <AppText variant="secondary">{t('item.countHint')}</AppText>
      ) : (
        <PositionFields
          stations={listStationsForKind(model, kind)}
          findOccupantName={(station) =>
            isSeat(values) ? findOccupant(otherItems, stops, values, station.id)?.name : undefined
          }
        />
      )}
    </FormSheet>
  );
}
