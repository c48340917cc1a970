import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/fields/SelectField';
import { useFormField } from '../../components/forms/FormProvider';
import { FormQuantityField } from '../../components/forms/FormQuantityField';
import { Columns } from '../../components/layout/Columns';
import { AIRCRAFT_RANGES } from '../../domain/aircraft/aircraftRanges';
import type { Station } from '../../domain/aircraft/loadingData';
import { useFormatters } from '../../hooks/useFormatters';

interface PositionFieldsProps {
  readonly stations: readonly Station[];
  /** A seat with an occupant cannot be chosen. */
  readonly findOccupantName: (station: Station) => string | undefined;
}

/** Edits the `seat`, `armM` and `lateralArmM` of the enclosing form. */
export function PositionFields({ stations, findOccupantName }: PositionFieldsProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { formatQuantity } = useFormatters();
  const seatField = useFormField<string | null>('seat');
  const options = stations.map((station) => {
    const name = findOccupantName(station);
    return {
      value: station.id,
      label: station.name,
      description: name === undefined ? formatQuantity('arm', station.armM) : t('position.takenBy', { name }),
      isDisabled: name !== undefined,
    };
  });

  return (
    <>
      {(stations.length > 0 || seatField.value !== null) && (
        <SelectField
          {...seatField}
          label={t('position.station')}
          options={[...options, { value: null, label: t('position.ownArm') }]}
        />
      )}
      {seatField.value === null && (
        <Columns>
          <FormQuantityField
            isOptional
            name="armM"
            kind="arm"
            label={t('table.armM')}
            hint={t('position.armHint')}
            {...AIRCRAFT_RANGES.armM}
          />
          <FormQuantityField
            isOptional
            name="lateralArmM"
            kind="arm"
            label={t('table.lateralArmM')}
            hint={t('hints.lateralArm')}
            {...AIRCRAFT_RANGES.lateralArmM}
          />
        </Columns>
      )}
    </>
  );
}
