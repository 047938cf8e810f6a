import { AppError } from '../core/errors/app-error';
import { MIME_TYPES, type ExportFile } from '../core/library/export-file';
import { createExportPath, getExportDirectory } from '../core/library/export-paths';
import type { FileSystem } from '../services/file-system';
import type { AppThunk } from './create-store';
import { exportFileRemoved, exportFileSaved, selectExportFiles } from './library-slice';

async function assertFileExists(files: FileSystem, { path }: ExportFile): Promise<void> {
  if ((await files.getInfo(path)) === null) throw new AppError('fileMissing', `path "${path}" does not exist`);
}

/** Moves the file at `file.path` to the path that its title determines, then indexes it. */
export function storeExportFile(file: ExportFile): AppThunk<Promise<ExportFile>> {
  return async (dispatch, getState, { services, exportFileRepository, reporter }) => {
    const storedFile = { ...file, path: createExportPath(file, selectExportFiles(getState())) };
    if (storedFile.path !== file.path) await services.files.move(file.path, storedFile.path);
    dispatch(exportFileSaved(storedFile));
    try {
      exportFileRepository.save(storedFile.id, storedFile);
    } catch (error) {
      // The file is in position, and the next start-up rebuilds its record from the path.
      reporter.reportFailure('library', error);
    }
    return storedFile;
  };
}

export function renameExportFile(file: ExportFile, title: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await assertFileExists(services.files, file);
    await dispatch(storeExportFile({ ...file, title }));
  };
}

export function shareExportFile(file: ExportFile): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await assertFileExists(services.files, file);
    await services.shareSheet.shareFile(file.path, MIME_TYPES[file.format]);
  };
}

/** Deletes the file first: the next start-up would recover a file that has no record. */
export function deleteExportFile(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, exportFileRepository }) => {
    await services.files.delete(getExportDirectory(fileId));
    dispatch(exportFileRemoved(fileId));
    exportFileRepository.remove(fileId);
  };
}
