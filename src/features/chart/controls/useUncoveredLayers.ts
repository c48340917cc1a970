import {
  computeBoxCenter,
  computeVisibleArea,
  unprojectFromScreen,
  useMapView,
  useMapViewport,
  type MapView,
} from '../../../components/map';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { useNavdb } from '../../packs';
import type { ChartLayer } from '../chartSettingsStore';

/** Returns the layers for which the installed packs have no data at the map's centre: empty there means unknown. */
export function useUncoveredLayers(): ChartLayer[] {
  const navdb = useNavdb();
  const { padding } = useMapViewport();
  const getCenter = ({ camera }: MapView): LatLon =>
    unprojectFromScreen(camera, computeBoxCenter(computeVisibleArea(camera, padding)));
  const hasAirspace = useMapView((view) => navdb.hasAirspaceCoverage(getCenter(view)));
  const hasObstacles = useMapView((view) => navdb.hasObstacleCoverage(getCenter(view)));

  const uncoveredLayers: ChartLayer[] = [];
  if (!hasAirspace) uncoveredLayers.push('airspace');
  if (!hasObstacles) uncoveredLayers.push('obstacles');
  return uncoveredLayers;
}
