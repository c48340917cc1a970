import { useMemo } from 'react';

import {
  applyOpacity,
  createCirclePath,
  useMapLayer,
  type MapLayerContent,
  type MapSymbol,
} from '../../../components/map';
import { colors, mapColors } from '../../../config/theme';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { ChartFeature } from '../chartFeature';

const STROKE = { color: colors.accent, width: 3 };
const CASING = { color: mapColors.marker, width: 5 };
const RING_SYMBOL: MapSymbol = {
  radius: 15,
  shapes: [CASING, STROKE].map((stroke) => ({ path: createCirclePath(13), stroke })),
};

/** At priority 0 the ring is drawn below the feature's own symbol and label. */
function buildRingContent(position: LatLon): MapLayerContent {
  return { markers: [{ position, symbol: RING_SYMBOL, priority: 0, collision: 'ignore' }] };
}

function buildHighlightContent(feature: ChartFeature): MapLayerContent {
  switch (feature.kind) {
    case 'point':
      return buildRingContent(feature.point);
    case 'obstacle':
      return buildRingContent(feature.obstacle);
    case 'airway':
      return { lines: [{ path: [feature.segment.from, feature.segment.to], stroke: STROKE, casing: CASING }] };
    case 'airspace':
      return {
        polygons: [{ ring: feature.airspace.boundary, fillColor: applyOpacity(colors.accent, 0.18) }],
        lines: [{ path: feature.airspace.boundary, stroke: STROKE, casing: CASING }],
      };
  }
}

export function useFeatureHighlight(feature: ChartFeature | undefined): void {
  const content = useMemo(() => (feature ? buildHighlightContent(feature) : null), [feature]);
  useMapLayer('overlay', content);
}
