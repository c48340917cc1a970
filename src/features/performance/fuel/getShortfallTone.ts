import type { Tone } from '../../../config/theme';
import { roundNumber } from '../../../domain/units/formatNumber';

/** `danger` for a surplus of fuel or time that is displayed as negative. */
export function getShortfallTone(surplus: number | null): Tone | undefined {
  return surplus !== null && roundNumber(surplus, 0, 'down') < 0 ? 'danger' : undefined;
}
