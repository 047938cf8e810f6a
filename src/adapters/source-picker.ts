import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SourceFile, SourcePicker } from '../services/import-sources';
import { isExternalStorageUri } from './directory-listing';
import { getUriName } from './file-uris';
import { stageSystemCopy } from './staging';

/** The codes with which Android and iOS reject a cancelled directory picker. */
const CANCELLED_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLED_CODES.includes(error.code);
}

/** iOS always hands out a copy, Android the original. */
async function toSourceFile({ uri, name, size }: DocumentPickerAsset): Promise<SourceFile> {
  return Platform.OS === 'ios' ? stageSystemCopy(uri) : { uri, name, bytes: size ?? null };
}

export const nativeSourcePicker: SourcePicker = {
  async pickFiles() {
    // Providers disagree on a zip's MIME type, so every type is offered. The library's copy runs on the UI thread.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return assets && { kind: 'files', files: await Promise.all(assets.map(toSourceFile)) };
  },
  async pickDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      const isNameInUri = uri.startsWith('file:') || isExternalStorageUri(uri);
      return { kind: 'directory', uri, name: isNameInUri ? getUriName(uri) : '' };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
