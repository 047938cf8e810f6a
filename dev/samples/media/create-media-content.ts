import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaType } from '../../../src/core/chat/model';
import type { SampleMessage, SampleOptions } from '../model';
import { createPhoto } from './photos';
import { createSticker } from './stickers';

export const MEDIA_FILES_DIRECTORY = path.join(__dirname, 'files');

const MEDIA_FILE_NAMES: Partial<Record<MediaType, string>> = {
  voice: 'voice.opus',
  video: 'video.mp4',
  gif: 'loop.mp4',
  document: 'document.pdf',
  contact: 'contact.vcf',
};

export async function createMediaContent(message: SampleMessage, options: SampleOptions): Promise<Buffer> {
  const { index, media, photo } = message;
  if (photo) return createPhoto(photo, options.seed * 1_000_003 + index, options.photoEdgePx);
  if (media?.type === 'sticker') return createSticker(index);

  const fileName = media && MEDIA_FILE_NAMES[media.type];
  if (!fileName) throw new Error(`No sample file for media type "${media?.type}" of message ${index}`);
  return readFile(path.join(MEDIA_FILES_DIRECTORY, fileName));
}
