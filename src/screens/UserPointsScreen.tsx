import type { ReactElement } from 'react';

import { UserPointTransferButton } from '../features/importExport';
import { UserPointManager } from '../features/userPoints';

export function UserPointsScreen(): ReactElement {
  return <UserPointManager menuButton={<UserPointTransferButton />} />;
}
