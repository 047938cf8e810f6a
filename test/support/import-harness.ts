import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

import { createImportSource } from '../../dev/node/source-reader';
import { importChat } from '../../src/core/importer/import-chat';
import type { ImportProgress } from '../../src/core/importer/import-progress';
import type { ImportServices } from '../../src/core/importer/unpack-source';
import { createSilentTask } from '../../src/core/tasks/task';
import type { ImportSource } from '../../src/services/import-sources';
import { createTemporaryServices } from './temporary-services';

/** File contents by relative path. */
type FileContents = Record<string, string | Buffer>;

/** Writes sources outside the app's storage, and imports them with the Node services. */
export function createImportHarness() {
  const services = createTemporaryServices();
  const createSourceDirectory = () => path.join(services.root.directory, 'sources', crypto.randomUUID());

  function writeDirectory(name: string, contents: FileContents): string {
    const directory = path.join(createSourceDirectory(), name);
    mkdirSync(directory, { recursive: true });
    for (const [relativePath, content] of Object.entries(contents)) {
      mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
      writeFileSync(path.join(directory, relativePath), content);
    }
    return directory;
  }

  function writeFile(name: string, content: string | Buffer): string {
    return path.join(writeDirectory('files', { [name]: content }), name);
  }

  /** Entries are stored uncompressed, so a test can find and change their bytes. */
  async function writeZip(name: string, contents: FileContents, forceZip64Format = false): Promise<string> {
    const zipPath = writeFile(name, '');
    const zip = new ZipFile();
    for (const [entryPath, content] of Object.entries(contents)) {
      zip.addBuffer(Buffer.from(content), entryPath, { compress: false, forceZip64Format });
    }
    zip.end({ forceZip64Format, comment: '' });
    await pipeline(zip.outputStream, createWriteStream(zipPath));
    return zipPath;
  }

  /** Describes files that are shared together. */
  function writeSharedFiles(contents: FileContents): ImportSource {
    const sources = Object.entries(contents).map(([name, content]) => createImportSource(writeFile(name, content)));
    return { kind: 'files', files: sources.flatMap((source) => (source.kind === 'files' ? source.files : [])) };
  }

  function runImport(
    input: string | ImportSource,
    overrides: Partial<ImportServices> = {},
    task = createSilentTask<ImportProgress>(),
  ) {
    const source = typeof input === 'string' ? createImportSource(input) : input;
    const request = { source, id: crypto.randomUUID(), locale: 'en-GB', importedAt: '2026-01-01T00:00:00.000Z' };
    return importChat({ ...services, ...overrides }, request, task);
  }

  async function listStoredPaths(): Promise<string[]> {
    return (await services.files.listFiles('cache')).map(({ relativePath }) => relativePath);
  }

  return { services, writeDirectory, writeFile, writeZip, writeSharedFiles, runImport, listStoredPaths };
}
