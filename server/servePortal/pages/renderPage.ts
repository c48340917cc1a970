import { html } from 'hono/html';

import { colors, type Tone } from '../../../src/config/theme';
import type { PortalUser } from '../portalSession';
import { type Html, renderPostButton } from './elements';

export interface PageFrame {
  readonly portalUrl: string;
  readonly user?: PortalUser;
  /** The `notice` query parameter of a redirect. It selects a fixed text, so a link cannot inject one. */
  readonly noticeId?: string;
}

const NOTICES = new Map<string | undefined, { tone: Tone; text: string }>([
  ['ordered', { tone: 'success', text: 'Order placed. We have e-mailed you a confirmation.' }],
  ['cancelled', { tone: 'success', text: 'Order cancelled. Nothing will be invoiced.' }],
  ['approved', { tone: 'success', text: 'Order approved. The subscription is extended and the customer e-mailed.' }],
  ['declined', { tone: 'success', text: 'Order declined. The customer has been e-mailed.' }],
  [
    'alreadyOrdered',
    { tone: 'info', text: 'You already have an order awaiting approval, so no second one was placed.' },
  ],
  ['alreadyClosed', { tone: 'info', text: 'That order is no longer awaiting approval, so nothing was changed.' }],
  ['mailFailed', { tone: 'caution', text: 'Saved, but the confirmation e-mail could not be sent.' }],
  ['linkExpired', { tone: 'caution', text: 'That link has expired or was already used. Sign in with a code instead.' }],
]);

const SECTIONS = [
  { title: 'Subscription', path: '/', isAdminOnly: false },
  { title: 'Data packs', path: '/packs', isAdminOnly: false },
  { title: 'Orders', path: '/admin', isAdminOnly: true },
];

function renderUserControls(portalUrl: string, user: PortalUser, pageTitle: string): Html {
  const links = SECTIONS.filter(({ isAdminOnly }) => user.isAdmin || !isAdminOnly).map(
    ({ title, path }) =>
      html`<a href="${portalUrl}${path}" aria-current="${title === pageTitle ? 'page' : 'false'}">${title}</a>`,
  );
  return html`<nav aria-label="Portal">${links}</nav>
    <div class="user"><span>${user.email}</span>${renderPostButton(`${portalUrl}/sign-out`, 'Sign out')}</div>`;
}

export function renderPage(
  { portalUrl, user, noticeId }: PageFrame,
  heading: { readonly title: string; readonly subtitle: string },
  content: Html,
): Html {
  const notice = NOTICES.get(noticeId);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${colors.background}" />
        <title>${heading.title} · Hoverline</title>
        <link rel="icon" href="${portalUrl}/assets/logo.svg" />
        <link rel="stylesheet" href="${portalUrl}/assets/portal.css" />
      </head>
      <body class="${user ? 'signed-in' : 'signed-out'}">
        <header>
          <a class="brand" href="${portalUrl}/"><img src="${portalUrl}/assets/logo.svg" alt="" />Hoverline</a>
          ${user && renderUserControls(portalUrl, user, heading.title)}
        </header>
        <main>
          <div>
            <h1>${heading.title}</h1>
            <p>${heading.subtitle}</p>
          </div>
          ${notice && html`<p class="notice ${notice.tone}" role="status">${notice.text}</p>`} ${content}
        </main>
      </body>
    </html>`;
}
