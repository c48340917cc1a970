import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../../components/fields/QuantityField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { Columns } from '../../../components/layout/Columns';
import type { SarPatternAction, SarPatternParams } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { useMissionEditor } from '../../missionEditor';
import { SarPatternFields } from './SarPatternFields';
import { useActionEdits, type ActionFieldsProps } from './useActionEdits';

export function SearchFields({ action, row, fieldState }: ActionFieldsProps<SarPatternAction>): ReactElement {
  const { t } = useTranslation('route');
  const { mission, terrain } = useMissionEditor().plan;
  const { changeParams } = useActionEdits(action);
  const { pattern, speedKt, altitudeFt, altitudeReference } = action.params;

  // The figure is replaced with the reference, because 500 ft above ground is not 500 ft above sea level.
  function changeReference(reference: SarPatternParams['altitudeReference']): void {
    if (reference === altitudeReference) return;
    const safeAltFt = terrain?.patternClearanceByActionId.get(action.id)?.safeAltFt ?? row.leg?.altFt ?? altitudeFt;
    changeParams({
      altitudeReference: reference,
      altitudeFt: reference === 'msl' ? safeAltFt : mission.settings.clearanceFt,
    });
  }

  return (
    <>
      <SarPatternFields
        pattern={pattern}
        onChange={(editedPattern) => changeParams({ pattern: editedPattern })}
        {...fieldState}
      />
      <Columns>
        <QuantityField
          kind="speed"
          label={t('pattern.speed')}
          {...MISSION_RANGES.speedKt}
          value={speedKt}
          onChange={(value) => changeParams({ speedKt: value ?? speedKt })}
          {...fieldState}
        />
        <QuantityField
          kind="altitude"
          label={t(`pattern.altitudes.${altitudeReference}`)}
          {...(altitudeReference === 'agl' ? MISSION_RANGES.hoverHeightFt : MISSION_RANGES.altitudeFt)}
          value={altitudeFt}
          onChange={(value) => changeParams({ altitudeFt: value ?? altitudeFt })}
          {...fieldState}
        />
      </Columns>
      <SegmentedControl
        label={t('pattern.reference')}
        isLabelHidden
        options={(['agl', 'msl'] as const).map((value) => ({ value, label: t(`pattern.references.${value}`) }))}
        value={altitudeReference}
        onChange={changeReference}
        isDisabled={fieldState.isDisabled}
      />
    </>
  );
}
