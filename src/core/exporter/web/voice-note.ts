import { fromByteArray } from 'base64-js';

import type { FileSystem, StoragePath } from '../../../services/file-system';
import type { MediaFile } from '../../chat/model';
import { yieldToUi } from '../../tasks/task';
import { html, SafeHtml } from '../html/safe-html';
import type { PageWriter } from './page-writer';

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
  ['flac', 'audio/flac'],
]);

/** The markup lacks the audio data, which `writeVoiceMessage` inserts. */
export function renderVoicePlayer(path: StoragePath, fileName: string | null): SafeHtml {
  const mimeType = MIME_TYPES.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? DEFAULT_MIME_TYPE;
  return html`<audio controls preload="none" data-name="${fileName}" src="data:${mimeType};base64,${DATA_MARKER}"></audio>`;
}

/** Writes `message`, which contains one player, and streams `file` into that player. */
export async function writeVoiceMessage(
  files: FileSystem,
  writer: PageWriter,
  message: SafeHtml,
  { path, bytes }: MediaFile,
  signal: AbortSignal,
): Promise<void> {
  const [prefix = '', suffix = ''] = message.markup.split(DATA_MARKER.markup);
  writer.append(new SafeHtml(prefix));
  if (bytes <= MAX_WHOLE_FILE_BYTES) {
    writer.append(new SafeHtml(await files.readBase64(path)));
  } else {
    for (let offset = 0; offset < bytes; offset += CHUNK_BYTES) {
      writer.append(new SafeHtml(fromByteArray(await files.readRange(path, offset, CHUNK_BYTES))));
      await writer.flushIfFull();
      await yieldToUi(signal);
    }
  }
  writer.append(new SafeHtml(suffix));
}
