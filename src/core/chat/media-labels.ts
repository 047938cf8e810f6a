import type { MediaType } from './model';

export const MEDIA_LABELS: Record<MediaType, string> = {
  photo: 'Photo',
  sticker: 'Sticker',
  voice: 'Voice note',
  video: 'Video',
  gif: 'GIF',
  document: 'Document',
  contact: 'Contact',
  unknown: 'Media',
};
