import { useCallback, type ReactElement } from 'react';

import { useMapLayer, type MapLayerContent, type MapView } from '../../../components/map';
import type { Formatters } from '../../../config/createFormatters';
import type { Navdb } from '../../../domain/navdb/navdb';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNavdb } from '../../packs';
import { CHART_LAYERS, useChartSettings, type ChartLayer } from '../chartSettingsStore';
import { buildAirspaceContent } from './buildAirspaceContent';
import { buildAirwayContent } from './buildAirwayContent';
import { buildObstacleContent } from './buildObstacleContent';
import { buildPointContent } from './buildPointContent';

const CONTENT_BUILDERS: Record<ChartLayer, (navdb: Navdb, view: MapView, formatters: Formatters) => MapLayerContent> = {
  sites: (navdb, view) => buildPointContent(navdb, ['airport', 'heliport'], view),
  navaids: (navdb, view) => buildPointContent(navdb, ['navaid', 'fix'], view),
  towns: (navdb, view) => buildPointContent(navdb, ['town'], view),
  airspace: buildAirspaceContent,
  airways: buildAirwayContent,
  obstacles: buildObstacleContent,
};

function AeronauticalLayer({ layer }: { readonly layer: ChartLayer }): null {
  const navdb = useNavdb();
  const formatters = useFormatters();
  const buildContent = useCallback(
    (view: MapView) => CONTENT_BUILDERS[layer](navdb, view, formatters),
    [formatters, layer, navdb],
  );
  useMapLayer('chart', buildContent);
  return null;
}

/** The navdb's features, for each layer that the layer picker has switched on and the base map lacks. */
export function AeronauticalLayers({ hasBaseTownNames }: { readonly hasBaseTownNames: boolean }): ReactElement[] {
  const { hiddenLayers } = useChartSettings();
  const visibleLayers = CHART_LAYERS.filter(
    (layer) => !hiddenLayers.includes(layer) && !(layer === 'towns' && hasBaseTownNames),
  );
  return visibleLayers.map((layer) => <AeronauticalLayer key={layer} layer={layer} />);
}
