import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { resolveUri } from '../../src/adapters/file-uris';
import { nativeSourceReader as sources } from '../../src/adapters/source-reader';
import { stageSystemCopy } from '../../src/adapters/staging';
import { clearNativeFiles, legacyFileSystemMock, listNativeFiles, writeNativeFile } from '../support/native-files';

jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/native-files').legacyFileSystemMock);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-launch' }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const buildSourceFile = (uri: string) => ({ uri, name: 'chat.txt', bytes: null });

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getSharedPayloads).mockReturnValue([]);
  clearNativeFiles();
});

describe('listDirectory', () => {
  it('stops after maxFileCount files', async () => {
    for (const name of ['a', 'b', 'c']) writeNativeFile(`file:///picked/${name}`);

    expect((await sources.listDirectory('file:///picked/', 2)).map(({ name }) => name)).toEqual(['a', 'b']);
  });

  it('rejects after an abort', async () => {
    writeNativeFile('file:///picked/a');
    const controller = new AbortController();

    const listing = sources.listDirectory('file:///picked/', 10, controller.signal);
    controller.abort();

    await expect(listing).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('lists a directory of Android external storage without copying it', async () => {
    const treeUri = 'content://com.android.externalstorage.documents/tree/primary%3AChat';
    const uri = writeNativeFile(`${treeUri}/document/primary%3AChat%2FIMG%201.jpg`, 'abc');
    legacyFileSystemMock.StorageAccessFramework.readDirectoryAsync.mockResolvedValue([uri]);

    expect(await sources.listDirectory(treeUri, 10)).toEqual([{ uri, name: 'IMG 1.jpg', bytes: 3 }]);
    expect(listNativeFiles(Paths.cache)).toEqual([]);
  });

  it('copies the directory of another Android provider until it is released', async () => {
    const uri = 'content://downloads/tree/msd%3A12';
    writeNativeFile(`${uri}/chat.txt`);

    const listedFiles = await sources.listDirectory(uri, 10);
    expect(listedFiles.map((file) => file.uri)).toEqual(listNativeFiles(Paths.cache));
    await sources.releaseSource({ kind: 'directory', uri, name: '' });

    expect(listedFiles).toMatchObject([{ name: 'chat.txt' }]);
    expect(listNativeFiles(Paths.cache)).toEqual([]);
    expect(listNativeFiles(new Directory(uri))).toHaveLength(1);
  });
});

describe('releaseSource', () => {
  it('deletes the copies of that source only', async () => {
    const releasedFile = await stageSystemCopy(writeNativeFile('file:///group/1/chat.zip'));
    const waitingFile = await stageSystemCopy(writeNativeFile('file:///group/2/chat.zip'));

    await sources.releaseSource({ kind: 'files', files: [releasedFile] });

    expect(listNativeFiles(Paths.cache)).toEqual([waitingFile.uri]);
  });

  it('never deletes an original', async () => {
    const uri = writeNativeFile('file:///originals/chat.txt');

    await sources.releaseSource({ kind: 'files', files: [buildSourceFile(uri)] });
    await sources.releaseSource({ kind: 'directory', uri: 'file:///originals/', name: 'originals' });

    expect(new File(uri).exists).toBe(true);
  });
});

describe('deleteStaleCopies', () => {
  it.each(['cache/staging/earlier-launch/1', 'documents/Inbox/old.zip', 'cache/Print/1.pdf'])(
    'deletes %s',
    async (path) => {
      const uri = writeNativeFile(resolveUri(path));

      await sources.deleteStaleCopies();

      expect(new File(uri).exists).toBe(false);
    },
  );

  it('keeps a share of this launch', async () => {
    const { uri } = await stageSystemCopy(writeNativeFile('file:///group/1/chat.zip'));

    await sources.deleteStaleCopies();

    expect(new File(uri).exists).toBe(true);
  });

  it('keeps the Inbox file that launched the app', async () => {
    const uri = writeNativeFile(resolveUri('documents/Inbox/Chat - Ana.zip'));
    jest.mocked(getLinkingURL).mockReturnValue(uri.replace('file://', 'file:///private'));

    await sources.deleteStaleCopies();

    expect(new File(uri).exists).toBe(true);
  });

  it('clears the share container only while no share is pending', async () => {
    jest.mocked(getSharedPayloads).mockReturnValueOnce([{ shareType: 'file', value: 'file:///group/1/chat.zip' }]);

    await sources.deleteStaleCopies();
    expect(clearSharedPayloads).not.toHaveBeenCalled();
    await sources.deleteStaleCopies();
    expect(clearSharedPayloads).toHaveBeenCalled();
  });
});
