import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExpiredNavdbPacks } from './library/usePackLibrary';

const BANNER_HEIGHT = 28;

interface NotCurrentBannerProps {
  /** Set it in flight, where nothing may navigate away. Otherwise a tap opens the pack in Data packs. */
  readonly isStatic?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Names the installed navigation databases that have expired. Renders nothing when there is none. */
export function NotCurrentBanner({ isStatic = false, style }: NotCurrentBannerProps): ReactElement | null {
  const { t } = useTranslation('packs');
  const { openDataPacks } = useAppNavigation();
  const regions = useExpiredNavdbPacks().map(({ region }) => region);
  if (regions.length === 0) return null;

  const names = regions.map(({ name }) => name).join(', ');
  const label = t('banner.label', { names });
  const banner = (
    <View style={styles.banner}>
      <TriangleAlert size={14} color={colors.caution} />
      <AppText variant="caption" tone="caution" style={styles.status}>
        {t('status.expired')}
      </AppText>
      <AppText variant="caption" numberOfLines={1} style={styles.names}>
        {names}
      </AppText>
      {!isStatic && <ChevronRight size={14} color={colors.textSecondary} />}
    </View>
  );
  if (isStatic) {
    return (
      <View accessible role="status" aria-label={label} style={[styles.container, style]}>
        {banner}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('banner.hint')}
      onPress={() => openDataPacks(regions[0]?.id)}
      style={[styles.container, styles.touchTarget, style]}
    >
      {banner}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: (BANNER_HEIGHT - sizes.touchTarget) / 2,
  },
  banner: {
    minHeight: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.cautionContainer,
  },
  status: { flexShrink: 0 },
  names: { flexShrink: 1 },
});
