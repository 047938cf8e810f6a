import { View } from 'react-native';

import { formatMonth } from '../../core/format/dates';
import { CalendarCell } from './CalendarCell';
import { listMonthsOfYear, type CalendarMonth } from './months';

interface MonthGridProps {
  /** The selected month. The grid shows its year. */
  month: CalendarMonth;
  min: CalendarMonth;
  max: CalendarMonth;
  onChange(month: CalendarMonth): void;
}

export function MonthGrid({ month: selectedMonth, min, max, onChange }: MonthGridProps) {
  return (
    <View className="flex-1 flex-row flex-wrap content-around">
      {listMonthsOfYear(selectedMonth.slice(0, 4)).map(({ month, shortName }) => (
        <View key={month} className="w-[33%] flex-row">
          <CalendarCell
            text={shortName}
            label={formatMonth(`${month}-01`)}
            isSelected={month === selectedMonth}
            isDisabled={month < min || month > max}
            className="h-11 w-20"
            onPress={() => onChange(month)}
          />
        </View>
      ))}
    </View>
  );
}
