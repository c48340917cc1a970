import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { useIsAuthenticationLost, useSessionEmail } from '../SessionProvider';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignIn } from './useSignIn';

/** Signs in without signing out first, so that a failure cannot lock the user out of local data. */
function SignInSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const flow = useSignIn(useSessionEmail(), onClose);
  return (
    <Sheet title={t('signIn.againTitle')} onClose={onClose}>
      {flow.sentCode ? (
        <CodeStep flow={flow} sentCode={flow.sentCode} isEmailFixed />
      ) : (
        <EmailStep flow={flow} message={t('signIn.againMessage')} isEmailFixed />
      )}
    </Sheet>
  );
}

/** Renders nothing while the server accepts the session. */
export function SessionLostNotice(): ReactElement | null {
  const { t } = useTranslation('account');
  const [isSigningIn, setIsSigningIn] = useState(false);
  if (!useIsAuthenticationLost()) return null;
  return (
    <>
      <Notice
        tone="caution"
        icon={LogIn}
        title={t('profile.sessionLost')}
        message={t('profile.sessionLostMessage')}
        action={{ label: t('signIn.againTitle'), onPress: () => setIsSigningIn(true) }}
      />
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </>
  );
}
