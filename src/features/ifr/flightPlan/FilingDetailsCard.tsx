import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { type FilingDetails, FLIGHT_TYPES, SPECIAL_STATUSES } from '../../../formats/icao/buildFlightPlan';

const FREE_TEXT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, maxLength: 200 } as const;

interface FilingDetailsCardProps {
  readonly details: FilingDetails;
  /** Item 10a. */
  readonly equipment: string;
  readonly onChange: (changes: Partial<FilingDetails>) => void;
}

export function FilingDetailsCard({ details, equipment, onChange }: FilingDetailsCardProps): ReactElement {
  const { t } = useTranslation('ifr');
  return (
    <Card title={t('flightPlan.details')}>
      <SelectField
        label={t('flightPlan.flightType')}
        options={FLIGHT_TYPES.map((value) => ({ value, label: t(`flightPlan.flightTypes.${value}`) }))}
        value={details.flightType}
        onChange={(flightType) => onChange({ flightType })}
      />
      <SelectField
        label={t('flightPlan.specialStatus')}
        options={[
          { value: null, label: t('flightPlan.noSpecialStatus') },
          ...SPECIAL_STATUSES.map((value) => ({
            value,
            label: t(`flightPlan.specialStatuses.${value}`),
            description: `STS/${value}`,
          })),
        ]}
        value={details.specialStatus}
        onChange={(specialStatus) => onChange({ specialStatus })}
      />
      {equipment.includes('Z') && (
        <TextField
          {...FREE_TEXT_PROPS}
          label={t('flightPlan.otherEquipment')}
          value={details.otherEquipment}
          onChangeText={(otherEquipment) => onChange({ otherEquipment })}
        />
      )}
      <TextField
        {...FREE_TEXT_PROPS}
        label={t('flightPlan.remarks')}
        value={details.remarks}
        onChangeText={(remarks) => onChange({ remarks })}
      />
    </Card>
  );
}
