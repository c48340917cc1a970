import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  readonly label: string;
  readonly hint?: string;
  readonly icon?: LucideIcon;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
  readonly size?: 'regular' | 'flight';
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({
  label,
  hint,
  icon: Icon,
  value,
  onChange,
  isDisabled,
  size,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      isRow
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={hint}
      isSelected={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, size === 'flight' && styles.flightRow]}
    >
      {Icon && <Icon size={20} color={colors.textSecondary} />}
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flightRow: { minHeight: sizes.flightTouchTarget },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
