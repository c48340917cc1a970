import { useMemo } from 'react';

import { useMapLayer, type MapLayerBuilder } from '../../../components/map';
import { isValidDuring, listSigmets } from '../../../domain/weather/findWeatherWarnings';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { buildSigmetLayer, buildStationMarkers } from './buildReportLayers';
import { buildWindMarkers } from './buildWindMarkers';
import { createVisibilityLayer } from './createVisibilityLayer';
import type { OverlaySelection } from './useOverlaySelection';

interface WeatherLayersProps {
  readonly weatherSet: WeatherSet;
  readonly selection: OverlaySelection;
  /** SIGMETs that start within this time of the selected time are drawn too. */
  readonly lookAheadMs: number;
  readonly nowMs: number;
}

export function WeatherLayers({ weatherSet, selection, lookAheadMs, nowMs }: WeatherLayersProps): null {
  const formatters = useFormatters();
  const { altFt, timeMs, hiddenLayers } = selection;
  const isVisibilityHidden = hiddenLayers.includes('visibility');

  const shading = useMemo(
    () => (isVisibilityHidden ? null : createVisibilityLayer(weatherSet.grid, timeMs)),
    [weatherSet, timeMs, isVisibilityHidden],
  );
  const symbols = useMemo((): MapLayerBuilder => {
    const period = { startMs: timeMs, endMs: timeMs + lookAheadMs };
    const sigmets = hiddenLayers.includes('sigmets')
      ? []
      : listSigmets(weatherSet).filter((sigmet) => isValidDuring(sigmet, period));
    const stationMarkers = hiddenLayers.includes('stations') ? [] : buildStationMarkers(weatherSet, nowMs);
    return (view) => {
      const { polygons, markers: sigmetLabels = [] } = buildSigmetLayer(sigmets, view);
      const windMarkers = hiddenLayers.includes('wind')
        ? []
        : buildWindMarkers(weatherSet.grid, { altFt, timeMs }, view, formatters);
      return { polygons, markers: [...sigmetLabels, ...stationMarkers, ...windMarkers] };
    };
  }, [weatherSet, altFt, timeMs, hiddenLayers, lookAheadMs, nowMs, formatters]);

  useMapLayer('shading', shading);
  useMapLayer('overlay', symbols);
  return null;
}
