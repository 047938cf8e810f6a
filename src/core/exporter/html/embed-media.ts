import type { CoreServices } from '../../../services/core-services';
import type { EncodedImage, ImageEncodingOptions } from '../../../services/rendering';
import { readMediaMetadata, type MediaMetadata } from '../../chat/media-metadata';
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
  /** The longer edge of a photo with an aspect ratio of 4:3 or less. */
  photoEdgePx: number;
  stickerEdgePx: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export type MediaServices = Pick<CoreServices, 'files' | 'images'>;

/** The messenger's own photos are smaller. Encoding a larger one again saves space. */
const MAX_UNCHANGED_PHOTO_BYTES = 500_000;

/** JPEG would turn the transparent pixels of these black. */
const TRANSPARENT_IMAGE_TYPES: readonly MediaMetadata['imageType'][] = ['png', 'gif', 'webp'];

const STANDARD_ASPECT_RATIO = 4 / 3;

/** A long image, such as a scrolling screenshot, gets the pixel count of a standard photo, so that it stays legible. */
function getMaxEdgePx(longEdgePx: number, shortEdgePx: number, { photoEdgePx }: ImageLimits): number {
  return Math.round(photoEdgePx * Math.sqrt(Math.max(1, longEdgePx / shortEdgePx / STANDARD_ASPECT_RATIO)));
}

/** A photo is encoded again only to scale it down or to remove its metadata. */
async function embedPhoto(
  { files, images }: MediaServices,
  file: MediaFile,
  limits: ImageLimits,
): Promise<EmbeddedImage> {
  const { widthPx, heightPx, imageType } = await readMediaMetadata(files, 'photo', file);
  let maxEdgePx = limits.photoEdgePx;
  if (widthPx !== null && heightPx !== null) {
    const longEdgePx = Math.max(widthPx, heightPx);
    maxEdgePx = getMaxEdgePx(longEdgePx, Math.min(widthPx, heightPx), limits);
    const isSmall = longEdgePx <= maxEdgePx && file.bytes <= MAX_UNCHANGED_PHOTO_BYTES;
    if (isSmall && isPlainJpeg(await files.readRange(file.path, 0, file.bytes))) {
      return { kind: 'image', format: 'jpeg', base64: await files.readBase64(file.path), widthPx, heightPx };
    }
  }
  const format = TRANSPARENT_IMAGE_TYPES.includes(imageType) ? 'png' : 'jpeg';
  const image = await images.encodeImage(file.path, { maxEdgePx, format, quality: limits.jpegQuality });
  return { kind: 'image', format, ...image };
}

async function embedSticker({ images }: MediaServices, file: MediaFile, limits: ImageLimits): Promise<EmbeddedImage> {
  const image = await images.encodeImage(file.path, { maxEdgePx: limits.stickerEdgePx, format: 'png', quality: 1 });
  return { kind: 'image', format: 'png', ...image };
}

/** The phone's encoder writes a temporary file, so a full disk would otherwise mark every photo as damaged. */
function handleImageError(error: unknown): EmbeddedMedia {
  if (getErrorCode(error) === 'storageFull') throw error;
  return { kind: 'unreadable' };
}

/** Returns null for an attachment without a file. A damaged or deleted file does not reject. */
export async function embedMedia(
  services: MediaServices,
  { type, file }: DocumentAttachment,
  limits: ImageLimits,
): Promise<EmbeddedMedia | null> {
  if (!file) return null;
  if (type === 'photo') return embedPhoto(services, file, limits).catch(handleImageError);
  if (type === 'sticker') return embedSticker(services, file, limits).catch(handleImageError);
  const { durationSec } = await readMediaMetadata(services.files, type, file);
  return { kind: 'tile', durationSec };
}
