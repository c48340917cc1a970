import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes } from '../../config/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ChoiceFieldProps } from './choiceOption';
import { FieldFrame } from './FieldFrame';

export interface RadioGroupProps<Value> extends ChoiceFieldProps<Value> {
  readonly size?: 'regular' | 'flight';
}

interface RadioGroupStyles {
  readonly groupStyle: StyleProp<ViewStyle>;
  readonly optionStyle: StyleProp<ViewStyle>;
}

/** The behaviour that `SegmentedControl` and `ChoiceChips` share. */
export function RadioGroup<Value>(props: RadioGroupProps<Value> & RadioGroupStyles): ReactElement {
  const { options, value: selectedValue, onChange, size, groupStyle, optionStyle, ...fieldProps } = props;
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={groupStyle}>
        {options.map(({ value, label, icon: Icon, isDisabled }, optionIndex) => {
          const isSelected = value === selectedValue;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={optionIndex}
              role="radio"
              accessibilityLabel={label}
              isSelected={isSelected}
              isDisabled={isDisabled || fieldProps.isDisabled}
              onPress={() => onChange(value)}
              style={[
                styles.option,
                size === 'flight' && styles.flightOption,
                optionStyle,
                isSelected && styles.selectedOption,
              ]}
            >
              {Icon && <Icon size={16} color={color} />}
              <AppText variant="caption" color={color} align="center" numberOfLines={2} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.control,
  },
  flightOption: { minWidth: sizes.flightTouchTarget, minHeight: sizes.flightTouchTarget },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1, fontSize: 13 },
});
