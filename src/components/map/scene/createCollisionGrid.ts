import type { Box } from '../../../domain/geodesy/mercator';
import { overlapsBox } from './boxGeometry';

export interface CollisionGrid {
  insertBox(box: Box): void;
  hasCollision(box: Box, ignoredBox?: Box): boolean;
}

const CELL_SIZE_DP = 64;
/** Exceeds the number of columns of any canvas, so cell keys are unique. */
const ROW_STRIDE = 4096;

function listCellKeys({ left, top, right, bottom }: Box): number[] {
  const cellKeys = [];
  for (let row = Math.floor(top / CELL_SIZE_DP); row * CELL_SIZE_DP <= bottom; row++) {
    for (let column = Math.floor(left / CELL_SIZE_DP); column * CELL_SIZE_DP <= right; column++) {
      cellKeys.push(row * ROW_STRIDE + column);
    }
  }
  return cellKeys;
}

export function createCollisionGrid(): CollisionGrid {
  const boxesByCell = new Map<number, Box[]>();
  return {
    insertBox(box) {
      for (const cellKey of listCellKeys(box)) {
        const boxes = boxesByCell.get(cellKey);
        if (boxes) boxes.push(box);
        else boxesByCell.set(cellKey, [box]);
      }
    },
    hasCollision: (box, ignoredBox) =>
      listCellKeys(box).some((cellKey) =>
        boxesByCell.get(cellKey)?.some((other) => other !== ignoredBox && overlapsBox(box, other)),
      ),
  };
}
