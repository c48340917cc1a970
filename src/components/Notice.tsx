import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../config/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  caution: TriangleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
  readonly icon?: LucideIcon;
  readonly action?: ButtonProps;
  readonly style?: StyleProp<ViewStyle>;
}

/** An inline warning, error or hint, with an optional remedy. */
export function Notice({
  tone,
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { borderColor: tones[tone].border }, style]}>
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.content}>
        <Icon size={22} color={tones[tone].foreground} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          {message !== undefined && <AppText variant="secondary">{message}</AppText>}
        </View>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // The action wraps to a full-width row when less than flexBasis remains for the text.
  content: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1, gap: 2 },
});
