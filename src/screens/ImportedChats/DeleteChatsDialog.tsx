import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { getChatTitle, type ChatImport } from '../../core/chat/chat-import';
import { formatCount } from '../../core/format/quantities';

interface DeleteChatsDialogProps {
  /** The dialog is closed while this is empty. */
  chats: readonly ChatImport[];
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteChatsDialog({ chats, ...dialogProps }: DeleteChatsDialogProps) {
  const [firstChat] = chats;
  if (!firstChat) return null;

  const isSingleChat = chats.length === 1;
  return (
    <AppDialog
      {...dialogProps}
      title={isSingleChat ? 'Delete this chat?' : 'Delete all chats?'}
      confirmLabel="Delete"
      isDestructive
    >
      <AppText tone="textMuted">
        <AppText variant="bodyStrong">
          {isSingleChat ? getChatTitle(firstChat) : formatCount(chats.length, 'imported chat')}
        </AppText>{' '}
        will be removed from Chatfolio. Your PDFs and web pages stay, and nothing changes in your messenger.
      </AppText>
    </AppDialog>
  );
}
