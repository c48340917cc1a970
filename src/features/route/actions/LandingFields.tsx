import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../../components/fields/QuantityField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Columns } from '../../../components/layout/Columns';
import type { LandingAction } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { AlternateField } from '../waypoint/AlternateField';
import { MarginBasisField } from '../waypoint/MarginBasisField';
import { findActionStep } from './describeAction';
import { useActionEdits, type ActionFieldsProps } from './useActionEdits';

export function LandingFields({ action, row, fieldState }: ActionFieldsProps<LandingAction>): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity } = useFormatters();
  const { aircraft } = useMissionEditor().plan;
  const { changeDuration, changeParams } = useActionEdits(action);
  const { params } = action;
  const arrivalFuel = formatQuantity('fuel', findActionStep(row, action)?.start.fuelKg ?? null, { rounding: 'down' });

  return (
    <>
      <Columns>
        <QuantityField
          kind="duration"
          label={t('landing.groundTime')}
          {...MISSION_RANGES.durationMin}
          value={action.durationMin}
          onChange={changeDuration}
          {...fieldState}
        />
        <QuantityField
          kind="fuel"
          label={t('landing.fillTo')}
          placeholder={t('landing.noRefuel')}
          hint={t('landing.arrivalFuel', { fuel: arrivalFuel })}
          min={0}
          max={aircraft.maxFuelKg}
          isOptional
          value={params.fillToFuelKg}
          onChange={(fillToFuelKg) => changeParams({ fillToFuelKg })}
          {...fieldState}
        />
      </Columns>
      <SwitchRow
        label={t('landing.rotorsRunning')}
        hint={t('landing.rotorsRunningHint')}
        value={params.isRotorsRunning}
        onChange={(isRotorsRunning) => changeParams({ isRotorsRunning })}
        isDisabled={fieldState.isDisabled}
      />
      <MarginBasisField phase="landing" waypoint={row.waypoint} landing={action} />
      <AlternateField row={row} landing={action} />
    </>
  );
}
