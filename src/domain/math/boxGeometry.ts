import type { Box, Point } from '../geodesy/mercator';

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

export function listCorners({ left, top, right, bottom }: Box): Point[] {
  return [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));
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

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom
  );
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns `worldBox` shifted by each whole number of worlds at which it overlaps `viewBox`. */
export function listWorldCopies(worldBox: Box, viewBox: Box): Box[] {
  const copies = [];
  for (let offset = Math.ceil(viewBox.left - worldBox.right); offset <= viewBox.right - worldBox.left; offset++) {
    copies.push({ ...worldBox, left: worldBox.left + offset, right: worldBox.right + offset });
  }
  return copies.filter((copy) => overlapsBox(copy, viewBox));
}
