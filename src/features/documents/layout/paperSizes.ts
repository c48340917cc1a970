import type { PageLayout } from '../../../services/documents/DocumentService';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

const CONTENT_WIDTH_PT = 522;

/** The margins give both sizes one content width, so text wraps alike on both. */
export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  a4: createPageLayout(595, 842),
  letter: createPageLayout(612, 792),
};

export const CONTENT_WIDTH_PX = convertPointsToPixels(CONTENT_WIDTH_PT);

function createPageLayout(widthPt: number, heightPt: number): PageLayout {
  return { widthPt, heightPt, marginPt: (widthPt - CONTENT_WIDTH_PT) / 2 };
}

/** An inch is 72 points and 96 CSS pixels. */
export function convertPointsToPixels(lengthPt: number): number {
  return (lengthPt * 96) / 72;
}
