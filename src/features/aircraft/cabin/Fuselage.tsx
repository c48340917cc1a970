import type { ReactElement } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../../config/theme';
import { CELL_HEIGHT, type CabinLayout } from './cabinLayout';

const BOOM_HALF_WIDTH = 15;
const STABILIZER_SPAN = 124;
const SPONSON_WIDTH = 30;
const MIN_SPONSON_CABIN_LENGTH = 200;

/** The airframe seen from above, with the nose up. It is decoration, and not to scale. */
export function Fuselage({ layout: { width, height, walls } }: { readonly layout: CabinLayout }): ReactElement {
  const { left, right, top, bottom } = walls;
  const center = width / 2;
  const noseEndY = top + 26;
  const bulkhead = top + CELL_HEIGHT + 6.5;
  const cabinLength = bottom - bulkhead;
  const hullPath = [
    `M${center - BOOM_HALF_WIDTH},${height}`,
    `C${center - BOOM_HALF_WIDTH - 4},${bottom - 12} ${left},${bottom + 40} ${left},${bottom - 46}`,
    `V${noseEndY}`,
    `C${left},22 ${center - 62},1 ${center},1`,
    `C${center + 62},1 ${right},22 ${right},${noseEndY}`,
    `V${bottom - 46}`,
    `C${right},${bottom + 40} ${center + BOOM_HALF_WIDTH + 4},${bottom - 12} ${center + BOOM_HALF_WIDTH},${height}`,
  ].join(' ');
  const createWindscreenPath = (side: number): string => {
    const outerX = center + side * (center - left - 24);
    const innerX = center + side * 3;
    return `M${innerX},11 C${center + side * 48},11 ${outerX - side * 18},22 ${outerX},${top - 6} Q${center + side * 50},${top - 15} ${innerX},${top - 15} Z`;
  };

  return (
    <Svg aria-hidden width={width} height={height}>
      {cabinLength >= MIN_SPONSON_CABIN_LENGTH &&
        [left, right].map((wallX) => (
          <Rect
            key={wallX}
            x={wallX - SPONSON_WIDTH / 2}
            y={bulkhead + cabinLength * 0.3}
            width={SPONSON_WIDTH}
            height={cabinLength * 0.42}
            rx={SPONSON_WIDTH / 2}
            ry={SPONSON_WIDTH}
            fill={colors.control}
            stroke={colors.track}
          />
        ))}
      <Rect
        x={center - STABILIZER_SPAN / 2}
        y={height - 15}
        width={STABILIZER_SPAN}
        height={11}
        rx={5}
        fill={colors.control}
        stroke={colors.track}
      />
      <Path d={hullPath} fill={colors.panel} stroke={colors.track} strokeWidth={2} />
      {[-1, 1].map((side) => (
        <Path key={side} d={createWindscreenPath(side)} fill={colors.infoContainer} />
      ))}
      <Line x1={left} x2={right} y1={bulkhead} y2={bulkhead} stroke={colors.outline} />
    </Svg>
  );
}
