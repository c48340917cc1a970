import { describe, expect, it } from 'vitest';

import { renderMarkup } from './renderMarkup';

describe('renderMarkup', () => {
  it('escapes interpolated text in content and in attributes', () => {
    const { source } = renderMarkup`<p title="${'"A"'}">${'<b> & C'}</p>`;

    expect(source).toBe('<p title="&quot;A&quot;">&lt;b&gt; &amp; C</p>');
  });

  it('does not escape nested markup again', () => {
    const items = ['A & B', 'C'].map((text) => renderMarkup`<li>${text}</li>`);

    expect(renderMarkup`<ul>${items}</ul>`.source).toBe('<ul><li>A &amp; B</li><li>C</li></ul>');
  });

  it('omits null, undefined and false, but not 0', () => {
    expect(renderMarkup`[${null}${undefined}${false}${0}]`.source).toBe('[0]');
  });
});
