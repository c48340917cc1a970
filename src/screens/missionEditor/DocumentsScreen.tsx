import type { ReactElement } from 'react';

import { DocumentsTab } from '../../features/documents';

export function DocumentsScreen(): ReactElement {
  return <DocumentsTab />;
}
