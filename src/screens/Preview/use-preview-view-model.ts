import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { useHardwareBack } from '../../hooks/use-hardware-back';
import { INITIAL_TARGET } from './list/use-message-window';
import { useChatSearch } from './search/use-chat-search';
import { useMessageContextValue } from './use-message-context-value';

interface OpenSheet {
  name: 'details' | 'owner' | 'date' | 'matches';
  /** The first visible message when the sheet opened. */
  visibleIndex: number;
}

export function usePreviewViewModel() {
  const { chatImport, chat } = useLoadedChat();
  const router = useRouter();
  const [target, scrollTo] = useState(INITIAL_TARGET);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const visibleIndexRef = useRef(0);
  const search = useChatSearch(chat.messages, scrollTo);
  const messageContext = useMessageContextValue(search.result, scrollTo);
  useHardwareBack(search.isOpen && sheet === null, search.close);

  const isOwnerUnknown = chatImport.ownerParticipantId === null && chat.participants.length > 0;

  function openSheet(name: OpenSheet['name']) {
    Keyboard.dismiss();
    setSheet({ name, visibleIndex: visibleIndexRef.current });
  }

  return {
    target,
    sheet,
    search,
    messageContext,
    showsOwnerPrompt: isOwnerUnknown && !chatImport.isOwnerPromptDismissed && !search.isOpen,
    // An export must not start on the previous dates while a swap of day and month is being parsed.
    isExportDisabled: chat.dateOrder !== (chatImport.dateOrderOverride ?? chatImport.dateOrder),
    scrollTo,
    openSheet,
    closeSheet: () => setSheet(null),
    setVisibleIndex: (messageIndex: number) => void (visibleIndexRef.current = messageIndex),
    openExportOptions: () => router.navigate(`/chat/${chatImport.id}/export`),
  };
}
