import { readFileSync } from 'node:fs';

import type { Services } from '../../src/services/services';
import { createStore, type AppThunk } from '../../src/store/create-store';
import { selectExportFiles } from '../../src/store/library-slice';
import { deleteExportFile, renameExportFile, storeExportFile } from '../../src/store/library-thunks';
import { setUpTestServices } from '../support/create-test-services';
import { launchStore } from '../support/launch-store';
import { buildExportFile, seedExportFile, writeStorageFile } from '../support/seed-library';

const getServices = setUpTestServices();

/** Runs `thunk` in a process that ends after `writeCount` writes: every later write throws and changes nothing. */
async function runUntilCrash(thunk: AppThunk<Promise<unknown>>, writeCount: number): Promise<void> {
  const { files, keyValueStore } = getServices();
  let remainingCount = writeCount;
  function limitWrites<Parameters extends unknown[], Result>(write: (...parameters: Parameters) => Result) {
    return (...parameters: Parameters) => {
      if (remainingCount-- <= 0) throw new Error('the process has ended');
      return write(...parameters);
    };
  }
  const services: Services = {
    ...getServices(),
    files: { ...files, move: limitWrites(files.move), delete: limitWrites(files.delete) },
    keyValueStore: {
      ...keyValueStore,
      setString: limitWrites(keyValueStore.setString),
      remove: limitWrites(keyValueStore.remove),
    },
  };
  await Promise.allSettled([createStore(services).dispatch(thunk)]);
}

/** Restarts the app, and returns the title and the content of each file in the Library. */
async function readLibraryAfterRestart() {
  const services = getServices();
  const exportFiles = selectExportFiles((await launchStore(services)).getState());
  const pathsOnDisk = await services.files.listFiles('documents');
  expect(pathsOnDisk).toHaveLength(exportFiles.length);
  return exportFiles.map(({ title, path }) => [title, readFileSync(services.root.resolvePath(path), 'utf8')]);
}

function writePartialFile(id: string, content = 'content') {
  const file = buildExportFile({ id, path: `cache/temporary/${id}` });
  writeStorageFile(getServices(), file.path, content);
  return file;
}

describe('a restart', () => {
  it.each([
    [0, []],
    [1, [['Lisbon trip', 'content']]],
    [2, [['Lisbon trip', 'content']]],
  ])('after %i writes of storing keeps a file that is in position', async (writeCount, expectedLibrary) => {
    await runUntilCrash(storeExportFile(writePartialFile('a')), writeCount);

    expect(await readLibraryAfterRestart()).toEqual(expectedLibrary);
  });

  it.each([
    [0, 'Lisbon trip'],
    [1, 'Claim 03 2024'],
    [2, 'Claim 03/2024'],
  ])('after %i writes of renaming keeps the file as %j', async (writeCount, expectedTitle) => {
    await runUntilCrash(renameExportFile(seedExportFile(getServices()), 'Claim 03/2024'), writeCount);

    expect(await readLibraryAfterRestart()).toEqual([[expectedTitle, 'content']]);
  });

  it.each([
    [0, [['Lisbon trip', 'content']]],
    [1, []],
    [2, []],
  ])('after %i writes of deleting leaves the file and its record, or neither', async (writeCount, expectedLibrary) => {
    await runUntilCrash(deleteExportFile(seedExportFile(getServices()).id), writeCount);

    expect(await readLibraryAfterRestart()).toEqual(expectedLibrary);
    expect(getServices().keyValueStore.getString('exportFile/file-1') !== undefined).toBe(writeCount === 0);
  });
});

describe('storeExportFile', () => {
  it('gives two exports of one chat different file names', async () => {
    const store = createStore(getServices());

    const first = await store.dispatch(storeExportFile(writePartialFile('a')));
    const second = await store.dispatch(storeExportFile(writePartialFile('b')));

    expect([first.path, second.path]).toEqual([
      'documents/exports/a/Lisbon trip.pdf',
      'documents/exports/b/Lisbon trip (2).pdf',
    ]);
  });

  it('lists the file even when its record cannot be written', async () => {
    const services = getServices();
    const store = createStore(services);
    jest.spyOn(services.keyValueStore, 'setString').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    const file = await store.dispatch(storeExportFile(writePartialFile('a')));

    expect(selectExportFiles(store.getState())).toEqual([file]);
    expect(services.crashReporter.calls).toHaveLength(1);
  });
});
