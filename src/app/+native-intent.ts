/** The URL with which expo-sharing opens the app, and the URLs of open-with on Android and iOS. */
const SHARE_URL_PATTERN = /^(?:[^:/]+:\/\/expo-sharing|content:|file:)/;

/** Keeps shares away from the router: the app receives them from `incomingShares` and opens Import itself. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!SHARE_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
