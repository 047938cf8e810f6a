import { useShowNotice } from '../contexts/notice-context';
import { useServices } from '../contexts/services-context';
import type { MediaFile } from '../core/chat/model';
import { useExclusiveRunner } from './use-exclusive-runner';

/** Returns a function that offers a chat's file through the share sheet. It ignores calls while the sheet is open. */
export function useShareAttachment(): (file: MediaFile) => Promise<void> {
  const { shareSheet } = useServices();
  const showNotice = useShowNotice();
  const runExclusively = useExclusiveRunner();
  return async (file) => {
    try {
      await runExclusively(() => shareSheet.shareFile(file.path));
    } catch {
      showNotice('This file could not be shared. Please try again.');
    }
  };
}
