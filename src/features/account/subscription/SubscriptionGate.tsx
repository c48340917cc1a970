import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../config/theme';
import { useSessionEmail } from '../SessionProvider';
import { WelcomeLayout } from '../welcome/WelcomeLayout';
import { SubscriptionControls } from './SubscriptionControls';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';
import { useSubscription } from './useSubscription';

const BENEFITS = ['planning', 'data', 'weather', 'export'] as const;

export function SubscriptionGate(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const email = useSessionEmail();
  const { status, isActive } = useSubscription();

  function closeGate(): void {
    navigation.dispatch(navigation.canGoBack() ? StackActions.pop() : StackActions.replace('Main'));
  }

  return (
    <WelcomeLayout>
      <View style={styles.content}>
        <View style={styles.group}>
          <AppText variant="title" role="heading">
            {t(`subscription.headline.${status}`)}
          </AppText>
          <AppText tone="neutral">{t(`subscription.message.${status}`)}</AppText>
        </View>
        <Card>
          <View style={styles.status}>
            <SubscriptionStatusRow />
            <AppText variant="secondary" numberOfLines={1}>
              {email}
            </AppText>
          </View>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              {isActive ? <Check size={16} color={colors.success} /> : <Lock size={16} color={colors.textSecondary} />}
              <AppText style={styles.benefitText}>{t(`subscription.benefits.${benefit}`)}</AppText>
            </View>
          ))}
        </Card>
        {isActive ? (
          <Button variant="primary" label={t('subscription.continue')} onPress={closeGate} />
        ) : (
          <View style={styles.group}>
            <SubscriptionControls />
            <Button variant="plain" label={t('subscription.readMissions')} onPress={closeGate} />
          </View>
        )}
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  group: { gap: spacing.sm },
  status: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.outline },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
