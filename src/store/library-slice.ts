import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { ExportFile } from '../core/library/export-file';
import type { RootState } from './create-store';

export const exportFilesAdapter = createEntityAdapter<ExportFile>({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

export const librarySlice = createSlice({
  name: 'library',
  initialState: exportFilesAdapter.getInitialState(),
  reducers: {
    exportFileSaved: exportFilesAdapter.setOne,
    exportFileRemoved: exportFilesAdapter.removeOne,
    exportFilesReconciled: exportFilesAdapter.setAll,
  },
});

export const { exportFileSaved, exportFileRemoved, exportFilesReconciled } = librarySlice.actions;

const selectors = exportFilesAdapter.getSelectors((state: RootState) => state.library);

/** Newest first. */
export const selectExportFiles = selectors.selectAll;

export const selectExportFile: (state: RootState, fileId: string) => ExportFile | undefined = selectors.selectById;
