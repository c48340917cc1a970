import type { ComponentProps, ReactElement } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import { usePanelActions } from './panelStore';

type FlightSheetProps = Pick<ComponentProps<typeof Sheet>, 'title' | 'subtitle' | 'footer' | 'children'>;

/** A panel with no backdrop: the map and the instruments stay visible and usable. */
export function FlightSheet(props: FlightSheetProps): ReactElement {
  return <Sheet {...props} isModal={false} size="flight" contentMode="fill" onClose={usePanelActions().closePanel} />;
}
