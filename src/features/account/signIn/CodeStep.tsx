import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorCode } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { spacing } from '../../../config/theme';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '../../../contract/accountEndpoints';
import { useNow } from '../../../hooks/useNow';
import { describeApiError } from '../describeApiError';
import { CodeField } from './CodeField';
import { SignInErrorNotice } from './SignInErrorNotice';
import type { SentCode, SignInFlow } from './useSignIn';

/** A new code invalidates the one that may still be in transit. */
const RESEND_DELAY_S = 30;
const TICK_INTERVAL_MS = 1_000;

interface CodeStepProps {
  readonly flow: SignInFlow;
  readonly sentCode: SentCode;
  readonly isEmailFixed?: boolean;
}

function ResendButton({ flow, sentCode }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const elapsedS = Math.max(0, useNow(TICK_INTERVAL_MS) - sentCode.sentAtMs) / TICK_INTERVAL_MS;
  const remainingS = Math.round(RESEND_DELAY_S - elapsedS);
  return (
    <Button
      variant="plain"
      label={remainingS > 0 ? t('signIn.resendCountdown', { seconds: remainingS }) : t('signIn.resend')}
      isDisabled={remainingS > 0 || flow.isSending}
      onPress={flow.sendCode}
    />
  );
}

export function CodeStep({ flow, sentCode, isEmailFixed = false }: CodeStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const errorCode = getApiErrorCode(flow.error);
  const isCodeIncorrect = errorCode === 'codeIncorrect';
  const isCodeExpired = errorCode === 'codeExpired';
  return (
    <>
      <AppText tone="neutral">
        {t('signIn.codeMessage', { email: sentCode.email, minutes: SIGN_IN_CODE_LIFETIME_MIN })}
      </AppText>
      <CodeField
        label={t('signIn.code')}
        code={flow.code}
        error={isCodeIncorrect && flow.code === '' ? describeApiError(flow.error) : undefined}
        onChangeText={flow.enterCode}
      />
      {flow.error && !isCodeIncorrect ? (
        <>
          <SignInErrorNotice error={flow.error} />
          <Button
            variant="primary"
            label={isCodeExpired ? t('signIn.resend') : t('common:retry')}
            onPress={flow.retryFailedStep}
          />
        </>
      ) : (
        <Button
          variant="primary"
          label={t('signIn.verify')}
          isDisabled={flow.code.length < SIGN_IN_CODE_LENGTH}
          isLoading={flow.isVerifying || flow.isSending}
          onPress={flow.verifyCode}
        />
      )}
      <Columns gap={spacing.xs}>
        {!isEmailFixed && <Button variant="plain" label={t('signIn.changeEmail')} onPress={flow.changeEmail} />}
        {!isCodeExpired && <ResendButton flow={flow} sentCode={sentCode} />}
      </Columns>
    </>
  );
}
