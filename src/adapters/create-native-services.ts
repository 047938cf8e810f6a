import type { Services } from '../services/services';
import { nativeArchives } from './archives';
import { nativeAudio } from './audio';
import { nativeBackgroundTasks } from './background-tasks';
import { readDevice } from './device';
import { nativeFileSystem } from './file-system';
import { nativeFontAssets } from './font-assets';
import { nativeImageEncoder } from './image-encoder';
import { createIncomingShares } from './incoming-shares';
import { createKeyValueStore } from './key-value-store';
import { nativeLinkOpener } from './link-opener';
import { nativePrinter } from './printer';
import { nativeShareSheet } from './share-sheet';
import { nativeSourcePicker } from './source-picker';
import { nativeSourceReader } from './source-reader';
import { NativeWebView } from './web-view';

export function createNativeServices(): Services {
  return {
    files: nativeFileSystem,
    sources: nativeSourceReader,
    archives: nativeArchives,
    printer: nativePrinter,
    images: nativeImageEncoder,
    fonts: nativeFontAssets,
    keyValueStore: createKeyValueStore(),
    picker: nativeSourcePicker,
    incomingShares: createIncomingShares(),
    shareSheet: nativeShareSheet,
    links: nativeLinkOpener,
    audio: nativeAudio,
    backgroundTasks: nativeBackgroundTasks,
    device: readDevice(),
    WebView: NativeWebView,
    ads: null,
    crashReporter: null,
  };
}
