import { File, Paths } from 'expo-file-system';

import type { StoragePath } from '../services/file-system';

/**
 * Escapes every reserved character. `Paths.join` leaves `[`, `]` and `|` as they are: Android then refuses the URI,
 * and iOS escapes all of it a second time.
 */
export function joinUri(directoryUri: string, relativePath: string): string {
  const segments = relativePath.split('/');
  if (segments.includes('..')) throw new Error(`relativePath "${relativePath}" is outside "${directoryUri}"`);
  return [directoryUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

export function resolveUri(path: StoragePath): string {
  const [rootName, ...segments] = path.split('/');
  if (rootName === 'cache') return joinUri(Paths.cache.uri, segments.join('/'));
  if (rootName === 'documents') return joinUri(Paths.document.uri, segments.join('/'));
  throw new Error(`path "${path}" starts with neither "cache" nor "documents"`);
}

/** Creates the parent directories of `path`, but not the file. */
export function prepareOutputFile(path: StoragePath): File {
  const file = new File(resolveUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * Gives one spelling to the `file:` URIs of one file. iOS varies the escaping, the Unicode form and the `/private`
 * prefix. Returns null for any other scheme and for a malformed escape.
 */
export function getCanonicalPath(uri: string): string | null {
  const escapedPath = /^file:\/\/(?:\/private)?(\/[^?#]*)/.exec(uri)?.[1];
  if (escapedPath === undefined) return null;
  try {
    return Paths.normalize(decodeURIComponent(escapedPath)).normalize('NFC');
  } catch {
    return null;
  }
}

/** Returns the last component of a file path or of an Android document id, such as `primary:Download/Chat`. */
export function getUriName(uri: string): string {
  const name = Paths.basename(uri).normalize('NFC');
  return uri.startsWith('content:') ? name.replace(/^.*:/, '') : name;
}
