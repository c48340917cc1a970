import { html } from 'hono/html';

import { SIGN_IN_CODE_LIFETIME_MIN } from '../../../src/contract/accountEndpoints';
import { type Html, renderField } from './elements';
import { type PageFrame, renderPage } from './renderPage';

export function renderEmailPage(frame: PageFrame, email: string, error?: string): Html {
  const heading = {
    title: 'Sign in',
    subtitle: 'Manage your subscription and see the data packs. We e-mail you a 6-digit code.',
  };
  const input = html`<input
    name="email"
    type="email"
    value="${email}"
    placeholder="name@operator.com"
    autocomplete="email"
    required
    autofocus
  />`;
  const form = html`<form class="stack" method="post" action="${frame.portalUrl}/sign-in">
    ${renderField('E-mail address', input, error)}
    <button class="button primary">Sign in</button>
  </form>`;
  return renderPage(frame, heading, form);
}

export function renderCodePage(frame: PageFrame, email: string, error?: string): Html {
  const heading = {
    title: 'Check your e-mail',
    subtitle: `Enter the code sent to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
  };
  const input = html`<input
    class="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    required
    autofocus
  />`;
  const form = html`<form class="stack" method="post" action="${frame.portalUrl}/sign-in/code">
    <input type="hidden" name="email" value="${email}" />
    ${renderField('Sign-in code', input, error)}
    <button class="button primary">Continue</button>
    <div class="row">
      <a class="button plain" href="${frame.portalUrl}/sign-in">Change address</a>
      <button class="button plain" formaction="${frame.portalUrl}/sign-in" formnovalidate>Send a new code</button>
    </div>
  </form>`;
  return renderPage(frame, heading, form);
}
