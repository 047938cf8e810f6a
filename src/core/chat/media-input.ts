import type { Input } from 'mediabunny';

import type { FileSystem } from '../../services/file-system';
import type { MediaFile } from './model';

/** Opens an audio or video file for ranged reading. The caller calls `dispose()`. */
export async function openMediaInput(files: Pick<FileSystem, 'readRange'>, file: MediaFile): Promise<Input> {
  // mediabunny is large, and many chats have no audio or video.
  const { ADTS, CustomSource, Input, MP3, MP4, OGG, QTFF, WAVE } = await import('mediabunny');
  const source = new CustomSource({
    getSize: () => file.bytes,
    read: (start, end) => files.readRange(file.path, start, end - start),
    prefetchProfile: 'fileSystem',
    // A failed prefetch does not affect the result.
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: [OGG, MP4, QTFF, WAVE, MP3, ADTS] });
}
