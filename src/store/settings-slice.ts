import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../persistence/settings-repository';
import type { AppThunk } from './create-store';

const initialState: Settings = { theme: 'system', defaultClock: 'h24', defaultPaper: 'A4' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsSaved: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
});

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { settingsRepository }) => {
    const settings = { ...getState().settings, ...changes };
    settingsRepository.save(settings);
    dispatch(settingsSlice.actions.settingsSaved(settings));
  };
}
