import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { applyOpacity, MapHost } from '../../components/map';
import { mapColors } from '../../config/theme';
import { useUserScope } from '../../hooks/useUserScope';
import { useAreChartSettingsLoaded, useChartSettings } from './chartSettingsStore';
import { AeronauticalLayers } from './layers/AeronauticalLayers';
import { getMapFailureStore } from './mapFailureStore';
import { OnlineBaseMap } from './OnlineBaseMap';
import { TileLayer } from './tiles/TileLayer';
import { useOnlineMapType } from './useOnlineMapType';

function ChartContent(): ReactElement | null {
  const { isNight } = useChartSettings();
  const areSettingsLoaded = useAreChartSettingsLoaded();
  const onlineMapType = useOnlineMapType();

  // Drawing with the default settings would flash the day chart in a dark cockpit.
  if (!areSettingsLoaded) return null;

  return (
    <View aria-hidden style={[styles.map, isNight && styles.nightMap]}>
      {onlineMapType ? <OnlineBaseMap mapType={onlineMapType} /> : <TileLayer />}
      {onlineMapType && isNight && <View style={styles.nightShade} />}
      <AeronauticalLayers hasBaseTownNames={onlineMapType === 'map' || onlineMapType === 'terrain'} />
      <MapHost isNight={isNight} />
    </View>
  );
}

function FailureReporter({ retryRender }: { readonly retryRender: () => void }): null {
  const failureStore = getMapFailureStore(useUserScope());
  useEffect(() => {
    failureStore.setState({ retryRender });
    return () => failureStore.setState({ retryRender: null });
  }, [failureStore, retryRender]);
  return null;
}

/** The app's one map. It fills the window under every screen, and its failure leaves the screens working. */
export const ChartMap = memo(function ChartMap(): ReactElement {
  return (
    <ErrorBoundary renderFallback={(retryRender) => <FailureReporter retryRender={retryRender} />}>
      <ChartContent />
    </ErrorBoundary>
  );
});

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: mapColors.background },
  nightMap: { backgroundColor: mapColors.nightBackground },
  nightShade: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(mapColors.nightBackground, 0.75) },
});
