import {
  applyOpacity,
  listBoundaryAnchors,
  type MapLayerContent,
  type MapMarker,
  type MapView,
} from '../../../components/map';
import { i18n } from '../../../config/i18n/i18n';
import { colors, mapColors } from '../../../config/theme';
import type { Sigmet } from '../../../domain/weather/aeroReport';
import { computeFlightCategory } from '../../../domain/weather/flightCategory';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { getCategoryColor } from '../getCategoryColor';

const STATION_PRIORITY = 150;
const SIGMET_PRIORITY = 160;
const SIGMET_LABEL_SPACING_DP = 320;
/** A circle at the upper right of the airport's own symbol. */
const STATION_DOT_PATH = 'M5 -11a6 6 0 1 1 12 0a6 6 0 1 1 -12 0Z';

/** An observation that has expired gives no category. */
export function buildStationMarkers({ reports }: WeatherSet, nowMs: number): MapMarker[] {
  return reports
    .filter((report) => report.type === 'METAR')
    .map((metar) => {
      const category = nowMs <= Date.parse(metar.validTo) ? computeFlightCategory(metar.conditions) : null;
      const dot = {
        path: STATION_DOT_PATH,
        fillColor: getCategoryColor(category),
        stroke: { color: mapColors.marker, width: 1.5 },
      };
      return {
        position: metar,
        symbol: { radius: 18, shapes: [dot] },
        priority: STATION_PRIORITY,
        collision: 'ignore',
      };
    });
}

export function buildSigmetLayer(sigmets: readonly Sigmet[], view: MapView): MapLayerContent {
  const color = view.isNight ? colors.danger : mapColors.sigmet;
  const areas = sigmets.flatMap(({ polygon, hazard }) => (polygon ? [{ ring: polygon, hazard }] : []));
  return {
    polygons: areas.map(({ ring }) => ({
      ring,
      fillColor: applyOpacity(color, 0.08),
      stroke: { color, width: 2, dash: [9, 5] },
    })),
    markers: areas.flatMap(({ ring, hazard }) => {
      const text = i18n.t('weather:sigmets.title', { hazard: i18n.t(`warnings:weather.sigmet.hazards.${hazard}`) });
      return listBoundaryAnchors(ring, view, SIGMET_LABEL_SPACING_DP).map(({ position, innerSide }) => ({
        position,
        label: { text, color, fontSize: 11, isBold: true, sides: [innerSide] },
        priority: SIGMET_PRIORITY,
      }));
    }),
  };
}
