import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getChatTitle } from '../../core/chat/chat-import';
import { formatCount } from '../../core/format/quantities';

interface ChatHeaderProps {
  onShowDetails(): void;
  onSearch(): void;
  onJumpToDate(): void;
}

/** A narrower title has room only for the message count. */
const MIN_WIDTH_FOR_PEOPLE_COUNT = 170;

export function ChatHeader({ onShowDetails, onSearch, onJumpToDate }: ChatHeaderProps) {
  const { chatImport, chat } = useLoadedChat();
  const [showsPeopleCount, setShowsPeopleCount] = useState(true);
  const title = getChatTitle(chatImport);
  const messageCount = formatCount(chat.messages.length, 'message');
  const peopleCount = formatCount(chat.participants.length, 'person', 'people');

  return (
    <ScreenHeader>
      <Pressable
        role="button"
        aria-label={`${title}, chat details`}
        onPress={onShowDetails}
        className="-ml-1 min-h-[44px] flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Avatar name={title} />
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setShowsPeopleCount(nativeEvent.layout.width >= MIN_WIDTH_FOR_PEOPLE_COUNT)}
        >
          <AppText role="heading" variant="headline" numberOfLines={1} className="text-left">
            {title}
          </AppText>
          <AppText variant="caption" tone="textMuted" numberOfLines={1}>
            {chat.isGroup && showsPeopleCount ? `${messageCount} · ${peopleCount}` : messageCount}
          </AppText>
        </View>
      </Pressable>
      <View className="flex-row">
        <IconButton icon="search-outline" label="Search" onPress={onSearch} />
        <IconButton icon="calendar-outline" label="Jump to date" onPress={onJumpToDate} />
      </View>
    </ScreenHeader>
  );
}
