import { readFileSync } from 'node:fs';

import { createSilentTask } from '../../src/core/tasks/task';
import type { FileSystem } from '../../src/services/file-system';
import type { AppStore } from '../../src/store/create-store';
import { exportOptionsChanged } from '../../src/store/export-options-slice';
import { runExport } from '../../src/store/export-thunks';
import { loadChat, runImport } from '../../src/store/import-thunks';
import { selectChatImports } from '../../src/store/imports-slice';
import { selectExportFiles } from '../../src/store/library-slice';
import { setUpTestServices } from '../support/create-test-services';
import { launchStore } from '../support/launch-store';
import { seedExportFile } from '../support/seed-library';
import { writeTranscriptSource } from '../support/transcript-source';

const getServices = setUpTestServices();

async function importAndExport({ dispatch }: AppStore): Promise<void> {
  const source = writeTranscriptSource(getServices(), 'Ana.txt', ['15/03/2024, 14:05 - Ana: Hello']);
  const chatImport = await dispatch(runImport(source, createSilentTask()));
  const chat = await dispatch(loadChat(chatImport.id, createSilentTask()));
  dispatch(exportOptionsChanged({ importId: chatImport.id, changes: { format: 'web' } }));
  await dispatch(runExport(chat, chatImport, createSilentTask()));
}

/** Ends the app after its `lastCallNumber`th file system call. Returns false when the export finishes before that. */
async function terminateAfterCall(lastCallNumber: number): Promise<boolean> {
  const files: FileSystem = { ...getServices().files };
  const store = await launchStore({ ...getServices(), files });

  return new Promise((resolve, reject) => {
    let callCount = 0;
    for (const [name, method] of Object.entries(files)) {
      async function callAndCount(...parameters: unknown[]) {
        const result = await method(...parameters);
        callCount += 1;
        if (callCount < lastCallNumber) return result;
        if (name === 'openWriter') await result.close();
        return new Promise(() => resolve(true));
      }
      Object.assign(files, { [name]: callAndCount });
    }
    importAndExport(store).then(() => resolve(false), reject);
  });
}

async function expectConsistentStorage({ dispatch, getState }: AppStore): Promise<void> {
  const { files, root } = getServices();
  const chatImports = selectChatImports(getState());
  const exportFiles = selectExportFiles(getState());

  expect(await files.listFiles('cache/temporary')).toEqual([]);
  expect(await files.listNames('cache/imports')).toHaveLength(chatImports.length);
  expect(await files.listFiles('documents')).toHaveLength(exportFiles.length);
  for (const { id } of chatImports) expect((await dispatch(loadChat(id, createSilentTask()))).messages).toHaveLength(1);
  for (const { path } of exportFiles) expect(readFileSync(root.resolvePath(path), 'utf8')).toMatch(/<\/html>\s*$/);
}

it('holds only whole chats and files after a restart at any step of an import and an export', async () => {
  const earlierFile = seedExportFile(getServices(), { format: 'web' }, '<html></html>');

  let lastCallNumber = 1;
  for (; await terminateAfterCall(lastCallNumber); lastCallNumber += 1) {
    const store = await launchStore(getServices());

    await expectConsistentStorage(store);
    expect(selectExportFiles(store.getState())).toContainEqual(earlierFile);
  }

  expect(lastCallNumber).toBeGreaterThan(10);
});
