import type { CoreServices } from '../../src/services/core-services';
import { createNodeArchives } from './archives';
import { createNodeFileSystem } from './file-system';
import { nodeFontAssets } from './font-assets';
import { createNodeImageEncoder } from './image-encoder';
import { createNodePrinter, type NodePrinter } from './printer';
import { createNodeSourceReader } from './source-reader';
import { createStorageRoot, type StorageRoot } from './storage-root';

export interface NodeServices extends CoreServices {
  root: StorageRoot;
  printer: NodePrinter;
}

/** `rootDirectory` must exist. Call `printer.close()` when done. */
export function createNodeServices(rootDirectory: string): NodeServices {
  const root = createStorageRoot(rootDirectory);
  return {
    root,
    files: createNodeFileSystem(root),
    sources: createNodeSourceReader(root),
    archives: createNodeArchives(root),
    printer: createNodePrinter(root),
    images: createNodeImageEncoder(root),
    fonts: nodeFontAssets,
  };
}
