import fc from 'fast-check';

import { html } from '../../../../src/core/exporter/html/safe-html';

const decodeReferences = (markup: string) => markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

describe('html', () => {
  it('escapes a string and keeps nested markup', () => {
    expect(html`<p>${'<b>'}${html`<i>${'&'}</i>`}</p>`.markup).toBe('<p>&#60;b&#62;<i>&#38;</i></p>');
  });

  it('renders numbers and nested arrays, and nothing for false and null', () => {
    expect(html`${0}${['a', ['<', 1]]}${false}${null}`.markup).toBe('0a&#60;1');
  });

  it('encodes any text reversibly and without a character that ends text or an attribute', () => {
    const unit = fc.oneof(fc.constantFrom('<', '>', '"', "'", '&', '&#60;', '$&'), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { markup } = html`${text}`;

        expect(markup).not.toMatch(/[<>"']/);
        expect(decodeReferences(markup)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});
