import type { ReactElement } from 'react';

import { TraceList } from '../features/traces';

export function TraceListScreen(): ReactElement {
  return <TraceList />;
}
