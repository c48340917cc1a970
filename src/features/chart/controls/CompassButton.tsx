import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useLiveCamera, useMapCamera, useMapView } from '../../../components/map';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../config/theme';
import { normalizeSignedAngleDeg } from '../../../domain/geodesy/angles';

/** The view's heading can differ from the camera's by up to 2°. */
const MIN_VISIBLE_HEADING_DEG = 2;

/** Points north while the map is rotated. A press calls `onPress`, or turns the map north-up. */
export function CompassButton({ onPress }: { readonly onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation('map');
  const camera = useMapCamera();
  const liveCamera = useLiveCamera();
  const isRotated = useMapView(
    (view) => Math.abs(normalizeSignedAngleDeg(view.camera.headingDeg)) > MIN_VISIBLE_HEADING_DEG,
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-liveCamera.get().headingDeg.toFixed(1)}deg` }],
  }));
  if (!isRotated) return null;

  return (
    <Touchable
      accessibilityLabel={t('resetHeading')}
      onPress={() => (onPress ?? camera.resetHeading)()}
      style={styles.button}
    >
      <Animated.View style={rotationStyle}>
        <Svg width={36} height={36} viewBox="-18 -18 36 36">
          <Path d="M0 -17L4.5 -9H-4.5Z" fill={colors.danger} />
          <Path
            d="M-3.5 5V-4.5L3.5 5V-4.5"
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d="M-16 0H-12M12 0H16M0 12V16" stroke={colors.textSecondary} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'auto',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
});
