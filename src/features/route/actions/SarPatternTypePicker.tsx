import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PathThumbnail } from '../../../components/PathThumbnail';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import type { SarPattern } from '../../../domain/mission/legAction';
import { changeSarPatternType, SAR_PATTERN_TYPES } from '../../../domain/route/changeSarPatternType';
import { expandSarPattern } from '../../../domain/route/sarPattern';

const ORIGIN = { lat: 0, lon: 0 };
const OPTIONS = SAR_PATTERN_TYPES.map((type) => {
  const trackSpacingNm = type === 'trackLine' ? 1.5 : 0.6;
  const pattern = changeSarPatternType({ courseTrueDeg: 0, turnDirection: 'right', trackSpacingNm }, type);
  return { type, path: [ORIGIN, ...expandSarPattern(ORIGIN, pattern)] };
});

interface SarPatternTypePickerProps {
  readonly value: SarPattern['type'];
  readonly onChange: (type: SarPattern['type']) => void;
  readonly isDisabled: boolean;
}

export function SarPatternTypePicker({ value, onChange, isDisabled }: SarPatternTypePickerProps): ReactElement {
  const { t } = useTranslation('route');
  return (
    <View role="radiogroup" aria-label={t('pattern.type')} style={styles.row}>
      {OPTIONS.map(({ type, path }) => {
        const isSelected = type === value;
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <Touchable
            key={type}
            role="radio"
            accessibilityLabel={t(`pattern.types.${type}`)}
            isSelected={isSelected}
            isDisabled={isDisabled}
            onPress={() => !isSelected && onChange(type)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <PathThumbnail path={path} size={36} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
              {t(`pattern.shortTypes.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { fontSize: 11 },
});
