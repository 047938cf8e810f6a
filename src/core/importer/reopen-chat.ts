import type { CoreServices } from '../../services/core-services';
import type { ChatImport } from '../chat/chat-import';
import type { Chat } from '../chat/model';
import type { Task } from '../tasks/task';
import { createFileIndex } from './file-index';
import type { ImportProgress } from './import-progress';
import { readChat } from './read-chat';
import { getContentDirectory, readManifest } from './work-directory';

/** Parses an earlier import again. Rejects with `importEvicted` when the system has cleared any of its files. */
export async function reopenChat(
  { files }: Pick<CoreServices, 'files'>,
  chatImport: ChatImport,
  task: Task<ImportProgress>,
): Promise<Chat> {
  const manifest = await readManifest(files, chatImport.workDir, task.signal);
  const contentDirectory = getContentDirectory(chatImport.workDir);
  const fileIndex = createFileIndex(contentDirectory, manifest.entries);
  const dateOrder = chatImport.dateOrderOverride ?? chatImport.dateOrder;
  return readChat(files, { ...manifest, contentDirectory, fileIndex, dateOrder }, task);
}
