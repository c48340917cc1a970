import type { Box, Point } from '../../../domain/geodesy/mercator';
import type { Polyline } from './projectShapes';

interface LineMask {
  crossesBox(box: Box): boolean;
}

const CELL_SIZE_DP = 4;

/** A bitmap of the cells that `polylines` pass through. The polylines must lie inside `area`. */
export function createLineMask(polylines: readonly Polyline[], area: Box): LineMask {
  if (polylines.length === 0) return { crossesBox: () => false };

  const columnCount = Math.ceil((area.right - area.left) / CELL_SIZE_DP) + 1;
  const rowCount = Math.ceil((area.bottom - area.top) / CELL_SIZE_DP) + 1;
  const cells = new Uint8Array(columnCount * rowCount);

  function markSegment(from: Point, to: Point): void {
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / CELL_SIZE_DP);
    const columnStep = (to.x - from.x) / CELL_SIZE_DP / stepCount;
    const rowStep = (to.y - from.y) / CELL_SIZE_DP / stepCount;
    let column = (from.x - area.left) / CELL_SIZE_DP;
    let row = (from.y - area.top) / CELL_SIZE_DP;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      cells[(row | 0) * columnCount + (column | 0)] = 1;
      column += columnStep;
      row += rowStep;
    }
  }

  for (const polyline of polylines) {
    polyline.forEach((to, index) => markSegment(polyline[index - 1] ?? to, to));
  }

  return {
    crossesBox({ left, top, right, bottom }) {
      const firstColumn = Math.max(0, Math.floor((left - area.left) / CELL_SIZE_DP));
      const lastColumn = Math.min(columnCount - 1, (right - area.left) / CELL_SIZE_DP);
      const lastRow = (bottom - area.top) / CELL_SIZE_DP;
      for (let row = Math.floor((top - area.top) / CELL_SIZE_DP); row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          if (cells[row * columnCount + column]) return true;
        }
      }
      return false;
    },
  };
}
