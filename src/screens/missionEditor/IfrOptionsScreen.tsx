import type { ReactElement } from 'react';

import { IfrOptions } from '../../features/ifr';

export function IfrOptionsScreen(): ReactElement {
  return <IfrOptions />;
}
