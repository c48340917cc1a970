import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, type Tone, tones, typography } from '../config/theme';

export type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  /** `neutral` is the secondary text colour. */
  readonly tone?: Tone;
  readonly color?: string;
  readonly align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', tone, color, align, style, ...textProps }: AppTextProps): ReactElement {
  const variantColor = variant === 'secondary' || variant === 'label' ? colors.textSecondary : colors.textPrimary;
  const textColor = color ?? (tone ? tones[tone].foreground : variantColor);
  // Inter's tabular figures also widen the hyphen, which splits words such as "take-off".
  const hasHyphen = typeof textProps.children === 'string' && textProps.children.includes('-');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[!hasHyphen && styles.tabularFigures, typography[variant], { color: textColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
