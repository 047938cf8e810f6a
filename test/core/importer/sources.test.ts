import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { ImportProgress } from '../../../src/core/importer/import-progress';
import { reopenChat } from '../../../src/core/importer/reopen-chat';
import { createSilentTask } from '../../../src/core/tasks/task';
import { createImportHarness } from '../../support/import-harness';

const { services, writeDirectory, writeFile, writeZip, writeSharedFiles, runImport, listStoredPaths } =
  createImportHarness();
afterEach(() => services.files.delete('cache'));
afterAll(() => services.dispose());

const NAME = 'WhatsApp Chat with Ana.txt';
const PHOTO = 'IMG-20240315-WA0001.jpg';
const TRANSCRIPT = `\ufeff15/03/2024, 09:00 - Ana: ${PHOTO} (file attached)\r\n15/03/2024, 08:59 - Bo: Schön\r\n`;
const EXPORT = { [NAME]: TRANSCRIPT, [PHOTO]: 'jpeg' };
const NESTED_EXPORT = { [`a/b/${NAME}`]: TRANSCRIPT, [`a/b/${PHOTO}`]: 'jpeg', 'a/notes.txt': 'no chat' };

const readZip = async () => readFileSync(await writeZip('inner.zip', EXPORT));

describe.each([
  ['a zip', 'zip', () => writeZip('export.zip', EXPORT)],
  ['a ZIP64 archive', 'zip', () => writeZip('export.zip', EXPORT, true)],
  ['a zip with nested directories', 'zip', () => writeZip('export.zip', NESTED_EXPORT)],
  ['a zip inside a zip', 'zip', async () => writeZip('outer.zip', { 'Mein Chat.zip': await readZip(), 'a.txt': '' })],
  ['a directory that holds a zip', 'zip', async () => writeDirectory('Saved', { 'export.zip': await readZip() })],
  ['a directory', 'folder', () => writeDirectory('Saved', EXPORT)],
  ['a nested directory', 'folder', () => writeDirectory('Saved', NESTED_EXPORT)],
  ['a text file with its media', 'txt', () => writeSharedFiles(EXPORT)],
])('%s', (_, sourceKind, writeSource) => {
  it('gives the record of the import, with the hash of the unchanged transcript', async () => {
    const { chatImport, chat } = await runImport(await writeSource());

    expect(chatImport).toMatchObject({
      sourceKind,
      chatName: 'Ana',
      messageCount: 2,
      mediaCount: 1,
      firstAt: '2024-03-15T08:59:00',
      lastAt: '2024-03-15T09:00:00',
      ownerParticipantId: chat.participants[1].id,
      transcriptFileName: NAME,
      transcriptBytes: Buffer.byteLength(TRANSCRIPT),
      transcriptSha256: createHash('sha256').update(TRANSCRIPT).digest('hex'),
    });
  });

  it('keeps the media and no archive', async () => {
    const { chat } = await runImport(await writeSource());

    expect(await services.files.readBase64(chat.messages[0].media?.file?.path ?? '')).toBe(btoa('jpeg'));
    expect((await listStoredPaths()).filter((path) => path.endsWith('.zip'))).toEqual([]);
  });

  it('reopens as the same chat', async () => {
    const { chatImport, chat } = await runImport(await writeSource());

    expect(await reopenChat(services, chatImport, createSilentTask())).toEqual(chat);
  });
});

it('hashes a loose text file and leaves the original unchanged', async () => {
  const path = writeFile(NAME, TRANSCRIPT);
  const { chatImport } = await runImport(path);

  expect(chatImport.transcriptSha256).toBe(createHash('sha256').update(TRANSCRIPT).digest('hex'));
  expect(readFileSync(path, 'utf8')).toBe(TRANSCRIPT);
});

it('does not take an attached chat export for the transcript', async () => {
  const path = await writeZip('export.zip', {
    'WhatsApp Chat with Cy.txt': TRANSCRIPT.repeat(5),
    [NAME]: '15/03/2024, 09:00 - Ana: WhatsApp Chat with Cy.txt (file attached)\n',
  });

  expect((await runImport(path)).chatImport.transcriptFileName).toBe(NAME);
});

it('links a file whose name is decomposed on disk', async () => {
  const contents = { [NAME]: '15/03/2024, 09:00 - Ana: Caf\u00e9.pdf (file attached)\n', 'Cafe\u0301.pdf': 'pdf' };
  const { chat } = await runImport(writeDirectory('Saved', contents));

  expect(await services.files.getInfo(chat.messages[0].media?.file?.path ?? '')).toMatchObject({ bytes: 3 });
});

it('does not link a name that leaves the content directory', async () => {
  const { chatImport } = await runImport(writeFile(NAME, '15/03/2024, 09:00 - Ana: ../manifest.json (file attached)'));

  expect((await reopenChat(services, chatImport, createSilentTask())).messages[0].media?.file).toBeNull();
});

it('stores a file with a hostile display name inside the work directory', async () => {
  const source = writeSharedFiles({ [NAME]: TRANSCRIPT });
  if (source.kind === 'files') source.files[0].name = '../../../chat.txt';
  const { chatImport } = await runImport(source);

  expect((await listStoredPaths()).filter((path) => !path.startsWith(`imports/${chatImport.id}/`))).toEqual([]);
});

it('decodes characters that straddle the slices of a long transcript, and reports progress', async () => {
  const body = '😀é你'.repeat(20);
  const reports: ImportProgress[] = [];
  const task = { ...createSilentTask(), onProgress: (progress: ImportProgress) => reports.push(progress) };
  const { chat } = await runImport(writeFile(NAME, `15/03/2024, 09:00 - Ana: ${body}\n`.repeat(5000)), {}, task);

  expect(chat.messages.filter((message) => message.body === body)).toHaveLength(5000);
  const fractions = reports.filter(({ stage }) => stage === 'reading').map(({ fraction }) => fraction);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(reports.at(-1)).toEqual({ stage: 'reading', fraction: 1, lineCount: 5000, mediaCount: 0 });
});

describe('reopenChat', () => {
  it('uses the date order that the user chose', async () => {
    const { chatImport } = await runImport(writeFile(NAME, '04/03/2024, 09:00 - Ana: hello\n'));
    const chat = await reopenChat(services, { ...chatImport, dateOrderOverride: 'MDY' }, createSilentTask());

    expect(chat).toMatchObject({ dateOrder: 'MDY', messages: [{ sentAt: '2024-04-03T09:00:00' }] });
  });

  it.each([`content/${PHOTO}`, `content/${NAME}`, 'manifest.json', '.'])('rejects when %s is gone', async (path) => {
    const { chatImport } = await runImport(writeDirectory('Saved', EXPORT));
    await services.files.delete(`${chatImport.workDir}/${path}`);

    await expect(reopenChat(services, chatImport, createSilentTask())).rejects.toMatchObject({ code: 'importEvicted' });
  });

  it('reads a manifest of format version 1', async () => {
    const { chatImport } = await runImport(writeFile('_chat.txt', '[15/03/2024, 09:00:00] Bo: hi'));
    const entry = '{"relativePath":"_chat.txt","bytes":29}';
    const writer = await services.files.openWriter(`${chatImport.workDir}/manifest.json`);
    await writer.write(
      `{"version":1,"transcript":${entry},"entries":[${entry}],"containerNames":["WhatsApp Chat - Choir.zip"],"locale":"en-GB"}`,
    );
    await writer.close();

    expect(await reopenChat(services, chatImport, createSilentTask())).toMatchObject({ name: 'Choir' });
  });
});
