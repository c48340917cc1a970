import { type ComponentProps, type ReactElement, useState } from 'react';

import { Panel } from '../../components/layout/Panel';
import { useMapPadding } from '../../components/map';
import type { LatLon } from '../../domain/geodesy/latLon';
import { VerticalProfile } from '../terrain';
import { RouteCursorLayer } from './RouteCursorLayer';

interface MapProfilePanelProps extends Omit<ComponentProps<typeof VerticalProfile>, 'onCursorChange'> {
  readonly height: number;
  /** Distance from the bottom of the window to the panel. */
  readonly bottomInset: number;
}

/** The vertical profile in a panel over the map, which shows the position of its cursor. */
export function MapProfilePanel({ height, bottomInset, ...profileProps }: MapProfilePanelProps): ReactElement {
  const [cursorPosition, setCursorPosition] = useState<LatLon | null>(null);
  useMapPadding({ bottom: bottomInset + height });

  return (
    <Panel style={{ height }}>
      <RouteCursorLayer position={cursorPosition} />
      <VerticalProfile {...profileProps} onCursorChange={setCursorPosition} />
    </Panel>
  );
}
