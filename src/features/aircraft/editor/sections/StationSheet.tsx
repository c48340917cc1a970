import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../../../components/fields/ChoiceChips';
import { FormQuantityField } from '../../../../components/forms/FormQuantityField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Columns } from '../../../../components/layout/Columns';
import { AIRCRAFT_RANGES, MAX_NAME_LENGTH } from '../../../../domain/aircraft/aircraftRanges';
import { STATION_KINDS, type Station } from '../../../../domain/aircraft/loadingData';
import { stationSchema } from '../../../../domain/aircraft/loadingDataSchemas';
import { findStationByName } from '../../../../domain/loading/stations';
import { useServices } from '../../../../hooks/useServices';
import { describeIssues } from '../../describeIssues';
import { LOAD_ICONS } from '../../loadIcons';
import type { Draft } from '../aircraftDraft';

interface StationSheetProps {
  readonly initialStation: Draft<Station>;
  readonly stations: readonly Station[];
  readonly onSave: (station: Station) => void;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

/** `1A` is followed by `1B`. Other names have no successor. */
function suggestNextName(name: string): string {
  const [, rowNumber, letter] = /^(\d+)([A-Y])$/.exec(name) ?? [];
  return letter ? rowNumber + String.fromCharCode(letter.charCodeAt(0) + 1) : '';
}

export function StationSheet({ initialStation, stations, onSave, onDelete, onClose }: StationSheetProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { createId } = useServices();
  const isContinuingRef = useRef(false);
  const formik = useFormik({
    initialValues: initialStation,
    validate(draft) {
      const namesake = findStationByName(stations, draft.name.trim());
      const errors = describeIssues(stationSchema.safeParse(draft).error);
      return namesake && namesake.id !== draft.id ? { ...errors, name: t('errors.duplicateStation') } : errors;
    },
    onSubmit(draft, { resetForm }) {
      const station = stationSchema.parse(draft);
      onSave(station);
      if (!isContinuingRef.current) onClose();
      else
        resetForm({ values: { ...station, id: createId(), name: suggestNextName(station.name), lateralArmM: null } });
    },
  });
  const isNew = stations.every((station) => station.id !== formik.values.id);

  async function saveAndContinue(): Promise<void> {
    isContinuingRef.current = true;
    await formik.submitForm();
    isContinuingRef.current = false;
  }

  return (
    <FormSheet
      title={t(isNew ? 'stations.add' : 'stations.edit')}
      formik={formik}
      submitLabel={t('stations.done')}
      secondaryAction={isNew ? { label: t('stations.addNext'), onPress: saveAndContinue } : undefined}
      onDelete={isNew ? undefined : onDelete}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('stations.kind')}
        options={STATION_KINDS.map((kind) => ({
          value: kind,
          label: t(`stations.kinds.${kind}`),
          icon: LOAD_ICONS[kind],
        }))}
        value={formik.values.kind}
        onChange={(kind) => void formik.setFieldValue('kind', kind)}
      />
      <FormTextField
        name="name"
        label={t('stations.name')}
        placeholder={t('stations.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <Columns>
        <FormQuantityField
          name="armM"
          kind="arm"
          label={t('table.armM')}
          hint={t('hints.emptyArm')}
          {...AIRCRAFT_RANGES.armM}
        />
        <FormQuantityField
          isOptional
          name="lateralArmM"
          kind="arm"
          label={t('table.lateralArmM')}
          placeholder={t('stations.unknown')}
          hint={t('hints.lateralArm')}
          {...AIRCRAFT_RANGES.lateralArmM}
        />
      </Columns>
      <FormQuantityField
        isOptional
        name="maxWeightKg"
        kind="weight"
        label={t('stations.limit')}
        placeholder={t('stations.noLimit')}
        {...AIRCRAFT_RANGES.itemWeightKg}
      />
    </FormSheet>
  );
}
