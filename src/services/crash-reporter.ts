/** The allow-listed parts of an error. It has no message, because a message can quote a chat. */
export interface ReportedError {
  className: string;
  code: string | null;
  stackFrames: string[];
}

export type ReportedOperation = 'import' | 'reopen' | 'export' | 'library' | 'startup' | 'render';

export interface ReportedMetrics {
  durationMs?: number;
  messageCount?: number;
  mediaCount?: number;
  pageCount?: number;
  outputBytes?: number;
}

export interface ReportContext {
  operation: ReportedOperation;
  installationId: string;
  deviceModel: string;
  osName: string;
  osVersion: string;
  appVersion: string;
  metrics: ReportedMetrics;
}

export interface CrashReporter {
  /** `error` is null in the performance report of an operation that succeeded. */
  record(error: ReportedError | null, context: ReportContext): Promise<void>;
}
