import { useCallback } from 'react';

import { useShowNotice } from '../contexts/notice-context';
import { useServices } from '../contexts/services-context';

/** Returns a function that opens `http`, `https` and `mailto` URLs, and ignores every other scheme. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showNotice = useShowNotice();

  return useCallback(
    (url) => {
      if (/^https?:\/\//i.test(url)) {
        links.openWebPage(url).catch(() => showNotice('This link could not be opened.'));
      } else if (/^mailto:/i.test(url)) {
        links.openMailApp(url).catch(() => showNotice('No mail app is set up on this phone.'));
      }
    },
    [links, showNotice],
  );
}
