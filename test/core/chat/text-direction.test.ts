import { getTextDirection } from '../../../src/core/chat/text-direction';

describe('getTextDirection', () => {
  it.each(['😀 12 مرحبا Bram', 'שלום', 'ℹ️ سلام', '"ދިވެހި"'])('returns rtl for %s', (text) => {
    expect(getTextDirection(text)).toBe('rtl');
  });

  it.each(['OK شكرا', 'ok شكرا', '١٢ नमस्ते', '明日 مرحبا', '👍', ''])('returns ltr for %j', (text) => {
    expect(getTextDirection(text)).toBe('ltr');
  });
});
