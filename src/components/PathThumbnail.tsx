import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { colors } from '../config/theme';
import { normalizeSignedAngleDeg, RADIANS_PER_DEGREE } from '../domain/geodesy/angles';
import type { LatLon } from '../domain/geodesy/latLon';

const MARGIN = 4;

/** Projects the path north-up, centred in the square, with equal scales on both axes. */
function projectPath(path: readonly LatLon[], origin: LatLon, size: number): { x: number; y: number }[] {
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const points = path.map(({ lat, lon }) => ({
    x: normalizeSignedAngleDeg(lon - origin.lon) * longitudeScale,
    y: -lat,
  }));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = (size - 2 * MARGIN) / (Math.max(right - left, bottom - top) || 1);
  return points.map(({ x, y }) => ({
    x: size / 2 + (x - (left + right) / 2) * scale,
    y: size / 2 + (y - (top + bottom) / 2) * scale,
  }));
}

interface PathThumbnailProps {
  readonly path: readonly LatLon[];
  readonly size: number;
  readonly color: string;
}

/** The shape of a path, with a dot at its start. */
export function PathThumbnail({ path, size, color }: PathThumbnailProps): ReactElement {
  const points = path[0] ? projectPath(path, path[0], size) : [];
  return (
    <Svg aria-hidden width={size} height={size}>
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        stroke={color}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      {points[0] && <Circle cx={points[0].x} cy={points[0].y} r={2.5} fill={colors.textPrimary} />}
    </Svg>
  );
}
