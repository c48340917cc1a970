import { html } from 'hono/html';

import { LOGO_PATH, LOGO_SIZE, LOGO_STROKE_WIDTH } from '../../../src/config/logo';
import { colors, type Tone } from '../../../src/config/theme';

/** Markup from the `html` tag, which escapes every interpolated value. */
export type Html = ReturnType<typeof html>;

export const LOGO_SVG =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" fill="none">` +
  `<path d="${LOGO_PATH}" stroke="${colors.accent}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/></svg>`;

export function renderPill(label: string, tone: Tone): Html {
  return html`<span class="pill ${tone}">${label}</span>`;
}

export function renderFieldError(error: string | undefined): Html | null {
  return error === undefined ? null : html`<span class="field-error" role="alert">${error}</span>`;
}

export function renderField(label: string, control: Html, error: string | undefined): Html {
  return html`<div class="field">
    <label><span>${label}</span>${control}</label>${renderFieldError(error)}
  </div>`;
}

export function renderPostButton(url: string, label: string, className = ''): Html {
  return html`<form method="post" action="${url}"><button class="button ${className}">${label}</button></form>`;
}

export function renderFacts(facts: readonly (readonly [label: string, value: string | Html])[]): Html {
  return html`<dl class="facts">
    ${facts.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

/** On a phone each row becomes a card, and each cell is labelled with its column header. */
export function renderTable(headers: readonly string[], rows: readonly (readonly (string | Html)[])[]): Html {
  const renderRow = (cells: readonly (string | Html)[]): Html =>
    html`<tr>
      ${cells.map((cell, columnIndex) => html`<td data-label="${headers[columnIndex]}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headers.map((header) => html`<th scope="col">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderEmptyState(title: string, message: string): Html {
  return html`<section class="card empty">
    <h2>${title}</h2>
    <p>${message}</p>
  </section>`;
}
