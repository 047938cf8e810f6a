import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Calendar } from '../../components/Calendar';
import { Sheet } from '../../components/Sheet';
import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getChatDates } from '../../core/chat/chat-dates';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import { formatShortDate } from '../../core/format/dates';
import { InlineAlert } from './InlineAlert';
import type { OptionsProps } from './options-props';

interface DateFieldProps {
  label: string;
  text: string;
  isActive: boolean;
  onPress(): void;
}

function DateField({ label, text, isActive, onPress }: DateFieldProps) {
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      className={`flex-1 rounded-xl border px-3.5 py-2 active:opacity-70 ${isActive ? 'border-accent bg-accentSubtle' : 'border-border'}`}
    >
      <AppText variant="caption" tone="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{text}</AppText>
    </Pressable>
  );
}

export function DateRangeSheet({ options, onChange, onClose }: OptionsProps & { onClose(): void }) {
  const { chat } = useLoadedChat();
  const { dates, firstDate, lastDate } = useMemo(() => getChatDates(chat), [chat]);
  const [activeField, setActiveField] = useState<'from' | 'to'>('from');
  const range = { from: options.from ?? firstDate, to: options.to ?? lastDate };

  return (
    <Sheet title="Dates" onClose={onClose}>
      <View role="tablist" className="flex-row gap-3 px-6 pb-2">
        <DateField
          label="From"
          text={formatShortDate(range.from)}
          isActive={activeField === 'from'}
          onPress={() => setActiveField('from')}
        />
        <DateField
          label="To"
          text={formatShortDate(range.to)}
          isActive={activeField === 'to'}
          onPress={() => setActiveField('to')}
        />
      </View>
      {range.from > range.to && <InlineAlert text={ERROR_TEXTS.dateRangeReversed.advice} className="px-6 py-1" />}
      <Calendar
        key={activeField}
        value={range[activeField]}
        min={firstDate}
        max={lastDate}
        markedDates={dates}
        onChange={(date) => onChange({ [activeField]: date })}
      />
      <View className="flex-row gap-3 px-6 pt-2">
        <Button
          label="All dates"
          variant="secondary"
          onPress={() => onChange({ from: null, to: null })}
          className="flex-1"
        />
        <Button label="Done" onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
