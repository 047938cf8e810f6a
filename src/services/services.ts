import type { AdsProvider } from './ads';
import type { Audio } from './audio';
import type { CoreServices } from './core-services';
import type { CrashReporter } from './crash-reporter';
import type { IncomingShares, SourcePicker } from './import-sources';
import type { KeyValueStore } from './key-value-store';
import type { BackgroundTasks, Device, LinkOpener, ShareSheet } from './system';
import type { WebViewComponent } from './web-view';

/** Everything native. An entry point builds this object and passes it to `registerApp`. */
export interface Services extends CoreServices {
  keyValueStore: KeyValueStore;
  picker: SourcePicker;
  incomingShares: IncomingShares;
  shareSheet: ShareSheet;
  links: LinkOpener;
  audio: Audio;
  backgroundTasks: BackgroundTasks;
  device: Device;
  WebView: WebViewComponent;
  /** Null while no vendor is configured. */
  ads: AdsProvider | null;
  /** Null while no vendor is configured. */
  crashReporter: CrashReporter | null;
}
