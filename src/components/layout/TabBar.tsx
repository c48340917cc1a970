import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type Tone, tones } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface TabItem {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isSelected: boolean;
  readonly badgeTone?: Tone;
  readonly onPress: () => void;
}

export function TabBar({ items }: { readonly items: readonly TabItem[] }): ReactElement {
  const { isWide, safeArea } = useLayout();
  return (
    <View role="tablist" style={[styles.bar, !isWide && { paddingBottom: safeArea.bottom }]}>
      {items.map(({ label, icon: Icon, isSelected, badgeTone, onPress }) => {
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <Touchable
            key={label}
            role="tab"
            accessibilityLabel={label}
            isSelected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View>
              <Icon size={21} color={color} />
              {badgeTone && <View style={[styles.badge, { backgroundColor: tones[badgeTone].foreground }]} />}
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.control, backgroundColor: colors.panel },
  tab: { flex: 1, height: sizes.tabBarHeight, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, letterSpacing: -0.1 },
  badge: { position: 'absolute', top: -3, right: -9, width: 9, height: 9, borderRadius: radii.pill },
});
