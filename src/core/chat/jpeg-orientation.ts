import { JPEG_MARKERS } from './jpeg-markers';

/** The ASCII letters "Exif". */
const EXIF_SIGNATURE = 0x45786966;
/** The marker, the segment length and "Exif\0\0". */
const EXIF_HEADER_BYTES = 10;
const TIFF_LITTLE_ENDIAN = 0x4949;
const TIFF_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;
const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

function findTiffData(jpeg: DataView): DataView | null {
  if (jpeg.getUint16(0) !== JPEG_MARKERS.startOfImage) return null;
  for (let offset = 2; jpeg.getUint16(offset) !== JPEG_MARKERS.startOfScan; offset += 2 + jpeg.getUint16(offset + 2)) {
    if (jpeg.getUint16(offset) === JPEG_MARKERS.exif && jpeg.getUint32(offset + 4) === EXIF_SIGNATURE) {
      const tiffOffset = offset + EXIF_HEADER_BYTES;
      return new DataView(jpeg.buffer, jpeg.byteOffset + tiffOffset, jpeg.byteLength - tiffOffset);
    }
  }
  return null;
}

function findOrientation(tiff: DataView): number | null {
  const isLittleEndian = tiff.getUint16(0) === TIFF_LITTLE_ENDIAN;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const offset = directoryOffset + 2 + index * TIFF_ENTRY_BYTES;
    if (tiff.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) return tiff.getUint16(offset + 8, isLittleEndian);
  }
  return null;
}

/** True when `bytes` start a JPEG whose EXIF orientation swaps its width and height. */
export function isJpegTransposed(bytes: Uint8Array): boolean {
  try {
    const tiff = findTiffData(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    const orientation = tiff && findOrientation(tiff);
    return orientation !== null && TRANSPOSING_ORIENTATIONS.includes(orientation);
  } catch {
    // An offset is outside `bytes`. Image decoders also ignore a malformed EXIF block.
    return false;
  }
}
