import type { ExportFile } from '../core/library/export-file';
import { createExportPath, getExportDirectory } from '../core/library/export-paths';
import type { AppThunk } from './create-store';
import { exportFileRemoved, exportFileSaved, selectExportFiles } from './library-slice';

/** Moves the file at `file.path` to the path that its title determines, then indexes it. */
export function storeExportFile(file: ExportFile): AppThunk<Promise<ExportFile>> {
  return async (dispatch, getState, { services, exportFileRepository }) => {
    const storedFile = { ...file, path: createExportPath(file, selectExportFiles(getState())) };
    if (storedFile.path !== file.path) await services.files.move(file.path, storedFile.path);
    exportFileRepository.save(storedFile.id, storedFile);
    dispatch(exportFileSaved(storedFile));
    return storedFile;
  };
}

/** Deletes the file first: the next start-up would recover a file that has no record. */
export function deleteExportFile(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, exportFileRepository }) => {
    await services.files.delete(getExportDirectory(fileId));
    exportFileRepository.remove(fileId);
    dispatch(exportFileRemoved(fileId));
  };
}
