/** Returns the theme colour `hexColor` (#rrggbb or #rrggbbaa) with its alpha set to `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaDigits = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return hexColor.slice(0, 7) + alphaDigits;
}
