import type { CoreServices } from '../../../services/core-services';
import type { EncodedImage, ImageEncodingOptions } from '../../../services/rendering';
import { readMediaMetadata } from '../../chat/media-metadata';
import type { MediaFile } from '../../chat/model';
import { getErrorCode } from '../../errors/app-error';
import type { DocumentAttachment } from '../document/model';
import { isPlainJpeg } from './plain-jpeg';
import type { SafeHtml } from './safe-html';

export interface EmbeddedImage extends EncodedImage {
  kind: 'image';
  format: ImageEncodingOptions['format'];
}

/** What a template needs to know about the file of an attachment. */
export type EmbeddedMedia =
  | EmbeddedImage
  | { kind: 'tile'; durationSec: number | null }
  | { kind: 'audio'; durationSec: number | null; player: SafeHtml }
  | { kind: 'unreadable' };

export interface ImageLimits {
  photoEdgePx: number;
  stickerEdgePx: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export type MediaServices = Pick<CoreServices, 'files' | 'images'>;

/** The messenger's own photos are smaller. Encoding a larger one again saves space. */
const MAX_UNCHANGED_PHOTO_BYTES = 500_000;

/** Returns null when the photo must be encoded again, to scale it down or to remove its metadata. */
async function readUnchangedPhoto(
  { files }: MediaServices,
  file: MediaFile,
  { format, maxEdgePx }: ImageEncodingOptions,
): Promise<EncodedImage | null> {
  if (format !== 'jpeg' || file.bytes > MAX_UNCHANGED_PHOTO_BYTES) return null;
  const { widthPx, heightPx } = await readMediaMetadata(files, 'photo', file);
  if (widthPx === null || heightPx === null || Math.max(widthPx, heightPx) > maxEdgePx) return null;
  const bytes = await files.readRange(file.path, 0, file.bytes);
  return isPlainJpeg(bytes) ? { base64: await files.readBase64(file.path), widthPx, heightPx } : null;
}

async function embedImage(
  services: MediaServices,
  file: MediaFile,
  options: ImageEncodingOptions,
): Promise<EmbeddedMedia> {
  try {
    const unchangedImage = await readUnchangedPhoto(services, file, options);
    const image = unchangedImage ?? (await services.images.encodeImage(file.path, options));
    return { kind: 'image', format: options.format, ...image };
  } catch (error) {
    // The phone's encoder writes a temporary file, so a full disk would otherwise mark every photo as damaged.
    if (getErrorCode(error) === 'storageFull') throw error;
    return { kind: 'unreadable' };
  }
}

/** Returns null for an attachment without a file. A damaged or deleted file does not reject. */
export async function embedMedia(
  services: MediaServices,
  { type, file }: DocumentAttachment,
  { photoEdgePx, stickerEdgePx, jpegQuality: quality }: ImageLimits,
): Promise<EmbeddedMedia | null> {
  if (!file) return null;
  if (type === 'photo') return embedImage(services, file, { maxEdgePx: photoEdgePx, format: 'jpeg', quality });
  if (type === 'sticker') return embedImage(services, file, { maxEdgePx: stickerEdgePx, format: 'png', quality });
  const { durationSec } = await readMediaMetadata(services.files, type, file);
  return { kind: 'tile', durationSec };
}
