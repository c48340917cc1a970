import { useId, type ReactElement } from 'react';
import { Defs, G, Line, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import { colors } from '../../config/theme';
import type { ProfileGeometry } from '../../domain/terrain/profileGeometry';

const HATCH_SPACING = 7;

interface TerrainAreaProps {
  readonly geometry: ProfileGeometry;
  /** False while the terrain loads, when a stretch without data is not known to be one. */
  readonly hasHatching: boolean;
}

/** The ground under the track, the corridor's highest terrain behind it, and hatching where there is no data. */
export function TerrainArea({ geometry, hasHatching }: TerrainAreaProps): ReactElement {
  const { plot } = geometry;
  const gradientId = useId();
  const hatchId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={plot.top} y2={plot.bottom}>
          <Stop offset={0.2} stopColor={colors.terrainProfileTop} />
          <Stop offset={1} stopColor={colors.terrainProfileBottom} />
        </LinearGradient>
        <Pattern id={hatchId} patternUnits="userSpaceOnUse" width={HATCH_SPACING} height={HATCH_SPACING}>
          <Line x1={0} y1={HATCH_SPACING} x2={HATCH_SPACING} y2={0} stroke={colors.track} />
        </Pattern>
      </Defs>
      <Path d={geometry.corridorPath} fill={colors.terrainProfileTop} fillOpacity={0.26} />
      <Path d={geometry.groundPath} fill={`url(#${gradientId})`} />
      {hasHatching &&
        geometry.noDataSpans.map((span) => (
          <Rect key={span.x} {...span} y={plot.top} height={plot.bottom - plot.top} fill={`url(#${hatchId})`} />
        ))}
    </G>
  );
}
