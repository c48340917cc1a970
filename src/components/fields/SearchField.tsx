import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { colors, MAX_FONT_SCALE } from '../../config/theme';
import { IconButton } from '../IconButton';
import { fieldStyles } from './FieldFrame';
import { useInputText } from './useInputText';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessibility label. */
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const textProps = useInputText(inputProps.value, inputProps.onChangeText);
  return (
    <View style={[fieldStyles.box, styles.box, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        {...textProps}
        style={[fieldStyles.value, fieldStyles.input]}
      />
      {textProps.value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          color={colors.textSecondary}
          accessibilityLabel={t('clear')}
          onPress={() => textProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 14, paddingRight: 0, borderColor: colors.transparent },
});
