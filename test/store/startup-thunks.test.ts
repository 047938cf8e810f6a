import { utimesSync } from 'node:fs';

import { selectChatImports } from '../../src/store/imports-slice';
import { selectExportFiles } from '../../src/store/library-slice';
import { setUpTestServices } from '../support/create-test-services';
import { launchStore } from '../support/launch-store';
import { getInstantDaysAgo, seedChatImport, seedExportFile, writeStorageFile } from '../support/seed-library';

const getServices = setUpTestServices();

const launchApp = async () => (await launchStore(getServices())).getState();

describe('cleanUpStorage', () => {
  it('purges an import after 7 days and keeps its exports', async () => {
    const services = getServices();
    const recentImport = seedChatImport(services, { id: 'recent', importedAt: getInstantDaysAgo(6.99) });
    seedChatImport(services, { id: 'expired', importedAt: getInstantDaysAgo(7.01) });
    const file = seedExportFile(services, { importId: 'expired', createdAt: getInstantDaysAgo(900) });

    const state = await launchApp();

    expect(selectChatImports(state)).toEqual([recentImport]);
    expect(await services.files.listNames('cache/imports')).toEqual(['recent']);
    expect(selectExportFiles(state)).toEqual([file]);
  });

  it('deletes partial exports and the directory of an interrupted import', async () => {
    const services = getServices();
    writeStorageFile(services, 'cache/temporary/partial', 'half');
    writeStorageFile(services, 'cache/imports/interrupted/chat.txt', 'half');

    await launchApp();

    expect(await services.files.listFiles('cache')).toEqual([]);
  });

  it('drops the record of a missing file', async () => {
    const services = getServices();
    await services.files.delete(seedExportFile(services).path);

    expect(selectExportFiles(await launchApp())).toEqual([]);
    expect(services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('rebuilds an unreadable record from its file, once', async () => {
    const services = getServices();
    const { path } = seedExportFile(services, { id: 'damaged', title: 'Grandma 💛', format: 'web' });
    const otherFile = seedExportFile(services);
    services.keyValueStore.setString('exportFile/damaged', '{"formatVersion":1,"rec');

    const exportFiles = selectExportFiles(await launchApp());
    const setString = jest.spyOn(services.keyValueStore, 'setString');

    expect(exportFiles).toEqual([
      expect.objectContaining({ title: 'Grandma 💛', format: 'web', path, bytes: 7 }),
      otherFile,
    ]);
    expect(selectExportFiles(await launchApp())).toEqual(exportFiles);
    expect(setString).not.toHaveBeenCalled();
  });

  it('keeps the files of an unreadable import record until they expire', async () => {
    const services = getServices();
    const { workDir } = seedChatImport(services);
    services.keyValueStore.setString('chatImport/import-1', 'not JSON');

    await launchApp();
    expect(await services.files.listFiles(workDir)).toHaveLength(1);

    const expiredDate = new Date(getInstantDaysAgo(8));
    utimesSync(services.root.resolvePath(workDir), expiredDate, expiredDate);
    await launchApp();
    expect(await services.files.getInfo(workDir)).toBeNull();
    expect(services.keyValueStore.getAllKeys()).toEqual([]);
  });

  it('leaves an unknown file in the exports directory alone', async () => {
    const services = getServices();
    writeStorageFile(services, 'documents/exports/a/notes.txt', 'content');

    expect(selectExportFiles(await launchApp())).toEqual([]);
    expect(await services.files.listFiles('documents')).toHaveLength(1);
  });

  it('keeps every record when the exports cannot be listed', async () => {
    const services = getServices();
    const file = seedExportFile(services);
    jest.spyOn(services.files, 'listFiles').mockRejectedValue(new Error('EIO'));

    expect(selectExportFiles(await launchApp())).toEqual([file]);
    expect(services.crashReporter.calls).toMatchObject([{ context: { operation: 'startup' } }]);
  });

  it('runs the later steps after one has failed', async () => {
    const services = getServices();
    seedChatImport(services, { importedAt: getInstantDaysAgo(8) });
    jest.spyOn(services.sources, 'deleteStaleCopies').mockRejectedValue(new Error('EIO'));

    expect(selectChatImports(await launchApp())).toEqual([]);
  });
});
