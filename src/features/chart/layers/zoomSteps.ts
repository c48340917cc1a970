/** A step function of the zoom, in ascending order of `minZoom`. */
export type ZoomSteps = readonly (readonly [minZoom: number, value: number])[];

/** Returns null below the first step. */
export function findZoomStepValue(steps: ZoomSteps, zoom: number): number | null {
  return steps.findLast(([minZoom]) => zoom >= minZoom)?.[1] ?? null;
}
