import type { ChatImport, ChatPreferences } from '../core/chat/chat-import';
import type { Chat } from '../core/chat/model';
import { AppError } from '../core/errors/app-error';
import { importChat } from '../core/importer/import-chat';
import type { ImportProgress } from '../core/importer/import-progress';
import { reopenChat } from '../core/importer/reopen-chat';
import { IMPORTS_DIRECTORY } from '../core/storage-paths';
import type { Task } from '../core/tasks/task';
import type { ImportSource } from '../services/import-sources';
import type { AppThunk } from './create-store';
import { chatImportRemoved, chatImportSaved, selectChatImport, sourceDequeued } from './imports-slice';

function saveChatImport(chatImport: ChatImport): AppThunk {
  return (dispatch, _getState, { chatImportRepository }) => {
    chatImportRepository.save(chatImport.id, chatImport);
    dispatch(chatImportSaved(chatImport));
  };
}

export function runImport(source: ImportSource, task: Task<ImportProgress>): AppThunk<Promise<ChatImport>> {
  return async (dispatch, _getState, { services, reporter, importedChats }) => {
    const startedAt = new Date();
    const request = { source, id: services.device.createUuid(), locale: services.device.locale };
    try {
      const { chatImport, chat } = await importChat(
        services,
        { ...request, importedAt: startedAt.toISOString() },
        task,
      );
      dispatch(saveChatImport(chatImport));
      importedChats.clear();
      importedChats.set(chatImport.id, chat);
      const { messageCount, mediaCount } = chatImport;
      reporter.reportSuccess('import', { durationMs: Date.now() - startedAt.getTime(), messageCount, mediaCount });
      return chatImport;
    } catch (error) {
      await services.files.delete(`${IMPORTS_DIRECTORY}/${request.id}`).catch(() => undefined);
      reporter.reportFailure('import', error);
      throw error;
    }
  };
}

export function loadChat(importId: string, task: Task<ImportProgress>): AppThunk<Promise<Chat>> {
  return async (_dispatch, getState, { services, reporter, importedChats }) => {
    const importedChat = importedChats.get(importId);
    importedChats.clear();
    if (importedChat) return importedChat;

    try {
      const chatImport = selectChatImport(getState(), importId);
      if (!chatImport) throw new AppError('importEvicted', `importId "${importId}" has no record`);
      return await reopenChat(services, chatImport, task);
    } catch (error) {
      reporter.reportFailure('reopen', error);
      throw error;
    }
  };
}

export function updateChatPreferences(importId: string, changes: Partial<ChatPreferences>): AppThunk {
  return (dispatch, getState) => {
    const chatImport = selectChatImport(getState(), importId);
    if (chatImport) dispatch(saveChatImport({ ...chatImport, ...changes }));
  };
}

/** Removes the record first: the next start-up deletes a work directory that has none. */
export function deleteChatImport(chatImport: ChatImport): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, chatImportRepository }) => {
    chatImportRepository.remove(chatImport.id);
    dispatch(chatImportRemoved(chatImport.id));
    await services.files.delete(chatImport.workDir);
  };
}

export function discardPendingSources(): AppThunk {
  return (dispatch, getState, { services, reporter }) => {
    for (const source of getState().imports.pendingSources) {
      dispatch(sourceDequeued());
      services.sources.releaseSource(source).catch((error) => reporter.reportFailure('import', error));
    }
  };
}

/** Removes and returns the oldest source that waits for its import. */
export function dequeueSource(): AppThunk<ImportSource | undefined> {
  return (dispatch, getState) => {
    const [source] = getState().imports.pendingSources;
    if (source) dispatch(sourceDequeued());
    return source;
  };
}
