import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CardDivider } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SelectionIcon } from '../../components/SelectionIcon';
import { Sheet } from '../../components/Sheet';
import { useLoadedChat } from '../../contexts/loaded-chat-context';
import { getParticipantName } from '../../core/chat/chat-import';
import type { Participant } from '../../core/chat/model';
import { formatCount } from '../../core/format/quantities';
import type { OptionsProps } from './options-props';

function CheckboxRow({ isChecked, ...rowProps }: ListRowProps & { isChecked: boolean }) {
  return (
    <View className="px-2">
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<SelectionIcon isSelected={isChecked} />}
      />
    </View>
  );
}

export function PeopleSheet({ options, onChange, onClose }: OptionsProps & { onClose(): void }) {
  const { chat, chatImport } = useLoadedChat();
  const participants = [...chat.participants].sort((first, second) => second.messageCount - first.messageCount);
  const selectedIds = options.participantIds ?? participants.map(({ id }) => id);
  const isEveryoneSelected = options.participantIds === null;

  function toggleParticipant(id: string) {
    const ids = selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id];
    onChange({ participantIds: ids.length === participants.length ? null : ids });
  }

  function renderParticipant({ item: participant }: { item: Participant }) {
    const name = getParticipantName(chatImport, participant);
    return (
      <CheckboxRow
        leading={<Avatar name={name} colorIndex={participant.colorIndex} />}
        label={name}
        description={formatCount(participant.messageCount, 'message')}
        isChecked={selectedIds.includes(participant.id)}
        onPress={() => toggleParticipant(participant.id)}
      />
    );
  }

  return (
    <Sheet title="People" hasList onClose={onClose}>
      <CheckboxRow
        leading={<Avatar name="" />}
        label="Everyone"
        description={`${selectedIds.length} of ${participants.length} chosen`}
        isChecked={isEveryoneSelected}
        onPress={() => onChange({ participantIds: isEveryoneSelected ? [] : null })}
      />
      <CardDivider />
      <BottomSheetFlatList
        data={participants}
        keyExtractor={({ id }: Participant) => id}
        renderItem={renderParticipant}
      />
    </Sheet>
  );
}
