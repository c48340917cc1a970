import { i18n } from '../../../config/i18n/i18n';
import { sumBy } from '../../../domain/collections/sumBy';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import type { Cell, Column, Row, Table } from './documentContent';
import { BOX_SIZES } from './documentStyles';
import type { Block, SectionLayout } from './paginateSections';
import { CONTENT_WIDTH_PX } from './paperSizes';
import { estimateTextHeightPx, TEXT_STYLES } from './textMetrics';

const t = i18n.getFixedT(null, 'documents');

export function sumWidths(entries: readonly { readonly width: number }[]): number {
  return sumBy(entries, ({ width }) => width);
}

export function renderSectionTitle(title: string, subtitle: string | undefined): Markup {
  return renderMarkup`<h2>${title} <span>${subtitle}</span></h2>`;
}

/** The widths of `spannedColumns` are in pixels. */
function layoutCell(cell: Cell, spannedColumns: readonly Column[], isHeader: boolean): Block {
  const { label, text, note, emphasis } = cell;
  const { cellPaddingX, cellPaddingY, rule } = BOX_SIZES;
  const isNumeric = spannedColumns.length === 1 && spannedColumns[0]?.isNumeric === true;
  const textWidthPx = sumWidths(spannedColumns) - rule - (isNumeric ? cellPaddingX : 2 * cellPaddingX);
  const textHeightPx =
    estimateTextHeightPx(label, TEXT_STYLES.small, textWidthPx) +
    estimateTextHeightPx(text, isHeader ? TEXT_STYLES.small : TEXT_STYLES.body, textWidthPx) +
    estimateTextHeightPx(note, TEXT_STYLES.small, textWidthPx);

  const tag = isHeader ? 'th' : 'td';
  const content = [
    label && renderMarkup`<small>${label}</small>`,
    renderMarkup`<div class="${emphasis}">${emphasis === 'alert' ? renderMarkup`<mark>${text}</mark>` : text}</div>`,
    note && renderMarkup`<small>${note}</small>`,
  ];
  return {
    heightPx: textHeightPx + 2 * cellPaddingY + rule,
    markup: renderMarkup`<${tag} class="${isNumeric && 'numeric'}" colspan="${spannedColumns.length}">${content}</${tag}>`,
  };
}

function layoutRow({ cells, variant }: Row, columns: readonly Column[]): Block {
  const remainingColumns = [...columns];
  const blocks = cells
    .map((cell): Cell => (typeof cell === 'string' ? { text: cell } : cell))
    .map((cell) => layoutCell(cell, remainingColumns.splice(0, cell.columnSpan ?? 1), variant === 'header'));
  const minHeightPx = variant === 'signature' ? BOX_SIZES.signatureHeight : 0;
  return {
    heightPx: Math.max(minHeightPx, ...blocks.map(({ heightPx }) => heightPx)),
    markup: renderMarkup`<tr class="${variant}">${blocks.map(({ markup }) => markup)}</tr>`,
  };
}

function estimateTitleHeightPx({ title, subtitle = '' }: Table): number {
  if (title === undefined) return 0;
  const longestText = `${t('page.continued', { title })} ${subtitle}`;
  return estimateTextHeightPx(longestText, TEXT_STYLES.body, CONTENT_WIDTH_PX) + BOX_SIZES.titleGap;
}

export function layoutTable(table: Table): SectionLayout {
  const { title, subtitle, hasColumnRules, rows } = table;
  const widthScale = CONTENT_WIDTH_PX / sumWidths(table.columns);
  const columns = table.columns.map((column) => ({ ...column, width: column.width * widthScale }));
  const headerCells = columns.map((column) => ({ text: column.title ?? '', note: column.note }));
  const header = headerCells.some(({ text }) => text)
    ? layoutRow({ cells: headerCells, variant: 'header' }, columns)
    : null;

  return {
    headerHeightPx: BOX_SIZES.sectionGap + estimateTitleHeightPx(table) + BOX_SIZES.rule + (header?.heightPx ?? 0),
    blocks: rows.map((row) => layoutRow(row, columns)),
    isKeptWithPrevious: rows[0]?.variant === 'signature',
    renderPart: (rowMarkups, isContinued) => renderMarkup`<section>
      ${title && renderSectionTitle(isContinued ? t('page.continued', { title }) : title, subtitle)}
      <table class="${hasColumnRules && 'ruled'}">
        <colgroup>${columns.map(({ width }) => renderMarkup`<col style="width: ${width}px">`)}</colgroup>
        <thead>${header?.markup}</thead>
        <tbody>${rowMarkups}</tbody>
      </table>
    </section>`,
  };
}
