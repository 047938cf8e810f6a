import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { CalendarDate, WallClockTime } from '../../../core/chat/model';
import { formatDayLabel } from '../../../core/format/dates';

export function DayLabel({ date }: { date: CalendarDate | WallClockTime }) {
  return (
    <View className="mx-3 self-center rounded-full border border-border bg-surface px-3 py-1">
      <AppText role="heading" variant="captionStrong" tone="textMuted" className="text-center">
        {formatDayLabel(date)}
      </AppText>
    </View>
  );
}
