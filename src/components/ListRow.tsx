import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  /** Colours the icon. */
  readonly tone?: Tone;
  /** Must not be a control when `onPress` is set. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  /** Defaults to `title`. */
  readonly accessibilityLabel?: string;
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon: Icon, tone = 'neutral', trailing, hasChevron, isSelected, onPress } = props;
  const rowStyle = [styles.row, isSelected && styles.selectedRow, props.style];
  const content = (
    <>
      {Icon && <Icon size={20} color={tones[tone].foreground} />}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      isRow
      accessibilityLabel={props.accessibilityLabel ?? title}
      accessibilityHint={subtitle}
      isSelected={isSelected}
      isDisabled={props.isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent },
  text: { flex: 1 },
});
