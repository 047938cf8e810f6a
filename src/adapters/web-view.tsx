import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../services/web-view';
import { loadAssetUri } from './bundled-assets';
import { getCanonicalPath, resolveUri } from './file-uris';

/** A URL outside the whitelist would go straight to `Linking.openURL`, so `decideNavigation` sees all of them. */
const ALL_ORIGINS = ['*'];
const NO_DATA_DETECTORS: ['none'] = ['none'];
const TRANSPARENT_BACKGROUND = { backgroundColor: 'transparent' };

function usePdfViewerUri(isNeeded: boolean, onError: () => void): string | null {
  const [uri, setUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (isNeeded) loadAssetUri(require('../../assets/generated/pdf-viewer.html')).then(setUri, () => reportError());
  }, [isNeeded]);
  return uri;
}

export function NativeWebView({ ref, source, onMessage, onLoad, onError, onOpenLink }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const pdfViewerUri = usePdfViewerUri(source.kind === 'pdfViewer', onError);
  const uri = source.kind === 'file' ? resolveUri(source.path) : pdfViewerUri;

  useImperativeHandle(ref, () => ({
    // The library's `postMessage` dispatches on `document` on Android and on `window` on iOS.
    postMessage: (data) =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
      ),
  }));

  if (uri === null) return null;

  // iOS also asks about the first load and about each link to an anchor of the page.
  const decideNavigation = ({ url }: { url: string }) => {
    const isOwnPage = getCanonicalPath(url) === getCanonicalPath(uri);
    if (!isOwnPage) onOpenLink(url);
    return isOwnPage;
  };

  return (
    <WebView
      ref={webViewRef}
      source={{ uri }}
      style={TRANSPARENT_BACKGROUND}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess
      allowingReadAccessToURL={uri}
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      setSupportMultipleWindows={false}
      textZoom={source.kind === 'pdfViewer' ? 100 : undefined}
      onShouldStartLoadWithRequest={decideNavigation}
      onOpenWindow={({ nativeEvent }) => onOpenLink(nativeEvent.targetUrl)}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
