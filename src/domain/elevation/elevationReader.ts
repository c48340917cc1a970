import type { BoundingBox } from '../geodesy/boundingBox';
import type { LatLon } from '../geodesy/latLon';

/** The raw value of a sample whose elevation is unknown. */
export const VOID_SAMPLE = -32768;

/**
 * `full` is the source's resolution, in blocks of up to 128 x 128. `coarse` has cells of about 6 arc-seconds, in blocks
 * of up to 256 x 256; each holds the maximum of the full cells in it, and is void if any of them is.
 */
export type ElevationLevel = 'full' | 'coarse';

/** A rectangle of cells. The sample of (row, column) lies at `north - (row + 0.5) * cellSizeDeg`, `west + (column + 0.5) * cellSizeDeg`. */
export interface ElevationBlock {
  /** Unique across packs, versions and levels. */
  readonly id: string;
  /** Outer edges of the cells. */
  readonly bounds: BoundingBox;
  readonly cellSizeDeg: number;
  readonly rowCount: number;
  readonly columnCount: number;
  /** Highest known sample; null when every sample is void. */
  readonly maxElevationM: number | null;
  readonly hasVoids: boolean;
  /** Metres above mean sea level, row-major from the north-west corner. Cached and shared: do not modify. */
  loadSamples(): Promise<Int16Array>;
}

export interface ElevationSampler {
  /** Returns the nearest sample, or null for a void and for a position outside the loaded blocks. */
  getElevationM(position: LatLon): number | null;
}

/** Surveyed terrain of the regional packs. The world relief is only drawn into map tiles and never appears here. */
export interface ElevationReader {
  /** One box per pack. Elevation outside them is unknown. */
  readonly coverage: readonly BoundingBox[];
  /** Returns the blocks that intersect `box` without reading a file. Overlapping packs each contribute theirs. */
  findBlocks(box: BoundingBox, level: ElevationLevel): ElevationBlock[];
  /** Loads the full-resolution blocks under `positions`. The sampler retains them, so cache eviction cannot affect it. */
  loadSampler(positions: readonly LatLon[]): Promise<ElevationSampler>;
}
