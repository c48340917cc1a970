import { sumBy } from '../../../domain/collections/sumBy';

export interface TextStyle {
  readonly fontSizePx: number;
  readonly lineHeightPx: number;
}

export const TEXT_STYLES = {
  body: { fontSizePx: 11, lineHeightPx: 14 },
  small: { fontSizePx: 9, lineHeightPx: 11 },
  mission: { fontSizePx: 13, lineHeightPx: 17 },
  title: { fontSizePx: 21, lineHeightPx: 26 },
} as const satisfies Record<string, TextStyle>;

/** Upper bounds of the advance in em, in the regular and bold faces of Helvetica, Arial and Roboto. */
const CHARACTER_GROUPS: readonly (readonly [characters: string, widthEm: number])[] = [
  [' ,.ijlI’', 0.3],
  ['/:;-·()ft', 0.38],
  ['°r*', 0.46],
  ['0123456789aceksvxyzJ', 0.58],
  ['bdghnopquFLT+−–', 0.63],
  ['EPSVXYZ', 0.67],
  ['ABCDGHKNOQRUw', 0.78],
];
/** A CJK character is 1 em wide. Other scripts are narrower on average, and an emoji counts as two characters. */
const MAX_CHARACTER_WIDTH_EM = 1;

const WIDTHS_EM = new Map(
  CHARACTER_GROUPS.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

export function estimateTextWidthPx(text: string, { fontSizePx }: TextStyle): number {
  return fontSizePx * sumBy(text.split(''), (character) => WIDTHS_EM.get(character) ?? MAX_CHARACTER_WIDTH_EM);
}

function estimateLineCount(paragraph: string, style: TextStyle, maxWidthPx: number): number {
  if (paragraph.length * style.fontSizePx * MAX_CHARACTER_WIDTH_EM <= maxWidthPx) return 1;
  const spaceWidthPx = estimateTextWidthPx(' ', style);
  let lineCount = 0;
  let freeWidthPx = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidthPx = estimateTextWidthPx(word, style);
    freeWidthPx -= spaceWidthPx + wordWidthPx;
    if (freeWidthPx >= 0) continue;
    const wordLineCount = Math.ceil(wordWidthPx / maxWidthPx);
    lineCount += wordLineCount;
    freeWidthPx = wordLineCount * maxWidthPx - wordWidthPx;
  }
  return lineCount;
}

/** The print engine does the wrapping. This errs high, which leaves spare room at the foot of a page. */
export function estimateTextHeightPx(text: string | null | undefined, style: TextStyle, maxWidthPx: number): number {
  if (!text) return 0;
  return style.lineHeightPx * sumBy(text.split('\n'), (paragraph) => estimateLineCount(paragraph, style, maxWidthPx));
}
