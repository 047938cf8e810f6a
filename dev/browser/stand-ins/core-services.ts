import type { CoreServices } from '../../../src/services/core-services';
import { INBOX_DIRECTORY } from '../protocol';
import { getServerUrl, server } from './client';

/** Returns `cache/inbox/<id>`, the directory that holds one picked source. */
function getInboxEntry(uri: string): string {
  return uri.split('/', 3).join('/');
}

/** The services of `dev/node`, called through the development server. */
export const remoteCoreServices: CoreServices = {
  files: {
    getInfo: server.getInfo,
    listNames: server.listNames,
    listFiles: server.listFiles,
    readRange: server.readRange,
    readBase64: server.readBase64,
    computeSha256: server.computeSha256,
    move: server.move,
    delete: server.delete,
    getFreeBytes: server.getFreeBytes,
    getUri: (path) => getServerUrl('file', path),
    async openWriter(path) {
      await server.createFile(path);
      return { write: (data) => server.appendFile(path, data), close: async () => undefined };
    },
  },
  sources: {
    async listDirectory(uri, maxFileCount) {
      const entries = (await server.listFiles(uri)).slice(0, maxFileCount);
      return entries.map(({ relativePath, bytes }) => ({ uri: `${uri}/${relativePath}`, name: relativePath, bytes }));
    },
    copyFile: server.copyFile,
    async releaseSource(source) {
      const uri = source.kind === 'directory' ? source.uri : source.files[0]?.uri;
      if (uri !== undefined) await server.delete(getInboxEntry(uri));
    },
    deleteStaleCopies: () => server.delete(INBOX_DIRECTORY),
  },
  archives: {
    listEntries: server.listEntries,
    extract: (archivePath, outputDirectory) => server.extract(archivePath, outputDirectory),
  },
  printer: { printToFile: server.printToFile },
  images: { encodeImage: server.encodeImage },
  fonts: { readFontBase64: server.readFontBase64 },
};
