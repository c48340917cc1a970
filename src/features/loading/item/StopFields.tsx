import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/fields/SelectField';
import { Columns } from '../../../components/layout/Columns';
import { getSpanToNextLanding, type LoadStop, type StopSpan } from '../../../domain/loading/loadStops';
import { describeStop } from '../describeStops';

interface StopFieldsProps {
  readonly stops: readonly LoadStop[];
  readonly span: StopSpan;
  readonly error?: string;
  readonly isDisabled?: boolean;
  readonly onChange: (span: StopSpan) => void;
}

/** Renders nothing for a mission with no hover or landing on the way. */
export function StopFields({ stops, span, error, isDisabled, onChange }: StopFieldsProps): ReactElement | null {
  const { t } = useTranslation('loading');
  const { onIndex, offIndex } = span;
  if (stops.length <= 2 && offIndex > onIndex) return null;

  const options = stops.map((stop, index) => {
    const name = describeStop(stop);
    const isVisitedTwice = stops.some((other) => other !== stop && describeStop(other) === name);
    return {
      value: index,
      label: isVisitedTwice ? t('stops.visit', { name, number: index + 1 }) : name,
      description: t(`stops.${stop.kind}`),
    };
  });

  return (
    <Columns>
      <SelectField
        label={t('item.on')}
        options={options.slice(0, -1)}
        value={onIndex}
        isDisabled={isDisabled}
        onChange={(index) =>
          onChange(index < offIndex ? { onIndex: index, offIndex } : getSpanToNextLanding(stops, index))
        }
      />
      <SelectField
        label={t('item.off')}
        options={options.slice(onIndex + 1)}
        value={offIndex}
        error={error}
        isDisabled={isDisabled}
        onChange={(index) => onChange({ onIndex, offIndex: index })}
      />
    </Columns>
  );
}
