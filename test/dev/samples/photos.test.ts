import sharp from 'sharp';

import { createPhoto } from '../../../dev/samples/media/photos';
import { createSticker } from '../../../dev/samples/media/stickers';
import { PHOTO_SUBJECTS } from '../../../dev/samples/model';

/** The GPSInfo tag of the first EXIF directory, little-endian. */
const GPS_DIRECTORY_TAG = Buffer.from([0x25, 0x88]);

describe('sample images', () => {
  it.each(PHOTO_SUBJECTS)('draws a different %s photo for each seed', async (subject) => {
    const [first, second] = await Promise.all([1, 2].map((seed) => createPhoto({ subject, light: 'day' }, seed, 200)));

    expect(first).not.toEqual(second);
  });

  it('stores an EXIF photo rotated and with GPS tags', async () => {
    const photo = await createPhoto({ subject: 'coast', light: 'day', isPortrait: true, hasExif: true }, 1, 200);
    const metadata = await sharp(photo).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 200, height: 150, orientation: 6 });
    expect(metadata.exif?.includes(GPS_DIRECTORY_TAG)).toBe(true);
  });

  it('draws a sticker on a transparent background', async () => {
    const sticker = sharp(await createSticker(0));

    expect(await sticker.metadata()).toMatchObject({ format: 'webp' });
    expect(await sticker.stats()).toMatchObject({ isOpaque: false });
  });
});
