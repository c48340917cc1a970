import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { useFormField } from '../../../components/forms/FormProvider';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../config/theme';
import { getStandardWeightsKg, STANDARD_ALLOWANCES_KG } from '../../../domain/loading/standardWeights';
import type { StationModel } from '../../../domain/loading/stations';
import { useFormatters } from '../../../hooks/useFormatters';

const PERSON_PRESETS = { crew: ['crew'], passenger: ['male', 'female', 'child'] } as const;
const ALLOWANCES = ['handBaggage', 'survivalSuit'] as const;

interface StandardWeightButtonsProps {
  readonly model: StationModel;
  readonly kind: 'crew' | 'passenger';
}

export function StandardWeightButtons({ model, kind }: StandardWeightButtonsProps): ReactElement {
  const { t } = useTranslation('loading');
  const { formatQuantity } = useFormatters();
  const { value: weightKg, onChange } = useFormField<number | null>('weightKg');
  const standardWeightsKg = getStandardWeightsKg(model);
  const buttons = [
    ...PERSON_PRESETS[kind].map((key) => ({
      key,
      text: formatQuantity('weight', standardWeightsKg[key]),
      resultKg: standardWeightsKg[key],
    })),
    ...ALLOWANCES.map((key) => ({
      key,
      text: formatQuantity('weight', STANDARD_ALLOWANCES_KG[key], { isSigned: true }),
      resultKg: weightKg === null ? null : weightKg + STANDARD_ALLOWANCES_KG[key],
    })),
  ];

  return (
    <FieldFrame label={t('item.standardWeights')}>
      <View style={styles.row}>
        {buttons.map(({ key, text, resultKg }) => (
          <Touchable
            key={key}
            accessibilityLabel={`${t(`item.presets.${key}`)} ${text}`}
            isDisabled={resultKg === null}
            onPress={() => onChange(resultKg)}
            style={styles.button}
          >
            <AppText variant="secondary">{t(`item.presets.${key}`)}</AppText>
            <AppText variant="caption">{text}</AppText>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + 2,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.control,
    backgroundColor: colors.outline,
  },
});
