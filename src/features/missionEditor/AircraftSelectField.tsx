import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/fields/SelectField';
import { getAircraftStore, useRecords } from '../records';
import { formatAircraftName } from './formatAircraftName';

interface AircraftSelectFieldProps {
  readonly aircraftId: string;
  readonly onChange: (aircraftId: string) => void;
  readonly isDisabled?: boolean;
}

export function AircraftSelectField({ aircraftId, onChange, isDisabled }: AircraftSelectFieldProps): ReactElement {
  const { t } = useTranslation('missions');
  const options = useRecords(getAircraftStore)
    .map((aircraft) => ({ value: aircraft.id, label: formatAircraftName(aircraft) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <SelectField
      label={t('details.aircraft')}
      options={options}
      value={aircraftId}
      onChange={onChange}
      isDisabled={isDisabled}
    />
  );
}
