import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Calendar } from '../../components/Calendar';
import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { findMessageByDate, getChatDates } from '../../core/chat/chat-dates';
import { getCalendarDate } from '../../core/format/dates';
import type { ScrollTarget } from './list/use-message-window';

interface DatePickerProps {
  /** The calendar opens on the day of this message. */
  visibleIndex: number;
  onJump(target: ScrollTarget): void;
}

export function DatePicker({ visibleIndex, onJump }: DatePickerProps) {
  const { chat } = useLoadedChat();
  const { messages } = chat;
  const sheet = useBottomSheet();
  const { dates, firstDate, lastDate } = useMemo(() => getChatDates(chat), [chat]);
  const lastIndex = messages.length - 1;

  function jumpToMessage(messageIndex: number) {
    onJump({ messageIndex, viewPosition: 0 });
    sheet.close();
  }

  return (
    <>
      <Calendar
        value={getCalendarDate(messages[visibleIndex]?.sentAt ?? firstDate)}
        min={firstDate}
        max={lastDate}
        markedDates={dates}
        onChange={(date) => jumpToMessage(findMessageByDate(chat, date)?.index ?? lastIndex)}
      />
      <View className="flex-row flex-wrap gap-3 px-6 pt-2">
        <Button label="Oldest" icon="arrow-up" variant="secondary" className="grow" onPress={() => jumpToMessage(0)} />
        <Button
          label="Newest"
          icon="arrow-down"
          variant="secondary"
          className="grow"
          onPress={() => jumpToMessage(lastIndex)}
        />
      </View>
    </>
  );
}
