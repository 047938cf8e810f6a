import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getParticipantName } from '../../core/chat/chat-import';
import type { Message } from '../../core/chat/model';
import { formatShortDate, formatTime } from '../../core/format/dates';
import { useGoBack } from '../../hooks/use-go-back';
import { useAppSelector } from '../../store/hooks';

/** The pager copies its data to the UI thread, so it gets indexes instead of messages. */
function listPhotoIndexes(messages: readonly Message[]): number[] {
  return messages.filter(({ media }) => media?.type === 'photo' && media.file).map(({ index }) => index);
}

export function useGalleryViewModel() {
  const { messageIndex } = useLocalSearchParams<{ messageIndex?: string }>();
  const { chatImport, chat } = useLoadedChat();
  const clock = useAppSelector((state) => state.settings.defaultClock);
  const photoIndexes = useMemo(() => listPhotoIndexes(chat.messages), [chat]);
  const [initialPosition] = useState(() => Math.max(0, photoIndexes.indexOf(Number(messageIndex))));
  const [position, setPosition] = useState(initialPosition);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const pagerRef = useRef<GalleryRefType>(null);
  const isClosingRef = useRef(false);
  const goBack = useGoBack();

  const message = chat.messages[photoIndexes[position] ?? -1];
  const sender = chat.participants.find(({ id }) => id === message?.senderId);

  // The pager reports a released pull on every frame of its animation.
  function closeGallery() {
    if (!isClosingRef.current) goBack();
    isClosingRef.current = true;
  }

  return {
    pagerRef,
    photoIndexes,
    initialPosition,
    position,
    message,
    senderName: sender ? getParticipantName(chatImport, sender) : '',
    dateText: message ? `${formatShortDate(message.sentAt)}, ${formatTime(message.sentAt, clock)}` : '',
    areControlsVisible,
    setPosition,
    closeGallery,
    showPhoto: (nextPosition: number) => pagerRef.current?.setIndex(nextPosition),
    toggleControls: () => setAreControlsVisible((areVisible) => !areVisible),
  };
}
