import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import type { ChatPreferences } from '../../../core/chat/chat-import';
import type { Participant } from '../../../core/chat/model';
import { swapDayAndMonth } from '../../../core/parser/date-order';
import { useStorageAction } from '../../../hooks/use-storage-action';
import { updateChatPreferences } from '../../../store/import-thunks';

export function useChatPreferences() {
  const { chatImport } = useLoadedChat();
  const runStorageAction = useStorageAction();

  function saveChanges(changes: Partial<ChatPreferences>) {
    void runStorageAction(updateChatPreferences(chatImport.id, changes), 'That change could not be saved.');
  }

  function renameParticipant({ id, displayName }: Participant, name: string) {
    const { [id]: _previousAlias, ...otherAliases } = chatImport.participantAliases;
    saveChanges({ participantAliases: name === displayName ? otherAliases : { ...otherAliases, [id]: name } });
  }

  return {
    renameParticipant,
    renameChat: (name: string) => saveChanges({ chatNameAlias: name === chatImport.chatName ? null : name }),
    setOwner: (ownerParticipantId: string | null) => saveChanges({ ownerParticipantId, isOwnerPromptDismissed: true }),
    dismissOwnerPrompt: () => saveChanges({ isOwnerPromptDismissed: true }),
    setDayAndMonthSwapped: (isSwapped: boolean) =>
      saveChanges({ dateOrderOverride: isSwapped ? swapDayAndMonth(chatImport.dateOrder) : null }),
  };
}
