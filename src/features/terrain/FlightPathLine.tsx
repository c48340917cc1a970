import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '../../config/theme';
import type { ProfileGeometry } from '../../domain/terrain/profileGeometry';

interface FlightPathLineProps {
  readonly geometry: ProfileGeometry;
  readonly strokeWidth: number;
}

export function FlightPathLine({ geometry, strokeWidth }: FlightPathLineProps): ReactElement {
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={geometry.flightPath} stroke={colors.routeOnDark} strokeWidth={strokeWidth} />
      <Path d={geometry.conflictFlightPath} stroke={colors.danger} strokeWidth={strokeWidth + 0.5} />
    </G>
  );
}
