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
  /** Output bytes per base64 byte of a font slice. A page embeds the slice, and a PDF only the glyphs that it uses. */
  fontFactor: number;
  /** Output bytes per byte of a photo. A large photo is scaled down to about `maxPhotoBytes`. */
  photoFactor: number;
  maxPhotoBytes: number;
  stickerBytes: number;
  /** Output bytes per byte of a voice note. */
  voiceFactor: number;
}

const BASE64_FACTOR = 4 / 3;

const WEB_MODEL: SizeModel = {
  fixedBytes: 60_000,
  bytesPerMessage: 125,
  bytesPerCharacter: 1.3,
  fontFactor: 1,
  photoFactor: BASE64_FACTOR,
  maxPhotoBytes: 400_000 * BASE64_FACTOR,
  stickerBytes: 50_000 * BASE64_FACTOR,
  voiceFactor: BASE64_FACTOR,
};

const PDF_BUBBLE_MODEL: SizeModel = {
  fixedBytes: 40_000,
  bytesPerMessage: 350,
  bytesPerCharacter: 3,
  fontFactor: 0.07,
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

/** One flag emoji or a few Chinese characters need font slices that outweigh the text of most chats. */
function estimateFontBytes(messages: readonly Message[]): number {
  const sampleCount = Math.min(messages.length, FONT_SAMPLE_MESSAGE_COUNT);
  const texts = Array.from({ length: sampleCount }, (_, index) => {
    const message = messages[Math.floor((index * messages.length) / sampleCount)];
    return message?.body.slice(0, FONT_SAMPLE_TEXT_LENGTH) ?? '';
  });
  const fonts = new FontCollector(
    new FontSelector(texts.map((text) => ({ type: 'message', content: { text } }))),
    'sans',
  );
  fonts.addText(texts.join('\n'));
  const unsampledBytes = (messages.length - sampleCount) * FONT_BYTES_PER_UNSAMPLED_MESSAGE;
  return fonts.getEmbeddedBytes() + Math.min(unsampledBytes, MAX_UNSAMPLED_FONT_BYTES);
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
  const fontBytes = estimateFontBytes(selectedMessages) * model.fontFactor;
  return Math.round(model.fixedBytes + textBytes + fontBytes + mediaBytes);
}

export function getRequiredFreeBytes(estimatedBytes: number): number {
  return estimatedBytes * FREE_SPACE_FACTOR;
}

export function isStorageLow(freeBytes: number, estimatedBytes: number): boolean {
  return freeBytes < getRequiredFreeBytes(estimatedBytes);
}
