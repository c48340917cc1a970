import { describe, expect, it } from 'vitest';

import { renderMarkup } from '../../../formats/xml/renderMarkup';
import { paginateSections, type SectionLayout } from './paginateSections';

const PAGE_HEIGHT_PX = 100;

/** The header is 10 px high. A part reads `A:123`, or `A+:45` when it is continued. */
function createSection(name: string, blockCount: number, heightPx: number): SectionLayout {
  return {
    headerHeightPx: 10,
    blocks: Array.from({ length: blockCount }, (_, index) => ({ heightPx, markup: renderMarkup`${index + 1}` })),
    renderPart: (blocks, isContinued) => renderMarkup`${name}${isContinued && '+'}:${blocks}`,
  };
}

function listPageTexts(...sections: SectionLayout[]): string[] {
  return paginateSections(sections, PAGE_HEIGHT_PX).map((parts) => parts.map(({ source }) => source).join(' '));
}

describe('paginateSections', () => {
  it('keeps sections that fill a page exactly on that page', () => {
    expect(listPageTexts(createSection('A', 2, 20), createSection('B', 2, 20))).toEqual(['A:12 B:12']);
  });

  it('reserves room for the header on every page of a section', () => {
    expect(listPageTexts(createSection('A', 8, 25))).toEqual(['A:123', 'A+:456', 'A+:78']);
  });

  it('leaves no single block on the last page of a section', () => {
    expect(listPageTexts(createSection('A', 5, 20))).toEqual(['A:123', 'A+:45']);
  });

  it('starts a section on the next page when only one block would fit', () => {
    expect(listPageTexts(createSection('A', 3, 20), createSection('B', 4, 20))).toEqual(['A:123', 'B:1234']);
  });

  it('does not split a short section', () => {
    expect(listPageTexts(createSection('A', 3, 20), createSection('B', 5, 5))).toEqual(['A:123', 'B:12345']);
  });

  it('moves the last blocks of a section along with a section that is kept with it', () => {
    const signatures = { ...createSection('B', 1, 20), isKeptWithPrevious: true };

    expect(listPageTexts(createSection('A', 4, 20), signatures)).toEqual(['A:12', 'A+:34 B:1']);
  });

  it('omits a section without blocks', () => {
    expect(listPageTexts(createSection('A', 0, 20), createSection('B', 1, 20))).toEqual(['B:1']);
  });

  it('gives a block that is taller than a page its own page, with no empty page before it', () => {
    expect(listPageTexts(createSection('A', 2, 150))).toEqual(['A:1', 'A+:2']);
  });
});
