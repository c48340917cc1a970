import type { ReactElement } from 'react';

import { LoadingTab } from '../../features/loading';

export function LoadingScreen(): ReactElement {
  return <LoadingTab />;
}
