import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH, LOGO_SIZE, LOGO_STROKE_WIDTH } from '../config/logo';
import { colors } from '../config/theme';

export function Logo({ size }: { readonly size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={LOGO_PATH} stroke={colors.accent} strokeWidth={LOGO_STROKE_WIDTH} strokeLinecap="round" fill="none" />
    </Svg>
  );
}
