import { fromByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../contexts/services-context';
import { useOpenLink } from '../../hooks/use-open-link';
import type { StoragePath } from '../../services/file-system';
import type { WebViewHandle } from '../../services/web-view';
import { parsePageMessage, type ViewerCommand, type ViewerPosition } from './page-messages';

export interface PdfViewProps {
  path: StoragePath;
  bytes: number;
  onFailure(error: unknown): void;
}

/** A system web view that is too old to run the viewer's script reports no error. */
const OPEN_TIMEOUT_MS = 60_000;

export function usePdfViewModel({ path, bytes, onFailure }: PdfViewProps) {
  const { files } = useServices();
  const openLink = useOpenLink();
  const webViewRef = useRef<WebViewHandle>(null);
  const [position, setPosition] = useState<ViewerPosition | null>(null);
  const isLoading = position === null;

  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => onFailure(new Error(`no page within ${OPEN_TIMEOUT_MS} ms`)), OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, onFailure]);

  const sendCommand = (command: ViewerCommand) => webViewRef.current?.postMessage(JSON.stringify(command));

  async function sendRange(requestId: number, offset: number, length: number) {
    sendCommand({ type: 'range', requestId, base64: fromByteArray(await files.readRange(path, offset, length)) });
  }

  function handleMessage(data: string) {
    const message = parsePageMessage(data);
    switch (message?.type) {
      case 'readRange':
        return void sendRange(message.requestId, message.offset, message.length).catch(onFailure);
      case 'position':
        return setPosition(message.position);
      case 'link':
        return openLink(message.url);
      case 'failed':
        return onFailure(new Error(`pdf.js failed to open path "${path}"`));
    }
  }

  return {
    position,
    goToPage: (pageNumber: number) => sendCommand({ type: 'goToPage', pageNumber }),
    changeZoom: (direction: 'in' | 'out') => sendCommand({ type: 'zoom', direction }),
    webViewProps: {
      ref: webViewRef,
      onLoad: () => sendCommand({ type: 'open', bytes }),
      onMessage: handleMessage,
      onError: () => onFailure(new Error('the web view failed to run the PDF viewer')),
      onOpenLink: openLink,
    },
  };
}
