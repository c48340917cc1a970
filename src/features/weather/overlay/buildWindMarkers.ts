import {
  createCirclePath,
  type LabelSide,
  type MapMarker,
  type MapSymbol,
  type MapView,
} from '../../../components/map';
import type { Formatters } from '../../../config/createFormatters';
import { colors, mapColors } from '../../../config/theme';
import { normalizeSignedAngleDeg } from '../../../domain/geodesy/angles';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { computeWorldSizeDp, unprojectFromWorld } from '../../../domain/geodesy/mercator';
import { getForecastSampler } from '../../../domain/weather/forecastSampler';
import type { ForecastGrid } from '../../../domain/weather/weatherSet';
import { createWindBarbPaths } from './createWindBarbPaths';

/** At a whole zoom level. The spacing doubles towards the next one. */
const BARB_SPACINGS_DP = { phone: 68, tablet: 104 };
const MIN_TABLET_SIDE_DP = 600;
/** Barbs are always drawn, under heliports and airports. Their temperature labels have a lower priority than those. */
const BARB_PRIORITY = 48;

/** The lattice is fixed to the world for each whole zoom level, so barbs stay in place during a pan. */
function listLatticePositions({ worldBox, zoom, camera }: MapView): LatLon[] {
  const spacingDp = BARB_SPACINGS_DP[Math.min(camera.width, camera.height) < MIN_TABLET_SIDE_DP ? 'phone' : 'tablet'];
  const step = spacingDp / computeWorldSizeDp(Math.floor(zoom));
  const positions: LatLon[] = [];
  for (let row = Math.ceil(worldBox.top / step); row * step <= worldBox.bottom; row++) {
    for (let column = Math.ceil(worldBox.left / step); column * step <= worldBox.right; column++) {
      positions.push(unprojectFromWorld({ x: column * step, y: row * step }));
    }
  }
  return positions;
}

function createBarbSymbol(windKt: number, isSouthern: boolean, color: string): MapSymbol {
  const stroke = { color, width: 1.75 };
  const paths = createWindBarbPaths(windKt, isSouthern);
  return {
    radius: 4,
    shapes: [
      { path: createCirclePath(2.5), fillColor: color },
      { path: paths?.lines ?? createCirclePath(6), stroke },
      ...(paths?.pennants ? [{ path: paths.pennants, fillColor: color }] : []),
    ],
  };
}

export function buildWindMarkers(
  grid: ForecastGrid,
  { altFt, timeMs }: { readonly altFt: number; readonly timeMs: number },
  view: MapView,
  formatters: Formatters,
): MapMarker[] {
  const sampleForecast = getForecastSampler(grid);
  const color = view.isNight ? colors.info : mapColors.wind;
  return listLatticePositions(view).flatMap((position) => {
    const sample = sampleForecast(position.lat, position.lon, altFt, timeMs);
    if (!sample) return [];
    const downwindSide: LabelSide =
      normalizeSignedAngleDeg(sample.windDirDeg - view.camera.headingDeg) < 0 ? 'right' : 'left';
    const text = `${formatters.formatQuantityParts('temperature', sample.tempC).value}°`;
    return {
      position,
      symbol: createBarbSymbol(sample.windKt, position.lat < 0, color),
      bearingDeg: sample.windDirDeg,
      label: { text, color, fontSize: 11, isBold: true, sides: [downwindSide] },
      priority: BARB_PRIORITY,
      collision: 'ignore',
    };
  });
}
