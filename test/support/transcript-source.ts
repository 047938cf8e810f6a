import { writeFileSync } from 'node:fs';

import type { NodeServices } from '../../dev/node/create-node-services';
import { createImportSource } from '../../dev/node/source-reader';
import type { ImportSource } from '../../src/services/import-sources';

/** Writes a text file outside the app's `cache` and `documents`, and describes it as the picker would. */
export function writeTranscriptSource(services: NodeServices, fileName: string, lines: string[]): ImportSource {
  const filePath = services.root.resolvePath(fileName);
  writeFileSync(filePath, lines.join('\n'));
  return createImportSource(filePath);
}
