import { Paths } from 'expo-file-system';

import { resolveUri } from '../../src/adapters/file-uris';
import { nativeImageEncoder } from '../../src/adapters/image-encoder';
import { listNativeFiles, writeNativeFile } from '../support/native-files';

const mockManipulate = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** `liveObjects` holds the native objects that have not been released. */
function mockImage(originalSize: { width: number; height: number }) {
  let size = originalSize;
  const liveObjects = new Set<object>();
  const trackObject = <Members extends object>(members: Members) => {
    liveObjects.add(members);
    return { ...members, release: () => liveObjects.delete(members) };
  };
  const saveAsync = async () => ({ ...size, uri: writeNativeFile(resolveUri('cache/ImageManipulator/1'), 'abc') });
  const renderAsync = jest.fn(async () => trackObject({ ...size, saveAsync }));
  const resize = (newSize: typeof size) => {
    size = newSize;
    return { renderAsync };
  };
  mockManipulate.mockReturnValue(trackObject({ renderAsync, resize }));
  return { renderAsync, liveObjects };
}

const encodeImage = () => nativeImageEncoder.encodeImage('cache/a.jpg', { maxEdgePx: 800, format: 'jpeg', quality: 1 });

it.each([
  [{ width: 4000, height: 3000 }, [800, 600]],
  [{ width: 3000, height: 4000 }, [600, 800]],
  [{ width: 300, height: 200 }, [300, 200]],
  [{ width: 9000, height: 2 }, [800, 1]],
])('encodes %j as %j', async (size, [widthPx, heightPx]) => {
  mockImage(size);

  expect(await encodeImage()).toEqual({ base64: btoa('abc'), widthPx, heightPx });
});

it('releases every bitmap and deletes the saved file', async () => {
  const { liveObjects } = mockImage({ width: 4000, height: 3000 });

  await encodeImage();

  expect(liveObjects.size).toBe(0);
  expect(listNativeFiles(Paths.cache)).toEqual([]);
});

it('releases the context of an unreadable image', async () => {
  const { renderAsync, liveObjects } = mockImage({ width: 1, height: 1 });
  renderAsync.mockRejectedValue(new Error('not an image'));

  await expect(encodeImage()).rejects.toThrow('not an image');
  expect(liveObjects.size).toBe(0);
});
