import { View } from 'react-native';

import { ChatText } from '../../../components/ChatText';
import { useTheme } from '../../../contexts/theme-context';
import { prependCallerName } from '../../../core/chat/call-notice';
import { getFormattedText } from '../../../core/chat/formatted-text';
import type { MessageRow } from '../list/message-rows';
import { Bubble } from './Bubble';
import { DayLabel } from './DayLabel';
import { useMessageContext } from './message-context';

export function MessageItem({ row }: { row: MessageRow }) {
  const { message, startsDay, startsGroup } = row;
  const { colors } = useTheme();
  const { senders, foldedQuery, activeMatchIndex, flashedIndex } = useMessageContext();
  const sender = senders.get(message.senderId);
  const highlight = { foldedQuery, isActive: message.index === activeMatchIndex };

  return (
    <View testID={`message-${message.index}`} className={startsGroup ? 'pt-1.5' : ''}>
      {startsDay && (
        <View className="pb-2.5 pt-1.5">
          <DayLabel date={message.sentAt} />
        </View>
      )}
      <View className="px-3 py-px">
        {message.index === flashedIndex && (
          <View testID="flashed-message" className="absolute inset-0 bg-accent opacity-25" />
        )}
        {sender ? (
          <Bubble row={row} sender={sender} highlight={highlight} />
        ) : (
          <View className="my-0.5 max-w-[90%] self-center rounded-xl bg-accentSubtle px-3 py-1.5">
            <ChatText
              content={prependCallerName(message, getFormattedText(message))}
              color={colors.textMuted}
              fontSize={13}
              textAlign="center"
              highlight={highlight}
            />
          </View>
        )}
      </View>
    </View>
  );
}
