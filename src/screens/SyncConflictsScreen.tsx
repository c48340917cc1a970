import type { ReactElement } from 'react';

import { SyncConflicts } from '../features/sync';

export function SyncConflictsScreen(): ReactElement {
  return <SyncConflicts />;
}
