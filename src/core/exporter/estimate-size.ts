import type { Media, Message } from '../chat/model';
import { isMediaTypeIncluded, type ExportFormat, type ExportOptions } from './export-options';

/** Above this estimate, the options screen suggests leaving media out of a web page. */
export const LARGE_WEB_PAGE_BYTES = 200_000_000;

const FREE_SPACE_FACTOR = 2;

interface SizeModel {
  fixedBytes: number;
  bytesPerMessage: number;
  bytesPerCharacter: number;
  /** A larger image is scaled down to about this size. */
  maxPhotoBytes: number;
  stickerBytes: number;
  /** Output bytes per byte of an embedded file. */
  embeddingFactor: number;
  embedsVoiceNotes: boolean;
}

const SIZE_MODELS: Record<ExportFormat, SizeModel> = {
  pdf: {
    fixedBytes: 60_000,
    bytesPerMessage: 150,
    bytesPerCharacter: 3,
    maxPhotoBytes: 80_000,
    stickerBytes: 40_000,
    embeddingFactor: 1,
    embedsVoiceNotes: false,
  },
  web: {
    fixedBytes: 150_000,
    bytesPerMessage: 200,
    bytesPerCharacter: 1.3,
    maxPhotoBytes: 250_000,
    stickerBytes: 60_000,
    embeddingFactor: 4 / 3,
    embedsVoiceNotes: true,
  },
};

function estimateEmbeddedBytes({ type, file }: Media, options: ExportOptions, model: SizeModel): number {
  if (!file || !isMediaTypeIncluded(type, options)) return 0;
  if (type === 'photo') return Math.min(file.bytes, model.maxPhotoBytes);
  if (type === 'sticker') return model.stickerBytes;
  return type === 'voice' && model.embedsVoiceNotes ? file.bytes : 0;
}

/** Reads no file, so it can run on every change of the options. */
export function estimateExportBytes(selectedMessages: readonly Message[], options: ExportOptions): number {
  const model = SIZE_MODELS[options.format];
  let characterCount = 0;
  let embeddedBytes = 0;
  for (const { body, media } of selectedMessages) {
    characterCount += body.length;
    if (media) embeddedBytes += estimateEmbeddedBytes(media, options, model);
  }
  const textBytes = selectedMessages.length * model.bytesPerMessage + characterCount * model.bytesPerCharacter;
  return Math.round(model.fixedBytes + textBytes + embeddedBytes * model.embeddingFactor);
}

export function getRequiredFreeBytes(estimatedBytes: number): number {
  return estimatedBytes * FREE_SPACE_FACTOR;
}

export function isStorageLow(freeBytes: number, estimatedBytes: number): boolean {
  return freeBytes < getRequiredFreeBytes(estimatedBytes);
}
