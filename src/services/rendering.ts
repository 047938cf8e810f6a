import type { StoragePath } from './file-system';

export interface PrintRequest {
  /** A static document: scripts do not run, and every resource is a `data:` URI. */
  html: string;
  widthPt: number;
  heightPt: number;
}

export interface Printer {
  /** Prints with zero margins. A call cannot be cancelled and must not overlap another. */
  printToFile(request: PrintRequest, outputPath: StoragePath): Promise<void>;
}

export interface ImageEncodingOptions {
  /** The limit of the longer edge. A smaller image keeps its size. */
  maxEdgePx: number;
  /** `png` keeps transparency. */
  format: 'jpeg' | 'png';
  /** From 0 to 1; `png` ignores it. */
  quality: number;
}

export interface EncodedImage {
  base64: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageEncoder {
  /** Applies the EXIF orientation and drops all metadata. Rejects when the file is not a readable image. */
  encodeImage(path: StoragePath, options: ImageEncodingOptions): Promise<EncodedImage>;
}

export interface FontAssets {
  /** `fontId` is a key of the font manifest in `core/exporter/fonts`. */
  readFontBase64(fontId: string): Promise<string>;
}
