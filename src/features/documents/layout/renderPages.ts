import { i18n } from '../../../config/i18n/i18n';
import { LOGO_PATH, LOGO_SIZE, LOGO_STROKE_WIDTH } from '../../../config/logo';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import type { PageLayout } from '../../../services/documents/DocumentService';
import type { DocumentContent, PageFrame } from './documentContent';
import { BOX_SIZES, renderStyles } from './documentStyles';
import { layoutFigureRow } from './layoutFigureRow';
import { layoutTable } from './layoutTable';
import { paginateSections, type Block } from './paginateSections';
import { CONTENT_WIDTH_PX, convertPointsToPixels } from './paperSizes';
import { estimateTextHeightPx, TEXT_STYLES } from './textMetrics';

/** Print engines round the page size, and a page that is too tall by any amount adds a blank one. */
const PAGE_HEIGHT_TOLERANCE_PX = 6;
const IDENTITY_WIDTH_PX = 140;
const TITLE_WIDTH_PX =
  CONTENT_WIDTH_PX - BOX_SIZES.logo - IDENTITY_WIDTH_PX - BOX_SIZES.stampWidth - 3 * BOX_SIZES.mastheadGap;

function layoutMasthead({ title, missionName, registration, departureDate, status, isReleased }: PageFrame): Block {
  const titleHeightPx =
    TEXT_STYLES.title.lineHeightPx + estimateTextHeightPx(missionName, TEXT_STYLES.mission, TITLE_WIDTH_PX);
  const identityHeightPx =
    estimateTextHeightPx(registration, TEXT_STYLES.title, IDENTITY_WIDTH_PX) + TEXT_STYLES.mission.lineHeightPx;
  return {
    heightPx: Math.max(titleHeightPx, identityHeightPx) + BOX_SIZES.mastheadBottom,
    markup: renderMarkup`<header>
      <svg aria-hidden="true" width="${BOX_SIZES.logo}" height="${BOX_SIZES.logo}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
        <path class="line" d="${LOGO_PATH}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
      </svg>
      <div style="width: ${TITLE_WIDTH_PX}px"><h1>${title}</h1><p class="mission">${missionName}</p></div>
      <div class="identity" style="width: ${IDENTITY_WIDTH_PX}px">
        <p class="registration">${registration}</p><p>${departureDate}</p>
      </div>
      <p class="stamp ${!isReleased && 'unreleased'}">${status}</p>
    </header>`,
  };
}

export function renderPages({ frame, sections }: DocumentContent, { heightPt, marginPt }: PageLayout): Markup[] {
  const masthead = layoutMasthead(frame);
  const pageHeightPx = convertPointsToPixels(heightPt - 2 * marginPt) - PAGE_HEIGHT_TOLERANCE_PX;
  const bodyHeightPx = pageHeightPx - masthead.heightPx - BOX_SIZES.footerHeight;
  const layouts = sections.map((section) => ('figures' in section ? layoutFigureRow(section) : layoutTable(section)));

  // The height is a minimum, so content that is taller than estimated runs onto another page instead of being clipped.
  return paginateSections(layouts, bodyHeightPx).map(
    (parts, pageIndex, pages) => renderMarkup`<article>
      <div style="min-height: ${masthead.heightPx + bodyHeightPx}px">${masthead.markup}${parts}</div>
      <footer>
        <small>${frame.footer}</small>
        <b>${frame.footerAlert}</b>
        <span>${i18n.t('documents:page.number', { number: pageIndex + 1, total: pages.length })}</span>
      </footer>
    </article>`,
  );
}

export function computePreviewWidthPx({ widthPt }: PageLayout): number {
  return Math.ceil(convertPointsToPixels(widthPt)) + 2 * BOX_SIZES.previewGap;
}

/** One self-contained file serves the preview and the print engine. Its policy forbids scripts and requests. */
export function renderHtml(title: string, pages: Markup[], layout: PageLayout): string {
  return renderMarkup`<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${computePreviewWidthPx(layout)}">
<title>${title}</title>
<style>${renderStyles(layout)}</style>
</head>
<body>${pages}</body>
</html>`.source;
}
