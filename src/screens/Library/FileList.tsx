import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import type { ExportFile } from '../../core/library/export-file';
import { FileRow, type FileRowProps } from './FileRow';

interface FileListProps extends Pick<FileRowProps, 'nowMs' | 'onOpen' | 'onAction'> {
  files: readonly ExportFile[];
  /** The list scrolls to its top when this changes. */
  filterKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

/** With it on, a new export would be inserted above the visible rows. */
const MAINTAIN_POSITION_CONFIG = { disabled: true };

function RowDivider() {
  return <View className="mx-6 h-px bg-border" />;
}

export function FileList({ files, filterKey, header, emptyState, ...rowProps }: FileListProps) {
  const listRef = useRef<FlashListRef<ExportFile>>(null);
  const openRowRef = useRef<SwipeableMethods | null>(null);

  const setOpenRow = useCallback((row: SwipeableMethods | null) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  const firstFileId = files[0]?.id;
  useEffect(() => listRef.current?.scrollToTop(), [firstFileId, filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={files}
      keyExtractor={(file) => file.id}
      renderItem={({ item }) => <FileRow {...rowProps} file={item} onOpenRowChange={setOpenRow} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <>
          {header}
          {files.length > 0 && (
            <AppText role="heading" variant="captionStrong" tone="textMuted" className="px-6 pt-3">
              Files
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={<View className="pt-6">{emptyState}</View>}
      maintainVisibleContentPosition={MAINTAIN_POSITION_CONFIG}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => setOpenRow(null)}
    />
  );
}
