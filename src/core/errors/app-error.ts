export type ErrorCode =
  | 'cancelled'
  | 'storageFull'
  | 'shareWithoutFile'
  | 'sourceUnreadable'
  | 'archiveDamaged'
  | 'archiveEncrypted'
  | 'archiveUnsafe'
  | 'tooManyFiles'
  | 'transcriptMissing'
  | 'transcriptAmbiguous'
  | 'transcriptTooLarge'
  | 'transcriptNotUtf8'
  | 'transcriptWithoutMessages'
  | 'transcriptDatesInvalid'
  | 'importEvicted'
  | 'dateRangeReversed'
  | 'noParticipantSelected'
  | 'noMessageSelected'
  | 'printFailed'
  | 'printTimedOut'
  | 'fileMissing'
  | 'unexpected';

/** An expected failure. `message` is for developers and can quote a chat; users see the text for `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Matches how POSIX, Android and iOS report a full disk. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|enough space|out of space/i;

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'unexpected';
}

/** Gives a service's rejection the code `fallbackCode`, unless its cause is already known. */
export function toAppError(error: unknown, fallbackCode: ErrorCode): AppError {
  if (error instanceof AppError) return error;
  const code = getErrorCode(error);
  return new AppError(code === 'unexpected' ? fallbackCode : code, String(error), { cause: error });
}
