import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../components/fields/QuantityField';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { TextField } from '../../components/fields/TextField';
import type { FieldValidity } from '../../components/fields/useFieldValidity';
import { ListRow } from '../../components/ListRow';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';
import { MAX_POINT_NAME_LENGTH, MAX_USER_POINT_NOTES_LENGTH } from '../../domain/userPoints/userPoint';
import { useFormatters } from '../../hooks/useFormatters';
import type { UserPointForm } from './useUserPointForm';

interface UserPointFormFieldsProps {
  readonly form: UserPointForm;
  readonly validity: FieldValidity;
  readonly isDisabled: boolean;
}

export function UserPointFormFields({ form, validity, isDisabled }: UserPointFormFieldsProps): ReactElement {
  const { t } = useTranslation('userPoints');
  const { formatPosition } = useFormatters();
  const { values, position, changeValues } = form;
  const errors = form.submitCount > 0 ? form.errors : {};
  const isAmbiguous = values.readings.length > 1;
  const readingText = position && formatPosition(position);

  return (
    <>
      <TextField
        label={t('form.name')}
        value={values.name}
        onChangeText={(name) => changeValues({ name })}
        error={errors.name}
        maxLength={MAX_POINT_NAME_LENGTH}
        autoCapitalize="words"
        isDisabled={isDisabled}
      />
      <TextField
        label={t('form.position')}
        value={values.positionText}
        onChangeText={form.setPositionText}
        placeholder={t('form.positionPlaceholder')}
        hint={readingText && readingText !== values.positionText ? readingText : t('form.positionHint')}
        error={isAmbiguous ? t('form.positionAmbiguous') : errors.positionText}
        autoCapitalize="characters"
        isDisabled={isDisabled}
      />
      {isAmbiguous &&
        values.readings.map((reading, index) => (
          <ListRow
            key={index}
            icon={MapPin}
            title={formatPosition(reading)}
            onPress={() => form.setPosition(reading)}
          />
        ))}
      <SwitchRow
        label={t('landingSite')}
        hint={t('form.landingSiteHint')}
        value={values.isLandingSite}
        onChange={(isLandingSite) => changeValues({ isLandingSite })}
        isDisabled={isDisabled}
      />
      <QuantityField
        kind="altitude"
        label={t('form.elevation')}
        placeholder={t('form.elevationPlaceholder')}
        hint={t('form.elevationHint')}
        {...MISSION_RANGES.altitudeFt}
        isOptional
        value={values.elevationFt}
        onChange={(elevationFt) => changeValues({ elevationFt })}
        validity={validity}
        isDisabled={isDisabled}
      />
      <TextField
        label={t('form.notes')}
        value={values.notes}
        onChangeText={(notes) => changeValues({ notes })}
        placeholder={t('form.notesPlaceholder')}
        maxLength={MAX_USER_POINT_NOTES_LENGTH}
        multiline
        isDisabled={isDisabled}
      />
    </>
  );
}
