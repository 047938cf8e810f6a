import type { Media, Message } from '../chat/model';
import { isMediaTypeIncluded, type ExportOptions } from './export-options';

/** Above this estimate, the options screen suggests leaving media out of a web page. */
export const LARGE_WEB_PAGE_BYTES = 200_000_000;

const FREE_SPACE_FACTOR = 2;

/** Fitted to real outputs. A test fails when a renderer's output differs by more than a factor of 2. */
interface SizeModel {
  fixedBytes: number;
  bytesPerMessage: number;
  bytesPerCharacter: number;
  /** A longer chat uses more font slices, mostly for emoji, up to `maxFontBytes`. */
  fontBytesPerMessage: number;
  maxFontBytes: number;
  /** Output bytes per byte of a photo. A large photo is scaled down to about `maxPhotoBytes`. */
  photoFactor: number;
  maxPhotoBytes: number;
  stickerBytes: number;
  /** Output bytes per byte of a voice note. */
  voiceFactor: number;
}

const BASE64_FACTOR = 4 / 3;

const WEB_MODEL: SizeModel = {
  fixedBytes: 300_000,
  bytesPerMessage: 125,
  bytesPerCharacter: 1.3,
  fontBytesPerMessage: 10_000,
  maxFontBytes: 1_200_000,
  photoFactor: BASE64_FACTOR,
  maxPhotoBytes: 400_000 * BASE64_FACTOR,
  stickerBytes: 50_000 * BASE64_FACTOR,
  voiceFactor: BASE64_FACTOR,
};

const PDF_BUBBLE_MODEL: SizeModel = {
  fixedBytes: 40_000,
  bytesPerMessage: 350,
  bytesPerCharacter: 3,
  fontBytesPerMessage: 1000,
  maxFontBytes: 100_000,
  photoFactor: 0.35,
  maxPhotoBytes: 120_000,
  stickerBytes: 40_000,
  voiceFactor: 0,
};

const PDF_TABLE_MODEL: SizeModel = { ...PDF_BUBBLE_MODEL, bytesPerMessage: 100 };

function getSizeModel({ format, pdfLayout }: ExportOptions): SizeModel {
  if (format === 'web') return WEB_MODEL;
  return pdfLayout === 'table' ? PDF_TABLE_MODEL : PDF_BUBBLE_MODEL;
}

function estimateMediaBytes({ type, file }: Media, options: ExportOptions, model: SizeModel): number {
  if (!file || !isMediaTypeIncluded(type, options)) return 0;
  if (type === 'photo') return Math.min(file.bytes * model.photoFactor, model.maxPhotoBytes);
  if (type === 'sticker') return model.stickerBytes;
  return type === 'voice' ? file.bytes * model.voiceFactor : 0;
}

/** Reads no file and scans no text, so it can run on every change of the options. */
export function estimateExportBytes(selectedMessages: readonly Message[], options: ExportOptions): number {
  const model = getSizeModel(options);
  let characterCount = 0;
  let mediaBytes = 0;
  for (const { body, media } of selectedMessages) {
    characterCount += body.length;
    if (media) mediaBytes += estimateMediaBytes(media, options, model);
  }
  const messageCount = selectedMessages.length;
  const textBytes = messageCount * model.bytesPerMessage + characterCount * model.bytesPerCharacter;
  const fontBytes = Math.min(messageCount * model.fontBytesPerMessage, model.maxFontBytes);
  return Math.round(model.fixedBytes + textBytes + fontBytes + mediaBytes);
}

export function getRequiredFreeBytes(estimatedBytes: number): number {
  return estimatedBytes * FREE_SPACE_FACTOR;
}

export function isStorageLow(freeBytes: number, estimatedBytes: number): boolean {
  return freeBytes < getRequiredFreeBytes(estimatedBytes);
}
