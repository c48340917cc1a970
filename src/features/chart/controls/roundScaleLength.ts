/** Returns the largest number of the form 1, 2 or 5 times a power of ten that does not exceed `maxLength`. */
export function roundScaleLength(maxLength: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
}
