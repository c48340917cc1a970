import MoveRight from 'lucide-react-native/icons/move-right';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { FormattersProvider } from '../../components/FormattersProvider';
import { MapGestureSurface, type MapPressEvent, useMapPadding } from '../../components/map';
import { Notice } from '../../components/Notice';
import { NON_MODAL_MAX_HEIGHT_FRACTION } from '../../components/overlays/Sheet';
import { i18n } from '../../config/i18n/i18n';
import { sizes } from '../../config/theme';
import { convertRoutePointToTarget } from '../../domain/guidance/guidanceLeg';
import type { RoutePoint } from '../../domain/mission/mission';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useElementSize } from '../../hooks/useElementSize';
import { useLayout } from '../../hooks/useLayout';
import { type ChartFeature, ChartFeatureCard, findChartFeatures } from '../chart';
import { isUserPointTarget } from '../userPoints';
import { FlightBanners } from './banners/FlightBanners';
import { BottomBar } from './instruments/BottomBar';
import { TopBar } from './instruments/TopBar';
import { MapOverlay, PORTRAIT_CONTROLS_HEIGHT } from './layout/MapOverlay';
import { SheetHost } from './layout/SheetHost';
import { useFlightLayout } from './layout/useFlightLayout';
import { FlightLayers } from './map/FlightLayers';
import { FlightPanels } from './panels/FlightPanels';
import { useOpenPanel, usePanelActions } from './panels/panelStore';
import { useFlightActions } from './state/flightActions';
import { useFlightSettings } from './state/flightSettingsStore';
import { useFlight } from './state/flightStore';

function renderLayerFailure(retryRender: () => void): ReactElement {
  const action = { label: i18n.t('retry'), size: 'flight', onPress: retryRender } as const;
  return <Notice tone="danger" title={i18n.t('crash.title')} action={action} style={styles.layerFailure} />;
}

/** The in-flight screen: moving map, instruments, tools and panels. It does not render on a fix. */
export function FlightView(): ReactElement {
  const { t } = useTranslation('flight');
  const { height, workPanelWidth } = useLayout();
  const { isPortrait } = useFlightLayout();
  const { orientation } = useFlightSettings();
  const { goDirectTo } = useFlightActions();
  const { openPanel, closePanel } = usePanelActions();
  const isPanelOpen = useOpenPanel() !== null;
  const fuelDensityKgPerL = useFlight(({ flight }) => flight.aircraft?.fuelDensityKgPerL);
  const [isFollowing, setIsFollowing] = useState(true);
  const [tappedFeatures, setTappedFeatures] = useState<readonly ChartFeature[]>([]);
  const topBar = useElementSize();
  const bottomBar = useElementSize();

  const sidePanelInset =
    isPanelOpen && !isPortrait ? Math.max(workPanelWidth, sizes.minSheetWidth) + sizes.panelInset : 0;
  const portraitInset = isPanelOpen
    ? height * NON_MODAL_MAX_HEIGHT_FRACTION
    : bottomBar.height + PORTRAIT_CONTROLS_HEIGHT;
  useMapPadding({ top: topBar.height, right: sidePanelInset, bottom: isPortrait ? portraitInset : bottomBar.height });
  // A stray swipe must not leave the flight, so Android's back gesture opens the menu.
  useBackHandler(() => openPanel({ kind: 'menu' }));
  useEffect(() => closePanel, [closePanel]);

  function handleMapTap({ targets }: MapPressEvent): void {
    const userPoint = targets.find(isUserPointTarget);
    if (userPoint) openPanel({ kind: 'mark', userPointId: userPoint.id });
    setTappedFeatures(userPoint || tappedFeatures.length > 0 ? [] : findChartFeatures(targets));
  }

  function goDirectToPoint(point: RoutePoint): void {
    goDirectTo(convertRoutePointToTarget(point));
    setTappedFeatures([]);
    setIsFollowing(true);
  }

  return (
    <FormattersProvider fuelDensityKgPerL={fuelDensityKgPerL}>
      <ErrorBoundary renderFallback={renderLayerFailure}>
        <FlightLayers followMode={isFollowing ? orientation : null} />
        <MapGestureSurface onTap={handleMapTap} onUserPan={() => setIsFollowing(false)} />
      </ErrorBoundary>
      <View style={styles.bar} onLayout={topBar.onLayout}>
        <TopBar />
      </View>
      <SheetHost topBarHeight={topBar.height}>
        <MapOverlay
          banners={<FlightBanners isMapCovered={tappedFeatures.length > 0 || (isPanelOpen && isPortrait)} />}
          sidePanelInset={sidePanelInset}
          onRecenter={isFollowing ? null : () => setIsFollowing(true)}
        >
          {tappedFeatures.length > 0 && (
            <ChartFeatureCard
              size="flight"
              features={tappedFeatures}
              onClose={() => setTappedFeatures([])}
              renderActions={(point) => (
                <Button
                  variant="primary"
                  size="flight"
                  icon={MoveRight}
                  label={t('route.directTo', { name: point.name })}
                  onPress={() => goDirectToPoint(point)}
                />
              )}
            />
          )}
        </MapOverlay>
        <View style={styles.bar} onLayout={bottomBar.onLayout}>
          <BottomBar sidePanelInset={sidePanelInset} />
        </View>
        <FlightPanels />
      </SheetHost>
    </FormattersProvider>
  );
}

const styles = StyleSheet.create({
  layerFailure: { position: 'absolute', top: '45%', alignSelf: 'center' },
  bar: { pointerEvents: 'box-none' },
});
