import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MapGestureSurface,
  type MapPressEvent,
  useMapCamera,
  useMapLayer,
  useMapPadding,
  useMapView,
} from '../../../components/map';
import { sizes } from '../../../config/theme';
import { computePathBounds } from '../../../domain/geodesy/boundingBox';
import { useLayout } from '../../../hooks/useLayout';
import { MapChrome, MapLayersButton, MapToolbar, MapToolbarButton, MapZoomButtons } from '../../chart';
import { EditorMapOverlay, useEditorFrame, useMissionEditor } from '../../missionEditor';
import { RouteLayer } from '../../routeMap';
import { buildOptionLayer, listOptionPath, OPTION_TARGET_KIND } from './buildOptionLayer';
import { OptionProfile } from './OptionProfile';
import type { OptionSelection } from './optionSelection';

/** Shows the selected option as the route and the others beside it. Without options it shows the mission's route. */
export function OptionsMap({ options, selectedIndex, onSelect }: OptionSelection): ReactElement {
  const { t } = useTranslation('ifr');
  const { isWide } = useLayout();
  const { mission } = useMissionEditor();
  const camera = useMapCamera();
  const isNight = useMapView((view) => view.isNight);
  const sectorMission = options[selectedIndex]?.sectorMission;
  const optionLayer = useMemo(
    () => buildOptionLayer(options, selectedIndex, isNight),
    [isNight, options, selectedIndex],
  );
  useMapLayer('overlay', optionLayer);
  useMapPadding({ right: useEditorFrame().mapInsets.right + sizes.touchTarget });

  function fitOptions(): void {
    const bounds = computePathBounds(options.length > 0 ? options.flatMap(listOptionPath) : mission.waypoints);
    if (bounds) camera.fitBounds(bounds);
  }

  function selectTappedOption({ targets }: MapPressEvent): void {
    const [nearestTarget] = targets.filter(({ kind }) => kind === OPTION_TARGET_KIND);
    if (nearestTarget) onSelect(Number(nearestTarget.id));
  }

  const fitNewOptions = useEffectEvent(fitOptions);
  useEffect(() => fitNewOptions(), [options.length]);

  return (
    <>
      <RouteLayer waypoints={(sectorMission ?? mission).waypoints} />
      <EditorMapOverlay gestures={<MapGestureSurface onTap={selectTappedOption} />}>
        <MapToolbar style={styles.toolbar}>
          <MapLayersButton />
          {isWide && <MapZoomButtons />}
          <MapToolbarButton icon={Scan} label={t('fitOptions')} onPress={fitOptions} />
        </MapToolbar>
        <View style={styles.footer}>
          <MapChrome />
          {isWide && sectorMission && <OptionProfile mission={sectorMission} />}
        </View>
      </EditorMapOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignSelf: 'flex-end' },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, gap: 6, pointerEvents: 'box-none' },
});
