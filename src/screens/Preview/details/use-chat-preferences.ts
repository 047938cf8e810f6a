import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { useShowNotice } from '../../../contexts/notice-context';
import type { ChatPreferences } from '../../../core/chat/chat-import';
import type { Participant } from '../../../core/chat/model';
import { swapDayAndMonth } from '../../../core/parser/date-order';
import { useAppDispatch } from '../../../store/hooks';
import { updateChatPreferences } from '../../../store/import-thunks';

export function useChatPreferences() {
  const { chatImport } = useLoadedChat();
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();

  function saveChanges(changes: Partial<ChatPreferences>) {
    try {
      dispatch(updateChatPreferences(chatImport.id, changes));
    } catch {
      showNotice('That change could not be saved. Free up some space, then try again.');
    }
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
