import { version } from '../../../package.json';
import { getLastSegment } from '../../../src/core/storage-paths';
import type { KeyValueStore } from '../../../src/services/key-value-store';
import type { BackgroundTasks, Device, LinkOpener, ShareSheet } from '../../../src/services/system';
import { getServerUrl, server } from './client';

export const browserKeyValueStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

/** Sharing downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile(path) {
    const download = getLastSegment(path);
    Object.assign(document.createElement('a'), { href: getServerUrl('file', path), download }).click();
  },
};

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinks: LinkOpener = { openWebPage: openTab, openMailApp: openTab };

/** An export is the only task, so its end is when the server's Chromium can stop. */
export const browserBackgroundTasks: BackgroundTasks = {
  runTask: (_title, task) => task().finally(server.closePrinter),
};

export const browserDevice: Device = {
  locale: navigator.language,
  regionCode: new Intl.Locale(navigator.language).region ?? null,
  uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  model: 'Browser preview',
  osName: 'Web',
  osVersion: '',
  appVersion: version,
  createUuid: () => crypto.randomUUID(),
};
