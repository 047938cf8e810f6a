import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FontAssets } from '../../src/services/rendering';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** A font id is a path in the project's `assets/`, or below `@fontsource/`. */
function resolveFontPath(fontId: string): string {
  return path.join(PROJECT_DIRECTORY, fontId.startsWith('assets/') ? '' : 'node_modules/@fontsource', fontId);
}

export const nodeFontAssets: FontAssets = {
  readFontBase64: async (fontId) => readFileSync(resolveFontPath(fontId), 'base64'),
};
