import type { Chat } from '../core/chat/model';
import { createReporter } from '../core/reporting/reporter';
import { createChatImportRepository } from '../persistence/chat-import-repository';
import { createExportFileRepository } from '../persistence/export-file-repository';
import { loadInstallationId } from '../persistence/installation-repository';
import { createSettingsRepository } from '../persistence/settings-repository';
import type { Services } from '../services/services';

/** Creates the extra argument of every thunk. */
export function createDependencies(services: Services) {
  const { keyValueStore, device, crashReporter } = services;
  return {
    services,
    chatImportRepository: createChatImportRepository(keyValueStore),
    exportFileRepository: createExportFileRepository(keyValueStore),
    settingsRepository: createSettingsRepository(keyValueStore, device),
    reporter: createReporter(crashReporter, device, () => loadInstallationId(keyValueStore, device)),
    /** Holds a chat from its import until the Preview takes it, so that it is parsed once. Keyed by import id. */
    importedChats: new Map<string, Chat>(),
  };
}

export type Dependencies = ReturnType<typeof createDependencies>;
