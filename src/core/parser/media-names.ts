import type { Media, MediaType } from '../chat/model';
import { toDayNumber, type DayNumber } from './calendar';

/** The type tags in the file names that the messenger generates, as regular expression alternatives. */
export const ANDROID_NAME_TAGS = 'IMG|VID|PTT|AUD|STK|DOC|GIF|PTV';
export const IOS_NAME_TAGS = 'PHOTO|VIDEO|AUDIO|STICKER|GIF';

/** `IMG-20240315-WA0001.jpg` */
const ANDROID_NAME_PATTERN = new RegExp(`^(${ANDROID_NAME_TAGS})-\\d{8}-WA\\d{4}`);

/** `00000012-PHOTO-2024-03-15-14-05-33.jpg` */
const IOS_NAME_PATTERN = new RegExp(`^\\d{8}-(${IOS_NAME_TAGS})-\\d{4}-`);

const NAME_DATE_PATTERN = new RegExp(
  `-(\\d{4})(\\d\\d)(\\d\\d)-WA\\d|-(?:${IOS_NAME_TAGS})-(\\d{4})-(\\d\\d)-(\\d\\d)-`,
);

const TYPES_BY_NAME_TAG: Partial<Record<string, MediaType>> = {
  IMG: 'photo',
  PHOTO: 'photo',
  VID: 'video',
  PTV: 'video',
  VIDEO: 'video',
  PTT: 'voice',
  AUD: 'voice',
  AUDIO: 'voice',
  STK: 'sticker',
  STICKER: 'sticker',
  GIF: 'gif',
  DOC: 'document',
};

const TYPES_BY_EXTENSION: [RegExp, MediaType][] = [
  [/\.(?:jpe?g|png)$/i, 'photo'],
  [/\.webp$/i, 'sticker'],
  [/\.gif$/i, 'gif'],
  [/\.(?:mp4|mov|3gp|m4v)$/i, 'video'],
  [/\.(?:opus|ogg|m4a|mp3|aac|amr|wav)$/i, 'voice'],
  [/\.vcf$/i, 'contact'],
];

export function getMediaType(fileName: string): MediaType {
  const tag = (ANDROID_NAME_PATTERN.exec(fileName) ?? IOS_NAME_PATTERN.exec(fileName))?.[1] ?? '';
  return TYPES_BY_NAME_TAG[tag] ?? TYPES_BY_EXTENSION.find(([pattern]) => pattern.test(fileName))?.[1] ?? 'document';
}

export function isGeneratedAndroidName(fileName: string): boolean {
  return ANDROID_NAME_PATTERN.test(fileName) && !fileName.includes(' ');
}

export function hasExtension(fileName: string): boolean {
  return /\.[a-z\d]{1,5}$/i.test(fileName);
}

/** Tests whether `text` only repeats `fileName`, with or without its extension. */
export function isRepeatedName(text: string, fileName: string): boolean {
  const [title, name] = [text.normalize(), fileName.normalize()];
  return title === name || title === name.replace(/\.[^.]{0,8}$/, '');
}

/** Returns the date of the first generated media name in `text`. */
export function readMediaNameDate(text: string): DayNumber | null {
  const [year, month, day] = NAME_DATE_PATTERN.exec(text)?.slice(1).filter(Boolean) ?? [];
  return year ? toDayNumber(Number(year), Number(month), Number(day)) : null;
}

/** Returns the name of a file that was sent as a document, which is part of the message. Other names are generated. */
export function getChosenFileName({ type, fileName }: Pick<Media, 'type' | 'fileName'>): string | null {
  if (fileName === null || type === 'document') return fileName;
  return ANDROID_NAME_PATTERN.test(fileName) || IOS_NAME_PATTERN.test(fileName) ? null : fileName;
}
