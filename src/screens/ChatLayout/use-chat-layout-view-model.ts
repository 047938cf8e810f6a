import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import type { Chat } from '../../core/chat/model';
import { getErrorCode, type ErrorCode } from '../../core/errors/app-error';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadChat } from '../../store/import-thunks';
import { selectChatImport } from '../../store/imports-slice';

export function useChatLayoutViewModel() {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const chatImport = useAppSelector((state) => selectChatImport(state, importId));
  const [chat, setChat] = useState<Chat | null>(null);
  const [fraction, setFraction] = useState(0);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  // A changed date order parses the chat again. The previous result stays on screen meanwhile.
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(loadChat(importId, { signal, onProgress: (progress) => setFraction(progress.fraction) })).then(
      (loadedChat) => !signal.aborted && setChat(loadedChat),
      (error) => !signal.aborted && setErrorCode(getErrorCode(error)),
    );
    return () => controller.abort();
  }, [dispatch, importId, chatImport?.dateOrderOverride]);

  const loadedChat = useMemo(() => (chatImport && chat ? { chatImport, chat } : null), [chatImport, chat]);

  return { chatImport, loadedChat, fraction, errorCode, openImport: () => router.replace('/import') };
}
