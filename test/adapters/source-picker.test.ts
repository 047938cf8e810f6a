import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeSourcePicker as picker } from '../../src/adapters/source-picker';
import { writeNativeFile } from '../support/native-files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-launch' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');
const isIos = Platform.OS === 'ios';

it('moves the copy that iOS makes, and leaves the original on Android', async () => {
  const uri = writeNativeFile(isIos ? 'file:///tmp/app-Inbox/Chat%20%231.zip' : 'content://provider/1', 'abc');
  const assets = [{ uri, name: 'Chat #1.zip', size: 3, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickFiles()).toEqual({
    kind: 'files',
    files: [{ uri: isIos ? expect.stringContaining('/cache/staging/') : uri, name: 'Chat #1.zip', bytes: 3 }],
  });
  expect(new File(uri).exists).toBe(!isIos);
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
});

it('returns null when the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFiles()).toBeNull();
});

it.each([
  ['file:///Documents/Chat%20-%20Ana/', 'Chat - Ana'],
  ['content://com.android.externalstorage.documents/tree/primary%3ADownload%2FAna/', 'Ana'],
  ['content://com.android.providers.downloads.documents/tree/msd%3A12/', ''],
])('names the directory %s "%s"', async (uri, name) => {
  pickDirectoryAsync.mockResolvedValue(new Directory(uri));

  expect(await picker.pickDirectory()).toEqual({ kind: 'directory', uri, name });
});

it('returns null when the directory picker is cancelled', async () => {
  const code = isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

  expect(await picker.pickDirectory()).toBeNull();
});

it('rejects when the directory picker fails', async () => {
  pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

  await expect(picker.pickDirectory()).rejects.toThrow('no activity');
});
