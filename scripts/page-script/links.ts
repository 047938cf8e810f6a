import { getAppBridge } from './app-bridge';

export function forwardLinksToApp(): void {
  document.addEventListener('click', (event) => {
    const url = event.target instanceof Element && event.target.closest('a')?.getAttribute('href');
    const bridge = getAppBridge();
    if (!bridge || !url || url.startsWith('#')) return;
    event.preventDefault();
    bridge.postMessage(JSON.stringify({ type: 'link', url }));
  });
}
