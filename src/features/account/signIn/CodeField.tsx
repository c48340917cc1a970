import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldFrame, fieldStyles } from '../../../components/fields/FieldFrame';
import { colors, spacing } from '../../../config/theme';
import { SIGN_IN_CODE_LENGTH } from '../../../contract/accountEndpoints';

interface CodeFieldProps {
  readonly label: string;
  readonly code: string;
  readonly error?: string;
  readonly onChangeText: (text: string) => void;
}

/** One box per digit, under a single transparent input so that paste and one-time-code autofill work. */
export function CodeField({ label, code, error, onChangeText }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                fieldStyles.box,
                styles.box,
                error !== undefined && fieldStyles.invalidBox,
                isFocused && digitIndex === code.length && fieldStyles.focusedBox,
              ]}
            >
              <AppText variant="title">{code[digitIndex]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
