import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore, type Ref } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import type { CalendarDate, Message } from '../../../core/chat/model';
import { getCalendarDate } from '../../../core/format/dates';
import { DayLabel } from '../message/DayLabel';
import { useMessageContext } from '../message/message-context';

export interface ListOverlayHandle {
  reportScroll(visibleRows: { firstMessage: Message; lastIndex: number; isDividerAtTop: boolean }): void;
}

const DATE_VISIBLE_DURATION_MS = 1500;

/**
 * Shows the day while the list scrolls, and a pause button while the playing voice note is out of view. It takes scroll
 * positions through `ref`, so that scrolling does not render the list again.
 */
export function ListOverlay({ ref }: { ref: Ref<ListOverlayHandle> }) {
  const { playback } = useMessageContext();
  const playingIndex = useSyncExternalStore(playback.subscribe, playback.getPlayingIndex);
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [offscreenIndex, setOffscreenIndex] = useState<number | null>(null);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useImperativeHandle(ref, () => ({
    reportScroll({ firstMessage, lastIndex, isDividerAtTop }) {
      const isOffscreen = playingIndex !== null && (playingIndex < firstMessage.index || playingIndex > lastIndex);
      setOffscreenIndex(isOffscreen ? playingIndex : null);
      // The label would cover the divider, possibly with the date of the day before.
      setDate(isDividerAtTop ? null : getCalendarDate(firstMessage.sentAt));
      clearTimeout(timeout.current);
      timeout.current = setTimeout(() => setDate(null), DATE_VISIBLE_DURATION_MS);
    },
  }));

  useEffect(() => () => clearTimeout(timeout.current), []);

  return (
    <>
      {date !== null && (
        <View aria-hidden className="pointer-events-none absolute inset-x-0 top-3">
          <DayLabel date={date} />
        </View>
      )}
      {playingIndex !== null && playingIndex === offscreenIndex && (
        <View className="absolute bottom-3 self-center rounded-full bg-surface">
          <Button label="Pause voice note" icon="pause" shape="pill" variant="secondary" onPress={playback.pause} />
        </View>
      )}
    </>
  );
}
