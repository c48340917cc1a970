import { RADIANS_PER_DEGREE } from '../geodesy/angles';
import type { Wind } from '../route/windTriangle';
import type { ForecastGrid, GridAxes } from './weatherSet';

export interface SoundingLevel extends Wind {
  readonly altFt: number;
  readonly tempC: number;
}

/** The forecast of one position at one time. */
export interface Sounding<Level = SoundingLevel> {
  /** Ascending in altitude. */
  readonly levels: readonly Level[];
  readonly qnhHpa: number;
  readonly visKm: number | null;
}

/** The wind as the components of the vector that points to where it comes from. */
export interface VectorLevel {
  readonly altFt: number;
  readonly tempC: number;
  readonly fromEastKt: number;
  readonly fromNorthKt: number;
}

function roundValue(value: number | null | undefined, decimalCount: number): number | null {
  if (value === null || value === undefined) return null;
  // Adding 0 turns -0 into 0, so that a grid equals its JSON round trip.
  return Number(value.toFixed(decimalCount)) + 0;
}

/** `soundings` is in the grid's index order; a null entry has no forecast. */
export function createForecastGrid(axes: GridAxes, soundings: readonly (Sounding | null)[]): ForecastGrid {
  const levelCount = soundings.reduce((count, sounding) => Math.max(count, sounding?.levels.length ?? 0), 1);
  const levels = soundings.flatMap((sounding) =>
    Array.from({ length: levelCount }, (_, levelIndex) => sounding?.levels[levelIndex]),
  );
  return {
    lat: axes.lat,
    lon: axes.lon,
    time: axes.time,
    levelCount,
    qnhHpa: soundings.map((sounding) => roundValue(sounding?.qnhHpa, 1)),
    visKm: soundings.map((sounding) => roundValue(sounding?.visKm, 1)),
    altFt: levels.map((level) => roundValue(level?.altFt, 0)),
    windDirDeg: levels.map((level) => roundValue(level?.windDirDeg, 0)),
    windKt: levels.map((level) => roundValue(level?.windKt, 1)),
    tempC: levels.map((level) => roundValue(level?.tempC, 1)),
  };
}

/** Returns null when the sounding has no QNH or no complete level. */
export function decodeSounding(grid: ForecastGrid, soundingIndex: number): Sounding<VectorLevel> | null {
  const levels: VectorLevel[] = [];
  for (let index = soundingIndex * grid.levelCount; index < (soundingIndex + 1) * grid.levelCount; index++) {
    const altFt = grid.altFt[index] ?? null;
    const windDirDeg = grid.windDirDeg[index] ?? null;
    const windKt = grid.windKt[index] ?? null;
    const tempC = grid.tempC[index] ?? null;
    if (altFt === null || windDirDeg === null || windKt === null || tempC === null) continue;

    const windDirRad = windDirDeg * RADIANS_PER_DEGREE;
    levels.push({
      altFt,
      tempC,
      fromEastKt: windKt * Math.sin(windDirRad),
      fromNorthKt: windKt * Math.cos(windDirRad),
    });
  }
  const qnhHpa = grid.qnhHpa[soundingIndex] ?? null;
  if (qnhHpa === null || levels.length === 0) return null;
  return { levels, qnhHpa, visKm: grid.visKm[soundingIndex] ?? null };
}
