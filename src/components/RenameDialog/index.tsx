import { useState } from 'react';

import { AppDialog } from '../AppDialog';
import { TextField } from '../TextField';

interface RenameDialogProps {
  title: string;
  currentName: string;
  /** The name that an empty field restores. Without it, an empty field cannot be saved. */
  originalName?: string;
  onSave(name: string): void;
  onCancel(): void;
}

const MAX_NAME_LENGTH = 100;

export function RenameDialog({ title, currentName, originalName, onSave, onCancel }: RenameDialogProps) {
  const [text, setText] = useState(currentName);
  const name = text.trim() || originalName;
  const saveName = () => name !== undefined && onSave(name);

  return (
    <AppDialog
      title={title}
      confirmLabel="Save"
      isConfirmDisabled={name === undefined}
      isDismissable={text === currentName}
      onConfirm={saveName}
      onCancel={onCancel}
    >
      <TextField
        label="Name"
        defaultValue={currentName}
        placeholder={originalName}
        maxLength={MAX_NAME_LENGTH}
        error={name === undefined ? 'Enter a name.' : null}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </AppDialog>
  );
}
