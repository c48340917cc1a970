import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapGestureSurface, type MapPadding, useMapCamera, useMapPadding } from '../../components/map';
import { spacing } from '../../config/theme';
import { computePathBounds } from '../../domain/geodesy/boundingBox';
import type { Trace } from '../../domain/traces/trace';
import { splitIntoSegments } from '../../domain/traces/traceSegments';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useLayout } from '../../hooks/useLayout';
import { MapChrome, MapLayersButton, MapToolbar, MapToolbarButton, MapZoomButtons } from '../chart';
import { getMissionStore, useRecord } from '../records';
import { RouteLayer } from '../routeMap';
import { TraceLayer } from './TraceLayer';
import { useTracePoints } from './useTracePoints';

/** A saved trace over the route of its mission, fitted into the window less `insets`. */
export function TraceMap({ trace, insets }: { readonly trace: Trace; readonly insets: MapPadding }): ReactElement {
  const { t } = useTranslation('traces');
  const { isWide } = useLayout();
  const camera = useMapCamera();
  const isFocused = useIsScreenFocused();
  const points = useTracePoints(trace.id).data;
  const mission = useRecord(getMissionStore, trace.missionId);
  const segments = useMemo(() => splitIntoSegments(points ?? []), [points]);
  useMapPadding(insets);

  const fitTrace = useCallback(() => {
    const bounds = computePathBounds(points ?? []);
    if (bounds) camera.fitBounds(bounds);
  }, [camera, points]);
  useEffect(() => {
    if (isFocused) fitTrace();
  }, [fitTrace, isFocused]);

  return (
    <>
      {mission && <RouteLayer waypoints={mission.waypoints} />}
      <TraceLayer path={segments} />
      <MapGestureSurface />
      <View style={[styles.mapArea, insets]}>
        <MapToolbar style={styles.toolbar}>
          <MapLayersButton />
          {isWide && <MapZoomButtons />}
          <MapToolbarButton icon={Maximize} label={t('replay.fit')} onPress={fitTrace} />
        </MapToolbar>
        <MapChrome />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: { position: 'absolute', justifyContent: 'space-between', gap: spacing.sm, pointerEvents: 'box-none' },
  toolbar: { alignSelf: 'flex-end' },
});
