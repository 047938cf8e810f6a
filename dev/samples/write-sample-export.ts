import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

import { formatTranscript } from './format-transcript';
import { generateChat } from './generate-chat';
import { createMediaContent } from './media/create-media-content';
import type { SampleChat, SampleOptions } from './model';
import { getInterfaceLanguage } from './transcripts/interface-languages';
import { formatMarkdownTranscript } from './transcripts/web';

const ZIP_ENTRY_DATE = new Date(2026, 0, 5, 8);

interface SampleFile {
  name: string;
  createContent(): Promise<Buffer>;
}

function getExportName(chat: SampleChat): string {
  return getInterfaceLanguage(chat.options).exportNamePrefix + chat.name;
}

function getTranscriptName(chat: SampleChat): string {
  return { android: `${getExportName(chat)}.txt`, ios: '_chat.txt', web: 'chat.txt' }[chat.options.platform];
}

function listFiles(chat: SampleChat): SampleFile[] {
  const files: SampleFile[] = [
    { name: getTranscriptName(chat), createContent: async () => Buffer.from(formatTranscript(chat)) },
  ];
  if (chat.options.platform === 'web') {
    files.push({ name: 'chat.md', createContent: async () => Buffer.from(formatMarkdownTranscript(chat)) });
  }
  for (const message of chat.messages) {
    const name = message.media?.present && message.media.fileName;
    if (name) files.push({ name, createContent: () => createMediaContent(message, chat.options) });
  }
  return files;
}

async function writeZip(files: readonly SampleFile[], outputPath: string): Promise<void> {
  const archive = new ZipFile();
  for (const { name, createContent } of files) {
    archive.addReadStreamLazy(name, { mtime: ZIP_ENTRY_DATE, compress: /\.(txt|md)$/.test(name) }, (callback) => {
      createContent().then(
        (content) => callback(null, Readable.from(content)),
        (error: unknown) => archive.outputStream.emit('error', error),
      );
    });
  }
  archive.end();
  await pipeline(archive.outputStream, createWriteStream(outputPath));
}

async function writeDirectory(files: readonly SampleFile[], outputPath: string): Promise<void> {
  await mkdir(outputPath, { recursive: true });
  for (const { name, createContent } of files) await writeFile(path.join(outputPath, name), await createContent());
}

/** Writes the export of `generateChat(options)` under the name that the messenger gives it, and returns its path. */
export async function writeSampleExport(options: Partial<SampleOptions>, outputDirectory: string): Promise<string> {
  const chat = generateChat(options);
  const { container } = chat.options;
  const name = { zip: `${getExportName(chat)}.zip`, txt: getTranscriptName(chat), directory: getExportName(chat) };
  const outputPath = path.join(outputDirectory, name[container]);

  await mkdir(outputDirectory, { recursive: true });
  if (container === 'txt') await writeFile(outputPath, formatTranscript(chat));
  else if (container === 'zip') await writeZip(listFiles(chat), outputPath);
  else await writeDirectory(listFiles(chat), outputPath);
  return outputPath;
}
