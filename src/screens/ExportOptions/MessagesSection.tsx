import { View } from 'react-native';

import { Card, CardDivider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { CLOCK_SEGMENTS } from '../../components/SegmentedControl/export-segments';
import { useLoadedChat } from '../../contexts/loaded-chat-context';
import type { ErrorCode } from '../../core/errors/app-error';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import type { ExportOptions, MessageOrder } from '../../core/exporter/export-options';
import { formatDayAndMonth, formatShortDate } from '../../core/format/dates';
import { InlineAlert } from './InlineAlert';
import type { OptionsProps } from './options-props';

interface MessagesSectionProps extends OptionsProps {
  selectionError: ErrorCode | null;
  onOpenPeople(): void;
  onOpenDates(): void;
}

const ORDER_SEGMENTS: Segment<MessageOrder>[] = [
  { value: 'asc', label: 'Oldest first' },
  { value: 'desc', label: 'Newest first' },
];

function describeDateRange({ from, to }: ExportOptions): string {
  if (from === null) return to === null ? 'All dates' : `Until ${formatShortDate(to)}`;
  if (to === null) return `From ${formatShortDate(from)}`;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDayAndMonth(from) : formatShortDate(from)} to ${formatShortDate(to)}`;
}

export function MessagesSection({
  options,
  onChange,
  selectionError,
  onOpenPeople,
  onOpenDates,
}: MessagesSectionProps) {
  const { chat } = useLoadedChat();
  const { participantIds } = options;
  const errorAlert = selectionError && <InlineAlert text={ERROR_TEXTS[selectionError].advice} className="px-4 pb-3" />;
  const isPeopleError = selectionError === 'noParticipantSelected';

  return (
    <Section title="Messages">
      <Card>
        {chat.isGroup && (
          <>
            <ListRow
              icon="people-outline"
              label="People"
              value={participantIds ? `${participantIds.length} of ${chat.participants.length}` : 'Everyone'}
              onPress={onOpenPeople}
            />
            {isPeopleError && errorAlert}
            <CardDivider />
          </>
        )}
        <ListRow icon="calendar-outline" label="Dates" value={describeDateRange(options)} onPress={onOpenDates} />
        {!isPeopleError && errorAlert}
        <View className="gap-2 px-4 pb-4">
          <SegmentedControl
            label="Order"
            segments={ORDER_SEGMENTS}
            value={options.order}
            onChange={(order) => onChange({ order })}
            isInsideCard
          />
          <SegmentedControl
            label="Clock"
            segments={CLOCK_SEGMENTS}
            value={options.clock}
            onChange={(clock) => onChange({ clock })}
            isInsideCard
          />
        </View>
      </Card>
    </Section>
  );
}
