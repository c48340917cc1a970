import { normalizeBearingDeg, normalizeSignedAngleDeg } from '../geodesy/angles';
import { type BoundingBox, computeLongitudeSpanDeg } from '../geodesy/boundingBox';

/** A raster of square cells, divided into blocks that are numbered row by row from the north-west. */
export interface ElevationGrid {
  /** Outer edges of the north-west cell. */
  readonly north: number;
  readonly west: number;
  readonly cellsPerDegree: number;
  readonly rowCount: number;
  readonly columnCount: number;
  /** Cells along a block's edge. Blocks on the south and east edges are smaller. */
  readonly blockSize: number;
}

/** A rectangle of cells, given by its north-west cell and its size. */
export interface CellWindow {
  readonly row: number;
  readonly column: number;
  readonly rowCount: number;
  readonly columnCount: number;
}

export function countBlockColumns({ columnCount, blockSize }: ElevationGrid): number {
  return Math.ceil(columnCount / blockSize);
}

export function countBlocks(grid: ElevationGrid): number {
  return Math.ceil(grid.rowCount / grid.blockSize) * countBlockColumns(grid);
}

export function computeBlockWindow(grid: ElevationGrid, blockIndex: number): CellWindow {
  const blockColumnCount = countBlockColumns(grid);
  const row = Math.floor(blockIndex / blockColumnCount) * grid.blockSize;
  const column = (blockIndex % blockColumnCount) * grid.blockSize;
  return {
    row,
    column,
    rowCount: Math.min(grid.blockSize, grid.rowCount - row),
    columnCount: Math.min(grid.blockSize, grid.columnCount - column),
  };
}

export function computeWindowBounds({ north, west, cellsPerDegree }: ElevationGrid, window: CellWindow): BoundingBox {
  return {
    west: normalizeSignedAngleDeg(west + window.column / cellsPerDegree),
    south: north - (window.row + window.rowCount) / cellsPerDegree,
    east: normalizeSignedAngleDeg(west + (window.column + window.columnCount) / cellsPerDegree),
    north: north - window.row / cellsPerDegree,
  };
}

/** Lists the block rows or columns between two offsets, in degrees, from the grid's north or west edge. */
function listBlockCoordinates(grid: ElevationGrid, cellCount: number, startDeg: number, endDeg: number): number[] {
  const firstCell = Math.max(0, Math.floor(startDeg * grid.cellsPerDegree));
  const lastCell = Math.min(cellCount - 1, Math.floor(endDeg * grid.cellsPerDegree));
  if (firstCell > lastCell) return [];
  const firstBlock = Math.floor(firstCell / grid.blockSize);
  const blockCount = Math.floor(lastCell / grid.blockSize) - firstBlock + 1;
  return Array.from({ length: blockCount }, (_, index) => firstBlock + index);
}

export function findBlockIndexes(grid: ElevationGrid, box: BoundingBox): number[] {
  const blockRows = listBlockCoordinates(grid, grid.rowCount, grid.north - box.north, grid.north - box.south);
  const startDeg = normalizeBearingDeg(box.west - grid.west);
  const endDeg = startDeg + computeLongitudeSpanDeg(box);
  // A box that starts west of the grid reaches it one revolution earlier.
  const blockColumns = new Set([
    ...listBlockCoordinates(grid, grid.columnCount, startDeg - 360, endDeg - 360),
    ...listBlockCoordinates(grid, grid.columnCount, startDeg, endDeg),
  ]);
  const blockColumnCount = countBlockColumns(grid);
  return blockRows.flatMap((blockRow) =>
    [...blockColumns].map((blockColumn) => blockRow * blockColumnCount + blockColumn),
  );
}
