import { useMemo } from 'react';

import { useMapLayer, useMapView } from '../../components/map';
import type { LatLon } from '../../domain/geodesy/latLon';
import { createLegLine } from './buildRouteLines';
import { createNameLabel, createWaypointSymbol, ROUTE_PRIORITIES } from './buildWaypointMarkers';

interface DirectToLayerProps {
  readonly from: LatLon;
  readonly to: LatLon;
  readonly name: string;
}

const DIRECT_TO_SYMBOL = createWaypointSymbol('D', false);

/** The active leg and the target of a direct-to, above the route. */
export function DirectToLayer({ from, to, name }: DirectToLayerProps): null {
  const isNight = useMapView((view) => view.isNight);
  const content = useMemo(() => {
    const priority = ROUTE_PRIORITIES.highlighted;
    return {
      lines: [createLegLine([from, to], 'transit', 'active', isNight)],
      markers: [{ position: to, symbol: DIRECT_TO_SYMBOL, label: createNameLabel(name, priority), priority }],
    };
  }, [from, isNight, name, to]);
  useMapLayer('top', content);
  return null;
}
