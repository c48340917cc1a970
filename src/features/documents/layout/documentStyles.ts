import { colors, printColors } from '../../../config/theme';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import type { PageLayout } from '../../../services/documents/DocumentService';
import { CONTENT_WIDTH_PX } from './paperSizes';
import { TEXT_STYLES, type TextStyle } from './textMetrics';

/** In CSS pixels. The style sheet and the pagination share these. */
export const BOX_SIZES = {
  cellPaddingX: 3,
  cellPaddingY: 2.5,
  rule: 1,
  signatureHeight: 48,
  sectionGap: 12,
  titleGap: 3,
  logo: 40,
  stampWidth: 112,
  mastheadGap: 12,
  mastheadBottom: 10,
  footerHeight: 22,
  previewGap: 16,
} as const;

function renderFont({ fontSizePx, lineHeightPx }: TextStyle): Markup {
  return renderMarkup`font-size: ${fontSizePx}px; line-height: ${lineHeightPx}px`;
}

/** Uses the platform's own fonts, which cover every script. No meaning depends on a background colour. */
export function renderStyles({ marginPt }: PageLayout): Markup {
  const { ink, secondaryInk, rule, fill, paper } = printColors;
  const sizes = BOX_SIZES;
  return renderMarkup`
@page { margin: ${marginPt}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: Helvetica, Arial, sans-serif; ${renderFont(TEXT_STYLES.body)}; color: ${ink}; overflow-wrap: break-word; }
small { display: block; ${renderFont(TEXT_STYLES.small)}; font-weight: normal; color: ${secondaryInk}; }
article { box-sizing: content-box; width: ${CONTENT_WIDTH_PX}px; }
article + article { page-break-before: always; }
@media screen {
  body { background: ${colors.card}; }
  article { margin: 0 auto ${sizes.previewGap}px; padding: ${marginPt}pt; background: ${paper}; border-radius: 4px; }
}

header { display: flex; align-items: flex-start; border-bottom: 2px solid ${ink}; padding-bottom: ${sizes.mastheadBottom - 2}px; ${renderFont(TEXT_STYLES.mission)}; }
header > * { flex: none; }
header > * + * { margin-left: ${sizes.mastheadGap}px; }
h1, .registration { ${renderFont(TEXT_STYLES.title)}; font-weight: bold; letter-spacing: -0.3px; }
.identity { text-align: right; }
.stamp { width: ${sizes.stampWidth}px; height: ${sizes.logo}px; margin-top: 2px; border: 1px solid ${ink}; display: flex; align-items: center; justify-content: center; font-weight: bold; letter-spacing: 1px; text-transform: uppercase; }
.stamp.unreleased { border-width: 3px; font-size: 16px; }
footer { display: flex; align-items: flex-end; justify-content: space-between; height: ${sizes.footerHeight}px; white-space: nowrap; ${renderFont(TEXT_STYLES.small)}; }

section { padding-top: ${sizes.sectionGap}px; }
h2 { ${renderFont(TEXT_STYLES.body)}; padding-bottom: ${sizes.titleGap}px; }
h2 span { font-size: ${TEXT_STYLES.small.fontSizePx}px; line-height: 0; font-weight: normal; color: ${secondaryInk}; margin-left: 4px; unicode-bidi: isolate; }
table { width: 100%; table-layout: fixed; border-spacing: 0; border-top: ${sizes.rule}px solid ${ink}; }
th, td { padding: ${sizes.cellPaddingY}px ${sizes.cellPaddingX}px; border-bottom: ${sizes.rule}px solid ${rule}; text-align: left; vertical-align: top; white-space: pre-line; }
th { ${renderFont(TEXT_STYLES.small)}; background: ${fill}; }
th, tr:last-child td { border-bottom-color: ${ink}; }
.ruled th + th, .ruled td + td { border-left: ${sizes.rule}px solid ${rule}; }
.numeric { text-align: right; overflow-wrap: normal; padding-left: 0; }
.strong, .alert, .total { font-weight: bold; }
.alert mark { background: none; color: inherit; border: 1px solid ${ink}; padding: 0 1px; margin: 0 -2px; }
.alert + small { margin: 1px 0 -1px; }
.action div { font-style: italic; }
.action .numeric div { font-style: normal; }
.total td { background: ${fill}; }
.signature td { height: ${sizes.signatureHeight}px; }

.figures { display: flex; justify-content: space-between; }
figure h2 { white-space: nowrap; }
figure svg { display: block; border: ${sizes.rule}px solid ${rule}; border-top-color: ${ink}; }
svg text { font-size: 11px; fill: ${secondaryInk}; }
svg .name { font-weight: bold; fill: ${ink}; }
svg .line, svg .track, svg .dashed, svg .grid { fill: none; stroke: ${ink}; stroke-linejoin: round; }
svg .track { stroke-width: 2; }
svg .dashed { stroke-dasharray: 4 3; }
svg .grid { stroke: ${rule}; stroke-width: 0.5; }
svg .blank { fill: ${paper}; }
svg .light { fill: ${fill}; }
svg .dark { fill: ${rule}; }
svg .hollow { fill: ${paper}; stroke: ${ink}; stroke-width: 1.5; }
`;
}
