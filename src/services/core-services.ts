import type { Archives } from './archives';
import type { FileSystem } from './file-system';
import type { SourceReader } from './import-sources';
import type { FontAssets, ImageEncoder, Printer } from './rendering';

/** The services that import and export need. */
export interface CoreServices {
  files: FileSystem;
  sources: SourceReader;
  archives: Archives;
  printer: Printer;
  images: ImageEncoder;
  fonts: FontAssets;
}
