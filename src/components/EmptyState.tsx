import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, tones } from '../config/theme';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

/** In a lower window the regular spacing would push the action out of a half-height panel. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: ButtonProps;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Fills a view that is empty, offline or has failed. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'neutral',
  action,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useLayout().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer, style]}>
      <View style={!isCompact && [styles.iconCircle, { backgroundColor: tones[tone].container }]}>
        <Icon size={28} color={tones[tone].foreground} />
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="neutral" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="primary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  compactContainer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 340 },
  action: { minWidth: 160, marginTop: spacing.sm },
});
