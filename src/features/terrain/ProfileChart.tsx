import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { colors } from '../../config/theme';
import { computeProfileGeometry } from '../../domain/terrain/profileGeometry';
import { sampleProfile, type ProfileSample } from '../../domain/terrain/sampleProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { getRouteAnalysis } from './getRouteAnalysis';
import { ProfileDrawing, type ProfileContent } from './ProfileDrawing';
import { hasKnownWind, WIND_ROW_HEIGHT } from './ProfileWinds';

const MARGIN = { left: 56, top: 2, right: 22, bottom: 26 };
const WAYPOINT_TAP_RADIUS = 22;
/** A vertical drag is left to the sheet or list that contains the chart. */
const CURSOR_ACTIVATION_OFFSET = 6;

interface ProfileChartProps extends ProfileContent {
  readonly width: number;
  readonly height: number;
  readonly cursor: ProfileSample | null;
  readonly onCursorChange: (cursor: ProfileSample | null) => void;
  readonly onSelectWaypoint: (waypointId: string) => void;
}

export function ProfileChart({
  width,
  height,
  cursor,
  onCursorChange,
  onSelectWaypoint,
  ...content
}: ProfileChartProps): ReactElement {
  const { t } = useTranslation('terrain');
  const unitsPerFoot = useFormatters().getUnit('altitude').scale;
  const { profile } = getRouteAnalysis(content.plan);
  const { waypoints } = content.plan.mission;
  const top = MARGIN.top + (content.plan.legs.some(hasKnownWind) ? WIND_ROW_HEIGHT : 0);
  const geometry = useMemo(() => {
    const plot = { left: MARGIN.left, top, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
    return computeProfileGeometry(profile, plot, unitsPerFoot);
  }, [profile, top, width, height, unitsPerFoot]);
  const sampleAtX = (x: number): ProfileSample | null => sampleProfile(profile, geometry.distanceScale.invert(x));

  /** Selects the waypoint under the finger, or else the one that the leg under it leads to. */
  function selectWaypointAtX(x: number): void {
    const [nearest] = [...geometry.waypoints].sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x));
    const isOnWaypoint = nearest && Math.abs(nearest.x - x) <= WAYPOINT_TAP_RADIUS;
    const waypointId = isOnWaypoint ? nearest.waypoint.id : sampleAtX(x)?.profileLeg.leg.waypointId;
    if (waypointId) onSelectWaypoint(waypointId);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('profile-cursor')
      .runOnJS(true)
      .activeOffsetX([-CURSOR_ACTIVATION_OFFSET, CURSOR_ACTIVATION_OFFSET])
      .onUpdate(({ x }) => onCursorChange(sampleAtX(x)))
      .onEnd(() => onCursorChange(null)),
    Gesture.Tap()
      .withTestId('profile-tap')
      .runOnJS(true)
      .onStart(({ x }) => selectWaypointAtX(x)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('chartLabel', {
          from: waypoints[0]?.name ?? '',
          to: waypoints[waypoints.length - 1]?.name ?? '',
        })}
      >
        <Svg width={width} height={height}>
          <ProfileDrawing {...content} geometry={geometry} width={width} />
          {cursor && (
            <G transform={`translate(${geometry.distanceScale(cursor.distanceNm)} 0)`}>
              <Line y1={geometry.plot.top} y2={geometry.plot.bottom} stroke={colors.textPrimary} />
              {cursor.altFt !== null && (
                <Circle
                  cy={geometry.altitudeScale(cursor.altFt)}
                  r={5}
                  fill={colors.routeOnDark}
                  stroke={colors.textPrimary}
                  strokeWidth={2}
                />
              )}
            </G>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
