import type { ReactElement } from 'react';

import { FmsExportTab } from '../../features/fms';

export function FmsExportScreen(): ReactElement {
  return <FmsExportTab />;
}
