import type { CoreServices } from '../../services/core-services';
import type { FileEntry, StoragePath } from '../../services/file-system';
import type { ImportSource, SourceFile } from '../../services/import-sources';
import type { SourceKind } from '../chat/chat-import';
import { AppError } from '../errors/app-error';
import type { Task } from '../tasks/task';
import { copyFiles, listSourceFiles } from './copy-files';
import {
  getDirectoryPrefix,
  getFileName,
  isArchivePath,
  isMetadataPath,
  listTranscriptCandidates,
} from './export-paths';
import { extractArchive, hasZipSignature } from './extract-archive';
import type { ImportProgress } from './import-progress';
import { assertCandidateSizes, assertTranscriptSize } from './limits';
import { selectLikeliestText, selectTranscript } from './select-transcript';
import type { ImportManifest } from './work-directory';

export type ImportServices = Pick<CoreServices, 'files' | 'sources' | 'archives'>;

interface UnpackContext extends ImportServices, Task<ImportProgress> {
  contentDirectory: StoragePath;
  /** Holds one file until its signature is known, and an archive until it is extracted. */
  stagingPath: StoragePath;
  locale: string;
}

interface UnpackedExport extends Omit<ImportManifest, 'locale'> {
  sourceKind: SourceKind;
}

const MAX_ARCHIVE_DEPTH = 3;

async function listContent({ files, contentDirectory }: UnpackContext): Promise<FileEntry[]> {
  return (await files.listFiles(contentDirectory)).filter(({ relativePath }) => !isMetadataPath(relativePath));
}

/** Returns the only archive among `entries`, or null when there is none. */
function findInnerArchive<Entry>(entries: Entry[], getPath: (entry: Entry) => string): Entry | null {
  const archives = entries.filter((entry) => isArchivePath(getPath(entry)));
  if (archives.length > 1) throw new AppError('transcriptAmbiguous', `${archives.length} archives and no transcript`);
  return archives[0] ?? null;
}

/** Unpacks the archive at `stagingPath`. `containerNames` starts with its name. */
async function unpackArchive(context: UnpackContext, containerNames: string[], depth = 1): Promise<UnpackedExport> {
  const { files, contentDirectory, stagingPath } = context;
  await extractArchive(context, stagingPath, contentDirectory, context);
  const entries = await listContent(context);
  const transcript = await selectTranscript(context, entries);
  const canDescend = !transcript && depth < MAX_ARCHIVE_DEPTH;
  const innerArchive = canDescend ? findInnerArchive(entries, ({ relativePath }) => relativePath) : null;
  if (!innerArchive) {
    return { sourceKind: 'zip', transcript: transcript ?? selectLikeliestText(entries), entries, containerNames };
  }
  await files.move(`${contentDirectory}/${innerArchive.relativePath}`, stagingPath);
  await files.delete(contentDirectory);
  return unpackArchive(context, [getFileName(innerArchive.relativePath), ...containerNames], depth + 1);
}

function createCopyTask({ signal, onProgress }: UnpackContext, fileCount: number, isMedia: boolean): Task<number> {
  return {
    signal,
    onProgress(copiedCount) {
      const fraction = isMedia ? copiedCount / fileCount : 0;
      onProgress({ stage: 'copying', fraction, lineCount: 0, mediaCount: isMedia ? copiedCount : 0 });
    },
  };
}

async function unpackFile(context: UnpackContext, file: SourceFile): Promise<UnpackedExport> {
  const { files, contentDirectory, stagingPath } = context;
  const name = getFileName(file.name);
  if (/\.txt$/i.test(name)) assertTranscriptSize(file.bytes ?? 0);
  await copyFiles(context, [file], () => stagingPath, createCopyTask(context, 1, false));
  if (await hasZipSignature(files, stagingPath)) return unpackArchive(context, [name]);
  if (isArchivePath(name)) throw new AppError('archiveDamaged', `file "${name}" has no zip signature`);

  await files.move(stagingPath, `${contentDirectory}/${name}`);
  const [transcript] = await files.listFiles(contentDirectory);
  if (!transcript) throw new AppError('sourceUnreadable', `file "${name}" was not copied`);
  return { sourceKind: 'txt', transcript, entries: [transcript], containerNames: [] };
}

/** Copies the text files first, so that a directory without a chat is refused before its other files are copied. */
async function unpackFiles(context: UnpackContext, sourceFiles: SourceFile[], source: ImportSource) {
  const copyToContent = (selection: SourceFile[], isMedia: boolean) => {
    const getDestination = ({ name }: SourceFile) => `${context.contentDirectory}/${name}`;
    return copyFiles(context, selection, getDestination, createCopyTask(context, selection.length, isMedia));
  };
  const textFiles = listTranscriptCandidates(sourceFiles, ({ name }) => name);
  const textNames = new Set(textFiles.map(({ name }) => name));
  if (textNames.size < textFiles.length) throw new AppError('transcriptAmbiguous', 'two text files have one name');
  assertCandidateSizes(textFiles, ({ name }) => name);
  await copyToContent(textFiles, false);

  const textEntries = await listContent(context);
  const selectedEntry = await selectTranscript(context, textEntries);
  const archive = selectedEntry ? null : findInnerArchive(sourceFiles, ({ name }) => name);
  if (archive) {
    await context.files.delete(context.contentDirectory);
    return unpackFile(context, archive);
  }

  const transcript = selectedEntry ?? selectLikeliestText(textEntries);
  assertTranscriptSize(transcript.bytes);
  const prefix = getDirectoryPrefix(transcript.relativePath).normalize();
  const isMedia = ({ name }: SourceFile) =>
    !textNames.has(name) && (prefix === '' || name.normalize().startsWith(prefix));
  const mediaFiles = new Map(sourceFiles.filter(isMedia).map((file) => [file.name, file]));
  if (selectedEntry) await copyToContent([...mediaFiles.values()], true);

  const isDirectory = source.kind === 'directory';
  const sourceKind: SourceKind = isDirectory ? 'folder' : 'txt';
  return {
    sourceKind,
    transcript,
    entries: await listContent(context),
    containerNames: isDirectory ? [source.name] : [],
  };
}

/** Fills the content directory from `source`, and finds the transcript in it. */
export async function unpackSource(context: UnpackContext, source: ImportSource): Promise<UnpackedExport> {
  context.onProgress({ stage: 'copying', fraction: 0, lineCount: 0, mediaCount: 0 });
  const sourceFiles = await listSourceFiles(context.sources, source, context.signal);
  const [firstFile] = sourceFiles;
  const isSingleFile = firstFile && source.kind === 'files' && sourceFiles.length === 1;
  return isSingleFile ? unpackFile(context, firstFile) : unpackFiles(context, sourceFiles, source);
}
