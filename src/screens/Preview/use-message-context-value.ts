import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { useServices } from '../../contexts/services-context';
import { useAppSelector } from '../../store/hooks';
import type { ScrollTarget } from './list/use-message-window';
import type { MessageContextValue } from './message/message-context';
import type { SearchResult } from './search/use-chat-search';
import { indexSenders } from './senders';
import { createVoicePlayback } from './voice/voice-playback';

const FLASH_DURATION_MS = 1500;

export function useMessageContextValue(
  { foldedQuery, matchIndexes, position }: SearchResult,
  scrollTo: (target: ScrollTarget) => void,
): MessageContextValue {
  const { chatImport, chat } = useLoadedChat();
  const { audio } = useServices();
  const router = useRouter();
  const clock = useAppSelector((state) => state.settings.defaultClock);
  const senders = useMemo(() => indexSenders(chat.participants, chatImport), [chat, chatImport]);
  const [playback] = useState(() => createVoicePlayback(audio));
  const [flashedIndex, setFlashedIndex] = useState<number | null>(null);

  const showsSenderNames = chat.isGroup || chatImport.ownerParticipantId === null;
  const activeMatchIndex = matchIndexes[position] ?? null;
  const importId = chatImport.id;

  // The cleanup runs when another screen opens, and on unmount.
  useFocusEffect(useCallback(() => playback.stop, [playback]));

  useEffect(() => {
    if (flashedIndex === null) return undefined;
    const timeout = setTimeout(() => setFlashedIndex(null), FLASH_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [flashedIndex]);

  return useMemo(
    () => ({
      senders,
      showsSenderNames,
      clock,
      foldedQuery,
      activeMatchIndex,
      flashedIndex,
      playback,
      showQuotedMessage(messageIndex) {
        scrollTo({ messageIndex, viewPosition: 0.3 });
        setFlashedIndex(messageIndex);
      },
      openPhoto(messageIndex) {
        Keyboard.dismiss();
        router.navigate(`/chat/${importId}/gallery?messageIndex=${messageIndex}`);
      },
    }),
    [
      senders,
      showsSenderNames,
      clock,
      foldedQuery,
      activeMatchIndex,
      flashedIndex,
      playback,
      scrollTo,
      router,
      importId,
    ],
  );
}
