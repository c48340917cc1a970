import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { SelectField } from '../../components/fields/SelectField';
import { Columns } from '../../components/layout/Columns';
import { formatCoordinates } from '../../domain/units/formatCoordinates';
import { UNIT_OPTIONS } from '../../domain/units/unitPreferences';
import { usePreferences, useUpdatePreferences } from '../preferences';

const QUANTITY_KINDS = ['distance', 'speed', 'altitude', 'weight', 'arm', 'fuel', 'temperature', 'pressure'] as const;
const EXAMPLE_POSITION = { lat: 45.8326, lon: 6.8652 };

export function UnitsCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { units } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title={t('units.title')}>
      <Columns minColumnWidth={220}>
        {QUANTITY_KINDS.map((kind) => (
          <SegmentedControl
            key={kind}
            label={t(`units.${kind}`)}
            options={UNIT_OPTIONS[kind].map((unit) => ({ value: unit, label: t(`common:units.${unit}`) }))}
            value={units[kind]}
            onChange={(unit) => updatePreferences({ units: { ...units, [kind]: unit } })}
          />
        ))}
      </Columns>
      <SelectField
        label={t('units.coordinates')}
        options={UNIT_OPTIONS.coordinates.map((notation) => ({
          value: notation,
          label: t(`notations.${notation}`),
          description: formatCoordinates(EXAMPLE_POSITION, notation),
        }))}
        value={units.coordinates}
        onChange={(coordinates) => updatePreferences({ units: { ...units, coordinates } })}
      />
    </Card>
  );
}
