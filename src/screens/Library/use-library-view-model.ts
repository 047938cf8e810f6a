import { useRouter } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { getChatTitle } from '../../core/chat/chat-import';
import type { ExportFormat } from '../../core/exporter/export-options';
import type { ExportFile } from '../../core/library/export-file';
import { createTitleSearch } from '../../core/library/title-search';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useFileActions } from '../../hooks/use-file-actions';
import { useAppSelector } from '../../store/hooks';
import { selectChatImports } from '../../store/imports-slice';
import { selectExportFiles } from '../../store/library-slice';

export type FormatFilter = ExportFormat | 'all';

export function useLibraryViewModel() {
  const router = useRouter();
  const allFiles = useAppSelector(selectExportFiles);
  const allChats = useAppSelector(selectChatImports);
  const [query, setQuery] = useState('');
  const [formatFilter, setFormatFilter] = useState<FormatFilter>('all');
  const [previousFileCount, setPreviousFileCount] = useState(allFiles.length);
  const deferredQuery = useDeferredValue(query);

  function clearFilters() {
    setQuery('');
    setFormatFilter('all');
  }

  // A filter must not hide a new export, nor stay active while its controls are hidden.
  if (allFiles.length !== previousFileCount) {
    setPreviousFileCount(allFiles.length);
    if (allFiles.length > previousFileCount || allFiles.length === 0) clearFilters();
  }

  const searchFiles = useMemo(() => createTitleSearch(allFiles, (file) => file.title), [allFiles]);
  const searchChats = useMemo(() => createTitleSearch(allChats, getChatTitle), [allChats]);
  const files = useMemo(
    () => searchFiles(deferredQuery).filter((file) => formatFilter === 'all' || file.format === formatFilter),
    [searchFiles, deferredQuery, formatFilter],
  );

  return {
    isEmpty: allFiles.length === 0 && allChats.length === 0,
    hasFiles: allFiles.length > 0,
    files,
    recentChats: formatFilter === 'all' ? searchChats(deferredQuery) : [],
    nowMs: useCurrentTime(),
    query,
    setQuery,
    formatFilter,
    setFormatFilter,
    clearFilters,
    fileActions: useFileActions(),
    openFile: useCallback((file: ExportFile) => router.navigate(`/viewer/${file.id}`), [router]),
    openChat: (importId: string) => router.navigate(`/chat/${importId}`),
    openImport: () => router.navigate('/import'),
  };
}
