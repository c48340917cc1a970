import { VOID_SAMPLE, type ElevationBlock, type ElevationReader } from '../elevation/elevationReader';
import { normalizeSignedAngleDeg } from '../geodesy/angles';
import { MIN_NM_PER_DEGREE } from '../geodesy/expandBox';
import type { LatLon } from '../geodesy/latLon';
import { computeRowExtent, type CorridorStrip } from './corridorStrip';

/** The highest cell of a corridor section. `elevationM` stays `VOID_SAMPLE` while no cell is known. */
export interface SectionPeak {
  elevationM: number;
  lat: number;
  lon: number;
  hasVoid: boolean;
}

/** Consecutive cells of one block row that touch a strip. */
interface CellRun {
  readonly row: number;
  readonly firstColumn: number;
  readonly lastColumn: number;
  /** Leg fraction abeam the row's column 0. */
  readonly rowStartFraction: number;
}

function getFirstCellCenter({ bounds, cellSizeDeg }: ElevationBlock): LatLon {
  return { lat: bounds.north - cellSizeDeg / 2, lon: bounds.west + cellSizeDeg / 2 };
}

function findCellRuns(strip: CorridorStrip, block: ElevationBlock): CellRun[] {
  const cellWidthNm = block.cellSizeDeg * strip.nmPerDegreeLon;
  const cellHeightNm = block.cellSizeDeg * MIN_NM_PER_DEGREE;
  // A cell that touches the strip has its centre within half a diagonal of it.
  const radiusNm = strip.halfWidthNm + Math.hypot(cellWidthNm, cellHeightNm) / 2;
  const firstCell = getFirstCellCenter(block);
  const firstX = normalizeSignedAngleDeg(firstCell.lon - strip.origin.lon) * strip.nmPerDegreeLon;
  const firstY = (firstCell.lat - strip.origin.lat) * MIN_NM_PER_DEGREE;

  const runs: CellRun[] = [];
  for (let row = 0; row < block.rowCount; row++) {
    const y = firstY - row * cellHeightNm;
    const { minX, maxX } = computeRowExtent(strip, radiusNm, y);
    const firstColumn = Math.max(Math.ceil((minX - firstX) / cellWidthNm), 0);
    const lastColumn = Math.min(Math.floor((maxX - firstX) / cellWidthNm), block.columnCount - 1);
    if (firstColumn > lastColumn) continue;
    const rowStartFraction = strip.startFraction + firstX * strip.fractionPerX + y * strip.fractionPerY;
    runs.push({ row, firstColumn, lastColumn, rowStartFraction });
  }
  return runs;
}

/** Cells beyond the ends of the leg belong to its first and last section. */
export function getSectionIndex(legFraction: number, sectionCount: number): number {
  if (legFraction <= 0) return 0;
  return legFraction < 1 ? Math.floor(legFraction * sectionCount) : sectionCount - 1;
}

function updatePeaks(
  peaks: readonly SectionPeak[],
  strip: CorridorStrip,
  block: ElevationBlock,
  samples: Int16Array,
  { row, firstColumn, lastColumn, rowStartFraction }: CellRun,
): void {
  const sectionsPerColumn = block.cellSizeDeg * strip.nmPerDegreeLon * strip.fractionPerX * peaks.length;
  const rowStartSection = rowStartFraction * peaks.length;
  const firstPeak = peaks[0];
  const lastPeak = peaks[peaks.length - 1];
  const firstCell = getFirstCellCenter(block);
  const rowOffset = row * block.columnCount;
  for (let column = firstColumn; column <= lastColumn; column++) {
    const elevationM = samples[rowOffset + column] ?? VOID_SAMPLE;
    // Equivalent to getSectionIndex. Hermes does not inline, and this runs 4,600 times for each NM.
    const sectionIndex = (rowStartSection + column * sectionsPerColumn) | 0;
    const peak = sectionIndex < 0 ? firstPeak : (peaks[sectionIndex] ?? lastPeak);
    if (!peak) continue;
    if (elevationM > peak.elevationM) {
      peak.elevationM = elevationM;
      peak.lat = firstCell.lat - row * block.cellSizeDeg;
      peak.lon = firstCell.lon + column * block.cellSizeDeg;
    } else if (elevationM === VOID_SAMPLE) {
      peak.hasVoid = true;
    }
  }
}

/** Visits every full-resolution cell that touches the corridor, and reads only the blocks that hold one. */
export async function scanCorridorCells(
  reader: ElevationReader,
  strips: readonly CorridorStrip[],
  sectionCount: number,
): Promise<SectionPeak[]> {
  const peaks = Array.from({ length: sectionCount }, () => ({
    elevationM: VOID_SAMPLE,
    lat: 0,
    lon: 0,
    hasVoid: false,
  }));
  for (const strip of strips) {
    for (const block of reader.findBlocks(strip.bounds, 'full')) {
      const runs = findCellRuns(strip, block);
      if (runs.length === 0) continue;
      const samples = await block.loadSamples();
      for (const run of runs) updatePeaks(peaks, strip, block, samples, run);
    }
  }
  return peaks;
}
