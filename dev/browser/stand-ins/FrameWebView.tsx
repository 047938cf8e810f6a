import { useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '../../../src/services/web-view';
import { getServerUrl } from './client';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Shows the page in an iframe, and gives it the bridge object of react-native-webview. */
export function FrameWebView({ ref, source, onMessage, onLoad }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const onMessageRef = useRef<WebViewProps['onMessage']>(null);
  useImperativeHandle(onMessageRef, () => onMessage, [onMessage]);
  useImperativeHandle(ref, () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data) }), []);

  function handleLoad() {
    const bridge = { postMessage: (data: string) => onMessageRef.current?.(data) };
    Object.assign(frameRef.current?.contentWindow ?? {}, { ReactNativeWebView: bridge });
    onLoad();
  }

  const url = source.kind === 'file' ? getServerUrl('file', source.path) : getServerUrl('viewer', 'pdf-viewer.html');
  return <iframe ref={frameRef} title="Web view" src={url} style={FRAME_STYLE} onLoad={handleLoad} />;
}
