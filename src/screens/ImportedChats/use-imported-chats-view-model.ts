import { useState } from 'react';

import type { ChatImport } from '../../core/chat/chat-import';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useStorageAction } from '../../hooks/use-storage-action';
import { useAppSelector } from '../../store/hooks';
import { deleteChatImport } from '../../store/import-thunks';
import { selectChatImports } from '../../store/imports-slice';

export function useImportedChatsViewModel() {
  const runStorageAction = useStorageAction();
  const [chatsToDelete, setChatsToDelete] = useState<readonly ChatImport[]>([]);

  async function confirmDeletion() {
    setChatsToDelete([]);
    for (const chat of chatsToDelete) await runStorageAction(deleteChatImport(chat), 'A chat could not be deleted.');
  }

  return {
    chats: useAppSelector(selectChatImports),
    nowMs: useCurrentTime(),
    chatsToDelete,
    requestDeletion: setChatsToDelete,
    cancelDeletion: () => setChatsToDelete([]),
    confirmDeletion,
  };
}
