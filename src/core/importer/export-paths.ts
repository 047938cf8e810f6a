import { hasExtension } from '../parser/media-names';

/** Archives made on Windows can separate directories with a backslash. */
const SEPARATOR_PATTERN = /[/\\]/;

/** The resource forks and settings that macOS adds to an archive or a directory. */
const METADATA_PATTERN = /(?:^|[/\\])(?:__MACOSX[/\\]|\._|\.DS_Store$)/;

export function splitPath(path: string): string[] {
  return path.split(SEPARATOR_PATTERN);
}

export function getFileName(path: string): string {
  return splitPath(path).at(-1) ?? '';
}

/** Returns `path` up to and including its last separator. */
export function getDirectoryPrefix(path: string): string {
  return path.slice(0, path.length - getFileName(path).length);
}

export function isMetadataPath(path: string): boolean {
  return METADATA_PATTERN.test(path);
}

export function isUnsafePath(path: string): boolean {
  return /^(?:[a-z]:)?[/\\]|(?:^|[/\\])\.\.(?:[/\\]|$)|\0/i.test(path);
}

/** Turns a display name, which another app chose, into one path segment. */
export function toSafeFileName(name: string): string {
  return /^\.{0,2}$/.test(name) ? 'chat.txt' : name.replace(/[/\\\0]/g, '_');
}

export function isTranscriptName(path: string): boolean {
  return /chat|whatsapp/i.test(getFileName(path));
}

export function isArchivePath(path: string): boolean {
  return /\.zip$/i.test(path) && !isMetadataPath(path);
}

/** Returns the text files. Where there is none, a share sheet may have dropped the transcript's extension. */
export function listTranscriptCandidates<Entry>(entries: readonly Entry[], getPath: (entry: Entry) => string): Entry[] {
  const filterByPath = (isMatch: (path: string) => boolean) =>
    entries.filter((entry) => isMatch(getPath(entry)) && !isMetadataPath(getPath(entry)));
  const textFiles = filterByPath((path) => /\.txt$/i.test(path));
  return textFiles.length > 0 ? textFiles : filterByPath((path) => isTranscriptName(path) && !hasExtension(path));
}
