import type { ImageEncoder } from '../../src/services/rendering';
import type { StorageRoot } from './storage-root';

export function createNodeImageEncoder(root: StorageRoot): ImageEncoder {
  return {
    async encodeImage(path, { maxEdgePx, format, quality }) {
      const { default: sharp } = await import('sharp');
      sharp.cache(false);
      const image = sharp(root.resolvePath(path))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true });
      const encoder = format === 'png' ? image.png() : image.jpeg({ quality: Math.round(quality * 100) });
      const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
      return { base64: data.toString('base64'), widthPx: info.width, heightPx: info.height };
    },
  };
}
