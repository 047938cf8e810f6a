import { PDFArray, PDFContext, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { convertToGrayscale } from '../../../../src/core/exporter/pdf/assembly/grayscale';
import { decodeStream } from '../../../../src/core/exporter/pdf/assembly/parse-printed-pdf';

const COLOR_SPACE = PDFName.of('ColorSpace');
const { signal } = new AbortController();

function getAlternateSpace(colorSpace: PDFObject | undefined): string | undefined {
  return colorSpace instanceof PDFArray ? colorSpace.get(2)?.toString() : undefined;
}

describe('convertToGrayscale', () => {
  it('shows an image with an ICC profile, as iOS prints it, in grey without changing its bytes', async () => {
    const context = PDFContext.create();
    const colorSpace = context.register(context.obj(['ICCBased', context.register(context.stream('', { N: 3 }))]));
    const image = context.stream('pixels', { Subtype: 'Image', ColorSpace: colorSpace });
    context.register(image);

    await convertToGrayscale(context, signal);

    expect(getAlternateSpace(image.dict.lookup(COLOR_SPACE))).toBe('/DeviceGray');
    expect(image.getContentsString()).toBe('pixels');
  });

  it('converts the palette of an indexed image', async () => {
    const context = PDFContext.create();
    const colorSpace = context.obj(['Indexed', 'DeviceRGB', 0, Uint8Array.of(255, 0, 0)]);
    context.register(context.stream('', { Subtype: 'Image', ColorSpace: colorSpace }));

    await convertToGrayscale(context, signal);

    expect(getAlternateSpace(colorSpace.lookup(1))).toBe('/DeviceGray');
  });

  it('leaves a transparency mask as it is', async () => {
    const context = PDFContext.create();
    const mask = context.stream('', { Subtype: 'Image', ColorSpace: 'DeviceGray' });
    context.register(mask);

    await convertToGrayscale(context, signal);

    expect(mask.dict.get(COLOR_SPACE)).toBe(PDFName.of('DeviceGray'));
  });

  it('converts the fills and the gradients of an emoji, and no text', async () => {
    const context = PDFContext.create();
    const form = context.stream('0 .5 0 RG 0 .5 0 rg\n(1 0 0 rg) Tj', { Subtype: 'Form' });
    const pattern = context.obj({ Shading: { ColorSpace: 'DeviceRGB' } });
    context.register(form);
    context.register(pattern);

    await convertToGrayscale(context, signal);

    expect(decodeStream(form)).toBe('0.294 G 0.294 g\n(1 0 0 rg) Tj');
    expect(getAlternateSpace(pattern.lookup(PDFName.of('Shading'), PDFDict).lookup(COLOR_SPACE))).toBe('/DeviceGray');
  });
});
