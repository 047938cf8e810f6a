import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { createDependencies, type Dependencies } from './dependencies';
import { exportOptionsSlice } from './export-options-slice';
import { chatImportsAdapter, importsSlice } from './imports-slice';
import { exportFilesAdapter, librarySlice } from './library-slice';
import { settingsSlice } from './settings-slice';

const rootReducer = combineSlices(importsSlice, exportOptionsSlice, librarySlice, settingsSlice);

/** Creates the store with the stored records already loaded. */
export function createStore(services: Services) {
  const dependencies = createDependencies(services);
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      imports: chatImportsAdapter.setAll(importsSlice.getInitialState(), dependencies.chatImportRepository.loadAll()),
      library: exportFilesAdapter.setAll(librarySlice.getInitialState(), dependencies.exportFileRepository.loadAll()),
      settings: dependencies.settingsRepository.load(),
    },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
