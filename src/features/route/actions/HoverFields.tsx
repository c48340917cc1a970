import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../../components/fields/QuantityField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { Columns } from '../../../components/layout/Columns';
import type { HoverAction } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useActionEdits, type ActionFieldsProps } from './useActionEdits';

export function HoverFields({ action, row, fieldState }: ActionFieldsProps<HoverAction>): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity } = useFormatters();
  const { changeDuration, changeParams } = useActionEdits(action);
  const { heightFt, basis } = action.params;
  const air = row.estimate?.hoverChecks.find((check) => check.action?.id === action.id)?.air;

  return (
    <>
      <Columns>
        <QuantityField
          kind="duration"
          label={t('hover.duration')}
          {...MISSION_RANGES.durationMin}
          value={action.durationMin}
          onChange={changeDuration}
          {...fieldState}
        />
        <QuantityField
          kind="altitude"
          label={t('hover.height')}
          hint={air ? t('hover.altitude', { altitude: formatQuantity('altitude', air.altFt) }) : undefined}
          {...MISSION_RANGES.hoverHeightFt}
          value={heightFt}
          onChange={(value) => changeParams({ heightFt: value ?? heightFt })}
          {...fieldState}
        />
      </Columns>
      <SegmentedControl
        label={t('hover.basis')}
        isLabelHidden
        options={(['oge', 'ige'] as const).map((value) => ({ value, label: t(`hover.bases.${value}`) }))}
        value={basis}
        onChange={(value) => changeParams({ basis: value })}
        isDisabled={fieldState.isDisabled}
      />
    </>
  );
}
