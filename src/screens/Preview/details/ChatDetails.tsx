import { useState } from 'react';

import { RenameDialog } from '../../../components/RenameDialog';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { getChatTitle } from '../../../core/chat/chat-import';
import type { Sender } from '../senders';
import { ChatSummary } from './ChatSummary';
import { ParticipantList } from './ParticipantList';
import { useChatPreferences } from './use-chat-preferences';

export function ChatDetails() {
  const { chatImport } = useLoadedChat();
  const { setOwner, renameChat, renameParticipant } = useChatPreferences();
  const [renameTarget, setRenameTarget] = useState<Sender | 'chat' | null>(null);

  function saveName(name: string) {
    if (renameTarget === 'chat') renameChat(name);
    else if (renameTarget) renameParticipant(renameTarget, name);
    setRenameTarget(null);
  }

  const dialogProps = { onSave: saveName, onCancel: () => setRenameTarget(null) };

  return (
    <>
      <ParticipantList
        header={<ChatSummary onRenameChat={() => setRenameTarget('chat')} />}
        onSelectOwner={setOwner}
        onRename={setRenameTarget}
      />
      {renameTarget === 'chat' && (
        <RenameDialog
          {...dialogProps}
          title="Rename chat"
          currentName={getChatTitle(chatImport)}
          originalName={chatImport.chatName}
        />
      )}
      {renameTarget !== null && renameTarget !== 'chat' && (
        <RenameDialog
          {...dialogProps}
          title="Rename person"
          currentName={renameTarget.name}
          originalName={renameTarget.displayName}
        />
      )}
    </>
  );
}
