import { fromByteArray } from 'base64-js';

import type { FileSystem } from '../../../services/file-system';
import type { MediaFile } from '../../chat/model';
import { throwIfCancelled, yieldToUi } from '../../tasks/task';
import { html, SafeHtml } from '../html/safe-html';
import type { PageWriter } from './page-writer';
import { removeAudioTags } from './remove-audio-tags';

/** A file up to this size is encoded natively, in one call. */
const MAX_WHOLE_FILE_BYTES = 2_000_000;
/** A multiple of 3, so that the chunks' base64 has no padding between them. */
const CHUNK_BYTES = 3 * 32_768;

/** Stands for the audio data in a rendered message. Escaping keeps it out of a user's text. */
const DATA_MARKER = new SafeHtml('<audio-data>');

const DEFAULT_MIME_TYPE = 'audio/ogg';
const MIME_TYPES = new Map([
  ['m4a', 'audio/mp4'],
  ['mp3', 'audio/mpeg'],
  ['aac', 'audio/aac'],
  ['wav', 'audio/wav'],
  ['amr', 'audio/amr'],
]);

interface AudioData {
  chunkCount: number;
  readBase64Chunk(chunkIndex: number): Promise<string> | string;
}

function createChunkedData(bytes: number, readChunk: (offset: number) => Promise<Uint8Array> | Uint8Array): AudioData {
  return {
    chunkCount: Math.ceil(bytes / CHUNK_BYTES),
    readBase64Chunk: async (chunkIndex) => fromByteArray(await readChunk(chunkIndex * CHUNK_BYTES)),
  };
}

/** Returns null when `file` is gone or empty, or has tags that cannot be removed. */
export async function openAudioData(
  files: FileSystem,
  file: MediaFile,
  signal: AbortSignal,
): Promise<AudioData | null> {
  try {
    const bytes = (await files.getInfo(file.path))?.bytes;
    if (!bytes) return null;
    const copy = await removeAudioTags(files, file, signal);
    if (copy) return createChunkedData(copy.length, (offset) => copy.subarray(offset, offset + CHUNK_BYTES));
    if (bytes > MAX_WHOLE_FILE_BYTES) {
      return createChunkedData(bytes, (offset) => files.readRange(file.path, offset, CHUNK_BYTES));
    }
    const base64 = await files.readBase64(file.path);
    return { chunkCount: 1, readBase64Chunk: () => base64 };
  } catch {
    throwIfCancelled(signal);
    return null;
  }
}

/** The markup lacks the audio data, which `writeVoiceMessage` inserts. */
export function renderVoicePlayer({ path }: MediaFile, fileName: string | null): SafeHtml {
  const mimeType = MIME_TYPES.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? DEFAULT_MIME_TYPE;
  return html`<audio controls preload="none" data-name="${fileName}" src="data:${mimeType};base64,${DATA_MARKER}"></audio>`;
}

/** Writes `message`, which contains one player, and streams `audio` into that player. */
export async function writeVoiceMessage(
  writer: PageWriter,
  message: SafeHtml,
  audio: AudioData,
  signal: AbortSignal,
): Promise<void> {
  const [prefix = '', suffix = ''] = message.markup.split(DATA_MARKER.markup);
  writer.append(new SafeHtml(prefix));
  for (let chunkIndex = 0; chunkIndex < audio.chunkCount; chunkIndex += 1) {
    writer.append(new SafeHtml(await audio.readBase64Chunk(chunkIndex)));
    await writer.flushIfFull();
    await yieldToUi(signal);
  }
  writer.append(new SafeHtml(suffix));
}
