import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Box } from '../geodesy/mercator';
import type { ProfileColumn } from './profileColumns';
import type { DistanceRange, ProfilePoint, RouteProfile } from './routeProfile';

const MIN_ALTITUDE_SPAN_FT = 1000;
const BOTTOM_MARGIN_FRACTION = 0.14;
const TOP_MARGIN_FRACTION = 0.08;

export interface PlotSpan {
  readonly x: number;
  readonly width: number;
}

export interface ProfileScales {
  readonly distanceScale: ScaleLinear<number, number>;
  readonly altitudeScale: ScaleLinear<number, number>;
}

export function createProfileScales(
  profile: RouteProfile,
  columns: readonly ProfileColumn[],
  plot: Box,
): ProfileScales {
  const altitudesFt = [
    ...columns.flatMap((column) => [column.groundElevationFt, column.maxElevationFt]),
    ...profile.legs.flatMap(({ path, clearance }) => [...path.map(({ altFt }) => altFt), clearance?.safeAltFt ?? null]),
    ...profile.waypoints.map(({ altFt }) => altFt),
  ].filter((altFt) => altFt !== null);
  const lowestFt = altitudesFt.reduce((lowest, altFt) => Math.min(lowest, altFt), altitudesFt[0] ?? 0);
  const spanFt = altitudesFt.reduce((span, altFt) => Math.max(span, altFt - lowestFt), MIN_ALTITUDE_SPAN_FT);
  return {
    distanceScale: scaleLinear([0, profile.distanceNm], [plot.left, plot.right]).clamp(true),
    altitudeScale: scaleLinear(
      [lowestFt - BOTTOM_MARGIN_FRACTION * spanFt, lowestFt + (1 + TOP_MARGIN_FRACTION) * spanFt],
      [plot.bottom, plot.top],
    ),
  };
}

export function createLinePath(
  { distanceScale, altitudeScale }: ProfileScales,
  points: readonly ProfilePoint[],
): string {
  return (
    line().digits(1)(points.map(({ distanceNm, altFt }) => [distanceScale(distanceNm), altitudeScale(altFt)])) ?? ''
  );
}

export function createPlotSpan({ distanceScale }: ProfileScales, { startNm, endNm }: DistanceRange): PlotSpan {
  return { x: distanceScale(startNm), width: distanceScale(endNm) - distanceScale(startNm) };
}

export function createAreaPath(
  { distanceScale, altitudeScale }: ProfileScales,
  columns: readonly ProfileColumn[],
  elevationKey: 'groundElevationFt' | 'maxElevationFt',
  bottom: number,
): string {
  function getDistanceNm({ startNm, endNm }: ProfileColumn, index: number): number {
    if (index === 0) return startNm;
    return index === columns.length - 1 ? endNm : (startNm + endNm) / 2;
  }
  const createPath = area<ProfileColumn>()
    .digits(1)
    .defined((column) => column[elevationKey] !== null)
    .x((column, index) => distanceScale(getDistanceNm(column, index)))
    .y0(bottom)
    .y1((column) => altitudeScale(Number(column[elevationKey])));
  return createPath(columns) ?? '';
}
