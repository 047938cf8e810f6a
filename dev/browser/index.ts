import { registerApp } from '../../src/register-app';
import { createFakeAdsProvider } from '../fakes/fake-ads-provider';
import { createFakeCrashReporter } from '../fakes/fake-crash-reporter';
import { VENDOR_BEHAVIORS } from '../fakes/vendor-behavior';
import { browserAudio } from './stand-ins/audio';
import { registerBackGesture } from './stand-ins/back-gesture';
import { remoteCoreServices } from './stand-ins/core-services';
import { FrameWebView } from './stand-ins/FrameWebView';
import { browserIncomingShares, browserPicker } from './stand-ins/picker';
import {
  browserBackgroundTasks,
  browserDevice,
  browserKeyValueStore,
  browserLinks,
  browserShareSheet,
} from './stand-ins/system';

// `?vendors=available` shows the test banner. The default is a phone without a network.
const requestedBehavior = new URLSearchParams(location.search).get('vendors');
const vendorBehavior = VENDOR_BEHAVIORS.find((behavior) => behavior === requestedBehavior) ?? 'unreachable';

registerBackGesture();
registerApp({
  ...remoteCoreServices,
  keyValueStore: browserKeyValueStore,
  picker: browserPicker,
  incomingShares: browserIncomingShares,
  shareSheet: browserShareSheet,
  links: browserLinks,
  audio: browserAudio,
  backgroundTasks: browserBackgroundTasks,
  device: browserDevice,
  WebView: FrameWebView,
  ads: createFakeAdsProvider(vendorBehavior),
  crashReporter: createFakeCrashReporter(vendorBehavior),
});
