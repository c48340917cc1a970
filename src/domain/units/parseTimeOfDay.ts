import { MINUTES_PER_HOUR } from './conversionFactors';

const TIME_OF_DAY = /^([01]?\d|2[0-3])[:.h ]?([0-5]\d) ?z?$/i;

/** Parses `1630`, `16:30` or `930Z` into minutes since midnight. Returns null for any other text. */
export function parseTimeOfDay(text: string): number | null {
  const match = TIME_OF_DAY.exec(text.trim());
  return match ? Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]) : null;
}
