import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore, type Ref } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import type { CalendarDate } from '../../../core/chat/model';
import { getCalendarDate } from '../../../core/format/dates';
import { FLOATING_STYLE } from '../../../styles/shadows';
import { DayLabel } from '../message/DayLabel';
import { useMessageContext } from '../message/message-context';
import { ScrollThumb } from './ScrollThumb';
import type { ScrollTarget } from './use-message-window';

/** The indexes are message indexes. */
interface VisibleRange {
  firstIndex: number;
  lastIndex: number;
  isDividerAtTop: boolean;
}

export interface ListOverlayHandle {
  reportScroll(visibleRange: VisibleRange): void;
}

interface ListOverlayProps {
  ref: Ref<ListOverlayHandle>;
  hasScrollThumb: boolean;
  onJump(target: ScrollTarget): void;
}

const IDLE_TIMEOUT_MS = 2000;

/**
 * Shows the day and the scroll thumb, and a pause button while the playing voice note is out of view. It takes scroll
 * positions through `ref`, so that scrolling does not render the list again.
 */
export function ListOverlay({ ref, hasScrollThumb, onJump }: ListOverlayProps) {
  const { messages } = useLoadedChat().chat;
  const { playback } = useMessageContext();
  const playingIndex = useSyncExternalStore(playback.subscribe, playback.getPlayingIndex);
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [fraction, setFraction] = useState(0);
  const [isScrolling, setIsScrolling] = useState(false);
  const [offscreenIndex, setOffscreenIndex] = useState<number | null>(null);
  const idleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const getMessageDate = (messageIndex: number) => getCalendarDate(messages[messageIndex]?.sentAt ?? '');
  const getMessageIndex = (chatFraction: number) => Math.round(chatFraction * (messages.length - 1));

  function restartIdleTimeout() {
    setIsScrolling(true);
    clearTimeout(idleTimeoutRef.current);
    idleTimeoutRef.current = setTimeout(() => setIsScrolling(false), IDLE_TIMEOUT_MS);
  }

  function seekToFraction(chatFraction: number) {
    setFraction(chatFraction);
    restartIdleTimeout();
    // This puts the message beside the thumb, whose label shows its date.
    onJump({ messageIndex: getMessageIndex(chatFraction), viewPosition: chatFraction });
  }

  useImperativeHandle(ref, () => ({
    reportScroll({ firstIndex, lastIndex, isDividerAtTop }) {
      const isOffscreen = playingIndex !== null && (playingIndex < firstIndex || playingIndex > lastIndex);
      setOffscreenIndex(isOffscreen ? playingIndex : null);
      // The label would cover the divider, possibly with the date of the day before.
      setDate(isDividerAtTop ? null : getMessageDate(firstIndex));
      const offscreenCount = messages.length - (lastIndex - firstIndex + 1);
      setFraction(firstIndex / Math.max(1, offscreenCount));
      restartIdleTimeout();
    },
  }));
  useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

  return (
    <>
      {isScrolling && date !== null && (
        <View aria-hidden className="pointer-events-none absolute inset-x-0 top-3">
          <DayLabel date={date} isFloating />
        </View>
      )}
      {hasScrollThumb && (
        <ScrollThumb
          fraction={fraction}
          isScrolling={isScrolling}
          getDate={(chatFraction) => getMessageDate(getMessageIndex(chatFraction))}
          onSeek={seekToFraction}
        />
      )}
      {playingIndex !== null && playingIndex === offscreenIndex && (
        <View className="absolute bottom-3 self-center rounded-full bg-surface" style={FLOATING_STYLE}>
          <Button label="Pause voice note" icon="pause" shape="pill" variant="secondary" onPress={playback.pause} />
        </View>
      )}
    </>
  );
}
