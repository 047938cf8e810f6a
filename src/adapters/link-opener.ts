import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from '../services/system';

/** Both platforms match schemes in lower case only, and keyboards capitalise the first letter of `Https://`. */
function normalizeScheme(url: string): string {
  return url.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase());
}

export const nativeLinkOpener: LinkOpener = {
  async openWebPage(url) {
    await openBrowserAsync(normalizeScheme(url));
  },
  async openMailApp(url) {
    await openURL(normalizeScheme(url));
  },
};
