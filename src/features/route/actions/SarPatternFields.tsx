import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../../components/fields/QuantityField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import type { FieldValidity } from '../../../components/fields/useFieldValidity';
import { Columns } from '../../../components/layout/Columns';
import type { SarPattern } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { changeSarPatternType } from '../../../domain/route/changeSarPatternType';
import { SarPatternTypePicker } from './SarPatternTypePicker';

interface SarPatternFieldsProps {
  readonly pattern: SarPattern;
  readonly onChange: (pattern: SarPattern) => void;
  readonly validity: FieldValidity;
  readonly size?: 'regular' | 'flight';
  readonly isDisabled?: boolean;
}

/** The type and geometry of a search pattern. It needs no mission. */
export function SarPatternFields({
  pattern,
  onChange,
  validity,
  size,
  isDisabled = false,
}: SarPatternFieldsProps): ReactElement {
  const { t } = useTranslation('route');
  const fieldState = { validity, isDisabled };

  return (
    <>
      <SarPatternTypePicker
        value={pattern.type}
        onChange={(type) => onChange(changeSarPatternType(pattern, type))}
        isDisabled={isDisabled}
      />
      <Columns minColumnWidth={96}>
        {'trackSpacingNm' in pattern && (
          <QuantityField
            kind="distance"
            label={t('pattern.trackSpacing')}
            {...MISSION_RANGES.trackSpacingNm}
            value={pattern.trackSpacingNm}
            onChange={(value) => onChange({ ...pattern, trackSpacingNm: value ?? pattern.trackSpacingNm })}
            {...fieldState}
          />
        )}
        {'radiusNm' in pattern && (
          <QuantityField
            kind="distance"
            label={t('pattern.radius')}
            {...MISSION_RANGES.searchRadiusNm}
            value={pattern.radiusNm}
            onChange={(value) => onChange({ ...pattern, radiusNm: value ?? pattern.radiusNm })}
            {...fieldState}
          />
        )}
        {'legLengthNm' in pattern && (
          <QuantityField
            kind="distance"
            label={t('pattern.legLength')}
            {...MISSION_RANGES.searchLegLengthNm}
            value={pattern.legLengthNm}
            onChange={(value) => onChange({ ...pattern, legLengthNm: value ?? pattern.legLengthNm })}
            {...fieldState}
          />
        )}
        {'legCount' in pattern && (
          <QuantityField
            kind="count"
            label={t('pattern.legCount')}
            {...MISSION_RANGES.searchLegCount}
            value={pattern.legCount}
            onChange={(value) => onChange({ ...pattern, legCount: value ?? pattern.legCount })}
            {...fieldState}
          />
        )}
      </Columns>
      <Columns>
        <QuantityField
          kind="trueBearing"
          label={t('pattern.course')}
          {...MISSION_RANGES.courseDeg}
          value={pattern.courseTrueDeg}
          onChange={(value) => onChange({ ...pattern, courseTrueDeg: value ?? pattern.courseTrueDeg })}
          {...fieldState}
        />
        <SegmentedControl
          label={t('pattern.turn')}
          options={(['left', 'right'] as const).map((value) => ({ value, label: t(`pattern.turns.${value}`) }))}
          value={pattern.turnDirection}
          onChange={(turnDirection) => onChange({ ...pattern, turnDirection })}
          size={size}
          isDisabled={isDisabled}
        />
      </Columns>
      {'isReturn' in pattern && (
        <SwitchRow
          label={t('pattern.isReturn')}
          value={pattern.isReturn}
          onChange={(isReturn) => onChange({ ...pattern, isReturn })}
          size={size}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}
