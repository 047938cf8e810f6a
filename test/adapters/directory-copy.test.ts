import { Directory, File, Paths } from 'expo-file-system';

import { stageDirectory } from '../../src/adapters/directory-copy';
import * as directoryListing from '../../src/adapters/directory-listing';
import { deleteStagedCopy } from '../../src/adapters/staging';
import { MAX_FILE_COUNT, MAX_TRANSCRIPT_BYTES } from '../../src/core/importer/limits';
import { clearNativeFiles, legacyFileSystemMock, listNativeFiles, writeNativeFile } from '../support/native-files';

jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/native-files').legacyFileSystemMock);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-launch' }));

const SOURCE_URI = 'content://downloads/tree/msd%3A12';
const SLOW_COPY_MS = 60_000;

let controller: AbortController;

/** Starts a native copy that writes `fileName` at once and ends after `SLOW_COPY_MS`. */
function startSlowCopy(fileName: string) {
  let outputUri = '';
  jest.spyOn(Directory.prototype, 'copy').mockImplementation((destination) => {
    outputUri = destination.uri;
    writeNativeFile(new File(outputUri, 'Chat', fileName).uri);
    return new Promise((resolve) => setTimeout(resolve, SLOW_COPY_MS));
  });
  const onSettled = jest.fn();
  stageDirectory(SOURCE_URI, controller.signal).then(onSettled, onSettled);
  return { outputUri, getOutcome: () => onSettled.mock.lastCall?.[0] };
}

function mockListedFiles(fileCount: number, relativePath: string, bytes: number): void {
  const files = Array(fileCount).fill({ uri: '', relativePath, bytes });
  jest.spyOn(directoryListing, 'listFilesRecursively').mockResolvedValue(files);
}

beforeEach(() => {
  controller = new AbortController();
  clearNativeFiles();
  jest.useFakeTimers();
  legacyFileSystemMock.getFreeDiskStorageAsync.mockResolvedValue(Number.MAX_SAFE_INTEGER);
  // Unlike the phones, the library's mock cannot move a directory to a new name.
  jest.spyOn(Directory.prototype, 'move').mockImplementation(async function (this: Directory, destination) {
    this.rename(destination.name);
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('returns the copied directory after a slow copy within the limits', async () => {
  const { getOutcome } = startSlowCopy('chat.txt');

  await jest.advanceTimersByTimeAsync(SLOW_COPY_MS + 1000);

  expect(new Directory(getOutcome()).list()).toMatchObject([{ name: 'chat.txt' }]);
});

it('accepts a large text attachment', async () => {
  mockListedFiles(1, 'Chat/server log.txt', MAX_TRANSCRIPT_BYTES + 1);
  const { getOutcome } = startSlowCopy('chat.txt');

  await jest.advanceTimersByTimeAsync(SLOW_COPY_MS + 1000);

  expect(getOutcome()).toMatch(/\/Chat\/?$/);
});

it('rejects when the native copy fails', async () => {
  jest.spyOn(Directory.prototype, 'copy').mockRejectedValue(new Error('provider is offline'));

  await expect(stageDirectory(SOURCE_URI, controller.signal)).rejects.toThrow('provider is offline');
});

describe.each([
  ['cancelled', () => controller.abort()],
  ['storageFull', () => legacyFileSystemMock.getFreeDiskStorageAsync.mockResolvedValue(1)],
  ['tooManyFiles', () => mockListedFiles(MAX_FILE_COUNT + 1, 'Chat/a.jpg', 1)],
  ['transcriptTooLarge', () => mockListedFiles(1, 'Chat/_chat.txt', MAX_TRANSCRIPT_BYTES + 1)],
])('%s', (code, injectCause) => {
  let slowCopy: ReturnType<typeof startSlowCopy>;

  beforeEach(async () => {
    slowCopy = startSlowCopy('a.jpg');
    injectCause();
    await jest.advanceTimersByTimeAsync(1000);
  });

  it('rejects while the native copy is running', () => {
    expect(slowCopy.getOutcome()).toMatchObject({ code });
  });

  it('removes the destination, so that the native copy fails at its next file', () => {
    expect(new Directory(slowCopy.outputUri).exists).toBe(false);
  });

  it('leaves nothing behind once the source is released', async () => {
    await deleteStagedCopy(SOURCE_URI);

    expect(listNativeFiles(Paths.cache)).toEqual([]);
  });
});
