import { useEffect, useState } from 'react';

import { useServices } from '../../../contexts/services-context';
import type { Message } from '../../../core/chat/model';
import { buildMessageRows, type MessageRow } from './message-rows';

/** Each object is one request to scroll. */
export interface ScrollTarget {
  messageIndex: number;
  /** From 0 to 1. The point at this fraction of the row's height goes to the same fraction of the list's height. */
  viewPosition: number;
}

export interface MessageWindow {
  /** Counts the windows from 1, and stays the same while one grows. */
  id: number;
  messages: readonly Message[];
  target: ScrollTarget;
  startIndex: number;
  rows: MessageRow[];
}

export const INITIAL_TARGET: ScrollTarget = { messageIndex: 0, viewPosition: 0 };

export const PAGE_ROW_COUNT = 120;

/** A target nearer than this to an end of the window would start a page load during the scroll. */
const TARGET_MARGIN_ROW_COUNT = 60;

function getEndIndex({ startIndex, rows }: MessageWindow): number {
  return startIndex + rows.length;
}

function containsTarget(messageWindow: MessageWindow, { messageIndex }: ScrollTarget): boolean {
  const firstIndex = Math.max(0, messageIndex - TARGET_MARGIN_ROW_COUNT);
  const endIndex = Math.min(messageWindow.messages.length, messageIndex + TARGET_MARGIN_ROW_COUNT);
  return firstIndex >= messageWindow.startIndex && endIndex <= getEndIndex(messageWindow);
}

/**
 * Holds the rows around `target`, and grows by a page at either end. The list never receives the whole chat: it would
 * lay out every row on mount, and 100,000 rows are taller than Android's limit of 2^24 px for a view.
 */
export function useMessageWindow(messages: readonly Message[], target: ScrollTarget) {
  const { files } = useServices();
  const [messageWindow, setMessageWindow] = useState<MessageWindow | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const startIndex = Math.max(0, target.messageIndex - PAGE_ROW_COUNT);
    void buildMessageRows(files, messages, startIndex, target.messageIndex + PAGE_ROW_COUNT).then((rows) => {
      if (!isCurrent) return;
      setMessageWindow((current) =>
        current?.messages === messages && containsTarget(current, target)
          ? { ...current, target }
          : { id: (current?.id ?? 0) + 1, messages, target, startIndex, rows },
      );
    });
    return () => void (isCurrent = false);
  }, [files, messages, target]);

  /** Drops `changes` when the rows have changed since the page load started. */
  function updateWindow(changes: Partial<MessageWindow>) {
    setMessageWindow((current) =>
      current && current.rows === messageWindow?.rows ? { ...current, ...changes } : current,
    );
  }

  async function loadEarlierPage() {
    if (!messageWindow || messageWindow.startIndex === 0) return;
    const { startIndex, rows } = messageWindow;
    const page = await buildMessageRows(files, messages, startIndex - PAGE_ROW_COUNT, startIndex);
    updateWindow({ startIndex: startIndex - page.length, rows: page.concat(rows) });
  }

  async function loadLaterPage() {
    if (!messageWindow) return;
    const endIndex = getEndIndex(messageWindow);
    const page = await buildMessageRows(files, messages, endIndex, endIndex + PAGE_ROW_COUNT);
    if (page.length > 0) updateWindow({ rows: messageWindow.rows.concat(page) });
  }

  return { messageWindow, loadEarlierPage, loadLaterPage };
}
