import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';

import { MessageItem } from '../message/MessageItem';
import { ListOverlay, type ListOverlayHandle } from './ListOverlay';
import type { MessageRow } from './message-rows';
import { PAGE_ROW_COUNT, type MessageWindow, type ScrollTarget } from './use-message-window';
import { useScrollToTarget } from './use-scroll-to-target';

interface MessageListProps {
  messageWindow: MessageWindow;
  onJump(target: ScrollTarget): void;
  onStartReached(): void;
  onEndReached(): void;
  onFirstVisibleIndexChange(messageIndex: number): void;
}

/** In list heights. */
const PAGE_LOAD_DISTANCE = 2;
const CONTENT_STYLE = { paddingBottom: 12 };

function renderRow({ item }: ListRenderItemInfo<MessageRow>) {
  return <MessageItem row={item} />;
}

function getRowType({ message }: MessageRow): string {
  return message.media?.file ? message.media.type : message.kind;
}

export function MessageList({ messageWindow, onJump, onFirstVisibleIndexChange, ...pagingProps }: MessageListProps) {
  const { id, messages, rows, startIndex } = messageWindow;
  // The system's indicator shows the position in the window, which is the whole chat only up to one page.
  const hasScrollThumb = messages.length > PAGE_ROW_COUNT;
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const overlayRef = useRef<ListOverlayHandle>(null);
  useScrollToTarget(listRef, messageWindow);

  // With keys that no other window has, the list does not try to keep its position when the window is replaced.
  const getRowKey = useCallback((row: MessageRow) => `${id}-${row.message.index}`, [id]);

  function reportScroll() {
    const { startIndex: firstOffset = 0, endIndex: lastOffset = 0 } = listRef.current?.computeVisibleIndices() ?? {};
    const firstRow = rows[firstOffset];
    if (!firstRow) return;
    const isDividerAtTop = firstRow.startsDay || rows[firstOffset + 1]?.startsDay === true;
    overlayRef.current?.reportScroll({
      firstIndex: firstRow.message.index,
      lastIndex: startIndex + lastOffset,
      isDividerAtTop,
    });
    onFirstVisibleIndexChange(firstRow.message.index);
  }

  return (
    <>
      <FlashList
        {...pagingProps}
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        onScroll={reportScroll}
        onStartReachedThreshold={PAGE_LOAD_DISTANCE}
        onEndReachedThreshold={PAGE_LOAD_DISTANCE}
        showsVerticalScrollIndicator={!hasScrollThumb}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
      <ListOverlay ref={overlayRef} hasScrollThumb={hasScrollThumb} onJump={onJump} />
    </>
  );
}
