import type { ComponentType, Ref } from 'react';

import type { StoragePath } from './file-system';

export type WebViewSource = { kind: 'file'; path: StoragePath } | { kind: 'pdfViewer' };

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` in the page. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: WebViewSource;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage?(data: string): void;
  onLoad(): void;
  /** Called when the page fails to load or its renderer process ends. */
  onError(): void;
  /** Receives each link that would leave the page. The view itself never follows one. */
  onOpenLink(url: string): void;
}

/** Fills its parent. */
export type WebViewComponent = ComponentType<WebViewProps>;
