import type { ReactElement } from 'react';

import { SignIn } from '../features/account';

export function SignInScreen(): ReactElement {
  return <SignIn />;
}
