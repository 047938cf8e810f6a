import { useRef } from 'react';

import { useShowNotice } from '../contexts/notice-context';
import { useServices } from '../contexts/services-context';
import type { MediaFile } from '../core/chat/model';

/** Returns a function that offers a chat's file through the share sheet. It ignores calls while the sheet is open. */
export function useShareAttachment(): (file: MediaFile) => Promise<void> {
  const { shareSheet } = useServices();
  const showNotice = useShowNotice();
  const isSharing = useRef(false);

  return async (file) => {
    if (isSharing.current) return;
    isSharing.current = true;
    await shareSheet.shareFile(file.path).catch(() => showNotice('This file could not be shared. Please try again.'));
    isSharing.current = false;
  };
}
