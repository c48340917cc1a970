/** Adds leading zeros to the non-negative integer `value`. */
export function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
