import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';

import type { EncodedImage, ImageEncoder, ImageEncodingOptions } from '../services/rendering';
import { resolveUri } from './file-uris';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The size is known only after a render, which also applies the EXIF orientation. The file is decoded once. */
async function renderWithinEdge(context: ImageManipulatorContext, maxEdgePx: number): Promise<ImageRef> {
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = maxEdgePx / Math.max(width, height);
  if (scale >= 1) return original;
  original.release();
  const scaleEdge = (edgePx: number) => Math.max(1, Math.round(edgePx * scale));
  return context.resize({ width: scaleEdge(width), height: scaleEdge(height) }).renderAsync();
}

/** Reads the saved file because the `base64` option makes Android compress the image twice. */
async function saveAsBase64(image: ImageRef, { format, quality }: ImageEncodingOptions): Promise<EncodedImage> {
  const { uri, width, height } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
  const file = new File(uri);
  try {
    return { base64: await file.base64(), widthPx: width, heightPx: height };
  } finally {
    file.delete();
  }
}

export const nativeImageEncoder: ImageEncoder = {
  async encodeImage(path, options) {
    const context = ImageManipulator.manipulate(resolveUri(path));
    let image: ImageRef | undefined;
    try {
      image = await renderWithinEdge(context, options.maxEdgePx);
      return await saveAsBase64(image, options);
    } finally {
      image?.release();
      context.release();
    }
  },
};
