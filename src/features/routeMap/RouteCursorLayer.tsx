import { useMemo } from 'react';

import {
  applyOpacity,
  createCirclePath,
  useMapLayer,
  type MapLayerContent,
  type MapSymbol,
} from '../../components/map';
import { colors, mapColors } from '../../config/theme';
import type { LatLon } from '../../domain/geodesy/latLon';
import { ROUTE_PRIORITIES } from './buildWaypointMarkers';

const CURSOR_SYMBOL: MapSymbol = {
  radius: 15,
  shapes: [
    { path: createCirclePath(15), fillColor: applyOpacity(colors.accent, 0.35) },
    { path: createCirclePath(6.5), fillColor: colors.accent, stroke: { color: mapColors.marker, width: 2 } },
  ],
};

/** The position of the vertical profile's cursor. */
export function RouteCursorLayer({ position }: { readonly position: LatLon | null }): null {
  const content = useMemo(
    (): MapLayerContent | null =>
      position && {
        markers: [{ position, symbol: CURSOR_SYMBOL, priority: ROUTE_PRIORITIES.cursor, collision: 'ignore' }],
      },
    [position],
  );
  useMapLayer('top', content);
  return null;
}
