import type { CoreServices } from '../../../services/core-services';
import type { EncodedImage, ImageEncodingOptions } from '../../../services/rendering';
import { readMediaMetadata } from '../../chat/media-metadata';
import type { MediaFile } from '../../chat/model';
import { getErrorCode } from '../../errors/app-error';
import type { DocumentAttachment } from '../document/model';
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

async function embedImage(
  { images }: MediaServices,
  file: MediaFile,
  options: ImageEncodingOptions,
): Promise<EmbeddedMedia> {
  try {
    return { kind: 'image', format: options.format, ...(await images.encodeImage(file.path, options)) };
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
