import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';

import type { MessageRow } from './message-rows';
import { INITIAL_TARGET, type MessageWindow } from './use-message-window';

/** Scrolls for each new target, and when the window is replaced. */
export function useScrollToTarget(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  { id, startIndex, target }: MessageWindow,
): void {
  const scrollToTarget = useEffectEvent(async () => {
    const { messageIndex, viewPosition } = target;
    await listRef.current?.scrollToIndex({ index: messageIndex - startIndex, viewPosition, animated: false });
  });

  useLayoutEffect(() => {
    if (id === 1 && target === INITIAL_TARGET) return undefined;
    let isCurrent = true;
    // Near the end of the list, the first scroll is clamped to the content height from before the rows were measured.
    void scrollToTarget().then(() => isCurrent && scrollToTarget());
    return () => void (isCurrent = false);
  }, [id, target]);
}
