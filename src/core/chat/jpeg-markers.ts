export const JPEG_MARKERS = {
  startOfImage: 0xffd8,
  endOfImage: 0xffd9,
  startOfScan: 0xffda,
  /** APP0 */
  jfif: 0xffe0,
  /** APP1, which also holds XMP. */
  exif: 0xffe1,
};
