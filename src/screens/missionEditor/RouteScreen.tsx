import type { ReactElement } from 'react';

import { RouteEditor } from '../../features/route';

export function RouteScreen(): ReactElement {
  return <RouteEditor />;
}
