import { readFileSync } from 'node:fs';

import type { ErrorCode } from '../../../src/core/errors/app-error';
import { MAX_FILE_COUNT, MAX_TRANSCRIPT_BYTES } from '../../../src/core/importer/limits';
import type { ImportServices } from '../../../src/core/importer/unpack-source';
import { createSilentTask } from '../../../src/core/tasks/task';
import type { ArchiveEntry } from '../../../src/services/archives';
import type { ImportSource } from '../../../src/services/import-sources';
import { createImportHarness } from '../../support/import-harness';

const { services, writeDirectory, writeFile, writeZip, writeSharedFiles, runImport, listStoredPaths } =
  createImportHarness();
afterEach(() => services.files.delete('cache'));
afterAll(() => services.dispose());

const TRANSCRIPT = '15/03/2024, 09:00 - Ana: IMG-20240315-WA0001.jpg (file attached)\n';
const EXPORT = { 'chat.txt': TRANSCRIPT, 'IMG-20240315-WA0001.jpg': 'jpeg' };

type WriteSource = () => string | ImportSource | Promise<string>;

async function writeAlteredZip(original: string, replacement: string): Promise<string> {
  const bytes = readFileSync(await writeZip('export.zip', { ...EXPORT, 'xx/x.jpg': '' }), 'latin1');
  return writeFile('export.zip', Buffer.from(bytes.replaceAll(original, replacement), 'latin1'));
}

it.each<[string, ErrorCode, WriteSource]>([
  ['a share without a file', 'shareWithoutFile', () => ({ kind: 'files', files: [] })],
  ['an empty file', 'transcriptWithoutMessages', () => writeFile('chat.txt', '')],
  ['UTF-16 text', 'transcriptNotUtf8', () => writeFile('chat.txt', Buffer.from(`\ufeff${TRANSCRIPT}`, 'utf16le'))],
  ['Latin-1 text', 'transcriptNotUtf8', () => writeFile('chat.txt', Buffer.from(`${TRANSCRIPT}é\n`, 'latin1'))],
  ['a zip of other text', 'transcriptWithoutMessages', () => writeZip('a.zip', { 'a.txt': 'a', 'b.txt': 'b' })],
  ['a directory without text', 'transcriptMissing', () => writeDirectory('Photos', { 'a.jpg': 'jpeg' })],
  ['two chats', 'transcriptAmbiguous', () => writeZip('a.zip', { 'a/_chat.txt': TRANSCRIPT, 'b.txt': TRANSCRIPT })],
  ['two archives', 'transcriptAmbiguous', () => writeSharedFiles({ 'a.zip': 'PK', 'b.zip': 'PK' })],
  ['a web page saved as a zip', 'archiveDamaged', () => writeFile('export.zip', '<html>')],
  ['a changed byte in an entry', 'archiveDamaged', () => writeAlteredZip('09:00', '19:00')],
  ['an entry outside the archive', 'archiveUnsafe', () => writeAlteredZip('xx/x.jpg', '../x.jpg')],
  ['an absolute entry', 'archiveUnsafe', () => writeAlteredZip('xx/x.jpg', '/x/x.jpg')],
])('refuses %s with %s and leaves nothing behind', async (_, code, writeSource) => {
  await expect(runImport(await writeSource())).rejects.toMatchObject({ code });
  expect(await listStoredPaths()).toEqual([]);
});

const ENTRY: ArchiveEntry = { path: '_chat.txt', bytes: 1, isDirectory: false, isEncrypted: false };

