import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { CalendarDate } from '../../core/chat/model';
import { formatMonth } from '../../core/format/dates';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';
import { addMonths, clampMonth, getMonth } from './months';

export interface CalendarProps {
  /** Its month shows first. */
  value: CalendarDate;
  min: CalendarDate;
  max: CalendarDate;
  /** These dates get a dot. */
  markedDates?: ReadonlySet<CalendarDate>;
  onChange(date: CalendarDate): void;
}

const MONTHS_PER_YEAR = 12;

/** A month calendar. Its title opens the months of the year, where the arrows step by years. It needs 320 px. */
export function Calendar(props: CalendarProps) {
  const [minMonth, maxMonth] = [getMonth(props.min), getMonth(props.max)];
  const [requestedMonth, setRequestedMonth] = useState(getMonth(props.value));
  const [isYearView, setIsYearView] = useState(false);

  const month = clampMonth(requestedMonth, minMonth, maxMonth);
  const title = isYearView ? month.slice(0, 4) : formatMonth(`${month}-01`);
  const [stepName, stepMonthCount] = isYearView ? ['year', MONTHS_PER_YEAR] : ['month', 1];
  const isInCurrentStep = (bound: string) => bound.startsWith(isYearView ? title : month);

  function selectMonth(selectedMonth: string) {
    setRequestedMonth(selectedMonth);
    setIsYearView(false);
  }

  return (
    <View className="px-1.5">
      <View className="flex-row items-center pl-2.5 pr-1.5">
        <Pressable
          role="button"
          aria-label={`${title}, ${isYearView ? 'show days' : 'choose month and year'}`}
          onPress={() => setIsYearView(!isYearView)}
          className="mr-auto min-h-[44px] shrink flex-row items-center gap-1.5 px-2 active:opacity-50"
        >
          <AppText variant="headline" className="shrink">
            {title}
          </AppText>
          <Icon name={isYearView ? 'chevron-up' : 'chevron-down'} size={16} />
        </Pressable>
        <IconButton
          icon="chevron-back"
          label={`Previous ${stepName}`}
          color="accent"
          isDisabled={isInCurrentStep(minMonth)}
          onPress={() => setRequestedMonth(addMonths(month, -stepMonthCount))}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${stepName}`}
          color="accent"
          isDisabled={isInCurrentStep(maxMonth)}
          onPress={() => setRequestedMonth(addMonths(month, stepMonthCount))}
        />
      </View>
      <View className="h-[296px]">
        {isYearView ? (
          <MonthGrid month={month} min={minMonth} max={maxMonth} onChange={selectMonth} />
        ) : (
          <DayGrid {...props} month={month} />
        )}
      </View>
    </View>
  );
}
