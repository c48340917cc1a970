import { useEffect, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/fields/ChoiceChips';
import { QuantityField } from '../../../components/fields/QuantityField';
import { TextField } from '../../../components/fields/TextField';
import { Columns } from '../../../components/layout/Columns';
import type { ConfigChangeAction } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { useMissionEditor } from '../../missionEditor';
import { useActionEdits, type ActionFieldsProps } from './useActionEdits';

const PRESET_KEYS = ['doorsOpen', 'antiIce', 'slingLoad', 'clean'] as const;
const MAX_NAME_LENGTH = 40;

/** A weight change is saved only with its arm, so an entry that lacks the arm is held here and blocks Done. */
function WeightChangeFields({ action, fieldState }: ActionFieldsProps<ConfigChangeAction>): ReactElement {
  const { t } = useTranslation('route');
  const { changeParams } = useActionEdits(action);
  const [entry, setEntry] = useState<{ weightKg: number | null; armM: number | null }>(
    action.params.weightChange ?? { weightKg: null, armM: null },
  );
  const isArmMissing = entry.weightKg !== null && entry.armM === null;
  const fieldId = useId();
  const { setFieldInvalid } = fieldState.validity;
  useEffect(() => setFieldInvalid(fieldId, isArmMissing), [fieldId, isArmMissing, setFieldInvalid]);

  function changeEntry(weightKg: number | null, armM: number | null): void {
    setEntry({ weightKg, armM });
    changeParams({ weightChange: weightKg !== null && armM !== null ? { weightKg, armM } : null });
  }

  return (
    <Columns>
      <QuantityField
        kind="weight"
        label={t('configuration.weightChange')}
        placeholder={t('configuration.none')}
        {...MISSION_RANGES.weightChangeKg}
        isOptional
        value={entry.weightKg}
        onChange={(weightKg) => changeEntry(weightKg, entry.armM)}
        {...fieldState}
      />
      <QuantityField
        kind="arm"
        label={t('configuration.arm')}
        error={isArmMissing ? t('configuration.armRequired') : undefined}
        {...MISSION_RANGES.armM}
        isOptional
        value={entry.armM}
        onChange={(armM) => changeEntry(entry.weightKg, armM)}
        {...fieldState}
      />
    </Columns>
  );
}

export function ConfigChangeFields(props: ActionFieldsProps<ConfigChangeAction>): ReactElement {
  const { action, fieldState } = props;
  const { t } = useTranslation('route');
  const { aircraft, model } = useMissionEditor().plan;
  const { changeParams } = useActionEdits(action);
  const { params } = action;
  const presets = PRESET_KEYS.map((key): string => t(`configuration.presetNames.${key}`));

  return (
    <>
      <ChoiceChips
        label={t('configuration.presets')}
        isLabelHidden
        options={presets.map((name) => ({ value: name, label: name }))}
        value={params.name}
        onChange={(name) => changeParams({ name })}
        isDisabled={fieldState.isDisabled}
      />
      <TextField
        label={t('waypoint.name')}
        value={params.name}
        onChangeText={(name) => changeParams({ name })}
        maxLength={MAX_NAME_LENGTH}
        isDisabled={fieldState.isDisabled}
      />
      <Columns>
        <QuantityField
          kind="speed"
          label={t('configuration.cruiseSpeed')}
          {...MISSION_RANGES.speedKt}
          isOptional
          defaultValue={aircraft.cruiseSpeedKt}
          value={params.cruiseSpeedKt}
          onChange={(cruiseSpeedKt) => changeParams({ cruiseSpeedKt })}
          {...fieldState}
        />
        <QuantityField
          kind="fuelFlow"
          label={t('burn.rate')}
          {...MISSION_RANGES.fuelBurnKgPerH}
          isOptional
          defaultValue={model.fuelBurnKgPerH}
          value={params.fuelBurnKgPerH}
          onChange={(fuelBurnKgPerH) => changeParams({ fuelBurnKgPerH })}
          {...fieldState}
        />
      </Columns>
      <QuantityField
        kind="weight"
        label={t('configuration.hoverPenalty')}
        placeholder={t('configuration.none')}
        {...MISSION_RANGES.weightKg}
        isOptional
        value={params.hoverWeightPenaltyKg}
        onChange={(hoverWeightPenaltyKg) => changeParams({ hoverWeightPenaltyKg })}
        {...fieldState}
      />
      <WeightChangeFields {...props} />
      <AppText variant="secondary">{t('configuration.explanation')}</AppText>
    </>
  );
}
