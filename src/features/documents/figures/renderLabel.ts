import type { Point } from '../../../domain/geodesy/mercator';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';

/** From the middle of a capital letter to its baseline. */
const BASELINE_OFFSET = 4;

export interface Label extends Point {
  readonly text: string;
  readonly anchor?: 'start' | 'middle' | 'end';
  readonly isName?: boolean;
}

/** The text is vertically centred on `y`. */
export function renderLabel({ text, x, y, anchor = 'middle', isName }: Label): Markup {
  return renderMarkup`<text class="${isName && 'name'}" x="${x}" y="${y + BASELINE_OFFSET}" text-anchor="${anchor}">${text}</text>`;
}

/** A horizontal grid line with its value at the left. */
export function renderGridLine(text: string, y: number, { left, right }: { left: number; right: number }): Markup {
  return renderMarkup`<path class="grid" d="M${left},${y}H${right}"/>${renderLabel({ text, x: left - 6, y, anchor: 'end' })}`;
}
