import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryKeyValueStore } from '../../dev/fakes/memory-key-value-store';
import { getChatTitle, getParticipantName } from '../../src/core/chat/chat-import';
import { createSilentTask } from '../../src/core/tasks/task';
import { loadInstallationId } from '../../src/persistence/installation-repository';
import type { KeyValueStore } from '../../src/services/key-value-store';
import type { AppStore } from '../../src/store/create-store';
import { exportOptionsChanged } from '../../src/store/export-options-slice';
import { runExport } from '../../src/store/export-thunks';
import { loadChat } from '../../src/store/import-thunks';
import { selectChatImport } from '../../src/store/imports-slice';
import { selectExportFiles } from '../../src/store/library-slice';
import STORED_VALUES from '../fixtures/storage/release-1.0.0/key-value-store.json';
import { setUpTestServices } from '../support/create-test-services';
import { launchStore } from '../support/launch-store';

/** What release 1.0.0 wrote, byte for byte. When a test here fails, add a migration and leave the fixture unchanged. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage/release-1.0.0');
const DAY_AFTER_IMPORTS_MS = Date.parse('2027-01-11T12:00Z');

const getServices = setUpTestServices();
let keyValueStore: KeyValueStore;
let store: AppStore;

const getStoredRecord = (key: keyof typeof STORED_VALUES) => JSON.parse(STORED_VALUES[key]).record;
const readFixtureFile = (storagePath: string) => readFileSync(path.join(FIXTURE_DIRECTORY, storagePath), 'base64');

async function openImport(importId: string) {
  const chatImport = selectChatImport(store.getState(), importId);
  if (!chatImport) throw new Error(`importId "${importId}" has no record`);
  return { chatImport, chat: await store.dispatch(loadChat(importId, createSilentTask())) };
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(DAY_AFTER_IMPORTS_MS);
  cpSync(FIXTURE_DIRECTORY, getServices().root.directory, { recursive: true });
  keyValueStore = createMemoryKeyValueStore(STORED_VALUES);
  store = await launchStore({ ...getServices(), keyValueStore });
});

afterEach(() => jest.mocked(Date.now).mockRestore());

it('starts without a failed step', () => {
  expect(getServices().crashReporter.calls).toEqual([]);
});

it('keeps the settings', () => {
  expect(store.getState().settings).toMatchObject({ theme: 'dark', defaultClock: 'h12', defaultPaper: 'Legal' });
});

it('keeps the installation id', () => {
  expect(loadInstallationId(keyValueStore, getServices().device)).toBe('installation-1');
});

it('lists each export with every stored field', () => {
  expect(selectExportFiles(store.getState())).toMatchObject([
    getStoredRecord('exportFile/web-export'),
    getStoredRecord('exportFile/pdf-export'),
  ]);
});

it('leaves the content of each export unchanged', async () => {
  const paths = selectExportFiles(store.getState()).map((file) => file.path);

  expect(await Promise.all(paths.map(getServices().files.readBase64))).toEqual([
    readFixtureFile('documents/exports/web-export/Dad March.html'),
    readFixtureFile('documents/exports/pdf-export/Flat 3.pdf'),
  ]);
});

it.each(['android-zip', 'ios-directory', 'web-zip'] as const)('lists the import %s with every stored field', (id) => {
  expect(selectChatImport(store.getState(), id)).toMatchObject(getStoredRecord(`chatImport/${id}`));
});

it('reopens an Android zip in the date order that the user chose', async () => {
  const { chat } = await openImport('android-zip');

  expect(chat.messages).toMatchObject([
    { sentAt: '2024-03-04T09:00:00', kind: 'system', body: 'Ana created group "Tenants"' },
    { sentAt: '2024-03-04T09:01:00', kind: 'text', body: 'The boiler is *off*\nagain' },
    { sentAt: '2024-03-04T09:02:00', body: 'Is it this one?', media: { type: 'photo', file: { bytes: 633 } } },
    { sentAt: '2024-03-04T09:03:00', kind: 'deleted' },
  ]);
});

it('applies the stored names and owner to the reopened participants', async () => {
  const { chatImport, chat } = await openImport('android-zip');

  expect({
    title: getChatTitle(chatImport),
    names: chat.participants.map((participant) => getParticipantName(chatImport, participant)),
    ownerName: chat.participants.find(({ id }) => id === chatImport.ownerParticipantId)?.displayName,
  }).toEqual({ title: 'Flat 3', names: ['Ana', 'Landlord', 'José'], ownerName: 'José' });
});

it('reopens an iPhone directory under the name of that directory', async () => {
  expect((await openImport('ios-directory')).chat).toMatchObject({
    name: 'Dad',
    messages: [
      { sentAt: '2024-03-15T18:42:05', body: 'Call me' },
      { sentAt: '2024-03-15T18:43:10', media: { type: 'voice', file: { bytes: 533 } } },
    ],
  });
});

it('reopens a web export with its replies', async () => {
  expect((await openImport('web-zip')).chat.messages).toMatchObject([
    { body: 'Which gate?' },
    { body: 'And what time?' },
    { body: 'The east one', replyToIndex: 0 },
    { body: 'Around four', replyToIndex: 1 },
  ]);
});

it('exports a stored import with its photo', async () => {
  const { files, images, root } = getServices();
  // The phone presets cannot load sharp.
  images.encodeImage = async (photoPath) => ({ base64: await files.readBase64(photoPath), widthPx: 1, heightPx: 1 });
  const { chatImport, chat } = await openImport('android-zip');
  store.dispatch(exportOptionsChanged({ importId: chatImport.id, changes: { format: 'web' } }));

  const file = await store.dispatch(runExport(chat, chatImport, createSilentTask()));

  expect(readFileSync(root.resolvePath(file.path), 'utf8')).toContain(
    readFixtureFile('cache/imports/android-zip/content/boiler.jpg'),
  );
});
