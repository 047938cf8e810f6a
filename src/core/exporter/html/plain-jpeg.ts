import { JPEG_MARKERS } from '../../chat/jpeg-markers';

const MARKER_PREFIX = 0xff;

/** A longer JFIF header holds a thumbnail, which can show what was cropped from the photo. */
const JFIF_HEADER_LENGTH = 16;

/** Baseline, extended and progressive frames; Huffman and quantisation tables; the restart interval; a scan. */
const IMAGE_DATA_MARKERS = [0xffc0, 0xffc1, 0xffc2, 0xffc4, 0xffdb, 0xffdd, JPEG_MARKERS.startOfScan];

/** Inside a scan, `FF 00` is a data byte and `FF D0` to `FF D7` are restart markers. */
function isScanData(byteAfterPrefix: number | undefined): boolean {
  return (
    byteAfterPrefix !== undefined && (byteAfterPrefix === 0 || (byteAfterPrefix >= 0xd0 && byteAfterPrefix <= 0xd7))
  );
}

function findScanEnd(bytes: Uint8Array, scanOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, scanOffset);
  while (offset !== -1 && isScanData(bytes[offset + 1])) offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  return offset === -1 ? bytes.length : offset;
}

/** True for a complete JPEG that holds nothing but its pixels: no EXIF, comment, thumbnail or trailing data. */
export function isPlainJpeg(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < 2 || view.getUint16(0) !== JPEG_MARKERS.startOfImage) return false;

  let offset = 2;
  let hasScan = false;
  while (offset + 4 <= bytes.length) {
    const marker = view.getUint16(offset);
    const length = view.getUint16(offset + 2);
    const isJfifHeader = marker === JPEG_MARKERS.jfif && length === JFIF_HEADER_LENGTH;
    if (!isJfifHeader && !IMAGE_DATA_MARKERS.includes(marker)) return false;
    offset += 2 + length;
    if (marker === JPEG_MARKERS.startOfScan) {
      hasScan = true;
      offset = findScanEnd(bytes, offset);
    }
  }
  return hasScan && offset + 2 === bytes.length && view.getUint16(offset) === JPEG_MARKERS.endOfImage;
}
