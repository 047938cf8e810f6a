interface AppBridge {
  postMessage(data: string): void;
}

/** Returns null outside the app's web view. */
export function getAppBridge(): AppBridge | null {
  return (window as { ReactNativeWebView?: AppBridge }).ReactNativeWebView ?? null;
}
