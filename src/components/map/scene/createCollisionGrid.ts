import type { Box } from '../../../domain/geodesy/mercator';
import { overlapsBox } from '../../../domain/math/boxGeometry';

interface CollisionGrid {
  insertBox(box: Box): void;
  hasCollision(box: Box, ignoredBox?: Box): boolean;
}

const CELL_SIZE_DP = 64;
/** Exceeds the number of columns of any canvas, so cell keys are unique. */
const ROW_STRIDE = 4096;

/** A spatial hash of boxes. A query allocates nothing, because one placement makes thousands of them. */
export function createCollisionGrid(): CollisionGrid {
  const boxesByCell = new Map<number, Box[]>();

  function hasCellCollision(cellKey: number, box: Box, ignoredBox?: Box): boolean {
    const boxes = boxesByCell.get(cellKey);
    if (!boxes) return false;
    for (const other of boxes) {
      if (other !== ignoredBox && overlapsBox(box, other)) return true;
    }
    return false;
  }

  return {
    insertBox(box) {
      for (let row = Math.floor(box.top / CELL_SIZE_DP); row * CELL_SIZE_DP <= box.bottom; row++) {
        for (let column = Math.floor(box.left / CELL_SIZE_DP); column * CELL_SIZE_DP <= box.right; column++) {
          const boxes = boxesByCell.get(row * ROW_STRIDE + column);
          if (boxes) boxes.push(box);
          else boxesByCell.set(row * ROW_STRIDE + column, [box]);
        }
      }
    },
    hasCollision(box, ignoredBox) {
      for (let row = Math.floor(box.top / CELL_SIZE_DP); row * CELL_SIZE_DP <= box.bottom; row++) {
        for (let column = Math.floor(box.left / CELL_SIZE_DP); column * CELL_SIZE_DP <= box.right; column++) {
          if (hasCellCollision(row * ROW_STRIDE + column, box, ignoredBox)) return true;
        }
      }
      return false;
    },
  };
}
