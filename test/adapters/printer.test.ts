import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { resolveUri } from '../../src/adapters/file-uris';
import { nativePrinter } from '../../src/adapters/printer';
import { listNativeFiles, writeNativeFile } from '../support/native-files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(async () => {
  const uri = writeNativeFile(resolveUri('cache/Print/1.pdf'));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await nativePrinter.printToFile({ html: '<p>', widthPt: 250, heightPt: 760 }, 'cache/temporary/chunk.pdf');
});

it('prints at the requested size, whatever the system font scale', () => {
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 250, height: 760, textZoom: 100 });
});

it('leaves only the output file', () => {
  expect(listNativeFiles(Paths.cache)).toEqual([resolveUri('cache/temporary/chunk.pdf')]);
});