it.each<[ErrorCode, ArchiveEntry[]]>([
  ['archiveEncrypted', [{ ...ENTRY, isEncrypted: true }]],
  ['tooManyFiles', Array<ArchiveEntry>(MAX_FILE_COUNT + 1).fill(ENTRY)],
  [
    'transcriptTooLarge',
    [
      { ...ENTRY, bytes: MAX_TRANSCRIPT_BYTES + 1 },
      { ...ENTRY, path: 'notes.txt' },
    ],
  ],
  ['storageFull', [ENTRY, { ...ENTRY, path: 'video.mp4', bytes: Number.MAX_SAFE_INTEGER }]],
])('refuses an archive with %s before extracting it', async (code, entries) => {
  const archives = { listEntries: async () => entries, extract: jest.fn() };

  await expect(runImport(await writeZip('export.zip', EXPORT), { archives })).rejects.toMatchObject({ code });
  expect(archives.extract).not.toHaveBeenCalled();
});

it('refuses an oversized text file before copying it', async () => {
  const sources = { ...services.sources, copyFile: jest.fn() };
  const files = [{ uri: 'file:///chat.txt', name: 'chat.txt', bytes: MAX_TRANSCRIPT_BYTES + 1 }];

  await expect(runImport({ kind: 'files', files }, { sources })).rejects.toMatchObject({ code: 'transcriptTooLarge' });
  expect(sources.copyFile).not.toHaveBeenCalled();
});

/** Returns services that call `onCall` before each method, and before each method of a file writer. */
function interceptServices(onCall: (methodName: string) => void): ImportServices {
  function intercept<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name) {
        const method: unknown = Reflect.get(target, name);
        if (typeof method !== 'function') return method;
        return async (...parameters: unknown[]) => {
          // A writer is closed even when its `close` is to fail, so that the test leaks no descriptor.
          if (name === 'close') await method();
          onCall(String(name));
          const result = await method(...parameters);
          return name === 'openWriter' ? intercept(result) : result;
        };
      },
    });
  }
  return {
    files: intercept(services.files),
    sources: intercept(services.sources),
    archives: intercept(services.archives),
  };
}

describe.each<[string, WriteSource]>([
  ['a zip', () => writeZip('export.zip', EXPORT)],
  ['a zip inside a zip', async () => writeZip('a.zip', { 'b.zip': readFileSync(await writeZip('b.zip', EXPORT)) })],
  ['a text file', () => writeFile('chat.txt', TRANSCRIPT)],
  ['a directory', () => writeDirectory('Saved', EXPORT)],
])('a fault at each service call while importing %s', (_, writeSource) => {
  const REJECTION_CODES = ['unexpected', 'sourceUnreadable', 'archiveDamaged'];

  it.each<[string, string[], (controller: AbortController) => void]>([
    ['full disk', ['storageFull'], () => raiseError('ENOSPC: no space left on device')],
    ['rejection', REJECTION_CODES, () => raiseError('EIO')],
    ['cancel', ['cancelled'], (controller) => controller.abort()],
  ])('%s: rejects, releases the source and leaves nothing behind', async (_, expectedCodes, injectFault) => {
    const source = await writeSource();
    const methodNames: string[] = [];
    await runImport(
      source,
      interceptServices((name) => methodNames.push(name)),
    );
    await services.files.delete('cache');
    expect(methodNames.pop()).toBe('releaseSource');

    for (const faultIndex of methodNames.keys()) {
      const controller = new AbortController();
      const calls: string[] = [];
      const faultyServices = interceptServices((name) => {
        if (calls.push(name) === faultIndex + 1) injectFault(controller);
      });
      const task = { ...createSilentTask(), signal: controller.signal };
      const error = await runImport(source, faultyServices, task).catch((reason) => reason);

      expect(expectedCodes).toContain(error.code);
      expect(calls.at(-1)).toBe('releaseSource');
      expect(await listStoredPaths()).toEqual([]);
      expect(await services.files.listNames('cache/imports')).toEqual([]);
    }
  });
});

function raiseError(message: string): never {
  throw new Error(message);
}

it('keeps a finished import when releasing its source fails', async () => {
  const sources = { ...services.sources, releaseSource: () => Promise.reject(new Error('EIO')) };
  const { chat } = await runImport(writeFile('chat.txt', TRANSCRIPT), { sources });

  expect(chat.messages).toHaveLength(1);
});
