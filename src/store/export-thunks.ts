import type { ChatImport } from '../core/chat/chat-import';
import type { Chat } from '../core/chat/model';
import { exportChat } from '../core/exporter/export-chat';
import type { ExportProgress } from '../core/exporter/export-progress';
import { getLocalCalendarDate } from '../core/format/dates';
import type { ExportFile } from '../core/library/export-file';
import { getExportDirectory } from '../core/library/export-paths';
import { TEMPORARY_DIRECTORY } from '../core/storage-paths';
import type { Task } from '../core/tasks/task';
import type { AppThunk } from './create-store';
import { selectExportOptions } from './export-options-slice';
import { storeExportFile } from './library-thunks';

/** The notification shows on the lock screen, so it does not name the chat. */
const NOTIFICATION_TITLE = 'Exporting your chat';

/** Writes the export under a temporary name, then adds it to the Library. A failure leaves the Library unchanged. */
export function runExport(
  chat: Chat,
  chatImport: ChatImport,
  task: Task<ExportProgress>,
): AppThunk<Promise<ExportFile>> {
  return async (dispatch, getState, { services, reporter }) => {
    const startedAt = new Date();
    const id = services.device.createUuid();
    const options = selectExportOptions(getState(), chatImport.id);
    const outputPath = `${TEMPORARY_DIRECTORY}/${id}`;

    async function writeAndStoreFile(): Promise<ExportFile> {
      const request = { chat, chatImport, options, outputPath, createdOn: getLocalCalendarDate(startedAt) };
      const { title, bytes, pageCount, messageCount, mediaCount } = await exportChat(services, request, task);
      const file = await dispatch(
        storeExportFile({
          id,
          importId: chatImport.id,
          title,
          format: options.format,
          path: outputPath,
          bytes,
          pageCount,
          createdAt: new Date().toISOString(),
          optionsSnapshot: options,
        }),
      );
      reporter.reportSuccess('export', {
        durationMs: Date.now() - startedAt.getTime(),
        messageCount,
        mediaCount,
        pageCount: pageCount ?? undefined,
        outputBytes: bytes,
      });
      return file;
    }

    try {
      return await services.backgroundTasks.runTask(NOTIFICATION_TITLE, writeAndStoreFile);
    } catch (error) {
      await Promise.allSettled([outputPath, getExportDirectory(id)].map((path) => services.files.delete(path)));
      reporter.reportFailure('export', error);
      throw error;
    }
  };
}
