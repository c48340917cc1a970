import { clampNumber } from '../math/clampNumber';

const LABEL_GAP = 6;

export interface AxisLabel {
  /** Centre of the label. */
  readonly x: number;
  readonly width: number;
}

/** Shifts each label to lie within `minX` to `maxX`, and drops one that overlaps an earlier one. */
export function placeAxisLabels<Label extends AxisLabel>(
  labels: readonly Label[],
  minX: number,
  maxX: number,
): Label[] {
  const placedLabels: Label[] = [];
  for (const label of labels) {
    const x = clampNumber(label.x, minX + label.width / 2, maxX - label.width / 2);
    const isFree = placedLabels.every((other) => Math.abs(other.x - x) >= (other.width + label.width) / 2 + LABEL_GAP);
    if (isFree) placedLabels.push({ ...label, x });
  }
  return placedLabels;
}
