import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../components/layout/Panel';
import { MapGestureSurface, useMapPadding } from '../../components/map';
import { sizes, spacing } from '../../config/theme';
import type { WeatherSet } from '../../domain/weather/weatherSet';
import { useLayout } from '../../hooks/useLayout';
import { MapChrome, MapLayersButton, MapToolbar, MapToolbarButton } from '../chart';
import { EditorMapOverlay, useEditorFrame, useMissionEditor } from '../missionEditor';
import { RouteLayer, useFitRoute } from '../routeMap';
import { CategoryLegend } from './overlay/CategoryLegend';
import { OverlaySliders } from './overlay/OverlaySliders';
import { useOverlaySelection } from './overlay/useOverlaySelection';
import { WeatherOverlay } from './overlay/WeatherOverlay';
import { useMissionWeather } from './useMissionWeather';

const SLIDER_PANEL_HEIGHT = 112;
/** In a smaller window the sliders are only in the overlay's sheet. */
const MIN_SLIDER_PANEL_WINDOW_SIDE = 700;

function SliderPanel({ weatherSet }: { readonly weatherSet: WeatherSet }): ReactElement {
  const selection = useOverlaySelection(useMissionEditor().plan, weatherSet, null);
  useMapPadding({ bottom: useEditorFrame().mapInsets.bottom + SLIDER_PANEL_HEIGHT });
  return (
    <Panel style={styles.sliderPanel}>
      <OverlaySliders grid={weatherSet.grid} selection={selection} />
      <CategoryLegend grid={weatherSet.grid} />
    </Panel>
  );
}

/** The Weather tab's route, overlay and map controls. */
export function WeatherMap(): ReactElement {
  const { t } = useTranslation('weather');
  const { width, height } = useLayout();
  const { mission, plan } = useMissionEditor();
  const weather = useMissionWeather(plan);
  const fitRoute = useFitRoute(mission.id, mission.waypoints);
  useMapPadding({ top: useEditorFrame().mapInsets.top + sizes.touchTarget });

  return (
    <>
      <RouteLayer waypoints={mission.waypoints} />
      <EditorMapOverlay gestures={<MapGestureSurface />}>
        <View style={styles.header}>
          <WeatherOverlay plan={plan} />
          <MapToolbar style={styles.toolbar}>
            <MapLayersButton />
            <MapToolbarButton
              icon={Scan}
              label={t('fitRoute')}
              isDisabled={mission.waypoints.length === 0}
              onPress={fitRoute}
            />
          </MapToolbar>
        </View>
        <View style={styles.footer}>
          <MapChrome />
          {weather && Math.min(width, height) >= MIN_SLIDER_PANEL_WINDOW_SIDE && (
            <SliderPanel weatherSet={weather.weatherSet} />
          )}
        </View>
      </EditorMapOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  toolbar: { marginLeft: 'auto' },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, gap: 6, pointerEvents: 'box-none' },
  sliderPanel: { paddingHorizontal: 18, paddingVertical: 14 },
});
