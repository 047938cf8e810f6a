import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore, type Ref } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import type { CalendarDate } from '../../../core/chat/model';
import { getCalendarDate } from '../../../core/format/dates';
import { DayLabel } from '../message/DayLabel';
import { useMessageContext } from '../message/message-context';
import type { MessageRow } from './message-rows';

export interface ListOverlayHandle {
  reportScroll(visibleRows: { firstRow: MessageRow; lastIndex: number }): void;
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
    reportScroll({ firstRow: { message, startsDay }, lastIndex }) {
      const isOffscreen = playingIndex !== null && (playingIndex < message.index || playingIndex > lastIndex);
      setOffscreenIndex(isOffscreen ? playingIndex : null);
      setDate(startsDay ? null : getCalendarDate(message.sentAt));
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
