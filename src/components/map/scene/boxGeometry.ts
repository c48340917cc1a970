import type { Box, Point } from '../camera/mercator';

export function createCenteredBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function computePointsBox(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, right, bottom };
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  'worklet';
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function overlapsBox(first: Box, second: Box): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}
