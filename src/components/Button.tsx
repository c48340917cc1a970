import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  /** The one primary action of a view. */
  primary: { foreground: colors.onAccent, container: colors.accent },
  secondary: { foreground: colors.textPrimary, container: colors.outline },
  plain: { foreground: colors.textPrimary, container: colors.transparent },
  success: tones.success,
  caution: tones.caution,
  danger: tones.danger,
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: LucideIcon;
  readonly size?: 'regular' | 'flight';
  readonly isDisabled?: boolean;
  readonly isLoading?: boolean;
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, container } = VARIANT_COLORS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, size === 'flight' && styles.flightButton, { backgroundColor: container }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={foreground} />}
      {Icon && !isLoading && <Icon size={18} color={foreground} />}
      <AppText
        variant={size === 'flight' ? 'heading' : 'strong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  flightButton: { minHeight: sizes.flightTouchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
