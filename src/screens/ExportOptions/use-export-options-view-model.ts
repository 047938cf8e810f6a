import { useRouter } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getSelectionError, selectMessages } from '../../core/exporter/document/select-messages';
import { prepareSystemLineFilter } from '../../core/exporter/document/system-line-filter';
import { estimateExportBytes, isStorageLow, LARGE_WEB_PAGE_BYTES } from '../../core/exporter/estimate-size';
import type { ExportOptions } from '../../core/exporter/export-options';
import { exportOptionsChanged, selectExportOptions } from '../../store/export-options-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useFreeBytes } from './use-free-bytes';

type SheetName = 'people' | 'dates' | 'numbers';

export function useExportOptionsViewModel() {
  const { chat, chatImport } = useLoadedChat();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const freeBytes = useFreeBytes();
  const options = useAppSelector((state) => selectExportOptions(state, chatImport.id));
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  // Fills the cache that `selectMessages` would otherwise fill in one block when a person is deselected.
  useEffect(() => {
    if (!chat.isGroup) return undefined;
    const controller = new AbortController();
    prepareSystemLineFilter(chat, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [chat]);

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
