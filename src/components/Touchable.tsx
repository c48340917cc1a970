import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../config/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const CHECKABLE_ROLES: readonly PressableProps['role'][] = ['radio', 'checkbox', 'switch'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  readonly accessibilityLabel: string;
  readonly isDisabled?: boolean;
  readonly isSelected?: boolean;
  /** Set it for a row or card: at that width the control scale would move its edges too far. */
  readonly isRow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The base of every control. Screen readers cannot reach a control that is nested in another, so use siblings. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isDisabled = false,
  isSelected,
  isRow = false,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const selectionProps = CHECKABLE_ROLES.includes(role)
    ? { 'aria-checked': isSelected }
    : { 'aria-selected': isSelected };
  return (
    <AnimatedPressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPressIn={(event) => {
        scale.set(withSpring(isRow ? motion.pressedRowScale : motion.pressedScale, motion.spring));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, motion.spring));
        onPressOut?.(event);
      }}
      style={[style, isDisabled && styles.disabled, scaleStyle]}
      {...selectionProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
