import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const VOICE_NOTE_NAME = 'PTT-20240315-WA0001.opus';

/** Writes a small export whose web page would exceed 200 MB, because 200 messages share one voice note of 1 MB. */
export function writeLargePageExport(directory: string): string[] {
  const [transcriptPath, voiceNotePath] = ['Ana.txt', VOICE_NOTE_NAME].map((name) => path.join(directory, name));
  mkdirSync(directory, { recursive: true });
  writeFileSync(transcriptPath, `15/03/2024, 14:05 - Ana: ${VOICE_NOTE_NAME} (file attached)\n`.repeat(200));
  writeFileSync(voiceNotePath, new Uint8Array(1_000_000));
  return [transcriptPath, voiceNotePath];
}
