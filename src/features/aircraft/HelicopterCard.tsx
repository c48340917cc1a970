import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Helicopter from 'lucide-react-native/icons/helicopter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';

interface HelicopterCardProps extends TouchableProps {
  readonly title: string;
  readonly subtitle: string;
}

/** The card of an aircraft in the list, and of a type in the picker. */
export function HelicopterCard({ title, subtitle, children, ...touchableProps }: HelicopterCardProps): ReactElement {
  return (
    <Touchable isRow {...touchableProps} style={[styles.card, touchableProps.isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Helicopter size={24} color={colors.textPrimary} />
        </View>
        <View style={styles.titles}>
          <AppText variant="value" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        <ChevronRight size={18} color={colors.textSecondary} />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 14,
    padding: 14,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.outline },
  titles: { flex: 1 },
});
