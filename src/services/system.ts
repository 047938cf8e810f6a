import type { StoragePath } from './file-system';

export interface ShareSheet {
  /** Resolves when the sheet closes. The recipient sees the last segment of `path` as the file name. */
  shareFile(path: StoragePath, mimeType?: string): Promise<void>;
}

export interface LinkOpener {
  /** `url` has the scheme `http` or `https`. */
  openWebPage(url: string): Promise<void>;
  /** `url` has the scheme `mailto`. Rejects when no mail app is installed. */
  openMailApp(url: string): Promise<void>;
}

export interface BackgroundTasks {
  /** Runs `task` once and keeps the app alive meanwhile, as far as the system allows. `title` labels the notification. */
  runTask<Result>(title: string, task: () => Promise<Result>): Promise<Result>;
}

export interface Device {
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  model: string;
  osName: string;
  osVersion: string;
  appVersion: string;
  createUuid(): string;
}
