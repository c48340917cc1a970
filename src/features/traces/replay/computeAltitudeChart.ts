import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { ProfilePoint } from '../../../domain/terrain/routeProfile';
import type { TraceProfilePoint } from '../../../domain/traces/traceProfile';
import { splitIntoSegments } from '../../../domain/traces/traceSegments';

export const CHART_HEIGHT = 150;
export const PLOT = { left: 44, top: 6, bottom: CHART_HEIGHT - 20 };
const ALTITUDE_MARGIN_FT = 250;
const TICK_COUNT = 4;

interface SeriesPoint {
  readonly distanceNm: number;
  readonly altFt: number | null;
}

interface AltitudeChartInput {
  readonly flown: readonly TraceProfilePoint[];
  readonly planned: readonly ProfilePoint[];
  /** One for each point of `flown`, or empty. */
  readonly groundElevationsFt: readonly (number | null)[];
  readonly width: number;
  /** Scales of the display units, in which the ticks are round numbers. */
  readonly unitsPerFoot: number;
  readonly unitsPerNm: number;
}

export interface AltitudeChartGeometry {
  readonly flownPath: string;
  readonly plannedPath: string;
  readonly groundPath: string;
  readonly altitudeTicks: readonly { readonly altFt: number; readonly y: number }[];
  readonly distanceTicks: readonly { readonly value: number; readonly x: number }[];
  convertTimeToX(timeMs: number): number;
  convertAltitudeToY(altFt: number): number;
}

export function computeAltitudeChart(input: AltitudeChartInput): AltitudeChartGeometry {
  const { flown, planned, groundElevationsFt, width, unitsPerFoot, unitsPerNm } = input;
  const ground = flown.map(({ distanceNm }, index) => ({ distanceNm, altFt: groundElevationsFt[index] ?? null }));
  const altitudesFt = [...flown, ...planned, ...ground].flatMap(({ altFt }) => altFt ?? []);
  const lowestFt = altitudesFt.reduce((lowest, altFt) => Math.min(lowest, altFt), Infinity);
  const highestFt = altitudesFt.reduce((highest, altFt) => Math.max(highest, altFt), -Infinity);
  const lengthNm = Math.max(flown.at(-1)?.distanceNm ?? 0, planned.at(-1)?.distanceNm ?? 0);

  const scaleX = scaleLinear([0, lengthNm], [PLOT.left, width - PLOT.top]);
  const scaleY = scaleLinear([lowestFt - ALTITUDE_MARGIN_FT, highestFt + ALTITUDE_MARGIN_FT], [PLOT.bottom, PLOT.top]);
  const hasAltitude = ({ altFt }: SeriesPoint): boolean => altFt !== null;
  const getX = ({ distanceNm }: SeriesPoint): number => scaleX(distanceNm);
  const getY = ({ altFt }: SeriesPoint): number => scaleY(altFt ?? lowestFt);
  const buildLine = line(getX, getY).defined(hasAltitude).digits(1);

  return {
    flownPath: splitIntoSegments(flown)
      .map((segment) => buildLine(segment) ?? '')
      .join(''),
    plannedPath: buildLine(planned) ?? '',
    groundPath: area(getX, PLOT.bottom, getY).defined(hasAltitude).digits(1)(ground) ?? '',
    altitudeTicks: scaleLinear()
      .domain(scaleY.domain().map((altFt) => altFt * unitsPerFoot))
      .ticks(TICK_COUNT)
      .map((tick) => ({ altFt: tick / unitsPerFoot, y: scaleY(tick / unitsPerFoot) })),
    distanceTicks: scaleLinear()
      .domain([0, lengthNm * unitsPerNm])
      .ticks(TICK_COUNT)
      .map((value) => ({ value, x: scaleX(value / unitsPerNm) })),
    convertTimeToX: scaleLinear(
      flown.map(({ t }) => t),
      flown.map(getX),
    ).clamp(true),
    convertAltitudeToY: scaleY,
  };
}
