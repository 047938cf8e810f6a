import { Directory } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

import { nativeFileSystem as files } from '../../src/adapters/file-system';
import { clearNativeFiles, writeNativeFile } from '../support/native-files';

jest.mock('expo-file-system/legacy', () => jest.requireActual('../support/native-files').legacyFileSystemMock);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.requireActual('node:crypto').subtle.digest.bind(jest.requireActual('node:crypto').subtle),
}));

const writeFile = (path: string, content?: string | Uint8Array) => writeNativeFile(files.getUri(path), content);
const readText = async (path: string) => Buffer.from(await files.readBase64(path), 'base64').toString();

beforeEach(clearNativeFiles);

it('writes text and bytes into a directory that does not exist yet', async () => {
  const writer = await files.openWriter('cache/new/50% #1.html');
  await writer.write('é');
  await writer.write(Uint8Array.of(33));
  await writer.close();

  expect(await readText('cache/new/50% #1.html')).toBe('é!');
});

it('truncates an existing file when it opens a writer', async () => {
  writeFile('cache/a', 'earlier content');

  await (await files.openWriter('cache/a')).close();

  expect(await readText('cache/a')).toBe('');
});

it('reads a range up to the end of the file', async () => {
  writeFile('cache/a', Uint8Array.of(1, 2, 3, 4));

  expect([...(await files.readRange('cache/a', 2, 10))]).toEqual([3, 4]);
});

it('hashes a file that is larger than one read', async () => {
  const content = Buffer.alloc(5 * 1024 * 1024, 'abc');
  writeFile('cache/a', content);

  expect(await files.computeSha256('cache/a')).toBe(createHash('sha256').update(content).digest('hex'));
});

it('refuses to hash a missing file', async () => {
  await expect(files.computeSha256('cache/missing')).rejects.toThrow('not a file');
});

it.each([
  ['cache/directory/a', { isDirectory: false, bytes: 3, modifiedAtMs: expect.any(Number) }],
  ['cache/directory', { isDirectory: true, bytes: 0, modifiedAtMs: 1700000000500 }],
  ['cache/missing', null],
])('describes %s', async (path, expectedInfo) => {
  writeFile('cache/directory/a', 'abc');

  expect(await files.getInfo(path)).toEqual(expectedInfo);
});

it('lists files at any depth with unescaped paths', async () => {
  writeFile('cache/chat/a [1].txt', 'a');
  writeFile('cache/chat/100% media/b?.jpg', 'bb');

  expect(await files.listFiles('cache/chat')).toEqual([
    { relativePath: 'a [1].txt', bytes: 1 },
    { relativePath: '100% media/b?.jpg', bytes: 2 },
  ]);
});

it('composes decomposed names on iOS only', async () => {
  writeFile('cache/chat/Jose\u0301');

  expect(await files.listNames('cache/chat')).toEqual([Platform.OS === 'ios' ? 'Jos\u00e9' : 'Jose\u0301']);
});

it('lists nothing in a missing directory', async () => {
  expect(await files.listNames('cache/missing')).toEqual([]);
  expect(await files.listFiles('cache/missing')).toEqual([]);
});

it('moves a file into a directory that does not exist yet', async () => {
  writeFile('cache/a', 'file');

  await files.move('cache/a', 'documents/new/b');

  expect(await readText('documents/new/b')).toBe('file');
  expect(await files.listNames('cache')).toEqual([]);
});

it('moves a directory as a directory', async () => {
  // Unlike the phones, the library's mock cannot move a directory to a new name.
  const moveDirectory = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();
  writeFile('cache/source/a');

  await files.move('cache/source', 'documents/new/destination');

  expect(moveDirectory).toHaveBeenCalledWith(new Directory(files.getUri('documents/new/destination')));
  expect(await files.listNames('documents')).toEqual(['new']);
});

it('refuses to move a directory onto an existing one', async () => {
  writeFile('cache/source/a');
  writeFile('cache/destination/b');

  await expect(files.move('cache/source', 'cache/destination')).rejects.toThrow('already exists');
});

it.each([
  ['cache/a', ['directory']],
  ['cache/directory', ['a']],
  ['cache/missing', ['a', 'directory']],
])('deletes %s and nothing else', async (path, expectedNames) => {
  writeFile('cache/a');
  writeFile('cache/directory/nested/b');

  await files.delete(path);

  expect(await files.listNames('cache')).toEqual(expectedNames);
});
