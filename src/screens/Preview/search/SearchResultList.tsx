import { BottomSheetFlatList, useBottomSheet } from '@gorhom/bottom-sheet';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ChatText } from '../../../components/ChatText';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { useTheme } from '../../../contexts/theme-context';
import type { Message } from '../../../core/chat/model';
import { createSnippet } from '../../../core/chat/search';
import { formatShortDate } from '../../../core/format/dates';
import { useMessageContext } from '../message/message-context';
import type { ChatSearch } from './use-chat-search';

function SearchResultRow({ message, onPress }: { message: Message; onPress(): void }) {
  const { colors } = useTheme();
  const { senders, foldedQuery, activeMatchIndex } = useMessageContext();
  const sender = senders.get(message.senderId);
  const isActive = message.index === activeMatchIndex;

  return (
    <Pressable
      role="button"
      aria-selected={isActive}
      onPress={onPress}
      className={`flex-row gap-3 pl-6 active:bg-accentSubtle ${isActive ? 'bg-background' : ''}`}
    >
      <View className="pt-3">
        <Avatar name={sender?.name ?? ''} colorIndex={sender?.colorIndex} icon={sender ? 'person' : 'information'} />
      </View>
      <View className="flex-1 gap-0.5 border-b border-border py-3 pr-6">
        <View className="flex-row items-center gap-3">
          <AppText variant="bodyStrong" numberOfLines={1} className="flex-1 text-left">
            {sender?.name ?? 'System message'}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {formatShortDate(message.sentAt)}
          </AppText>
        </View>
        <ChatText
          content={createSnippet(message, foldedQuery)}
          color={colors.textMuted}
          fontSize={14}
          numberOfLines={2}
          highlight={{ foldedQuery, isActive: false }}
        />
      </View>
    </Pressable>
  );
}

export function SearchResultList({ search }: { search: ChatSearch }) {
  const { chat } = useLoadedChat();
  const sheet = useBottomSheet();

  function renderMatch({ item, index }: { item: number; index: number }) {
    const message = chat.messages[item];
    const selectMatch = () => {
      search.selectMatch(index);
      sheet.close();
    };
    return message ? <SearchResultRow message={message} onPress={selectMatch} /> : null;
  }

  return (
    <BottomSheetFlatList
      data={search.result.matchIndexes}
      keyExtractor={String}
      renderItem={renderMatch}
      windowSize={5}
    />
  );
}
