// On Hermes this decoder is about three times as fast as the global one that Expo installs.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { FileSystem, StoragePath } from '../../services/file-system';
import { AppError } from '../errors/app-error';
import { yieldToUi } from '../tasks/task';

/** Decoding and scanning a slice of this size takes a small part of a time slice. */
const SLICE_BYTES = 128 * 1024;

/** Calls `onText` with each decoded slice of a UTF-8 file, and the number of bytes read so far. A BOM is dropped. */
export async function readTextSlices(
  files: FileSystem,
  path: StoragePath,
  signal: AbortSignal,
  onText: (text: string, readBytes: number) => void,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  function decodeSlice(bytes: Uint8Array, isLast: boolean): string {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch (error) {
      throw new AppError('transcriptNotUtf8', `file "${path}" is not UTF-8`, { cause: error });
    }
  }

  for (let offset = 0, isLast = false; !isLast; offset += SLICE_BYTES) {
    const bytes = await files.readRange(path, offset, SLICE_BYTES);
    isLast = bytes.length < SLICE_BYTES;
    onText(decodeSlice(bytes, isLast), offset + bytes.length);
    await yieldToUi(signal);
  }
}
