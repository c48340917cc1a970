import type { ReactElement } from 'react';

import { SubscriptionGate } from '../features/account';

export function SubscriptionGateScreen(): ReactElement {
  return <SubscriptionGate />;
}
