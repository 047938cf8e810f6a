import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';

import type { MessageRow } from './message-rows';
import { INITIAL_TARGET, type MessageWindow } from './use-message-window';

/** Scrolls for each new target, and when the window is replaced. */
export function useScrollToTarget(
  listRef: RefObject<FlashListRef<MessageRow> | null>,
  { id, startIndex, target }: MessageWindow,
): void {
  const scrollToTarget = useEffectEvent(() => {
    const { messageIndex, viewPosition } = target;
    void listRef.current?.scrollToIndex({ index: messageIndex - startIndex, viewPosition, animated: false });
  });

  useLayoutEffect(() => {
    if (id === 1 && target === INITIAL_TARGET) return undefined;
    scrollToTarget();
    // The first scroll is clamped to the content height from before the new rows were measured.
    const frameId = requestAnimationFrame(() => scrollToTarget());
    return () => cancelAnimationFrame(frameId);
  }, [id, target]);
}
