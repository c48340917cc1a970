import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { useFieldValidity } from '../../components/fields/useFieldValidity';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import type { Mission } from '../../domain/mission/mission';
import { AircraftSelectField } from '../missionEditor';
import { PlanningSettingsFields } from '../preferences';

const MAX_NAME_LENGTH = 120;

export type MissionDetails = Pick<Mission, 'name' | 'aircraftId' | 'departureAt' | 'settings'>;

interface MissionDetailsSheetProps {
  readonly title: string;
  readonly submitLabel: string;
  /** An empty name means that the mission is new. */
  readonly initialDetails: MissionDetails;
  /** Used when the name is left empty. */
  readonly fallbackName: string;
  readonly isReadOnly?: boolean;
  readonly onSubmit: (details: MissionDetails) => void;
  readonly onClose: () => void;
}

export function MissionDetailsSheet(props: MissionDetailsSheetProps): ReactElement {
  const { title, submitLabel, fallbackName, isReadOnly = false, onSubmit, onClose } = props;
  const { name, aircraftId, departureAt, settings } = props.initialDetails;
  const { t } = useTranslation('missions');
  const validity = useFieldValidity();
  const { values, dirty, setFieldValue, submitForm } = useFormik<MissionDetails>({
    initialValues: { name, aircraftId, departureAt, settings },
    validateOnChange: false,
    onSubmit(details) {
      onClose();
      onSubmit({ ...details, name: details.name.trim() || fallbackName });
    },
  });

  const submitButton = (
    <Button variant="primary" label={submitLabel} isDisabled={validity.hasInvalidField} onPress={submitForm} />
  );
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={dirty} footer={!isReadOnly && submitButton}>
      <TextField
        label={t('details.name')}
        placeholder={fallbackName}
        maxLength={MAX_NAME_LENGTH}
        value={values.name}
        onChangeText={(text) => setFieldValue('name', text)}
        isDisabled={isReadOnly}
      />
      <AircraftSelectField
        aircraftId={values.aircraftId}
        onChange={(id) => setFieldValue('aircraftId', id)}
        isDisabled={isReadOnly}
      />
      {name !== '' && values.aircraftId !== aircraftId && (
        <Notice tone="caution" title={t('details.aircraftChanged')} message={t('details.aircraftChangedDetail')} />
      )}
      <DateTimeField
        label={t('details.departure')}
        value={values.departureAt}
        onChange={(time) => setFieldValue('departureAt', time)}
        isDisabled={isReadOnly}
      />
      <PlanningSettingsFields
        settings={values.settings}
        onChange={(nextSettings) => setFieldValue('settings', nextSettings)}
        validity={validity}
        isDisabled={isReadOnly}
      />
    </Sheet>
  );
}
