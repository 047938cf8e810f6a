import { readFile } from 'node:fs/promises';

import type { FontAssets } from '../../src/services/rendering';

/** A font id is the path of a file below `@fontsource/`, such as `inter/files/inter-latin-400-normal.woff2`. */
export const nodeFontAssets: FontAssets = {
  readFontBase64: async (fontId) => readFile(require.resolve(`@fontsource/${fontId}`), 'base64'),
};
