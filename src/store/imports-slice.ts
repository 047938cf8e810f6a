import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChatImport } from '../core/chat/chat-import';
import type { ImportSource } from '../services/import-sources';
import type { RootState } from './create-store';

export const chatImportsAdapter = createEntityAdapter<ChatImport>({
  sortComparer: (first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt),
});

export const importsSlice = createSlice({
  name: 'imports',
  // `pendingSources` holds what was picked or shared, until the Import screen starts on it.
  initialState: chatImportsAdapter.getInitialState({ pendingSources: [] as ImportSource[] }),
  reducers: {
    chatImportSaved: (state, { payload }: PayloadAction<ChatImport>) => chatImportsAdapter.setOne(state, payload),
    chatImportRemoved: (state, { payload }: PayloadAction<string>) => chatImportsAdapter.removeOne(state, payload),
    sourceEnqueued: (state, { payload }: PayloadAction<ImportSource>) => void state.pendingSources.push(payload),
    sourceDequeued: (state) => void state.pendingSources.shift(),
  },
});

export const { chatImportSaved, chatImportRemoved, sourceEnqueued, sourceDequeued } = importsSlice.actions;

const selectors = chatImportsAdapter.getSelectors((state: RootState) => state.imports);

/** Newest first. */
export const selectChatImports = selectors.selectAll;

export const selectChatImport: (state: RootState, importId: string) => ChatImport | undefined = selectors.selectById;

export const selectHasPendingSource = (state: RootState) => state.imports.pendingSources.length > 0;
