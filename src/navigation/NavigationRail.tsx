import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Panel } from '../components/layout/Panel';
import type { TabItem } from '../components/layout/TabBar';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useLayout } from '../hooks/useLayout';

function RailItem({ label, icon: Icon, isSelected, onPress }: TabItem): ReactElement {
  return (
    <Touchable role="tab" accessibilityLabel={label} isSelected={isSelected} onPress={onPress} style={styles.item}>
      <View style={[styles.iconCircle, isSelected && styles.selectedIconCircle]}>
        <Icon size={21} color={isSelected ? colors.onAccent : colors.textSecondary} />
      </View>
      <AppText variant="caption" tone={isSelected ? undefined : 'neutral'} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface NavigationRailProps {
  readonly items: readonly TabItem[];
  readonly footerItem: TabItem;
}

export function NavigationRail({ items, footerItem }: NavigationRailProps): ReactElement {
  const { safeArea, contentInsets } = useLayout();
  return (
    <Panel
      style={[
        styles.rail,
        { top: contentInsets.top, bottom: contentInsets.bottom, left: safeArea.left + sizes.panelInset },
      ]}
    >
      <Logo size={38} />
      <View role="tablist" style={styles.items}>
        {items.map((item) => (
          <RailItem key={item.label} {...item} />
        ))}
        <View style={styles.spacer} />
        <RailItem {...footerItem} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    width: sizes.railWidth,
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.rail,
  },
  items: { flex: 1, alignSelf: 'stretch', gap: 10 },
  spacer: { flex: 1 },
  item: { alignItems: 'center', gap: 3 },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedIconCircle: { backgroundColor: colors.accent },
  label: { fontSize: 11 },
});
