import { createMemoryKeyValueStore } from '../../dev/fakes/memory-key-value-store';
import { createChatImportRepository } from '../../src/persistence/chat-import-repository';
import { createExportFileRepository } from '../../src/persistence/export-file-repository';
import { loadInstallationId } from '../../src/persistence/installation-repository';
import { createSettingsRepository } from '../../src/persistence/settings-repository';
import VERSION_1 from '../fixtures/storage/version-1.json';
import { createTestDevice } from '../support/test-device';

const DEVICE = { ...createTestDevice(), createUuid: () => 'new-id' };

const FIRST_FILE = VERSION_1['exportFile/file-1'].record;
const SECOND_FILE = VERSION_1['exportFile/file-2'].record;
const CHAT_IMPORT = VERSION_1['chatImport/import-1'].record;

const toStoredValue = (record: unknown, formatVersion = 1) => JSON.stringify({ formatVersion, record });

function openVersion1Store(overrides: Record<string, string> = {}) {
  const entries = Object.entries(VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]);
  return createMemoryKeyValueStore({ ...Object.fromEntries(entries), ...overrides });
}

describe('format version 1', () => {
  it('loads every record type unchanged', () => {
    const store = openVersion1Store();

    expect(createExportFileRepository(store).loadAll()).toEqual([FIRST_FILE, SECOND_FILE]);
    expect(createChatImportRepository(store).loadAll()).toEqual([CHAT_IMPORT]);
    expect(createSettingsRepository(store, DEVICE).load()).toEqual(VERSION_1['settings/current'].record);
    expect(loadInstallationId(store, DEVICE)).toBe(VERSION_1['installation/current'].record.id);
  });

  it('is the format that is written', () => {
    const store = createMemoryKeyValueStore();
    for (const file of createExportFileRepository(openVersion1Store()).loadAll()) {
      createExportFileRepository(store).save(file.id, file);
    }

    expect(JSON.parse(store.getString('exportFile/file-1') ?? '')).toEqual(VERSION_1['exportFile/file-1']);
  });
});

describe('an unreadable record', () => {
  it.each([
    ['truncated', toStoredValue(FIRST_FILE).slice(0, 60)],
    ['empty', ''],
    ['of the wrong shape', toStoredValue({ ...FIRST_FILE, bytes: 'many' })],
    ['from a later version', toStoredValue(FIRST_FILE, 2)],
  ])('that is %s stays stored and costs no other record', (_description, value) => {
    const store = openVersion1Store({ 'exportFile/file-1': value });

    expect(createExportFileRepository(store).loadAll()).toEqual([SECOND_FILE]);
    expect(store.getString('exportFile/file-1')).toBe(value);
  });

  it('does not result from an invalid options snapshot', () => {
    const value = toStoredValue({ ...FIRST_FILE, optionsSnapshot: { paper: 'A3' } });
    const repository = createExportFileRepository(openVersion1Store({ 'exportFile/file-1': value }));

    expect(repository.load('file-1')).toEqual({ ...FIRST_FILE, optionsSnapshot: null });
  });

  it('results from a work directory outside the imports directory', () => {
    const value = toStoredValue({ ...CHAT_IMPORT, workDir: 'documents/exports' });

    expect(createChatImportRepository(openVersion1Store({ 'chatImport/import-1': value })).loadAll()).toEqual([]);
  });
});

describe('a fresh install', () => {
  it.each([
    ['GB', true, 'A4', 'h24'],
    ['US', false, 'Letter', 'h12'],
    ['MX', true, 'Letter', 'h24'],
    [null, false, 'A4', 'h12'],
  ])('takes its defaults from the region %s', (regionCode, uses24HourClock, defaultPaper, defaultClock) => {
    const repository = createSettingsRepository(createMemoryKeyValueStore(), {
      ...DEVICE,
      regionCode,
      uses24HourClock,
    });

    expect(repository.load()).toEqual({ theme: 'system', defaultPaper, defaultClock });
  });

  it('creates its installation id once', () => {
    const store = createMemoryKeyValueStore();
    loadInstallationId(store, DEVICE);

    expect(loadInstallationId(store, { ...DEVICE, createUuid: () => 'other-id' })).toBe('new-id');
  });
});
