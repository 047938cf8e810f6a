import type { MediaType, WallClockTime } from '../../src/core/chat/model';
import type { SampleMessage, SampleOptions } from './model';
import type { LineDetails } from './stories/story';

const CONTACT_FILE_NAME = 'Inês Carvalho.vcf';

const NAME_PARTS: Partial<Record<MediaType, { android: string; ios: string; extension: string }>> = {
  photo: { android: 'IMG', ios: 'PHOTO', extension: 'jpg' },
  sticker: { android: 'STK', ios: 'STICKER', extension: 'webp' },
  voice: { android: 'PTT', ios: 'AUDIO', extension: 'opus' },
  video: { android: 'VID', ios: 'VIDEO', extension: 'mp4' },
  gif: { android: 'VID', ios: 'GIF', extension: 'mp4' },
};

interface Attachment {
  type: MediaType;
  originalName: string;
  sentAt: WallClockTime;
  serialNumber: number;
}

function getAndroidFileName({ type, originalName, sentAt, serialNumber }: Attachment): string {
  const parts = NAME_PARTS[type];
  if (!parts) return originalName;
  const date = sentAt.slice(0, 10).replaceAll('-', '');
  return `${parts.android}-${date}-WA${String(serialNumber).padStart(4, '0')}.${parts.extension}`;
}

function getIosFileName({ type, originalName, sentAt, serialNumber }: Attachment): string {
  const parts = NAME_PARTS[type];
  const name = parts ? `${parts.ios}-${sentAt.replace(/[T:]/g, '-')}.${parts.extension}` : originalName;
  return `${String(serialNumber).padStart(8, '0')}-${name}`;
}

/** Returns what the platform's export reveals: Android does not name the type of a GIF or of omitted media. */
export function describeMedia(
  details: LineDetails,
  { sentAt, index }: Pick<SampleMessage, 'sentAt' | 'index'>,
  { platform, media }: SampleOptions,
): SampleMessage['media'] {
  const type = details.photo ? 'photo' : details.attachment;
  if (!type) return null;

  if (media === 'omitted') {
    return platform === 'android'
      ? { type: 'unknown', fileName: null, present: false }
      : { type, fileName: details.fileName ?? null, present: false };
  }
  const attachment: Attachment = {
    type,
    originalName: details.fileName ?? CONTACT_FILE_NAME,
    sentAt,
    serialNumber: index,
  };
  return platform === 'android'
    ? { type: type === 'gif' ? 'video' : type, fileName: getAndroidFileName(attachment), present: true }
    : { type, fileName: getIosFileName(attachment), present: true };
}
