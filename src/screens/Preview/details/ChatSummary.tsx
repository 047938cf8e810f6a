import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { getChatDates } from '../../../core/chat/chat-dates';
import { getChatTitle } from '../../../core/chat/chat-import';
import { formatLongDate, formatPeriod, formatShortDate } from '../../../core/format/dates';
import { formatNumber } from '../../../core/format/quantities';
import { useChatPreferences } from './use-chat-preferences';

function Total({ count, singular, plural }: { count: number; singular: string; plural: string }) {
  return (
    <View accessible className="grow basis-20 items-center rounded-2xl bg-background px-2 py-3">
      <AppText variant="headline">{formatNumber(count)}</AppText>
      <AppText variant="caption" tone="textMuted">
        {count === 1 ? singular : plural}
      </AppText>
    </View>
  );
}

export function ChatSummary({ onRenameChat }: { onRenameChat(): void }) {
  const { chatImport, chat } = useLoadedChat();
  const { setDayAndMonthSwapped } = useChatPreferences();
  const { firstDate, lastDate } = useMemo(() => getChatDates(chat), [chat]);
  const title = getChatTitle(chatImport);
  const isSwapped = chatImport.dateOrderOverride !== null;

  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center gap-3 pl-6 pr-2">
        <Avatar name={title} size={56} />
        <View className="flex-1">
          <AppText variant="headline" className="text-left">
            {title}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {formatPeriod(firstDate, lastDate, formatShortDate)}
          </AppText>
        </View>
        <IconButton icon="create-outline" label="Rename chat" size={22} color="accent" onPress={onRenameChat} />
      </View>
      <View className="mx-6 mt-1 flex-row flex-wrap gap-2">
        <Total count={chat.messages.length} singular="message" plural="messages" />
        <Total count={chat.participants.length} singular="person" plural="people" />
        <Total count={chatImport.mediaCount} singular="file" plural="files" />
      </View>
      {(chat.isDateOrderAmbiguous || isSwapped) && (
        <View className="mx-6 overflow-hidden rounded-2xl border border-border">
          <SwitchRow
            label="Swap day and month"
            description={`The dates can be read both ways. Swap them if the chat did not start on ${formatLongDate(firstDate)}.`}
            isOn={isSwapped}
            onChange={setDayAndMonthSwapped}
          />
        </View>
      )}
      <AppText role="heading" variant="captionStrong" tone="textMuted" className="mt-2 px-6">
        Which one is you?
      </AppText>
    </View>
  );
}
