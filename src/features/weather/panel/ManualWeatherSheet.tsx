import { useFormik, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormQuantityField } from '../../../components/forms/FormQuantityField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { Columns } from '../../../components/layout/Columns';
import { i18n } from '../../../config/i18n/i18n';
import { NO_MANUAL_WEATHER, type ManualWeather } from '../../../domain/mission/mission';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';

type ManualWeatherValues = Record<'windDirDeg' | 'windKt' | 'tempC' | 'qnhHpa', number | null>;

interface ManualWeatherSheetProps {
  readonly manualWeather: ManualWeather;
  readonly onSave: (manualWeather: ManualWeather) => void;
  readonly onClose: () => void;
}

/** A wind needs both its values, except that a calm needs no direction. */
function validateWind({ windDirDeg, windKt }: ManualWeatherValues): FormikErrors<ManualWeatherValues> {
  if (windKt === null && windDirDeg !== null) return { windKt: i18n.t('field.required') };
  if (windDirDeg === null && windKt !== null && windKt > 0) return { windDirDeg: i18n.t('field.required') };
  return {};
}

export function ManualWeatherSheet({ manualWeather, onSave, onClose }: ManualWeatherSheetProps): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { wind, tempC, qnhHpa } = manualWeather;
  const formik = useFormik<ManualWeatherValues>({
    initialValues: { windDirDeg: wind?.windDirDeg ?? null, windKt: wind?.windKt ?? null, tempC, qnhHpa },
    validate: validateWind,
    onSubmit: ({ windDirDeg, windKt, ...air }) =>
      onSave({ ...air, wind: windKt === null ? null : { windDirDeg: windDirDeg ?? 0, windKt } }),
  });
  const fieldProps = { isOptional: true, placeholder: t('common:field.notSet') };

  return (
    <FormSheet
      title={t('manual.title')}
      subtitle={t('manual.hint')}
      formik={formik}
      secondaryAction={{ label: t('manual.clear'), onPress: () => onSave(NO_MANUAL_WEATHER) }}
      onClose={onClose}
    >
      <Columns>
        <FormQuantityField
          {...fieldProps}
          {...MISSION_RANGES.courseDeg}
          name="windDirDeg"
          kind="trueBearing"
          label={t('manual.windDirection')}
        />
        <FormQuantityField
          {...fieldProps}
          {...MISSION_RANGES.windKt}
          name="windKt"
          kind="speed"
          label={t('manual.windSpeed')}
        />
      </Columns>
      <Columns>
        <FormQuantityField
          {...fieldProps}
          {...MISSION_RANGES.tempC}
          name="tempC"
          kind="temperature"
          label={t('manual.temperature')}
          hint={t('manual.temperatureHint')}
        />
        <FormQuantityField
          {...fieldProps}
          {...MISSION_RANGES.qnhHpa}
          name="qnhHpa"
          kind="pressure"
          label={t('manual.qnh')}
        />
      </Columns>
    </FormSheet>
  );
}
