import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../config/theme';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { WelcomeLayout } from '../welcome/WelcomeLayout';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignIn } from './useSignIn';

export function SignIn(): ReactElement {
  const { t } = useTranslation('account');
  const flow = useSignIn();
  const { sentCode } = flow;
  useBackHandler(flow.changeEmail, sentCode !== null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <WelcomeLayout>
        <View style={styles.form}>
          <AppText variant="title" role="heading">
            {sentCode ? t('signIn.codeTitle') : t('signIn.title')}
          </AppText>
          {sentCode ? (
            <CodeStep flow={flow} sentCode={sentCode} />
          ) : (
            <EmailStep flow={flow} message={t('signIn.message')} />
          )}
        </View>
      </WelcomeLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { gap: spacing.lg },
});
