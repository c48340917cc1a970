/** Applied in order to upper-case text. Keyboards and word processors substitute many look-alike characters. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/(\d+)\s?D\s?(\d+)\s?M\s?([\d.]+)\s?S/g, '$1°$2\'$3"'],
  [/[º˚⁰*]|\s?DEG(?:REES?)?\b/g, '°'],
  [/[′’‘´`]|\s?MIN(?:UTES?)?\b/g, "'"],
  [/[″”“]|''|\s?SEC(?:ONDS?)?\b/g, '"'],
  // Marine notation puts the minute mark before the fraction: 30'.5
  [/'([.,]\d+)(?=\s*[NSEW]|$)/g, "$1'"],
  [/(^|[^A-Z])(?:(N)ORTH|(S)OUTH|(E)AST|(W)EST)(?![A-Z])/g, '$1$2$3$4$5'],
  [/\bLAT(?:ITUDE)?\s*\/\s*LON(?:G|GITUDE)?\b\s*[:=]?/g, ''],
  [/\bLAT(?:ITUDE)?(?![A-Z])\.?\s*[:=]?/g, 'LAT '],
  [/\b(?:LON(?:G|GITUDE)?|LNG)(?![A-Z])\.?\s*[:=]?/g, 'LON '],
  [/[\s()[\]]+/g, ' '],
];

/** Reduces typed or pasted text to upper case, the marks ° ' " and -, hemisphere letters and the labels LAT and LON. */
export function normalizeCoordinateText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  ).trim();
}
