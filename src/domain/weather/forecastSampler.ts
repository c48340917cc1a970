import { LAPSE_RATE_C_PER_FT } from '../atmosphere/atmosphere';
import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../geodesy/angles';
import { computeLongitudeSpanDeg } from '../geodesy/boundingBox';
import type { Wind } from '../route/windTriangle';
import { getGridBounds, getGridPeriod } from './gridExtent';
import { decodeSounding, type Sounding, type VectorLevel } from './sounding';
import type { ForecastGrid } from './weatherSet';

/** Keeps a position on the eastern edge inside the grid despite rounding. */
const EDGE_TOLERANCE_DEG = 1e-9;

export interface ForecastSample extends Wind {
  readonly tempC: number;
  readonly qnhHpa: number;
  /** Surface visibility; null when the model has none. */
  readonly visKm: number | null;
}

/** Returns null outside the grid's area or period, and beside a sounding that the provider did not supply. */
export type ForecastSampler = (lat: number, lon: number, altFt: number, timeMs: number) => ForecastSample | null;

interface WeightedSum {
  fromEastKt: number;
  fromNorthKt: number;
  tempC: number;
  qnhHpa: number;
  visKm: number | null;
}

/** Beyond its lowest or highest level, a sounding gives that level's wind and the standard lapse rate. */
function addSounding(sum: WeightedSum, sounding: Sounding<VectorLevel>, altFt: number, weight: number): void {
  const { levels } = sounding;
  let upperIndex = 0;
  let upper = levels[0];
  let lower = upper;
  while (upper && upper.altFt <= altFt) {
    lower = upper;
    upper = levels[++upperIndex];
  }
  if (!lower) return;

  if (upper && upper !== lower) {
    const fraction = (altFt - lower.altFt) / (upper.altFt - lower.altFt);
    sum.fromEastKt += weight * (lower.fromEastKt + fraction * (upper.fromEastKt - lower.fromEastKt));
    sum.fromNorthKt += weight * (lower.fromNorthKt + fraction * (upper.fromNorthKt - lower.fromNorthKt));
    sum.tempC += weight * (lower.tempC + fraction * (upper.tempC - lower.tempC));
  } else {
    sum.fromEastKt += weight * lower.fromEastKt;
    sum.fromNorthKt += weight * lower.fromNorthKt;
    sum.tempC += weight * (lower.tempC - LAPSE_RATE_C_PER_FT * (altFt - lower.altFt));
  }
  sum.qnhHpa += weight * sounding.qnhHpa;
  sum.visKm = sum.visKm === null || sounding.visKm === null ? null : sum.visKm + weight * sounding.visKm;
}

function createForecastSampler(grid: ForecastGrid): ForecastSampler {
  const bounds = getGridBounds(grid);
  const { west, south, north } = bounds;
  const { startMs, endMs } = getGridPeriod(grid);
  const lonSpanDeg = computeLongitudeSpanDeg(bounds);
  const timesMs = grid.time.map((time) => Date.parse(time));
  const [rowCount, columnCount, timeCount] = [grid.lat.length, grid.lon.length, grid.time.length];
  const soundings = new Array<Sounding<VectorLevel> | null>(rowCount * columnCount * timeCount).fill(null);

  function computeTimeCoordinate(timeMs: number): number {
    let index = 0;
    while ((timesMs[index + 1] ?? endMs) < timeMs) index++;
    const earlierMs = timesMs[index] ?? startMs;
    return index + (timeMs - earlierMs) / ((timesMs[index + 1] ?? endMs) - earlierMs);
  }

  return function sampleForecast(lat, lon, altFt, timeMs) {
    const lonOffsetDeg = lon >= west ? lon - west : lon - west + 360;
    const isInArea = lat >= south && lat <= north && lonOffsetDeg <= lonSpanDeg + EDGE_TOLERANCE_DEG;
    if (!isInArea || !(timeMs >= startMs && timeMs <= endMs)) return null;

    const row = ((lat - south) / (north - south)) * (rowCount - 1);
    const column = Math.min(lonOffsetDeg / lonSpanDeg, 1) * (columnCount - 1);
    const time = computeTimeCoordinate(timeMs);
    const firstRow = Math.floor(row);
    const firstColumn = Math.floor(column);
    const firstTime = Math.floor(time);

    // Each loop visits the one or two indexes around its coordinate, with linear weights.
    const sum: WeightedSum = { fromEastKt: 0, fromNorthKt: 0, tempC: 0, qnhHpa: 0, visKm: 0 };
    for (let rowIndex = firstRow; rowIndex < row + 1; rowIndex++) {
      const rowWeight = rowIndex === firstRow ? firstRow + 1 - row : row - firstRow;
      for (let columnIndex = firstColumn; columnIndex < column + 1; columnIndex++) {
        const columnWeight = columnIndex === firstColumn ? firstColumn + 1 - column : column - firstColumn;
        for (let timeIndex = firstTime; timeIndex < time + 1; timeIndex++) {
          const timeWeight = timeIndex === firstTime ? firstTime + 1 - time : time - firstTime;
          const index = (rowIndex * columnCount + columnIndex) * timeCount + timeIndex;
          const sounding = (soundings[index] ??= decodeSounding(grid, index));
          if (!sounding) return null;
          addSounding(sum, sounding, altFt, rowWeight * columnWeight * timeWeight);
        }
      }
    }
    return {
      windDirDeg: normalizeBearingDeg(Math.atan2(sum.fromEastKt, sum.fromNorthKt) / RADIANS_PER_DEGREE),
      windKt: Math.hypot(sum.fromEastKt, sum.fromNorthKt),
      tempC: sum.tempC,
      qnhHpa: sum.qnhHpa,
      visKm: sum.visKm,
    };
  };
}

/** A grid is immutable, so its sampler, with the soundings that it has decoded, is shared by every caller. */
export const getForecastSampler = memoizeByIdentity(createForecastSampler);
