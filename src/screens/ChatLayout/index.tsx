import { AppStack } from '../../components/AppStack';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { LoadedChatContext } from '../../contexts/loaded-chat-context';
import { getChatTitle } from '../../core/chat/chat-import';
import { ERROR_TEXTS } from '../../core/errors/error-texts';
import { useChatLayoutViewModel } from './use-chat-layout-view-model';

/** Loads the chat that the Preview, the Gallery, Export Options and Progress share. */
export function ChatLayout() {
  const { chatImport, loadedChat, fraction, errorCode, openImport } = useChatLayoutViewModel();

  if (loadedChat && !errorCode) {
    return (
      <LoadedChatContext value={loadedChat}>
        <AppStack />
      </LoadedChatContext>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={chatImport ? getChatTitle(chatImport) : 'Chat'} />
      {errorCode ? (
        <StatusView icon="alert-circle-outline" isError {...ERROR_TEXTS[errorCode]}>
          <Button label="Import it again" icon="add" onPress={openImport} />
        </StatusView>
      ) : (
        <StatusView icon="chatbubbles-outline" title="Opening the chat" advice="A long chat takes a moment.">
          <ProgressBar label="Opening the chat" fraction={fraction} />
        </StatusView>
      )}
    </Screen>
  );
}
