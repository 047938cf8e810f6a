import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { CalendarDate, WallClockTime } from '../../../core/chat/model';
import { formatDayLabel } from '../../../core/format/dates';
import { FLOATING_STYLE } from '../../../styles/shadows';

export function DayLabel({ date, isFloating }: { date: CalendarDate | WallClockTime; isFloating?: boolean }) {
  return (
    <View
      className="mx-3 self-center rounded-full border border-border bg-surface px-3 py-1"
      style={isFloating ? FLOATING_STYLE : undefined}
    >
      <AppText role="heading" variant="captionStrong" tone="textMuted" className="text-center">
        {formatDayLabel(date)}
      </AppText>
    </View>
  );
}
