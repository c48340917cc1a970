import { sumBy } from '../../../domain/collections/sumBy';
import type { Markup } from '../../../formats/xml/renderMarkup';

/** A section up to this fraction of a page moves to the next page whole. */
const MAX_UNSPLIT_FRACTION = 1 / 4;
/** The least number of blocks on each side of a break within a section. */
const MIN_BLOCK_COUNT = 2;

/** Content that is never split across pages. */
export interface Block {
  readonly heightPx: number;
  readonly markup: Markup;
}

export interface SectionLayout {
  /** Height of what `renderPart` adds to its blocks: the spacing, the title and the header row. */
  readonly headerHeightPx: number;
  readonly blocks: readonly Block[];
  /** The section never begins a page, so that a signature always has figures above it. */
  readonly isKeptWithPrevious?: boolean;
  readonly renderPart: (blocks: Markup[], isContinued: boolean) => Markup;
}

function sumHeightPx(blocks: readonly Block[]): number {
  return sumBy(blocks, ({ heightPx }) => heightPx);
}

function computeReservedHeightPx(nextSection: SectionLayout | undefined): number {
  return nextSection?.isKeptWithPrevious ? nextSection.headerHeightPx + sumHeightPx(nextSection.blocks) : 0;
}

/** Returns the runs of blocks between which a page may break. */
function groupBlocks(blocks: readonly Block[], pageHeightPx: number): (readonly Block[])[] {
  if (sumHeightPx(blocks) <= pageHeightPx * MAX_UNSPLIT_FRACTION) return [blocks];
  if (blocks.length < 2 * MIN_BLOCK_COUNT) return blocks.map((block) => [block]);
  const middleBlocks = blocks.slice(MIN_BLOCK_COUNT, -MIN_BLOCK_COUNT);
  return [blocks.slice(0, MIN_BLOCK_COUNT), ...middleBlocks.map((block) => [block]), blocks.slice(-MIN_BLOCK_COUNT)];
}

/**
 * Returns the content of each page. The pages are laid out here because WebKit, which prints on iOS, does not repeat
 * table headers and splits table rows.
 */
export function paginateSections(sections: readonly SectionLayout[], pageHeightPx: number): Markup[][] {
  const fullPages: Markup[][] = [];
  let page: Markup[] = [];
  let usedHeightPx = 0;

  const filledSections = sections.filter(({ blocks }) => blocks.length > 0);
  for (const [sectionIndex, { headerHeightPx, blocks, renderPart }] of filledSections.entries()) {
    const groups = groupBlocks(blocks, pageHeightPx);
    let part: Markup[] = [];
    let isContinued = false;
    for (const group of groups) {
      const groupHeightPx = sumHeightPx(group);
      const neededHeightPx = groupHeightPx + (part.length === 0 ? headerHeightPx : 0);
      const reservedHeightPx = group === groups.at(-1) ? computeReservedHeightPx(filledSections[sectionIndex + 1]) : 0;
      if (usedHeightPx > 0 && usedHeightPx + neededHeightPx + reservedHeightPx > pageHeightPx) {
        fullPages.push(part.length === 0 ? page : [...page, renderPart(part, isContinued)]);
        isContinued = part.length > 0;
        page = [];
        part = [];
        usedHeightPx = headerHeightPx + groupHeightPx;
      } else {
        usedHeightPx += neededHeightPx;
      }
      part.push(...group.map(({ markup }) => markup));
    }
    page.push(renderPart(part, isContinued));
  }
  return [...fullPages, page];
}
