import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SignInErrorNotice } from './SignInErrorNotice';
import type { SignInFlow } from './useSignIn';

interface EmailStepProps {
  readonly flow: SignInFlow;
  readonly message: string;
  readonly isEmailFixed?: boolean;
}

export function EmailStep({ flow, message, isEmailFixed = false }: EmailStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <AppText tone="neutral">{message}</AppText>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        value={flow.emailText}
        error={flow.isEmailInvalid ? t('signIn.emailInvalid') : undefined}
        isDisabled={isEmailFixed}
        onChangeText={flow.setEmailText}
        onSubmitEditing={flow.sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
      />
      {flow.error && <SignInErrorNotice error={flow.error} />}
      {!flow.error && !isOnline && (
        <Notice
          tone="caution"
          icon={WifiOff}
          title={t('common:needsConnection')}
          message={t('signIn.offlineMessage')}
        />
      )}
      <Button
        variant="primary"
        label={flow.error ? t('common:retry') : t('signIn.submit')}
        isLoading={flow.isSending}
        onPress={flow.sendCode}
      />
    </>
  );
}
