import isEqual from 'lodash.isequal';
import { memo, type ReactElement, useEffect, useMemo } from 'react';

import { MapGestureSurface, useMapCamera, useMapLayer } from '../../../components/map';
import { computePathBounds } from '../../../domain/geodesy/boundingBox';
import { listBoxOutline } from '../../../domain/geodesy/listBoxOutline';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { createCoverageLayer, REGION_TARGET_KIND, type RegionOutline } from './createCoverageLayer';

interface CoverageMapProps {
  readonly outlines: readonly RegionOutline[];
  readonly onSelectRegion: (regionId: string) => void;
}

function CoverageMapContent({ outlines, onSelectRegion }: CoverageMapProps): ReactElement {
  const camera = useMapCamera();
  const isFocused = useIsScreenFocused();
  useMapLayer(
    'overlay',
    useMemo(() => createCoverageLayer(outlines), [outlines]),
  );

  useEffect(() => {
    const selectedOutline = outlines.find(({ isSelected }) => isSelected);
    const boxes = (selectedOutline ? [selectedOutline] : outlines).map(({ region }) => region.bounds);
    const bounds = computePathBounds(boxes.sort((first, second) => first.west - second.west).flatMap(listBoxOutline));
    if (isFocused && bounds) camera.fitBounds(bounds);
  }, [camera, isFocused, outlines]);

  return (
    <MapGestureSurface
      onTap={({ targets }) => {
        const target = targets.find(({ kind }) => kind === REGION_TARGET_KIND);
        if (target) onSelectRegion(target.id);
      }}
    />
  );
}

/** Outlines the regions and fits the selected one, or all. Props are compared by value, so progress does not redraw it. */
export const CoverageMap = memo(CoverageMapContent, isEqual);
