import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { useServices } from '../../contexts/services-context';
import { getSelectionError, selectMessages } from '../../core/exporter/document/select-messages';
import { estimateExportBytes, isStorageLow, LARGE_WEB_PAGE_BYTES } from '../../core/exporter/estimate-size';
import type { ExportOptions } from '../../core/exporter/export-options';
import { exportOptionsChanged, selectExportOptions } from '../../store/export-options-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

type SheetName = 'people' | 'dates' | 'numbers';

/** Users leave the app to free space, and nothing reports when they have. */
const FREE_SPACE_POLL_INTERVAL_MS = 3000;

/** Returns null while the free space is unknown. The export checks it again. */
function useFreeBytes(): number | null {
  const { files } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readFreeBytes = () => files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
      void readFreeBytes();
      const timer = setInterval(readFreeBytes, FREE_SPACE_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [files]),
  );

  return freeBytes;
}

export function useExportOptionsViewModel() {
  const { chat, chatImport } = useLoadedChat();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const freeBytes = useFreeBytes();
  const options = useAppSelector((state) => selectExportOptions(state, chatImport.id));
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  const { participantIds, from, to, includeSystem } = options;
  const messages = useMemo(
    () => selectMessages(chat, { participantIds, from, to, includeSystem }),
    [chat, participantIds, from, to, includeSystem],
  );
  const estimatedBytes = useMemo(() => estimateExportBytes(messages, options), [messages, options]);
  const selectionError = getSelectionError(options, messages.length);
  const storageError = freeBytes !== null && isStorageLow(freeBytes, estimatedBytes) ? ('storageFull' as const) : null;

  return {
    options,
    messageCount: messages.length,
    estimatedBytes,
    selectionError,
    blockingError: selectionError ?? storageError,
    isLargeWebPage: options.format === 'web' && estimatedBytes > LARGE_WEB_PAGE_BYTES,
    openSheetName,
    openSheet: (name: SheetName) => setOpenSheetName(name),
    closeSheet: () => setOpenSheetName(null),
    changeOptions: (changes: Partial<ExportOptions>) =>
      void dispatch(exportOptionsChanged({ importId: chatImport.id, changes })),
    // Unlike `push`, `navigate` opens Progress once after a double tap.
    startExport: () => router.navigate(`/chat/${chatImport.id}/progress`),
  };
}
