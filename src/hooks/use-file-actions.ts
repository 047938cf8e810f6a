import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ExportFile } from '../core/library/export-file';
import type { AppThunk } from '../store/create-store';
import { deleteExportFile, renameExportFile, shareExportFile } from '../store/library-thunks';
import { useExclusiveRunner } from './use-exclusive-runner';
import { useStorageAction } from './use-storage-action';

export type FileAction = 'showMenu' | 'share' | 'rename' | 'delete';

interface FilePrompt {
  action: Exclude<FileAction, 'share'>;
  file: ExportFile;
}

/** The state of Share, Rename and Delete. `FileActionPrompt` renders it. */
export function useFileActions(onDeleted?: () => void) {
  const runStorageAction = useStorageAction();
  const [prompt, setPrompt] = useState<FilePrompt | null>(null);
  const runExclusively = useExclusiveRunner();

  // A second tap would open a second share sheet, or move a file that has already moved.
  const runFileAction = useCallback(
    (thunk: AppThunk<unknown>, failureText: string) => runExclusively(() => runStorageAction(thunk, failureText)),
    [runExclusively, runStorageAction],
  );

  const startAction = useCallback(
    (action: FileAction, file: ExportFile) => {
      // The keyboard of the Library's search field would cover the menu or the dialog.
      Keyboard.dismiss();
      setPrompt(action === 'share' ? null : { action, file });
      if (action === 'share') void runFileAction(shareExportFile(file), 'The file could not be shared.');
    },
    [runFileAction],
  );

  const closePrompt = () => setPrompt(null);

  /** The dialog stays open after a failure, so that the typed title is kept. */
  async function renameFile(file: ExportFile, title: string) {
    if (await runFileAction(renameExportFile(file, title), 'The file could not be renamed.')) closePrompt();
  }

  async function deleteFile(file: ExportFile) {
    closePrompt();
    if (await runFileAction(deleteExportFile(file.id), 'The file could not be deleted.')) onDeleted?.();
  }

  return { prompt, startAction, closePrompt, renameFile, deleteFile };
}

export type FileActions = ReturnType<typeof useFileActions>;
