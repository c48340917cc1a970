import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { colors, sizes, spacing, type Tone, tones } from '../../../config/theme';
import { useFlightLayout } from '../layout/useFlightLayout';

export interface BannerProps {
  readonly tone: Tone;
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail?: string;
  /** Fills the banner with its tone, for a condition that needs the pilot now. */
  readonly isUrgent?: boolean;
  readonly action?: Pick<ButtonProps, 'label' | 'onPress'>;
  readonly onDismiss?: () => void;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  detail,
  isUrgent = false,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation('flight');
  const { isNarrow, isShort } = useFlightLayout();
  const isLarge = isUrgent && !isNarrow && !isShort;
  const { foreground, border } = tones[tone];
  const urgentColor = isUrgent ? colors.onAccent : undefined;
  return (
    <Panel
      style={[
        styles.banner,
        { borderColor: border },
        isUrgent && [styles.urgentBanner, { backgroundColor: foreground }],
      ]}
    >
      <Icon size={26} color={urgentColor ?? foreground} />
      <View accessible role={isUrgent ? 'alert' : 'status'} style={styles.text}>
        <AppText variant={isLarge ? 'value' : 'heading'} color={urgentColor}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant={isLarge ? 'strong' : 'secondary'} color={urgentColor}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button size="flight" {...action} style={styles.action} />}
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          size="flight"
          color={urgentColor}
          accessibilityLabel={t('banners.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 420,
    minHeight: sizes.flightTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    paddingLeft: 14,
  },
  // The dark frame separates a red banner from red terrain.
  urgentBanner: { padding: 0, borderWidth: 4, borderColor: colors.panel },
  text: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  action: { marginRight: 3, borderRadius: 18 },
});
