import fc from 'fast-check';
import sharp from 'sharp';

import { isPlainJpeg } from '../../../../src/core/exporter/html/plain-jpeg';

const COMMENT_SEGMENT = Buffer.from([0xff, 0xfe, 0x00, 0x05, ...Buffer.from('Ana')]);

function createImage() {
  const pixels = Uint8Array.from({ length: 64 * 64 * 3 }, (_, index) => (index * index) % 251);
  return sharp(pixels, { raw: { width: 64, height: 64, channels: 3 } });
}

it.each([false, true])('accepts a JPEG without metadata, with progressive %s', async (progressive) => {
  expect(isPlainJpeg(await createImage().jpeg({ progressive }).toBuffer())).toBe(true);
});

it('refuses a JPEG with EXIF data', async () => {
  const jpeg = await createImage()
    .withExif({ IFD0: { Artist: 'Ana' } })
    .jpeg()
    .toBuffer();

  expect(isPlainJpeg(jpeg)).toBe(false);
});

it('refuses a comment after the last scan', async () => {
  const jpeg = await createImage().jpeg().toBuffer();

  expect(isPlainJpeg(Buffer.concat([jpeg.subarray(0, -2), COMMENT_SEGMENT, jpeg.subarray(-2)]))).toBe(false);
});

it('refuses a second image after the first', async () => {
  const jpeg = await createImage().jpeg().toBuffer();

  expect(isPlainJpeg(Buffer.concat([jpeg, jpeg]))).toBe(false);
});

it('refuses a PNG', async () => {
  expect(isPlainJpeg(await createImage().png().toBuffer())).toBe(false);
});

it('refuses a JPEG that is cut off anywhere', async () => {
  const jpeg = await createImage().jpeg({ progressive: true }).toBuffer();

  fc.assert(
    fc.property(fc.nat(jpeg.length - 1), (length) => !isPlainJpeg(jpeg.subarray(0, length))),
    { seed: 1 },
  );
});
