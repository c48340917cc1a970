import { useMemo } from 'react';

import { useMapLayer, type MapLayerContent, type MapMarker, type MapSymbol } from '../../components/map';
import { colors, mapColors } from '../../config/theme';
import { computeDestination, solveGeodesic } from '../../domain/geodesy/geodesic';
import type { LatLon } from '../../domain/geodesy/latLon';

const ARROW_SYMBOL: MapSymbol = {
  radius: 16,
  shapes: [
    { path: 'M0 -6L5 5L0 2.5L-5 5Z', fillColor: colors.accent, stroke: { color: mapColors.marker, width: 1.2 } },
  ],
};
/** Below the route's names and above the chart's features. */
const ARROW_PRIORITY = 800;

function createDirectionMarker(from: LatLon, to: LatLon): MapMarker {
  const { courseTrueDeg, distanceNm } = solveGeodesic(from, to);
  const position = computeDestination(from, courseTrueDeg, distanceNm / 2);
  return { position, symbol: ARROW_SYMBOL, bearingDeg: courseTrueDeg, priority: ARROW_PRIORITY };
}

function buildPreviewContent(path: readonly LatLon[]): MapLayerContent {
  const stroke = { color: colors.accent, width: 2.5 };
  const casing = { color: mapColors.marker, width: 4.5 };
  return {
    lines: [{ path, stroke, casing, isGeodesic: true, blocksLabels: true }],
    markers: path.flatMap((to, index) => {
      const from = path[index - 1];
      return from ? createDirectionMarker(from, to) : [];
    }),
  };
}

/** The pattern being edited, in the selection colour, with the direction of each leg. Memoize `path`. */
export function SarPatternPreviewLayer({ path }: { readonly path: readonly LatLon[] }): null {
  const content = useMemo(() => buildPreviewContent(path), [path]);
  useMapLayer('top', content);
  return null;
}
