import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../components/fields/QuantityField';
import type { FieldValidity } from '../../components/fields/useFieldValidity';
import { Columns } from '../../components/layout/Columns';
import type { PlanningSettings } from '../../domain/mission/mission';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';

const FIELDS = [
  { name: 'reserveMin', kind: 'duration' },
  { name: 'contingencyPct', kind: 'percent' },
  { name: 'taxiFuelKg', kind: 'fuel' },
  { name: 'corridorHalfWidthNm', kind: 'distance' },
  { name: 'clearanceFt', kind: 'altitude' },
] as const;

interface PlanningSettingsFieldsProps {
  readonly settings: PlanningSettings;
  readonly onChange: (settings: PlanningSettings) => void;
  readonly validity?: FieldValidity;
  readonly isDisabled?: boolean;
}

export function PlanningSettingsFields({
  settings,
  onChange,
  validity,
  isDisabled,
}: PlanningSettingsFieldsProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Columns>
      {FIELDS.map(({ name, kind }) => (
        <QuantityField
          key={name}
          label={t(`planning.${name}`)}
          kind={kind}
          {...MISSION_RANGES[name]}
          value={settings[name]}
          onChange={(value) => onChange({ ...settings, [name]: value ?? settings[name] })}
          validity={validity}
          isDisabled={isDisabled}
        />
      ))}
    </Columns>
  );
}
