import type { StoragePath } from '../../services/file-system';
import type { DateOrder, ExportPlatform, Participant, WallClockTime } from './model';

export const SOURCE_KINDS = ['zip', 'txt', 'folder'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** What the user decides in the chat details sheet. */
export interface ChatPreferences {
  chatNameAlias: string | null;
  /** Starts as `Chat.inferredOwnerId`. */
  ownerParticipantId: string | null;
  isOwnerPromptDismissed: boolean;
  /** Keyed by participant id. */
  participantAliases: Record<string, string>;
  dateOrderOverride: DateOrder | null;
}

/** The stored record of an import. Its messages are parsed again from the work directory. */
export interface ChatImport extends ChatPreferences {
  id: string;
  sourceKind: SourceKind;
  platform: ExportPlatform;
  chatName: string;
  isGroup: boolean;
  /** An ISO instant. */
  importedAt: string;
  workDir: StoragePath;
  /** The total size of the files in `workDir`. */
  bytes: number;
  messageCount: number;
  mediaCount: number;
  firstAt: WallClockTime;
  lastAt: WallClockTime;
  /** The order that the import detected. */
  dateOrder: DateOrder;
  transcriptFileName: string;
  transcriptBytes: number;
  transcriptSha256: string;
}

export function getChatTitle(chatImport: ChatImport): string {
  return chatImport.chatNameAlias ?? chatImport.chatName;
}

export function getParticipantName(preferences: ChatPreferences, participant: Participant): string {
  return preferences.participantAliases[participant.id] ?? participant.displayName;
}
