import { File } from 'expo-file-system';

import type { FontAssets } from '../services/rendering';
import { loadAssetUri } from './bundled-assets';
import { FONT_MODULES } from './font-modules.generated';

export const nativeFontAssets: FontAssets = {
  async readFontBase64(fontId) {
    const moduleId = FONT_MODULES[fontId];
    if (moduleId === undefined) throw new Error(`fontId "${fontId}" is not bundled`);
    return new File(await loadAssetUri(moduleId)).base64();
  },
};
