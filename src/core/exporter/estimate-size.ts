import type { Media, Message } from '../chat/model';
import { isMediaTypeIncluded, type ExportOptions } from './export-options';
import { FontCollector } from './fonts/font-collector';
import { FontSelector } from './fonts/font-selector';

/** Above this estimate, the options screen suggests leaving media out of a web page. */
export const LARGE_WEB_PAGE_BYTES = 200_000_000;

const FREE_SPACE_FACTOR = 2;

const FONT_SAMPLE_MESSAGE_COUNT = 300;
const FONT_SAMPLE_TEXT_LENGTH = 200;
/** For the rarer emoji and characters that the sample misses. */
const FONT_BYTES_PER_UNSAMPLED_MESSAGE = 200;
const MAX_UNSAMPLED_FONT_BYTES = 800_000;

/** Fitted to real outputs. A test fails when a renderer's output differs by more than a factor of 2. */
interface SizeModel {
  fixedBytes: number;
  bytesPerMessage: number;
  bytesPerCharacter: number;
  estimateFontBytes(messages: readonly Message[]): number;
  /** Output bytes per byte of a photo. A large photo is scaled down to about `maxPhotoBytes`. */
  photoFactor: number;
  maxPhotoBytes: number;
  stickerBytes: number;
  /** Output bytes per byte of a voice note. */
  voiceFactor: number;
}

const BASE64_FACTOR = 4 / 3;

/** A page embeds whole font slices, so one flag emoji or a few Chinese characters can outweigh all of its text. */
function estimateWebFontBytes(messages: readonly Message[]): number {
  const fonts = new FontCollector(new FontSelector([]), 'sans');
  const step = Math.ceil(messages.length / FONT_SAMPLE_MESSAGE_COUNT);
  for (let index = 0; index < messages.length; index += step) {
    fonts.addText(messages[index]?.body.slice(0, FONT_SAMPLE_TEXT_LENGTH) ?? '');
  }
  const unsampledCount = Math.max(0, messages.length - FONT_SAMPLE_MESSAGE_COUNT);
  return (
    fonts.getEmbeddedBytes() + Math.min(unsampledCount * FONT_BYTES_PER_UNSAMPLED_MESSAGE, MAX_UNSAMPLED_FONT_BYTES)
  );
}

const WEB_MODEL: SizeModel = {
  fixedBytes: 60_000,
  bytesPerMessage: 125,
  bytesPerCharacter: 1.3,
  estimateFontBytes: estimateWebFontBytes,
  photoFactor: BASE64_FACTOR,
  maxPhotoBytes: 400_000 * BASE64_FACTOR,
  stickerBytes: 50_000 * BASE64_FACTOR,
  voiceFactor: BASE64_FACTOR,
};

const PDF_BUBBLE_MODEL: SizeModel = {
  fixedBytes: 40_000,
  bytesPerMessage: 350,
  bytesPerCharacter: 3,
  // A PDF embeds only the glyphs that it uses.
  estimateFontBytes: ({ length }) => Math.min(length * 1000, 100_000),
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

/** Reads no file and scans only a sample of the text, so it can run on every change of the options. */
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
  const fontBytes = model.estimateFontBytes(selectedMessages);
  return Math.round(model.fixedBytes + textBytes + fontBytes + mediaBytes);
}

export function getRequiredFreeBytes(estimatedBytes: number): number {
  return estimatedBytes * FREE_SPACE_FACTOR;
}

export function isStorageLow(freeBytes: number, estimatedBytes: number): boolean {
  return freeBytes < getRequiredFreeBytes(estimatedBytes);
}
