import { useBottomSheet } from '@gorhom/bottom-sheet';

import { AppText } from '../../../components/AppText';
import { ParticipantList } from './ParticipantList';
import { useChatPreferences } from './use-chat-preferences';

export function OwnerPicker() {
  const sheet = useBottomSheet();
  const { setOwner } = useChatPreferences();

  function selectOwner(participantId: string | null) {
    setOwner(participantId);
    sheet.close();
  }

  return (
    <ParticipantList
      header={
        <AppText tone="textMuted" className="px-6 pb-3">
          Your messages go on the right, here and in your exports.
        </AppText>
      }
      onSelectOwner={selectOwner}
    />
  );
}
