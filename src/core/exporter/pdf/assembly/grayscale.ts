import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { yieldToUi } from '../../../tasks/task';
import { decodeStream } from './parse-printed-pdf';
import { formatOperands } from './pdf-syntax';

const COLOR_SPACE = PDFName.of('ColorSpace');
const SUBTYPE = PDFName.of('Subtype');

/** The line with which Chromium sets a colour. WebKit draws emoji as images. */
const SET_RGB_COLOR_PATTERN = /^([\d.]+) ([\d.]+) ([\d.]+) RG \1 \2 \3 rg$/gm;

/** The weights of ITU-R BT.601. */
function getLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Returns a colour space that takes RGB components and shows their luma, so no image needs decoding. */
function registerLumaColorSpace(context: PDFContext): PDFRef {
  // Luma is linear, so the eight corners of the RGB cube define it exactly.
  const samples = Uint8Array.from({ length: 8 }, (_, corner) =>
    Math.round(255 * getLuma(corner & 1, (corner >> 1) & 1, corner >> 2)),
  );
  const lumaFunction = context.stream(samples, {
    FunctionType: 0,
    Domain: [0, 1, 0, 1, 0, 1],
    Range: [0, 1],
    Size: [2, 2, 2],
    BitsPerSample: 8,
  });
  const colorants = ['LumaR', 'LumaG', 'LumaB'];
  return context.register(context.obj(['DeviceN', colorants, 'DeviceGray', context.register(lumaFunction)]));
}

function isRgbColorSpace(colorSpace: PDFObject | undefined): boolean {
  if (!(colorSpace instanceof PDFArray)) return colorSpace === PDFName.of('DeviceRGB');
  const family = colorSpace.lookup(0);
  if (family !== PDFName.of('ICCBased')) return family === PDFName.of('CalRGB');
  return colorSpace.lookup(1, PDFRawStream).dict.lookup(PDFName.of('N'), PDFNumber).asNumber() === 3;
}

/** `dictionary` can be an image, a shading, or a pattern that holds its shading directly. */
function replaceColorSpace(dictionary: PDFDict, lumaColorSpace: PDFRef): void {
  const colorSpace = dictionary.lookup(COLOR_SPACE);
  const shading = dictionary.get(PDFName.of('Shading'));
  if (isRgbColorSpace(colorSpace)) dictionary.set(COLOR_SPACE, lumaColorSpace);
  if (colorSpace instanceof PDFArray && colorSpace.lookup(0) === PDFName.of('Indexed')) {
    if (isRgbColorSpace(colorSpace.lookup(1))) colorSpace.set(1, lumaColorSpace);
  }
  if (shading instanceof PDFDict) replaceColorSpace(shading, lumaColorSpace);
}

function replaceFillColors(form: PDFRawStream): void {
  const original = decodeStream(form);
  const content = original.replace(SET_RGB_COLOR_PATTERN, (_, red, green, blue) => {
    const luma = formatOperands(getLuma(Number(red), Number(green), Number(blue)));
    return `${luma} G ${luma} g`;
  });
  if (content === original) return;
  form.updateContents(form.dict.context.flateStream(content).contents);
  form.dict.set(PDFName.of('Filter'), PDFName.of('FlateDecode'));
  form.dict.delete(PDFName.of('DecodeParms'));
}

/**
 * Converts what a grey CSS palette cannot reach: images, and the forms and gradients of colour emoji. The colours
 * themselves change, so the result does not depend on a viewer's or a printer's support for blend modes.
 */
export async function convertToGrayscale(context: PDFContext, signal: AbortSignal): Promise<void> {
  const lumaColorSpace = registerLumaColorSpace(context);
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFDict) replaceColorSpace(object, lumaColorSpace);
    if (!(object instanceof PDFRawStream)) continue;
    replaceColorSpace(object.dict, lumaColorSpace);
    if (object.dict.get(SUBTYPE) === PDFName.of('Form')) replaceFillColors(object);
    await yieldToUi(signal);
  }
}
