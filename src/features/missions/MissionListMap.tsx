import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapGestureSurface, useMapPadding } from '../../components/map';
import { sizes } from '../../config/theme';
import type { Mission, Waypoint } from '../../domain/mission/mission';
import { useLayout } from '../../hooks/useLayout';
import { MapChrome } from '../chart';
import { NotCurrentBanner } from '../packs';
import { RouteLayer, useFitRoute } from '../routeMap';

const NO_WAYPOINTS: readonly Waypoint[] = [];

/** The map beside the Missions list, with the route of its first mission. */
export function MissionListMap({ mission }: { readonly mission: Mission | null }): ReactElement {
  const { contentInsets, workPanelWidth } = useLayout();
  const mapInsets = { ...contentInsets, right: contentInsets.right + workPanelWidth + sizes.panelInset };
  const waypoints = mission?.waypoints ?? NO_WAYPOINTS;
  useMapPadding(mapInsets);
  useFitRoute(mission?.id ?? null, waypoints);
  return (
    <>
      <RouteLayer waypoints={waypoints} />
      <MapGestureSurface />
      <View style={[styles.mapArea, mapInsets]}>
        <MapChrome />
        <NotCurrentBanner style={styles.banner} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'flex-start' },
  mapArea: {
    position: 'absolute',
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
