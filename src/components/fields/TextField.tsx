import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { FieldFrame, type FieldProps, fieldStyles } from './FieldFrame';
import { useInputText } from './useInputText';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly suffix?: string;
  readonly inputStyle?: TextInputProps['style'];
  readonly ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, isDisabled, style, suffix, inputStyle, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useInputText(props.value, props.onChangeText);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
          isDisabled && fieldStyles.disabledBox,
        ]}
      >
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          {...textProps}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[fieldStyles.value, fieldStyles.input, props.multiline && styles.multilineInput, inputStyle]}
        />
        {Boolean(suffix) && <AppText variant="secondary">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
