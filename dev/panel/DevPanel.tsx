import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Notice } from '../../src/components/Notice';
import { Sheet } from '../../src/components/overlays/Sheet';
import { colors, sizes, spacing } from '../../src/config/theme';
import { useSession } from '../../src/features/account';
import { useLayout } from '../../src/hooks/useLayout';
import { FlightSimulator } from '../simulator/FlightSimulator';
import { FlightSimulatorSection } from '../simulator/FlightSimulatorSection';
import { FmsLinkSection } from './FmsLinkSection';
import { InboxSection } from './InboxSection';
import { NetworkSection } from './NetworkSection';
import { SubscriptionSection } from './SubscriptionSection';
import { TestLoginButtons } from './TestLoginButtons';
import { PANEL_LOGINS, type TestLogin, useTestLogin } from './useTestLogin';

const SEEDED_LOGINS = PANEL_LOGINS.filter(({ account }) => account !== null);

/** Collapsed, it is a tab in the margin to the left of every panel, where it covers no control. */
export function DevPanel(): ReactElement {
  const isSignedIn = useSession() !== null;
  const { progressMessage, errorMessage, signInAs } = useTestLogin();
  const { isWide } = useLayout();
  const [isOpen, setIsOpen] = useState(false);

  function selectLogin(login: TestLogin): void {
    setIsOpen(false);
    void signInAs(login);
  }

  return (
    <>
      {isSignedIn && <FlightSimulator />}
      <View testID="dev-control" style={[styles.loginArea, isWide ? styles.wideLoginArea : styles.narrowLoginArea]}>
        {errorMessage !== null && <Notice tone="danger" title="Test login failed" message={errorMessage} />}
        {progressMessage !== null && <Notice tone="info" title={progressMessage} />}
        {!isSignedIn && progressMessage === null && (
          <Card title="Test logins">
            <TestLoginButtons logins={SEEDED_LOGINS} onSelect={selectLogin} />
          </Card>
        )}
      </View>
      <Pressable
        testID="dev-control"
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <AppText variant="label" tone="info" align="center" style={styles.tabLabel}>
          {'D\nE\nV'}
        </AppText>
      </Pressable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          {isSignedIn && <FlightSimulatorSection />}
          <NetworkSection />
          {isSignedIn && <FmsLinkSection />}
          {isSignedIn && <SubscriptionSection />}
          <Card title="Test logins">
            <TestLoginButtons logins={PANEL_LOGINS} onSelect={selectLogin} />
          </Card>
          <InboxSection />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loginArea: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  wideLoginArea: { right: spacing.xxl, bottom: spacing.xxl, width: 400 },
  narrowLoginArea: { top: 72, left: spacing.lg, right: spacing.lg },
  tab: {
    position: 'absolute',
    top: '42%',
    left: 0,
    width: sizes.panelInset,
    paddingVertical: spacing.md,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.infoContainer,
  },
  tabLabel: { fontSize: 9, lineHeight: 11, letterSpacing: 0 },
});
