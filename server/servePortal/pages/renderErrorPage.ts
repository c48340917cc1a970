import { html } from 'hono/html';

import type { ServerErrorCode } from '../../../src/contract/serverError';
import type { Html } from './elements';
import { type PageFrame, renderPage } from './renderPage';

const ERROR_TEXTS: Partial<Record<ServerErrorCode, string>> = {
  codeIncorrect: 'That code is not right. Check the latest e-mail.',
  codeExpired: 'That code no longer works. Ask for a new one.',
  signInLocked: 'Too many wrong codes for this address. Try again tomorrow.',
  rateLimited: 'Too many requests. Try again within the hour.',
  mailFailed: 'The e-mail could not be sent. Try again in a moment.',
  invalidRequest: 'The form could not be accepted. Open the portal and fill it in again.',
  notFound: 'There is no page at this address.',
};

export function describeError(code: ServerErrorCode): string {
  return ERROR_TEXTS[code] ?? 'Something went wrong on our side. Try again in a moment.';
}

export function renderErrorPage(frame: PageFrame, message: string): Html {
  const content = html`<a class="button primary" href="${frame.portalUrl}/">Open the portal</a>`;
  return renderPage(frame, { title: 'That did not work', subtitle: message }, content);
}
