import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSilentTask } from '../../../src/core/tasks/task';
import type { StoragePath } from '../../../src/services/file-system';
import type { SourceFile } from '../../../src/services/import-sources';
import type { NodeServices } from '../../node/create-node-services';
import { SAMPLE_PRESETS } from '../../samples/presets';
import { writeSampleExport } from '../../samples/write-sample-export';
import { INBOX_DIRECTORY } from '../protocol';

/** What the browser can call. A source's `uri` is a storage path here, so no call reaches outside the profile. */
export function createProcedures({ root, files, sources, archives, printer, images, fonts }: NodeServices) {
  const { getUri, openWriter: _openWriter, ...fileProcedures } = files;
  return {
    ...fileProcedures,
    createFile: async (filePath: StoragePath) => writeFile(await root.prepareOutputPath(filePath), ''),
    appendFile: (filePath: StoragePath, data: string | Uint8Array) => appendFile(root.resolvePath(filePath), data),
    copyFile: (file: SourceFile, destination: StoragePath) =>
      sources.copyFile({ ...file, uri: getUri(file.uri) }, destination),
    listEntries: archives.listEntries,
    extract: (archivePath: StoragePath, outputDirectory: StoragePath) =>
      archives.extract(archivePath, outputDirectory, createSilentTask()),
    printToFile: printer.printToFile,
    closePrinter: printer.close,
    encodeImage: images.encodeImage,
    readFontBase64: fonts.readFontBase64,
    listSamples: async () => SAMPLE_PRESETS.map(({ id, title, description }) => ({ id, title, description })),
    async writeSample(sampleId: string): Promise<StoragePath> {
      const preset = SAMPLE_PRESETS.find(({ id }) => id === sampleId);
      if (!preset) throw new Error(`sampleId "${sampleId}" is not a preset`);
      const directory = `${INBOX_DIRECTORY}/${randomUUID()}`;
      await mkdir(root.resolvePath(directory), { recursive: true });
      return `${directory}/${path.basename(await writeSampleExport(preset.options, root.resolvePath(directory)))}`;
    },
  };
}

export type Procedures = ReturnType<typeof createProcedures>;
