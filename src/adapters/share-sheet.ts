import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../services/system';
import { resolveUri } from './file-uris';

export const nativeShareSheet: ShareSheet = {
  shareFile: async (path, mimeType) => shareAsync(resolveUri(path), { mimeType }),
};
