import { View } from 'react-native';

import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { MessageList } from './MessageList';
import { useMessageWindow, type ScrollTarget } from './use-message-window';
import { Wallpaper } from './Wallpaper';

interface ConversationProps {
  target: ScrollTarget;
  onJump(target: ScrollTarget): void;
  onFirstVisibleIndexChange(messageIndex: number): void;
}

export function Conversation({ target, onJump, onFirstVisibleIndexChange }: ConversationProps) {
  const { chat } = useLoadedChat();
  const { messageWindow, loadEarlierPage, loadLaterPage } = useMessageWindow(chat.messages, target);
  return (
    <View className="flex-1">
      <Wallpaper />
      {messageWindow && (
        <MessageList
          messageWindow={messageWindow}
          onJump={onJump}
          onStartReached={loadEarlierPage}
          onEndReached={loadLaterPage}
          onFirstVisibleIndexChange={onFirstVisibleIndexChange}
        />
      )}
    </View>
  );
}
