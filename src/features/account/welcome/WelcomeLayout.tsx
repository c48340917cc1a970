import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/layout/Panel';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Logo } from '../../../components/Logo';
import { colors, sizes, spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { WelcomeArtwork } from './WelcomeArtwork';

const CONTENT_WIDTH = 440;

interface WelcomeLayoutProps {
  readonly children: ReactNode;
}

function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo size={40} />
      <AppText variant="title">{t('appName')}</AppText>
    </View>
  );
}

function WideLayout({ children }: WelcomeLayoutProps): ReactElement {
  const { t } = useTranslation('account');
  const { contentInsets, safeArea } = useLayout();
  const { top, right, bottom } = contentInsets;
  return (
    <View style={[styles.screen, styles.row]}>
      <View style={styles.fill}>
        <WelcomeArtwork shape="square" />
        <View
          style={[styles.hero, { marginTop: safeArea.top, marginLeft: safeArea.left, marginBottom: safeArea.bottom }]}
        >
          <Wordmark />
          <View style={styles.heroText}>
            <AppText variant="instrument">{t('welcome.headline')}</AppText>
            <AppText tone="neutral">{t('welcome.summary')}</AppText>
          </View>
        </View>
      </View>
      <Panel style={[styles.panel, { marginTop: top, marginRight: right, marginBottom: bottom }]}>
        <ScrollContent contentContainerStyle={styles.panelContent}>{children}</ScrollContent>
      </Panel>
    </View>
  );
}

function NarrowLayout({ children }: WelcomeLayoutProps): ReactElement {
  const { safeArea } = useLayout();
  return (
    <ScrollContent style={styles.screen} contentContainerStyle={[styles.column, { paddingBottom: safeArea.bottom }]}>
      <View style={[styles.banner, { paddingTop: safeArea.top + spacing.lg, paddingLeft: safeArea.left + spacing.xl }]}>
        <WelcomeArtwork shape="banner" />
        <Wordmark />
      </View>
      <View style={styles.narrowContent}>{children}</View>
    </ScrollContent>
  );
}

/** The branded, full-screen frame of the Sign-in and Subscription gate screens. */
export function WelcomeLayout({ children }: WelcomeLayoutProps): ReactElement {
  return useLayout().isWide ? <WideLayout>{children}</WideLayout> : <NarrowLayout>{children}</NarrowLayout>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hero: { flex: 1, justifyContent: 'space-between', padding: 48 },
  heroText: { maxWidth: 400, gap: spacing.md },
  panel: { width: CONTENT_WIDTH },
  panelContent: { justifyContent: 'center', paddingHorizontal: 40, paddingTop: spacing.xl, paddingBottom: spacing.xl },
  column: { gap: 0, paddingHorizontal: 0 },
  banner: { flexGrow: 2, minHeight: 2 * sizes.touchTarget, paddingBottom: spacing.xl },
  narrowContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
