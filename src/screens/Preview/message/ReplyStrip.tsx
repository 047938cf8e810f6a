import { Pressable, View } from 'react-native';

import { ChatText } from '../../../components/ChatText';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { useTheme } from '../../../contexts/theme-context';
import { parseFormattedText } from '../../../core/chat/formatted-text';
import { MEDIA_LABELS } from '../../../core/chat/media-labels';
import type { Quote } from '../../../core/chat/model';
import { getSenderColor } from '../../../styles/colors';
import { useBubble } from './bubble-context';
import { useMessageContext } from './message-context';

export function ReplyStrip({ quote }: { quote: Quote }) {
  const { scheme, colors } = useTheme();
  const { chat } = useLoadedChat();
  const { senders, showQuotedMessage } = useMessageContext();
  const { message, isOwn, mutedTone, insetClassName } = useBubble();

  const target = message.replyToIndex === null ? undefined : chat.messages[message.replyToIndex];
  const sender = [...senders.values()].find(({ displayName }) => displayName === quote.senderName);
  const name = sender?.name ?? quote.senderName;
  const senderColor = sender ? getSenderColor(scheme, sender.colorIndex) : colors.textMuted;
  const nameColor = isOwn ? colors.onAccent : senderColor;
  const text = parseFormattedText(quote.text).text || MEDIA_LABELS[target?.media?.type ?? 'unknown'];

  return (
    <Pressable
      role="button"
      aria-label={`Reply to ${name}: ${text}`}
      disabled={!target}
      onPress={() => target && showQuotedMessage(target.index)}
      className={`min-h-[44px] flex-row overflow-hidden rounded-[14px] active:opacity-70 ${insetClassName}`}
    >
      <View className="my-2 ml-2 w-[3px] rounded-full" style={{ backgroundColor: nameColor }} />
      <View className="shrink grow py-1.5 pl-2 pr-3">
        <ChatText content={name} color={nameColor} fontSize={13} emphasis="bold" numberOfLines={1} />
        <ChatText content={text} color={colors[mutedTone]} fontSize={13} numberOfLines={2} />
      </View>
    </Pressable>
  );
}
