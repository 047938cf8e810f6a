import { Fragment } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, CardDivider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusView } from '../../components/StatusView';
import { getChatTitle } from '../../core/chat/chat-import';
import { formatBytes } from '../../core/format/quantities';
import { formatRemainingTime, IMPORT_RETENTION_DAYS } from '../../core/library/import-retention';
import { DeleteChatsDialog } from './DeleteChatsDialog';
import { useImportedChatsViewModel } from './use-imported-chats-view-model';

const RETENTION_TEXT = `A chat you import is kept for ${IMPORT_RETENTION_DAYS} days, so that you can export it again.`;

export function ImportedChatsScreen() {
  const { chats, nowMs, chatsToDelete, requestDeletion, cancelDeletion, confirmDeletion } = useImportedChatsViewModel();

  return (
    <Screen>
      <ScreenHeader title="Imported chats" />
      {chats.length === 0 ? (
        <StatusView icon="chatbubbles-outline" title="No imported chats" advice={RETENTION_TEXT} />
      ) : (
        <ScrollView contentContainerClassName="gap-5 p-6">
          <AppText tone="textMuted">{RETENTION_TEXT} Deleting it keeps your PDFs and web pages.</AppText>
          <Card>
            {chats.map((chat, index) => (
              <Fragment key={chat.id}>
                {index > 0 && <CardDivider />}
                <ListRow
                  leading={<Avatar name={getChatTitle(chat)} />}
                  label={getChatTitle(chat)}
                  description={`${formatBytes(chat.bytes)} · ${formatRemainingTime(chat.importedAt, nowMs)}`}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      label={`Delete ${getChatTitle(chat)}`}
                      color="danger"
                      size={22}
                      onPress={() => requestDeletion([chat])}
                    />
                  }
                />
              </Fragment>
            ))}
          </Card>
          {chats.length > 1 && <Button label="Delete all" variant="danger" onPress={() => requestDeletion(chats)} />}
        </ScrollView>
      )}
      <DeleteChatsDialog chats={chatsToDelete} onConfirm={confirmDeletion} onCancel={cancelDeletion} />
    </Screen>
  );
}
