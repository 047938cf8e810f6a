import { html, type SafeHtml } from '../safe-html';

/** Outlines on a 24-unit grid. */
const ICON_PATHS = {
  photo: 'M6 4h12a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3zM3 17l6-6 5 5 2-2 5 4M16 8.5v.5',
  sticker: 'M21 13V7a4 4 0 0 0-4-4H7a4 4 0 0 0-4 4v10a4 4 0 0 0 4 4h6l8-8h-4a4 4 0 0 0-4 4v4M9 9v1M15 9v1',
  voice: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5 11a7 7 0 0 0 14 0M12 18v3',
  video: 'M5 6h8a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zM16 10l6-3v10l-6-3',
  gif: 'M3 12a9 9 0 0 1 18 0 9 9 0 0 1-18 0M10 8.5v7l6-3.5z',
  document: 'M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9l-6-6v6h6M9 13h6M9 17h6',
  contact: 'M8 8a4 4 0 0 1 8 0 4 4 0 0 1-8 0M4 21c0-8 16-8 16 0',
  unknown: 'M18 7v8a6 6 0 0 1-12 0V7a4 4 0 0 1 8 0v8a2 2 0 0 1-4 0V8',
  forwarded: 'M14 5l7 7-7 7M21 12H11a8 8 0 0 0-8 7',
  deleted: 'M3 12a9 9 0 0 1 18 0 9 9 0 0 1-18 0M6 6l12 12',
  search: 'M4 11a7 7 0 0 1 14 0 7 7 0 0 1-14 0M16 16l5 5',
  calendar: 'M6 5h12a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM3 10h18M8 3v4M16 3v4',
  close: 'M6 6l12 12M18 6L6 18',
  up: 'M5 15l7-7 7 7',
  down: 'M5 9l7 7 7-7',
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): SafeHtml {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}
