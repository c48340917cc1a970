import type { ReactElement } from 'react';

import { PerformanceTab } from '../../features/performance';

export function PerformanceScreen(): ReactElement {
  return <PerformanceTab />;
}
