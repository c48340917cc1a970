import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getApiErrorCode } from '../../../api/ApiError';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '../../../contract/accountEndpoints';
import { useServices } from '../../../hooks/useServices';
import { useSessionActions } from '../SessionProvider';

export interface SentCode {
  readonly email: string;
  readonly sentAtMs: number;
}

export interface SignInFlow {
  readonly emailText: string;
  readonly code: string;
  /** Null until the server has mailed a code. */
  readonly sentCode: SentCode | null;
  readonly isEmailInvalid: boolean;
  readonly isSending: boolean;
  readonly isVerifying: boolean;
  readonly error: Error | null;
  setEmailText(text: string): void;
  /** Submits the code as soon as it is complete. */
  enterCode(text: string): void;
  sendCode(): void;
  verifyCode(): void;
  retryFailedStep(): void;
  changeEmail(): void;
}

/** The two-step sign-in. Its state lives above the layout, so that rotating the device keeps it. */
export function useSignIn(initialEmail = '', onSignedIn?: () => void): SignInFlow {
  const { clock } = useServices();
  const { requestCode, signIn } = useSessionActions();
  const [emailText, setEmailText] = useState(initialEmail);
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [code, setCode] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  const verification = useMutation({
    mutationFn: (credentials: { email: string; code: string }) => signIn(credentials.email, credentials.code),
    onSuccess: onSignedIn,
    onError(error) {
      if (getApiErrorCode(error) === 'codeIncorrect') setCode('');
    },
  });
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onMutate: verification.reset,
    onSuccess(_result, email) {
      setCode('');
      setSentCode({ email, sentAtMs: clock.getEpochMs() });
    },
  });

  function sendCode(): void {
    const email = emailSchema.safeParse(emailText);
    setIsEmailInvalid(!email.success);
    if (email.success && !codeRequest.isPending) codeRequest.mutate(email.data);
  }

  function submitCode(digits: string): void {
    if (sentCode === null || digits.length < SIGN_IN_CODE_LENGTH || verification.isPending) return;
    codeRequest.reset();
    verification.mutate({ email: sentCode.email, code: digits });
  }

  const isNewCodeRequired = codeRequest.isError || getApiErrorCode(verification.error) === 'codeExpired';
  return {
    emailText,
    code,
    sentCode,
    isEmailInvalid,
    isSending: codeRequest.isPending,
    isVerifying: verification.isPending,
    error: codeRequest.error ?? verification.error,
    setEmailText(text) {
      setEmailText(text);
      setIsEmailInvalid(false);
    },
    enterCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
      setCode(digits);
      if (digits !== code) submitCode(digits);
    },
    sendCode,
    verifyCode: () => submitCode(code),
    retryFailedStep: () => (isNewCodeRequired ? sendCode() : submitCode(code)),
    changeEmail() {
      codeRequest.reset();
      verification.reset();
      setSentCode(null);
    },
  };
}
