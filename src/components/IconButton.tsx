import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '../config/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly variant?: 'filled' | 'plain';
  readonly size?: 'regular' | 'flight';
  readonly color?: string;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  onPress,
  variant = 'filled',
  size = 'regular',
  color = colors.textPrimary,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const diameter = size === 'flight' ? sizes.flightTouchTarget : sizes.touchTarget;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, { width: diameter, height: diameter }, style]}
      {...touchableProps}
    >
      <Icon size={size === 'flight' ? 24 : 20} color={touchableProps.isSelected ? colors.accent : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.card },
});
