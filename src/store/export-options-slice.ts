import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../core/exporter/export-options';
import type { RootState } from './create-store';

/** What the user changed since launch, keyed by import id, so that one chat's filters never apply to another. */
const initialState: Record<string, Partial<ExportOptions>> = {};

export const exportOptionsSlice = createSlice({
  name: 'exportOptions',
  initialState,
  reducers: {
    exportOptionsChanged(state, { payload }: PayloadAction<{ importId: string; changes: Partial<ExportOptions> }>) {
      state[payload.importId] = { ...state[payload.importId], ...payload.changes };
    },
  },
});

export const { exportOptionsChanged } = exportOptionsSlice.actions;

export const selectExportOptions = createSelector(
  [(state: RootState) => state.settings, (state: RootState, importId: string) => state.exportOptions[importId]],
  (settings, changes): ExportOptions => ({
    ...DEFAULT_EXPORT_OPTIONS,
    paper: settings.defaultPaper,
    clock: settings.defaultClock,
    ...changes,
  }),
);
