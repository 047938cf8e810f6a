import { cancel, listContents, subscribe, unzip } from 'react-native-zip-archive';

import { nativeArchives as archives } from '../../src/adapters/archives';
import { flushPromises } from '../support/flush-promises';

jest.mock('react-native-zip-archive', () => ({
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
}));

const removeSubscription = jest.fn();
const onProgress = jest.fn();

const extractArchive = (signal = new AbortController().signal) =>
  archives.extract('cache/a.zip', 'cache/output', { signal, onProgress });

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('lists entries with their uncompressed size', async () => {
  const flags = { isDirectory: false, isEncrypted: true };
  jest.mocked(listContents).mockResolvedValue([{ path: 'a.txt', size: 9, compressedSize: 4, ...flags }]);

  expect(await archives.listEntries('cache/a.zip')).toEqual([{ path: 'a.txt', bytes: 9, ...flags }]);
});

it('passes paths, not URIs', async () => {
  await extractArchive();

  expect(unzip).toHaveBeenCalledWith('/mock/cache/a.zip', '/mock/cache/output');
});

it('reports progress without the reset that precedes a failure', async () => {
  jest.mocked(unzip).mockImplementation(async () => {
    for (const progress of [0.5, 0]) jest.mocked(subscribe).mock.calls[0][0]({ progress, filePath: '' });
    throw new Error('damaged entry');
  });

  await expect(extractArchive()).rejects.toThrow('damaged entry');

  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(removeSubscription).toHaveBeenCalled();
});

it('rejects a cancelled extraction only after the native thread has stopped', async () => {
  let stopNativeThread = () => {};
  jest.mocked(unzip).mockReturnValue(new Promise((_, reject) => (stopNativeThread = () => reject(new Error()))));
  const controller = new AbortController();
  const onRejected = jest.fn();
  const extraction = extractArchive(controller.signal).catch(onRejected);

  controller.abort();
  await flushPromises();
  expect(cancel).toHaveBeenCalled();
  expect(onRejected).not.toHaveBeenCalled();
  stopNativeThread();
  await extraction;

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'cancelled' }));
});

it('does not start when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(extractArchive(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
  expect(unzip).not.toHaveBeenCalled();
});
