import { View } from 'react-native';

import { formatLongDate } from '../../core/format/dates';
import { AppText } from '../AppText';
import { CalendarCell, MAX_CELL_FONT_SCALE } from './CalendarCell';
import type { CalendarProps } from './index';
import { listWeeks, type CalendarMonth } from './months';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function DayGrid({ month, min, max, value, markedDates, onChange }: CalendarProps & { month: CalendarMonth }) {
  return (
    <>
      <View aria-hidden className="h-8 flex-row items-center">
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="smallStrong"
            tone="textMuted"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="flex-1 text-center"
          >
            {name}
          </AppText>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="h-11 flex-row">
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} className="flex-1" />
            ) : (
              <CalendarCell
                key={date}
                text={String(Number(date.slice(8)))}
                label={formatLongDate(date)}
                isSelected={date === value}
                isDisabled={date < min || date > max}
                isMarked={markedDates?.has(date)}
                className="h-10 w-10"
                onPress={() => onChange(date)}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}
