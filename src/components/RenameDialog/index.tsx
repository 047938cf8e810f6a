import { useState } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '../../contexts/theme-context';
import { AppDialog } from '../AppDialog';
import { AppText, MAX_FONT_SCALE } from '../AppText';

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
  const { colors } = useTheme();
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
      <AppText variant="captionStrong" tone="textMuted">
        Name
      </AppText>
      <TextInput
        aria-label="Name"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        placeholder={originalName}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="done"
        className="-mt-1 min-h-[48px] rounded-xl border border-accent bg-background px-3.5 font-inter text-[15px] text-text"
      />
      {name === undefined && (
        <AppText variant="caption" tone="danger">
          Enter a name.
        </AppText>
      )}
    </AppDialog>
  );
}
