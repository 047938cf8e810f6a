interface AppBridge {
  postMessage(data: string): void;
}

/** Returns null outside the app's web view. */
export function getAppBridge(): AppBridge | null {
  return (window as { ReactNativeWebView?: AppBridge }).ReactNativeWebView ?? null;
}

export function forwardLinksToApp(): void {
  document.addEventListener('click', (event) => {
    const url = event.target instanceof Element && event.target.closest('a')?.getAttribute('href');
    const bridge = getAppBridge();
    if (!bridge || !url || url.startsWith('#')) return;
    event.preventDefault();
    bridge.postMessage(JSON.stringify({ type: 'link', url }));
  });
}
