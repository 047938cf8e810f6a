import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { MEDIA_FILES_DIRECTORY } from '../../../dev/samples/media/create-media-content';
import { createPhoto } from '../../../dev/samples/media/photos';
import { createSticker } from '../../../dev/samples/media/stickers';
import { readMediaMetadata } from '../../../src/core/chat/media-metadata';
import type { MediaType } from '../../../src/core/chat/model';

const NO_METADATA = { durationSec: null, widthPx: null, heightPx: null, imageType: null };
const PHOTO = { subject: 'coast', light: 'day' } as const;

const readSampleFile = (name: string) => readFileSync(path.join(MEDIA_FILES_DIRECTORY, name));

function createFile(content: Uint8Array) {
  const readRange = jest.fn(async (_: string, offset: number, length: number) =>
    Uint8Array.from(content.subarray(offset, offset + length)),
  );
  return { files: { readRange }, file: { path: 'cache/media', bytes: content.length } };
}

function readContent(type: MediaType, content: Uint8Array) {
  const { files, file } = createFile(content);
  return readMediaMetadata(files, type, file);
}

/** Inserts APP2 segments of 60,000 bytes after the start-of-image marker. */
function padJpegHeader(jpeg: Buffer, segmentCount: number): Buffer {
  const segment = Buffer.alloc(60_000);
  segment.writeUInt16BE(0xffe2);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), ...Array.from({ length: segmentCount }, () => segment), jpeg.subarray(2)]);
}

describe('image dimensions', () => {
  it('reads a JPEG', async () => {
    const photo = await createPhoto(PHOTO, 1, 400);

    expect(await readContent('photo', photo)).toEqual({
      durationSec: null,
      widthPx: 400,
      heightPx: 300,
      imageType: 'jpeg',
    });
  });

  it('reads a WebP sticker', async () => {
    expect(await readContent('sticker', await createSticker(0))).toMatchObject({ widthPx: 512, heightPx: 512 });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i as sharp does', async (orientation) => {
    const photo = await sharp(await createPhoto(PHOTO, 1, 40))
      .withMetadata({ orientation })
      .toBuffer();
    const { width, height } = (await sharp(photo).metadata()).autoOrient;

    expect(await readContent('photo', photo)).toMatchObject({ widthPx: width, heightPx: height });
  });

  it('reads a big-endian EXIF block', async () => {
    const photo = await createPhoto(PHOTO, 1, 400);
    const exif = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
    const rotatedPhoto = Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)]);

    expect(await readContent('photo', rotatedPhoto)).toMatchObject({ widthPx: 300, heightPx: 400 });
  });

  it('finds the dimensions and the orientation after 300 KB of metadata', async () => {
    const photo = await createPhoto({ ...PHOTO, isPortrait: true, hasExif: true }, 1, 400);

    expect(await readContent('photo', padJpegHeader(photo, 5))).toMatchObject({ widthPx: 300, heightPx: 400 });
  });

  it('gives nulls for a JPEG that ends before its dimensions', async () => {
    const photo = await createPhoto(PHOTO, 1, 400);

    expect(await readContent('photo', photo.subarray(0, 60))).toEqual(NO_METADATA);
  });
});

describe('durations', () => {
  it.each([
    ['voice', 'voice.opus', 9.57],
    ['video', 'video.mp4', 6],
    ['gif', 'loop.mp4', 2],
  ] as const)('reads the %s file %s', async (type, name, expectedSec) => {
    expect((await readContent(type, readSampleFile(name))).durationSec).toBeCloseTo(expectedSec, 1);
  });

  it('skips the body of a large video', async () => {
    const freeBox = Buffer.alloc(20_000_000);
    freeBox.writeUInt32BE(freeBox.length);
    freeBox.write('free', 4);
    const video = readSampleFile('video.mp4');
    const fileTypeBytes = video.readUInt32BE();
    const { files, file } = createFile(
      Buffer.concat([video.subarray(0, fileTypeBytes), freeBox, video.subarray(fileTypeBytes)]),
    );

    expect((await readMediaMetadata(files, 'video', file)).durationSec).toBeCloseTo(6, 1);
    expect(files.readRange.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(500_000);
  });

  it.each([
    ['voice.opus', 30],
    ['video.mp4', 20_000],
  ])('gives nulls for %s cut after %i bytes', async (name, length) => {
    expect(await readContent('video', readSampleFile(name).subarray(0, length))).toEqual(NO_METADATA);
  });

  it.each(['voice.opus', 'video.mp4', 'loop.mp4'])('gives null or a duration for any damage to %s', async (name) => {
    const content = readSampleFile(name);
    const offsetArbitrary = fc.nat(content.length - 1);

    await fc.assert(
      fc.asyncProperty(offsetArbitrary, fc.array(offsetArbitrary), fc.boolean(), async (length, offsets, isCut) => {
        const damaged = Uint8Array.from(isCut ? content.subarray(0, length) : content);
        for (const offset of offsets) damaged[offset] = 0xff;
        const { durationSec } = await readContent('video', damaged);
        return durationSec === null || durationSec > 0;
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('readMediaMetadata', () => {
  it.each(['photo', 'voice'] as const)('gives nulls for a %s that is empty or text', async (type) => {
    expect(await readContent(type, new Uint8Array())).toEqual(NO_METADATA);
    expect(await readContent(type, readSampleFile('contact.vcf'))).toEqual(NO_METADATA);
  });

  it.each(['photo', 'voice'] as const)('gives nulls when reading a %s fails', async (type) => {
    const { files, file } = createFile(readSampleFile('voice.opus'));
    files.readRange.mockRejectedValue(new Error('ENOENT'));

    expect(await readMediaMetadata(files, type, file)).toEqual(NO_METADATA);
  });

  it('does not read a document', async () => {
    const { files, file } = createFile(readSampleFile('document.pdf'));

    expect(await readMediaMetadata(files, 'document', file)).toEqual(NO_METADATA);
    expect(files.readRange).not.toHaveBeenCalled();
  });

  it('reads a file once', async () => {
    const { files, file } = createFile(await createSticker(0));

    await Promise.all([readMediaMetadata(files, 'sticker', file), readMediaMetadata(files, 'sticker', file)]);

    expect(files.readRange).toHaveBeenCalledTimes(1);
  });
});
