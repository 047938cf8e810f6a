import { View } from 'react-native';

import { formatFileSize } from '../../core/library/describe-export-file';
import { FORMAT_NAMES } from '../../core/library/export-file';
import type { FileActions } from '../../hooks/use-file-actions';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { RenameDialog } from '../RenameDialog';
import { ScreenPortal } from '../ScreenPortal';
import { Sheet } from '../Sheet';

/** The open menu or dialog of `useFileActions`. */
export function FileActionPrompt({ actions }: { actions: FileActions }) {
  const { prompt, startAction, closePrompt, renameFile, deleteFile } = actions;
  if (prompt === null) return null;
  const { action, file } = prompt;

  if (action === 'rename') {
    return (
      <RenameDialog
        title="Rename file"
        currentName={file.title}
        onSave={(title) => renameFile(file, title)}
        onCancel={closePrompt}
      />
    );
  }

  if (action === 'delete') {
    return (
      <AppDialog
        title="Delete this file?"
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteFile(file)}
        onCancel={closePrompt}
      >
        <AppText tone="textMuted">
          <AppText variant="bodyStrong">{file.title}</AppText> will be deleted from this phone. This cannot be undone.
        </AppText>
      </AppDialog>
    );
  }

  return (
    <ScreenPortal>
      <Sheet title={file.title} onClose={closePrompt}>
        <AppText variant="caption" tone="textMuted" className="px-6 pb-3">
          {FORMAT_NAMES[file.format]} · {formatFileSize(file)}
        </AppText>
        <View className="px-2">
          <ListRow icon="share-outline" label="Share" trailing={null} onPress={() => startAction('share', file)} />
          <ListRow icon="create-outline" label="Rename" trailing={null} onPress={() => startAction('rename', file)} />
          <ListRow
            icon="trash-outline"
            label="Delete"
            isDestructive
            trailing={null}
            onPress={() => startAction('delete', file)}
          />
        </View>
      </Sheet>
    </ScreenPortal>
  );
}
