import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Polyline, Rect, Stop, Text } from 'react-native-svg';

import { colors, fontFamilies } from '../../../config/theme';
import { buildContourPaths } from './buildContourPaths';

const WAYPOINTS = [
  { x: 672, y: 168 },
  { x: 520, y: 196 },
  { x: 404, y: 340 },
  { x: 250, y: 420 },
  { x: 128, y: 404 },
];
const SEARCH_WAYPOINT_INDEX = 2;
const SEARCH_PATTERN_PATH = 'M404 340v-28h28v56h-56v-84h84v112h-112v-84';
const VIEW_BOXES = { square: '0 0 800 800', banner: '0 -50 800 800' };

/** A route with a search pattern over contour lines. It fills its parent and fades out at the bottom. */
export function WelcomeArtwork({ shape }: { readonly shape: keyof typeof VIEW_BOXES }): ReactElement {
  const contourPaths = useMemo(() => buildContourPaths(), []);
  const routePoints = WAYPOINTS.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[shape]}
        preserveAspectRatio="xMidYMid slice"
        style={styles.drawing}
      >
        {contourPaths.map((contourPath, levelIndex) => (
          // The opaque fill covers the inner half of the stroke, which leaves the outline of the rings' union.
          <G key={levelIndex}>
            <Path
              d={contourPath}
              fill="none"
              stroke={colors.terrainProfileTop}
              strokeOpacity={levelIndex % 4 === 0 ? 0.75 : 0.38}
              strokeWidth={2.4}
            />
            <Path d={contourPath} fill={colors.background} />
            <Path d={contourPath} fill={colors.terrainProfileTop} fillOpacity={0.03 + 0.016 * levelIndex} />
          </G>
        ))}
        <G fill="none" stroke={colors.routeOnDark} strokeLinejoin="round" strokeLinecap="round">
          <Polyline points={routePoints} strokeWidth={16} strokeOpacity={0.14} />
          <Polyline points={routePoints} strokeWidth={4} />
          <Path d={SEARCH_PATTERN_PATH} strokeWidth={2} strokeOpacity={0.8} transform="rotate(14 404 340)" />
        </G>
        {WAYPOINTS.map(({ x, y }, waypointIndex) => {
          const isSelected = waypointIndex === SEARCH_WAYPOINT_INDEX;
          return (
            <G key={waypointIndex}>
              <Circle
                cx={x}
                cy={y}
                r={15}
                fill={isSelected ? colors.accent : colors.card}
                stroke={isSelected ? colors.background : colors.textPrimary}
                strokeWidth={2.5}
              />
              <Text
                x={x}
                y={y + 5}
                textAnchor="middle"
                fontFamily={fontFamilies.bold}
                fontSize={14}
                fill={isSelected ? colors.onAccent : colors.textPrimary}
              >
                {waypointIndex + 1}
              </Text>
            </G>
          );
        })}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="welcomeFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcomeFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // In a shorter frame the drawing is cropped at the bottom, which keeps the route clear of the wordmark.
  drawing: { minHeight: 280 },
});
