import { AppError } from '../../../src/core/errors/app-error';
import { MAX_FILE_COUNT, MAX_TRANSCRIPT_BYTES } from '../../../src/core/importer/limits';
import { createSilentTask } from '../../../src/core/tasks/task';
import type { ImportSource, SourceFile } from '../../../src/services/import-sources';
import { createImportHarness } from '../../support/import-harness';

const { services, writeDirectory, runImport } = createImportHarness();
afterAll(() => services.dispose());

const DIRECTORY: ImportSource = { kind: 'directory', uri: 'content://provider/tree/1', name: 'Saved' };

const buildFile = (name: string, bytes = 1): SourceFile => ({ uri: `${DIRECTORY.uri}/${name}`, name, bytes });

it.each([
  ['tooManyFiles', Array<SourceFile>(MAX_FILE_COUNT + 1).fill(buildFile('a.jpg'))],
  ['transcriptTooLarge', [buildFile('Ana.txt', MAX_TRANSCRIPT_BYTES + 1), buildFile('a.jpg')]],
  ['transcriptTooLarge', [buildFile('_chat.txt', MAX_TRANSCRIPT_BYTES + 1), buildFile('notes.txt')]],
  ['transcriptMissing', [buildFile('a.jpg')]],
])('refuses a directory with %s before copying a file (%#)', async (code, files) => {
  const sources = { ...services.sources, listDirectory: async () => files, copyFile: jest.fn() };

  await expect(runImport(DIRECTORY, { sources })).rejects.toMatchObject({ code });
  expect(sources.copyFile).not.toHaveBeenCalled();
});

it('keeps the code of a limit that the source reader reports', async () => {
  const listDirectory = () => Promise.reject(new AppError('tooManyFiles', 'fileCount exceeds the limit'));

  await expect(runImport(DIRECTORY, { sources: { ...services.sources, listDirectory } })).rejects.toMatchObject({
    code: 'tooManyFiles',
  });
});

it.each(['listDirectory', 'copyFile'] as const)('passes its signal to %s', async (methodName) => {
  const sources = { ...services.sources };
  const method = jest.spyOn(sources, methodName);
  const task = createSilentTask();

  await runImport(writeDirectory('Saved', { 'chat.txt': '15/03/2024, 09:00 - Ana: Hello' }), { sources }, task);

  expect(method.mock.lastCall?.[2]).toBe(task.signal);
});
