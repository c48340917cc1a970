import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../config/theme';

interface ToolButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  /** Defaults to `label`. */
  readonly accessibilityLabel?: string;
  readonly iconColor: string;
  readonly onPress: () => void;
}

/** An icon above a short label. Several share one row equally. */
export function ToolButton({
  icon: Icon,
  label,
  accessibilityLabel = label,
  iconColor,
  onPress,
}: ToolButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon size={17} color={iconColor} />
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.control - 2,
    backgroundColor: colors.control,
  },
  label: { fontSize: 11 },
});
