import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLiveCamera, useMapView } from '../../../components/map';
import { computeDpPerNm } from '../../../domain/geodesy/mercator';
import { useFormatters } from '../../../hooks/useFormatters';
import { useChartSettings } from '../chartSettingsStore';
import { getChartPalette } from '../layers/chartPalette';
import { MapCaption } from './MapCaption';
import { roundScaleLength } from './roundScaleLength';

const MAX_BAR_WIDTH_DP = 84;

/** The bar's width follows the camera on the UI thread. React renders only when the labelled length changes. */
export function ScaleBar(): ReactElement {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const liveCamera = useLiveCamera();
  const color = getChartPalette(useChartSettings().isNight).town;
  const unitsPerNm = formatters.getUnit('distance').scale;
  const displayLength = useMapView(({ dpPerNm }) => roundScaleLength((MAX_BAR_WIDTH_DP / dpPerNm) * unitsPerNm));
  const lengthNm = displayLength / unitsPerNm;
  const decimals = Math.max(0, Math.ceil(-Math.log10(displayLength)));
  const length = formatters.formatQuantity('distance', lengthNm, { decimals });

  const widthStyle = useAnimatedStyle(() => {
    const { y, zoom } = liveCamera.get();
    return { width: Math.round(Math.min(2 * MAX_BAR_WIDTH_DP, lengthNm * computeDpPerNm(y, zoom))) };
  });

  return (
    <View accessible role="img" aria-label={t('scale', { length })}>
      <MapCaption text={length}>
        <Animated.View style={[styles.bar, { borderColor: color }, widthStyle]} />
      </MapCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
