import type { MapVehicle, MapView, TrackVectorSegment } from '../../../components/map';
import type { Formatters } from '../../../config/createFormatters';
import { mapColors } from '../../../config/theme';
import { MINUTES_PER_HOUR } from '../../../domain/units/conversionFactors';
import { HELICOPTER_SYMBOL } from '../../traces';

/** In the pilot's distance unit, largest first. */
const RING_RADII = [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const MAX_RING_RADIUS_DP = 170;

/** Three bands of one minute each: dark, light, dark. */
function buildTrackVector(speedKt: number, isNight: boolean): TrackVectorSegment[] {
  const minuteNm = speedKt / MINUTES_PER_HOUR;
  const [outerColor, innerColor] = isNight
    ? [mapColors.nightLabel, mapColors.marker]
    : [mapColors.marker, mapColors.casing];
  return [
    { fromNm: 0, toNm: 3 * minuteNm, stroke: { color: outerColor, width: 3 } },
    { fromNm: minuteNm, toNm: 2 * minuteNm, stroke: { color: innerColor, width: 1.6 } },
  ];
}

function buildRangeRing({ dpPerNm, isNight }: MapView, formatters: Formatters): MapVehicle['rangeRing'] {
  const unitsPerNm = formatters.getUnit('distance').scale;
  const radius = RING_RADII.find((candidate) => (candidate / unitsPerNm) * dpPerNm <= MAX_RING_RADIUS_DP);
  if (radius === undefined) return undefined;

  const color = isNight ? mapColors.nightLabel : mapColors.townLabel;
  return {
    radiusNm: radius / unitsPerNm,
    stroke: { color, width: 1, dash: [2, 6] },
    label: { text: `${radius} ${formatters.getUnitLabel('distance')}`, color, fontSize: 12, isBold: true },
  };
}

export function buildOwnshipVehicle(speedKt: number, view: MapView, formatters: Formatters): MapVehicle {
  return {
    symbol: HELICOPTER_SYMBOL,
    trackVector: buildTrackVector(speedKt, view.isNight),
    rangeRing: buildRangeRing(view, formatters),
  };
}
