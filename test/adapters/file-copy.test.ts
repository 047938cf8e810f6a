import { File, Paths } from 'expo-file-system';

import { copyFile } from '../../src/adapters/file-copy';
import { resolveUri } from '../../src/adapters/file-uris';
import { flushPromises } from '../support/flush-promises';
import { clearNativeFiles, legacyFileSystemMock, listNativeFiles, writeNativeFile } from '../support/native-files';

jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/native-files').legacyFileSystemMock);

const SOURCE_URI = 'content://provider/1';

let controller: AbortController;

/** Starts a copy whose native call writes `content` only when the test calls `finishNativeCopy`. */
function startSlowCopy(content: string) {
  let finishNativeCopy = () => {};
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    await new Promise<void>((resolve) => (finishNativeCopy = resolve));
    writeNativeFile(destination.uri, content);
  });
  return { copying: copyFile(SOURCE_URI, 'cache/a', controller.signal), finishNativeCopy };
}

beforeEach(() => {
  controller = new AbortController();
  jest.restoreAllMocks();
  legacyFileSystemMock.copyAsync.mockClear();
  clearNativeFiles();
});

it('copies into a new directory and keeps the original', async () => {
  writeNativeFile(SOURCE_URI, 'chat');

  await copyFile(SOURCE_URI, 'cache/imports/1/chat #1.txt', controller.signal);

  expect(await new File(resolveUri('cache/imports/1/chat #1.txt')).text()).toBe('chat');
  expect(new File(SOURCE_URI).exists).toBe(true);
  expect(legacyFileSystemMock.copyAsync).not.toHaveBeenCalled();
});

it('copies as a stream when a provider gives a descriptor without a size', async () => {
  writeNativeFile(SOURCE_URI, '');

  await copyFile(SOURCE_URI, 'cache/a', controller.signal);

  expect(legacyFileSystemMock.copyAsync).toHaveBeenCalledWith({ from: SOURCE_URI, to: resolveUri('cache/a') });
});

it('rejects when the source is missing', async () => {
  await expect(copyFile('content://provider/missing', 'cache/a', controller.signal)).rejects.toThrow('does not exist');
});

it('keeps a finished copy after a later abort', async () => {
  await copyFile(writeNativeFile(SOURCE_URI), 'cache/a', controller.signal);
  await flushPromises();

  controller.abort();
  await flushPromises();

  expect(listNativeFiles(Paths.cache)).toEqual([resolveUri('cache/a')]);
});

describe('an abort during the native copy', () => {
  it('rejects without waiting for it', async () => {
    const { copying } = startSlowCopy('chat');

    controller.abort();

    await expect(copying).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('deletes the file that it writes afterwards', async () => {
    const { copying, finishNativeCopy } = startSlowCopy('chat');
    controller.abort();
    await copying.catch(() => undefined);

    finishNativeCopy();
    await flushPromises();

    expect(listNativeFiles(Paths.cache)).toEqual([]);
  });

  it('starts no stream copy', async () => {
    const { copying, finishNativeCopy } = startSlowCopy('');
    controller.abort();
    await copying.catch(() => undefined);

    finishNativeCopy();
    await flushPromises();

    expect(legacyFileSystemMock.copyAsync).not.toHaveBeenCalled();
  });
});
