import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '../../config/theme';
import type { PlanLeg } from '../../domain/plan/planStep';
import { placeAxisLabels } from '../../domain/terrain/placeAxisLabels';
import type { ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { convertFractionToDistanceNm } from '../../domain/terrain/routeProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { estimateTextWidth, ProfileText } from './ProfileText';

export const WIND_ROW_HEIGHT = 16;

const ARROW_WIDTH = 12;
/** A smaller difference between ground speed and airspeed gets no arrow. */
const MIN_COMPONENT_KT = 1;

interface ProfileWindsProps {
  readonly geometry: ProfileGeometry;
  readonly legs: readonly PlanLeg[];
}

export function hasKnownWind({ kind, flight }: PlanLeg): boolean {
  return kind === 'transit' && flight !== null && flight.wind.source !== 'standard';
}

/** Each leg's wind above the plot. The arrow points forwards for a tailwind and backwards for a headwind. */
export function ProfileWinds({ geometry, legs }: ProfileWindsProps): ReactElement {
  const { formatWind } = useFormatters();
  const { plot, distanceScale } = geometry;
  const labels = legs.flatMap((leg) => {
    if (!leg.flight || !hasKnownWind(leg)) return [];
    const { wind, groundSpeedKt, trueAirspeedKt } = leg.flight;
    const text = formatWind(wind.windDirDeg, wind.windKt);
    const x = distanceScale(convertFractionToDistanceNm(leg, 0.5));
    return [{ text, x, width: estimateTextWidth(text) + ARROW_WIDTH, componentKt: groundSpeedKt - trueAirspeedKt }];
  });

  return (
    <G>
      {placeAxisLabels(labels, plot.left, plot.right).map(({ text, x, width, componentKt }) => (
        <G key={x} transform={`translate(${x - width / 2} ${plot.top - 9})`}>
          {Math.abs(componentKt) >= MIN_COMPONENT_KT && (
            <Path
              d={componentKt > 0 ? 'M0,0h9m-3,-3l3,3l-3,3' : 'M9,0h-9m3,-3l-3,3l3,3'}
              fill="none"
              stroke={colors.info}
              strokeWidth={1.25}
              strokeLinecap="round"
            />
          )}
          <ProfileText text={text} x={ARROW_WIDTH} y={4} anchor="start" color={colors.info} />
        </G>
      ))}
    </G>
  );
}
