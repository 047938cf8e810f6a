import { isImportExpired } from '../core/library/import-retention';
import { reconcileExportFiles } from '../core/library/reconcile-export-files';
import { IMPORTS_DIRECTORY, TEMPORARY_DIRECTORY } from '../core/storage-paths';
import type { AppThunk } from './create-store';
import { deleteChatImport } from './import-thunks';
import { selectChatImport, selectChatImports } from './imports-slice';
import { exportFilesReconciled, selectExportFiles } from './library-slice';

type CleanupStep = AppThunk<Promise<void>>;

const reconcileLibrary: CleanupStep = async (dispatch, getState, { services, exportFileRepository }) => {
  const records = new Set(selectExportFiles(getState()));
  const exportFiles = await reconcileExportFiles(services.files, [...records]);
  dispatch(exportFilesReconciled(exportFiles));

  const idsOnDisk = new Set(exportFiles.map((file) => file.id));
  for (const { id } of records) if (!idsOnDisk.has(id)) exportFileRepository.remove(id);
  for (const file of exportFiles) if (!records.has(file)) exportFileRepository.save(file.id, file);
};

const deleteExpiredImports: CleanupStep = async (dispatch, getState) => {
  for (const chatImport of selectChatImports(getState())) {
    if (isImportExpired(Date.parse(chatImport.importedAt), Date.now())) await dispatch(deleteChatImport(chatImport));
  }
};

/** An unreadable record has no import date, so the modification time of its work directory decides. */
const removeExpiredUnreadableRecords: CleanupStep = async (_dispatch, getState, { services, chatImportRepository }) => {
  for (const importId of chatImportRepository.listIds()) {
    if (selectChatImport(getState(), importId)) continue;
    const info = await services.files.getInfo(`${IMPORTS_DIRECTORY}/${importId}`);
    if (info === null || isImportExpired(info.modifiedAtMs, Date.now())) chatImportRepository.remove(importId);
  }
};

const deleteUnindexedImports: CleanupStep = async (_dispatch, _getState, { services, chatImportRepository }) => {
  const indexedIds = new Set(chatImportRepository.listIds());
  for (const importId of await services.files.listNames(IMPORTS_DIRECTORY)) {
    if (!indexedIds.has(importId)) await services.files.delete(`${IMPORTS_DIRECTORY}/${importId}`);
  }
};

const deletePartialFiles: CleanupStep = (_dispatch, _getState, { services }) =>
  services.files.delete(TEMPORARY_DIRECTORY);

const deleteSystemCopies: CleanupStep = (_dispatch, _getState, { services }) => services.sources.deleteStaleCopies();

const CLEANUP_STEPS = [
  deletePartialFiles,
  deleteSystemCopies,
  deleteExpiredImports,
  removeExpiredUnreadableRecords,
  deleteUnindexedImports,
  reconcileLibrary,
];

/** Must finish before the first import or export starts. A step that fails does not stop the others. */
export function cleanUpStorage(): CleanupStep {
  return async (dispatch, _getState, { reporter }) => {
    for (const step of CLEANUP_STEPS) await dispatch(step).catch((error) => reporter.reportFailure('startup', error));
  };
}
