import { applyOpacity, type MapLayerContent, type MapMarker, type MapPolygon } from '../../../components/map';
import { colors, mapColors } from '../../../config/theme';
import { normalizeSignedAngleDeg } from '../../../domain/geodesy/angles';
import { computeLongitudeSpanDeg } from '../../../domain/geodesy/boundingBox';
import { listBoxOutline } from '../../../domain/geodesy/listBoxOutline';
import type { Region } from '../../../domain/packs/dataPack';

export const REGION_TARGET_KIND = 'region';
const LABEL_PRIORITY = 500;
const FILL_OPACITY = 0.08;

export interface RegionOutline {
  readonly region: Region;
  readonly isInstalled: boolean;
  readonly isSelected: boolean;
}

function createPolygon({ region, isInstalled, isSelected }: RegionOutline): MapPolygon {
  const fillColor = isInstalled ? colors.success : mapColors.marker;
  return {
    ring: listBoxOutline(region.bounds),
    fillColor: applyOpacity(fillColor, isSelected ? 0 : FILL_OPACITY),
    stroke: { color: mapColors.marker, width: isSelected ? 2.5 : 1.5, dash: isInstalled ? undefined : [4, 2] },
    target: { kind: REGION_TARGET_KIND, id: region.id },
  };
}

function createLabel({ region: { id, name, bounds }, isSelected }: RegionOutline): MapMarker {
  return {
    position: { lat: bounds.north, lon: normalizeSignedAngleDeg(bounds.west + computeLongitudeSpanDeg(bounds) / 2) },
    label: {
      text: name,
      fontSize: 12,
      isBold: true,
      color: isSelected ? colors.onAccent : colors.textPrimary,
      pillColor: isSelected ? colors.accent : mapColors.marker,
      sides: ['top', 'topRight', 'topLeft', 'bottom', 'bottomRight', 'bottomLeft'],
      gaps: [8],
    },
    priority: isSelected ? LABEL_PRIORITY + 1 : LABEL_PRIORITY,
    target: { kind: REGION_TARGET_KIND, id },
  };
}

/** Installed regions have a solid outline, and available ones a dashed outline. */
export function createCoverageLayer(outlines: readonly RegionOutline[]): MapLayerContent {
  return { polygons: outlines.map(createPolygon), markers: outlines.map(createLabel) };
}
