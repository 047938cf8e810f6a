import type { MediaType, MessageKind, PollOption, WallClockTime } from '../../src/core/chat/model';

export const SAMPLE_PLATFORMS = ['android', 'ios', 'web'] as const;
export const SAMPLE_LANGUAGES = ['en', 'de', 'ar', 'mixed'] as const;
export const SAMPLE_MEDIA_MODES = ['included', 'omitted', 'none'] as const;
export const SAMPLE_CONTAINERS = ['zip', 'txt', 'directory'] as const;

export type SampleLanguage = (typeof SAMPLE_LANGUAGES)[number];

export interface SampleOptions {
  seed: number;
  platform: (typeof SAMPLE_PLATFORMS)[number];
  /** The language of the conversation, and of the interface on Android. */
  language: SampleLanguage;
  isGroup: boolean;
  /** Null uses the story's name. A one-to-one chat is always named after the other person. */
  groupName: string | null;
  messageCount: number;
  /** `omitted` writes placeholder lines, as web exports always do. `none` generates no media message. */
  media: (typeof SAMPLE_MEDIA_MODES)[number];
  container: (typeof SAMPLE_CONTAINERS)[number];
  /** Makes every nth message an additional photo. Null adds none. */
  photoInterval: number | null;
  /** The longer edge of a photo. */
  photoEdgePx: number;
  /** Ends each text message with ` #<index>`, so that a test can find it in an output. */
  hasSerialNumbers: boolean;
}

export const DEFAULT_SAMPLE_OPTIONS: SampleOptions = {
  seed: 1,
  platform: 'android',
  language: 'en',
  isGroup: true,
  groupName: null,
  messageCount: 120,
  media: 'included',
  container: 'zip',
  photoInterval: null,
  photoEdgePx: 1600,
  hasSerialNumbers: false,
};

export const PHOTO_SUBJECTS = ['city', 'mountains', 'coast'] as const;
export const PHOTO_LIGHTS = ['sunset', 'day', 'dawn', 'night'] as const;

export interface PhotoDescription {
  subject: (typeof PHOTO_SUBJECTS)[number];
  light: (typeof PHOTO_LIGHTS)[number];
  isPortrait?: boolean;
  /** Stores the pixels rotated, with EXIF orientation 6 and GPS tags. */
  hasExif?: boolean;
}

/** What an import of the sample is expected to read. Apart from `body` and `photo`, the keys are those of `toChatJson`. */
export interface SampleMessage {
  index: number;
  sentAt: WallClockTime;
  sender: string | null;
  kind: MessageKind;
  /** As typed, with formatting markers. */
  body: string;
  /** As displayed. */
  text: string;
  isEdited: boolean;
  isForwarded: boolean;
  replyToIndex: number | null;
  media: { type: MediaType; fileName: string | null; present: boolean } | null;
  photo: PhotoDescription | null;
  pollOptions: PollOption[];
}

export interface SampleChat {
  name: string;
  /** The exporting user. */
  ownerName: string;
  /** The device locale that matches the headers. */
  locale: string;
  options: SampleOptions;
  messages: SampleMessage[];
}
