import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { colors } from '../../config/theme';
import { placeAxisLabels } from '../../domain/terrain/placeAxisLabels';
import { createObstaclePath, type ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateTextWidth, ProfileText } from './ProfileText';

const MIN_CONFLICT_WIDTH = 2;

interface ProfileHazardsProps {
  readonly geometry: ProfileGeometry;
  readonly selectedWaypointId: string | null;
}

/** Conflicts, obstacles, safe altitudes and each leg's highest point, labelled on selected and conflicting legs. */
export function ProfileHazards({ geometry, selectedWaypointId }: ProfileHazardsProps): ReactElement {
  const { formatQuantityParts } = useFormatters();
  const { plot, highestPoints } = geometry;

  const labels = [
    ...highestPoints.filter(({ waypointId }) => waypointId === selectedWaypointId),
    ...highestPoints.filter(({ isConflict }) => isConflict),
  ].map((highestPoint) => {
    const text = formatQuantityParts('altitude', highestPoint.point.elevationFt, { rounding: 'up' }).value;
    return { ...highestPoint, text, width: estimateTextWidth(text) };
  });

  return (
    <G>
      {geometry.conflictSpans.map(({ x, width }) => (
        <Rect
          key={x}
          x={x}
          y={plot.top}
          width={Math.max(width, MIN_CONFLICT_WIDTH)}
          height={plot.bottom - plot.top}
          fill={colors.danger}
          fillOpacity={0.22}
        />
      ))}
      <Path d={createObstaclePath(geometry)} fill="none" stroke={colors.textSecondary} />
      <Path d={geometry.safeAltitudePath} stroke={colors.textSecondary} strokeDasharray="3 4" />
      {highestPoints.map(({ x, y, isConflict }, index) => (
        <Path key={index} d={`M${x},${y - 1}l3.5,6h-7z`} fill={isConflict ? colors.danger : colors.textSecondary} />
      ))}
      {placeAxisLabels(labels, plot.left, plot.right).map(({ x, y, text, isConflict }) => (
        <ProfileText
          key={x}
          hasHalo
          text={text}
          x={x}
          y={isConflict ? Math.max(y - 5, plot.top + 9) : Math.min(y + 17, plot.bottom - 2)}
          color={isConflict ? colors.danger : colors.textPrimary}
        />
      ))}
    </G>
  );
}
