import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import type { FileSystem } from '../../services/file-system';
import { isJpegTransposed } from './jpeg-orientation';
import { openMediaInput } from './media-input';
import type { MediaFile, MediaType } from './model';

export interface MediaMetadata {
  /** For voice notes, videos and GIFs. */
  durationSec: number | null;
  /** For photos and stickers, as displayed: after the EXIF orientation. */
  widthPx: number | null;
  heightPx: number | null;
  /** Read from the content, whatever the file's extension. */
  imageType: ImageType | null;
}

type RangeReader = Pick<FileSystem, 'readRange'>;

const NO_METADATA: MediaMetadata = { durationSec: null, widthPx: null, heightPx: null, imageType: null };

/** A camera puts EXIF, XMP and colour profile blocks before the dimensions; the messenger's own photos have none. */
const IMAGE_HEADER_READ_BYTES = [4 * 1024, 128 * 1024, 2 * 1024 * 1024];

async function readImageMetadata(files: RangeReader, file: MediaFile): Promise<MediaMetadata> {
  for (const length of IMAGE_HEADER_READ_BYTES) {
    const header = await files.readRange(file.path, 0, length);
    const { width, height, type } = imageDimensionsFromData(header) ?? {};
    if (width && height && type) {
      const [widthPx, heightPx] = isJpegTransposed(header) ? [height, width] : [width, height];
      return { durationSec: null, widthPx, heightPx, imageType: type };
    }
    if (header.length < length) break;
  }
  return NO_METADATA;
}

async function readPlaybackMetadata(files: RangeReader, file: MediaFile): Promise<MediaMetadata> {
  const input = await openMediaInput(files, file);
  try {
    const durationSec = (await input.getDurationFromMetadata()) ?? (await input.computeDuration());
    return durationSec > 0 && Number.isFinite(durationSec) ? { ...NO_METADATA, durationSec } : NO_METADATA;
  } finally {
    input.dispose();
  }
}

const METADATA_READERS: Partial<Record<MediaType, typeof readImageMetadata>> = {
  photo: readImageMetadata,
  sticker: readImageMetadata,
  voice: readPlaybackMetadata,
  video: readPlaybackMetadata,
  gif: readPlaybackMetadata,
};

const metadataCache = new WeakMap<MediaFile, Promise<MediaMetadata>>();

/** Reads only byte ranges, once for each `file` object. A damaged or missing file gives nulls; it never rejects. */
export function readMediaMetadata(files: RangeReader, type: MediaType, file: MediaFile): Promise<MediaMetadata> {
  let metadata = metadataCache.get(file);
  if (!metadata) {
    metadata = METADATA_READERS[type]?.(files, file).catch(() => NO_METADATA) ?? Promise.resolve(NO_METADATA);
    metadataCache.set(file, metadata);
  }
  return metadata;
}
