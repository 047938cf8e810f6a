import { createFakeCrashReporter } from '../../dev/fakes/fake-crash-reporter';
import { createSilentTask } from '../../src/core/tasks/task';
import type { ImportSource } from '../../src/services/import-sources';
import { createStore, type AppStore } from '../../src/store/create-store';
import { exportOptionsChanged } from '../../src/store/export-options-slice';
import { runExport } from '../../src/store/export-thunks';
import { loadChat, runImport } from '../../src/store/import-thunks';
import { cleanUpStorage } from '../../src/store/startup-thunks';
import { setUpTestServices } from '../support/create-test-services';
import { writeStorageFile } from '../support/seed-library';

const getServices = setUpTestServices();

const FILE_NAME = 'WhatsApp Chat with Zenobia Quill.txt';
const TRANSCRIPT = [
  '15/03/2024, 14:05 - Zenobia Quill: the safe code is marzipan',
  '    at Zenobia (marzipan.js:7700:900123)',
  '15/03/2024, 14:06 - +44 7700 900123: noted',
].join('\n');
const PRIVATE_PATTERN = /zenobia|quill|marzipan|900123|whatsapp|chatfolio-test|\//i;

function writeSource(): ImportSource {
  const path = `cache/inbox/${FILE_NAME}`;
  writeStorageFile(getServices(), path, TRANSCRIPT);
  return { kind: 'files', files: [{ uri: getServices().files.getUri(path), name: FILE_NAME, bytes: null }] };
}

async function importSample(store: AppStore) {
  const chatImport = await store.dispatch(runImport(writeSource(), createSilentTask()));
  const chat = await store.dispatch(loadChat(chatImport.id, createSilentTask()));
  store.dispatch(exportOptionsChanged({ importId: chatImport.id, changes: { format: 'web' } }));
  return { chatImport, exportSample: () => store.dispatch(runExport(chat, chatImport, createSilentTask())) };
}

const PRIVATE_FAILURES = {
  'an error message': new Error(`cannot read ${FILE_NAME}: ${TRANSCRIPT}`),
  'error properties': Object.assign(new Error('failed', { cause: new Error(TRANSCRIPT) }), {
    name: 'Zenobia Quill',
    code: FILE_NAME,
    path: FILE_NAME,
  }),
  'a thrown string': TRANSCRIPT,
};

describe('reports', () => {
  it.each(Object.entries(PRIVATE_FAILURES))('hold no chat content from %s', async (_description, failure) => {
    const { files, sources, crashReporter } = getServices();
    const store = createStore(getServices());
    const { chatImport, exportSample } = await importSample(store);
    jest.spyOn(sources, 'copyFile').mockRejectedValue(failure);
    for (const method of ['openWriter', 'readRange', 'listFiles'] as const) {
      jest.spyOn(files, method).mockRejectedValue(failure);
    }

    await expect(store.dispatch(runImport(writeSource(), createSilentTask()))).rejects.toBeDefined();
    await expect(store.dispatch(loadChat(chatImport.id, createSilentTask()))).rejects.toBeDefined();
    await expect(exportSample()).rejects.toBeDefined();
    await store.dispatch(cleanUpStorage());

    const failureReports = crashReporter.calls.filter(({ error }) => error !== null);
    expect(failureReports.map(({ context }) => context.operation)).toEqual(['import', 'reopen', 'export', 'startup']);
    expect(JSON.stringify(crashReporter.calls)).not.toMatch(PRIVATE_PATTERN);
  });

  it('give the duration and the counts of an import and an export, and nothing else', async () => {
    const { bytes } = await (await importSample(createStore(getServices()))).exportSample();

    const identity = {
      installationId: expect.any(String),
      deviceModel: 'Test phone',
      osName: 'Test OS',
      osVersion: '1',
      appVersion: '1.0.0',
    };
    const metrics = { durationMs: expect.any(Number), messageCount: 2, mediaCount: 0 };
    expect(getServices().crashReporter.calls).toEqual([
      { error: null, context: { ...identity, operation: 'import', metrics } },
      { error: null, context: { ...identity, operation: 'export', metrics: { ...metrics, outputBytes: bytes } } },
    ]);
  });

  it('are not sent for a cancellation', async () => {
    const controller = new AbortController();
    controller.abort();
    const task = { ...createSilentTask(), signal: controller.signal };

    await expect(createStore(getServices()).dispatch(runImport(writeSource(), task))).rejects.toBeDefined();

    expect(getServices().crashReporter.calls).toEqual([]);
  });

  it.each(['slow', 'unreachable', 'refusing'] as const)('to a %s vendor do not affect an export', async (behavior) => {
    const crashReporter = createFakeCrashReporter(behavior);

    const file = await (await importSample(createStore({ ...getServices(), crashReporter }))).exportSample();

    expect(file.title).toBe('Zenobia Quill');
    expect(crashReporter.calls).toHaveLength(2);
  });
});
