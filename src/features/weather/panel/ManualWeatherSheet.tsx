import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { QuantityField } from '../../../components/fields/QuantityField';
import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { Columns } from '../../../components/layout/Columns';
import { Sheet } from '../../../components/overlays/Sheet';
import { NO_MANUAL_WEATHER, type ManualWeather } from '../../../domain/mission/mission';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';

interface ManualWeatherSheetProps {
  readonly manualWeather: ManualWeather;
  readonly onSave: (manualWeather: ManualWeather) => void;
  readonly onClose: () => void;
}

export function ManualWeatherSheet({ manualWeather, onSave, onClose }: ManualWeatherSheetProps): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const validity = useFieldValidity();
  const [windDirDeg, setWindDirDeg] = useState(manualWeather.wind?.windDirDeg ?? null);
  const [windKt, setWindKt] = useState(manualWeather.wind?.windKt ?? null);
  const [tempC, setTempC] = useState(manualWeather.tempC);
  const [qnhHpa, setQnhHpa] = useState(manualWeather.qnhHpa);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A calm wind needs no direction.
  const lacksDirection = windDirDeg === null && windKt !== null && windKt > 0;
  const lacksSpeed = windKt === null && windDirDeg !== null;
  const getError = (isMissing: boolean): string | undefined =>
    hasSubmitted && isMissing ? t('common:field.required') : undefined;
  const fieldProps = { isOptional: true, validity, placeholder: t('common:field.notSet') };

  function submitEntries(): void {
    setHasSubmitted(true);
    if (lacksDirection || lacksSpeed) return;
    onSave({ wind: windKt === null ? null : { windDirDeg: windDirDeg ?? 0, windKt }, tempC, qnhHpa });
  }

  const footer = (
    <Columns>
      <Button label={t('manual.clear')} onPress={() => onSave(NO_MANUAL_WEATHER)} />
      <Button
        label={t('common:save')}
        variant="primary"
        isDisabled={validity.hasInvalidField}
        onPress={submitEntries}
      />
    </Columns>
  );
  return (
    <Sheet title={t('manual.title')} subtitle={t('manual.hint')} footer={footer} onClose={onClose}>
      <Columns>
        <QuantityField
          {...fieldProps}
          {...MISSION_RANGES.courseDeg}
          kind="trueBearing"
          label={t('manual.windDirection')}
          value={windDirDeg}
          error={getError(lacksDirection)}
          onChange={setWindDirDeg}
        />
        <QuantityField
          {...fieldProps}
          {...MISSION_RANGES.windKt}
          kind="speed"
          label={t('manual.windSpeed')}
          value={windKt}
          error={getError(lacksSpeed)}
          onChange={setWindKt}
        />
      </Columns>
      <Columns>
        <QuantityField
          {...fieldProps}
          {...MISSION_RANGES.tempC}
          kind="temperature"
          label={t('manual.temperature')}
          hint={t('manual.temperatureHint')}
          value={tempC}
          onChange={setTempC}
        />
        <QuantityField
          {...fieldProps}
          {...MISSION_RANGES.qnhHpa}
          kind="pressure"
          label={t('manual.qnh')}
          value={qnhHpa}
          onChange={setQnhHpa}
        />
      </Columns>
    </Sheet>
  );
}
