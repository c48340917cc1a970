import { isSite, type NavPoint } from './navPoint';

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u02bb\u02bc\u2018\u2019]/g;
/** Everything but digits and the Unicode blocks that hold letters. */
const SEPARATORS = /[^a-z0-9\u00c0-\u02af\u0370-\u1fff\u3040-\ufdff]+/;

/** Returns `text` in lower case without accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[æðđħıłøœßþ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

/** A name with an apostrophe has both forms, so that "azur" finds "d'Azur" and "marys" finds "Mary's". */
export function listPointWords(point: NavPoint): string[] {
  const otherCodes = isSite(point) ? point.otherCodes : [];
  const text = [point.ident ?? '', ...otherCodes, point.name, point.name.replace(APOSTROPHES, '')].join(' ');
  return [...new Set(splitSearchWords(text))];
}

/** The form in which two identifiers, or an identifier and a query, are compared. */
export function normalizeIdent(ident: string): string {
  return splitSearchWords(ident).join('-');
}

/** A town has no identifier, and its name takes that role. */
export function getExactMatchKey({ ident, name }: NavPoint): string {
  return normalizeIdent(ident ?? name);
}

/** For a point that matches `query`: 0 for an exact match, 1 for whole words, 2 for prefixes. */
export function computeMatchRank(point: NavPoint, query: string): number {
  if (getExactMatchKey(point) === normalizeIdent(query)) return 0;
  const pointWords = listPointWords(point);
  return splitSearchWords(query).every((word) => pointWords.includes(word)) ? 1 : 2;
}
