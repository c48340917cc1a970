import { useContext, useEffect, useState } from 'react';

import { useSessionActions } from '../../src/features/account';
import { UserScopeContext } from '../../src/hooks/useUserScope';
import { createTestAccount, fetchSignInCode } from '../backend/controlClient';
import { TEST_LOGINS, type TestAccount } from '../backend/testLogins';
import { seedSampleData } from '../sampleData/seedSampleData';

export interface TestLogin {
  readonly label: string;
  /** Null creates an account that has never been used. */
  readonly account: TestAccount | null;
  readonly hasSampleData: boolean;
}

export const PANEL_LOGINS: readonly TestLogin[] = [
  { label: 'Pilot', account: TEST_LOGINS.pilot, hasSampleData: true },
  { label: 'New account', account: TEST_LOGINS.new, hasSampleData: false },
  { label: 'Expired', account: TEST_LOGINS.expired, hasSampleData: false },
  { label: 'Temporary pilot', account: null, hasSampleData: true },
  { label: 'Temporary empty account', account: null, hasSampleData: false },
];

export interface TestLoginControl {
  readonly progressMessage: string | null;
  readonly errorMessage: string | null;
  signInAs(login: TestLogin): Promise<void>;
}

/** Signs in through the real code exchange, reading the code from the dev inbox. */
export function useTestLogin(): TestLoginControl {
  const scope = useContext(UserScopeContext);
  const { requestCode, signIn } = useSessionActions();
  const [sampleUserIds, setSampleUserIds] = useState([TEST_LOGINS.pilot.userId]);
  const [seededScope, setSeededScope] = useState<typeof scope>(null);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSeeding = scope !== null && scope !== seededScope && sampleUserIds.includes(scope.userId);

  useEffect(() => {
    if (!isSeeding) return;
    seedSampleData(scope)
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setSeededScope(scope));
  }, [isSeeding, scope]);

  async function signInAs({ account, hasSampleData }: TestLogin): Promise<void> {
    setErrorMessage(null);
    setIsSigningIn(true);
    try {
      const { userId, email } = account ?? (await createTestAccount());
      if (hasSampleData) setSampleUserIds((userIds) => [...userIds, userId]);
      await requestCode(email);
      await signIn(email, await fetchSignInCode(email));
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsSigningIn(false);
  }

  const seedingMessage = isSeeding ? 'Installing sample data…' : null;
  return { progressMessage: isSigningIn ? 'Signing in…' : seedingMessage, errorMessage, signInAs };
}
