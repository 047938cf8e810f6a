import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SelectionIcon } from '../../../components/SelectionIcon';
import { useLoadedChat } from '../../../contexts/loaded-chat-context';
import { formatCount } from '../../../core/format/quantities';
import { useMessageContext } from '../message/message-context';
import type { Sender } from '../senders';

interface ParticipantListProps {
  header: ReactElement;
  onSelectOwner(participantId: string | null): void;
  /** Adds a rename button to each row. */
  onRename?(sender: Sender): void;
}

interface OwnerOptionProps {
  label: string;
  description?: string;
  avatar: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

function OwnerOption({ label, description, avatar, isSelected, onPress }: OwnerOptionProps) {
  return (
    <View className="flex-1">
      <ListRow
        role="radio"
        aria-checked={isSelected}
        label={label}
        description={description}
        leading={avatar}
        trailing={<SelectionIcon isSelected={isSelected} />}
        onPress={onPress}
      />
    </View>
  );
}

function describeSender({ name, displayName, messageCount, isOwner }: Sender): string {
  const details = [isOwner && 'Me', name !== displayName && displayName, formatCount(messageCount, 'message')];
  return details.filter(Boolean).join(' · ');
}

/** Lists the participants, most messages first, as the choices for "me". */
export function ParticipantList({ header, onSelectOwner, onRename }: ParticipantListProps) {
  const { chatImport } = useLoadedChat();
  const { senders } = useMessageContext();
  const sortedSenders = [...senders.values()].sort((first, second) => second.messageCount - first.messageCount);

  const renderSender = ({ item: sender }: { item: Sender }) => (
    <View className="flex-row items-center px-2">
      <OwnerOption
        label={sender.name}
        description={describeSender(sender)}
        avatar={<Avatar name={sender.name} colorIndex={sender.colorIndex} />}
        isSelected={sender.isOwner}
        onPress={() => onSelectOwner(sender.id)}
      />
      {onRename && (
        <IconButton
          icon="create-outline"
          label={`Rename ${sender.name}`}
          size={22}
          color="accent"
          onPress={() => onRename(sender)}
        />
      )}
    </View>
  );

  const footer = (
    <View className={`flex-row pb-6 pl-2 ${onRename ? 'pr-[52px]' : 'pr-2'}`}>
      <OwnerOption
        label="None of them"
        avatar={<Avatar name="" icon="remove" />}
        isSelected={chatImport.ownerParticipantId === null && chatImport.isOwnerPromptDismissed}
        onPress={() => onSelectOwner(null)}
      />
    </View>
  );

  return (
    <BottomSheetFlatList
      data={sortedSenders}
      keyExtractor={({ id }: Sender) => id}
      renderItem={renderSender}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
