import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeServices, type NodeServices } from '../../dev/node/create-node-services';

export interface TemporaryServices extends NodeServices {
  /** Stops Chromium and deletes the root directory. */
  dispose(): Promise<void>;
}

export function createTemporaryServices(): TemporaryServices {
  const services = createNodeServices(mkdtempSync(path.join(tmpdir(), 'chatfolio-test-')));
  return {
    ...services,
    async dispose() {
      await services.printer.close();
      rmSync(services.root.directory, { recursive: true, force: true });
    },
  };
}
