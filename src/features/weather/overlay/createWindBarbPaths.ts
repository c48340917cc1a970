const SHAFT_LENGTH = 32;
const FEATHER_LENGTH = 12;
const FEATHER_RISE = 4;
const FEATHER_SPACING = 4.5;
const PENNANT_BASE = 7;
const PENNANT_KT = 50;
const FEATHER_KT = 10;
const HALF_FEATHER_KT = 5;

export interface WindBarbPaths {
  readonly lines: string;
  readonly pennants: string;
}

/**
 * Returns SVG paths of a barb for a wind from the top, rounded to 5 kt; null for a calm. The feathers point towards low
 * pressure, so they change sides in the southern hemisphere.
 */
export function createWindBarbPaths(windKt: number, isSouthern: boolean): WindBarbPaths | null {
  let remainingKt = Math.round(windKt / HALF_FEATHER_KT) * HALF_FEATHER_KT;
  if (remainingKt === 0) return null;

  const tipX = isSouthern ? -FEATHER_LENGTH : FEATHER_LENGTH;
  let lines = `M0 0V${-SHAFT_LENGTH}`;
  let pennants = '';
  // A lone half feather is set back from the end, so that it is not read as a whole one.
  let y = remainingKt === HALF_FEATHER_KT ? FEATHER_SPACING - SHAFT_LENGTH : -SHAFT_LENGTH;
  for (; remainingKt >= PENNANT_KT; remainingKt -= PENNANT_KT) {
    pennants += `M0 ${y}h${tipX}L0 ${y + PENNANT_BASE}Z`;
    y += PENNANT_BASE + FEATHER_SPACING / 2;
  }
  for (; remainingKt >= FEATHER_KT; remainingKt -= FEATHER_KT) {
    lines += `M0 ${y}l${tipX} ${-FEATHER_RISE}`;
    y += FEATHER_SPACING;
  }
  if (remainingKt > 0) lines += `M0 ${y}l${tipX / 2} ${-FEATHER_RISE / 2}`;
  return { lines, pennants };
}
