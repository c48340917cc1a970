import { normalizeSearchText } from '../navdb/searchWords';

export const MAX_FMS_TEXT_LENGTH = 25;

/** Reduces `text` to Garmin's character set for comments and route names: A-Z, 0-9, space and slash. */
export function formatFmsText(text: string, maxLength: number): string {
  return normalizeSearchText(text)
    .toUpperCase()
    .replace(/[^A-Z0-9/]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

/** Reduces `text` to A-Z and 0-9. */
export function extractAlphanumerics(text: string): string {
  return formatFmsText(text, Infinity).replace(/[ /]/g, '');
}
