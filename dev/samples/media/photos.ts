import sharp from 'sharp';

import type { PhotoDescription } from '../model';
import { createRandom } from '../random';
import { drawCity } from './draw-city';
import { drawCoast, drawMountains, drawSky } from './draw-nature';
import { PALETTES, type Canvas } from './canvas';

const SUBJECT_RENDERERS = { city: drawCity, mountains: drawMountains, coast: drawCoast };
const [LONG_EDGE, SHORT_EDGE] = [1200, 900];

const EXIF_ROTATE_90_CLOCKWISE = 6;
const EXIF_TAGS = {
  IFD0: { Make: 'Chatfolio', Model: 'Sample camera' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '38/1 46/1 51/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '9/1 30/1 2/1',
  },
};

function drawPhoto({ subject, light, isPortrait }: PhotoDescription, seed: number, edgePx: number): string {
  const [width, height] = isPortrait ? [SHORT_EDGE, LONG_EDGE] : [LONG_EDGE, SHORT_EDGE];
  const random = createRandom(seed);
  const sunX = width * random.getNumber(0.55, 0.8);
  const canvas: Canvas = { width, height, sunX, random, palette: PALETTES[light] };
  const scale = edgePx / LONG_EDGE;
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  const content = drawSky(canvas) + SUBJECT_RENDERERS[subject](canvas);
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** Returns a 4:3 JPEG whose longer edge is `edgePx`. Each `seed` gives a different picture. */
export function createPhoto(description: PhotoDescription, seed: number, edgePx: number): Promise<Buffer> {
  const image = sharp(Buffer.from(drawPhoto(description, seed, edgePx))).jpeg({ quality: 85 });
  if (!description.hasExif) return image.toBuffer();
  return image.rotate(-90).withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE }).withExif(EXIF_TAGS).toBuffer();
}
