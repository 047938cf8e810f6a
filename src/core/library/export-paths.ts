import type { StoragePath } from '../../services/file-system';
import { EXPORTS_DIRECTORY, getLastSegment } from '../storage-paths';
import { FILE_EXTENSIONS, type ExportFile } from './export-file';

/** At 4 UTF-8 bytes each, a name stays below the limit of 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 60;

/** Controls, lone surrogates, invisible and direction characters, and what Windows or a URL reserves. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFFFE\uFFFF/\\:*?"<>|%#]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

export function getExportDirectory(id: string): StoragePath {
  return `${EXPORTS_DIRECTORY}/${id}`;
}

function toSafeBaseName(title: string): string {
  const text = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = text === '' || WINDOWS_DEVICE_NAME.test(text) ? `Chat ${text}` : text;
  return [...name]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(/[. ]+$/, '');
}

/** Returns a path whose file name is readable, valid on every system, and not used by another of `libraryFiles`. */
export function createExportPath(
  { id, title, format }: Pick<ExportFile, 'id' | 'title' | 'format'>,
  libraryFiles: readonly ExportFile[],
): StoragePath {
  const otherFiles = libraryFiles.filter((file) => file.id !== id);
  const usedNames = new Set(otherFiles.map((file) => getLastSegment(file.path).toLowerCase()));
  const baseName = toSafeBaseName(title);

  let fileName = baseName + FILE_EXTENSIONS[format];
  for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber += 1) {
    fileName = `${baseName} (${copyNumber})${FILE_EXTENSIONS[format]}`;
  }
  return `${getExportDirectory(id)}/${fileName}`;
}
