import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { getChatTitle, type ChatImport } from '../../core/chat/chat-import';
import { formatCount } from '../../core/format/quantities';
import { formatRemainingTime, IMPORT_RETENTION_DAYS } from '../../core/library/import-retention';

interface RecentChatsProps {
  chats: readonly ChatImport[];
  nowMs: number;
  onOpen(importId: string): void;
}

export function RecentChats({ chats, nowMs, onOpen }: RecentChatsProps) {
  if (chats.length === 0) return null;
  return (
    <View className="gap-2 pb-2 pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3 px-6">
        <AppText role="heading" variant="captionStrong" tone="textMuted">
          Recent chats
        </AppText>
        <AppText variant="caption" tone="textMuted">
          Kept for {IMPORT_RETENTION_DAYS} days
        </AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5 px-6"
      >
        {chats.map((chat) => (
          <Pressable
            key={chat.id}
            role="button"
            onPress={() => onOpen(chat.id)}
            className="min-w-[166px] max-w-[250px] flex-row items-center gap-2.5 rounded-2xl bg-card py-2.5 pl-3 pr-3.5 active:bg-accentSubtle"
          >
            <Avatar name={getChatTitle(chat)} size={36} />
            <View className="shrink">
              <AppText variant="bodyStrong" numberOfLines={1}>
                {getChatTitle(chat)}
              </AppText>
              <AppText variant="small" tone="textMuted">
                {formatCount(chat.messageCount, 'message')}
              </AppText>
              <AppText variant="small" tone="textMuted">
                {formatRemainingTime(chat.importedAt, nowMs)}
              </AppText>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
