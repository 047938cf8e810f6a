import { readFileSync } from 'node:fs';

import type { FontAssets } from '../../src/services/rendering';

/** A font id is a path in the project's `assets/`, or below `@fontsource/`. */
function resolveFontPath(fontId: string): string {
  return require.resolve(fontId.startsWith('assets/') ? `../../${fontId}` : `@fontsource/${fontId}`);
}

export const nodeFontAssets: FontAssets = {
  readFontBase64: async (fontId) => readFileSync(resolveFontPath(fontId), 'base64'),
};
