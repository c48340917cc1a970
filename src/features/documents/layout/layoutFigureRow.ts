import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import type { Figure, FigureRow } from './documentContent';
import { BOX_SIZES } from './documentStyles';
import { renderSectionTitle, sumWidths } from './layoutTable';
import type { SectionLayout } from './paginateSections';
import { CONTENT_WIDTH_PX } from './paperSizes';
import { TEXT_STYLES } from './textMetrics';

const FIGURE_GAP_PX = 12;
/** Prints the drawing's text at the size of a table's notes. */
const UNITS_PER_PIXEL = TEXT_STYLES.body.fontSizePx / TEXT_STYLES.small.fontSizePx;

function renderFigure({ title, subtitle, renderDrawing }: Figure, widthPx: number, heightPx: number): Markup {
  const size = { width: widthPx * UNITS_PER_PIXEL, height: heightPx * UNITS_PER_PIXEL };
  return renderMarkup`<figure style="width: ${widthPx}px">
    ${renderSectionTitle(title, subtitle)}
    <svg role="img" aria-label="${title}" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${size.width} ${size.height}">
      ${renderDrawing(size)}
    </svg>
  </figure>`;
}

export function layoutFigureRow({ figures, heightPx }: FigureRow): SectionLayout {
  const widthScale = (CONTENT_WIDTH_PX - FIGURE_GAP_PX * (figures.length - 1)) / sumWidths(figures);
  const markup = renderMarkup`${figures.map((figure) => renderFigure(figure, figure.width * widthScale, heightPx))}`;
  return {
    headerHeightPx: BOX_SIZES.sectionGap + TEXT_STYLES.body.lineHeightPx + BOX_SIZES.titleGap,
    blocks: [{ heightPx, markup }],
    renderPart: (blocks) => renderMarkup`<section class="figures">${blocks}</section>`,
  };
}
