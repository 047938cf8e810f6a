import path from 'node:path';

import { toChatJson } from '../../../dev/cli/chat-json';
import { createImportSource } from '../../../dev/node/source-reader';
import { generateChat } from '../../../dev/samples/generate-chat';
import { SAMPLE_LANGUAGES, SAMPLE_PLATFORMS, type SampleOptions } from '../../../dev/samples/model';
import { SAMPLE_PRESETS } from '../../../dev/samples/presets';
import { writeSampleExport } from '../../../dev/samples/write-sample-export';
import { importChat } from '../../../src/core/importer/import-chat';
import { createSilentTask } from '../../../src/core/tasks/task';
import { createTemporaryServices, type TemporaryServices } from '../../support/temporary-services';

let services: TemporaryServices;

beforeEach(() => {
  services = createTemporaryServices();
});

afterEach(() => services.dispose());

function writeSample(options: Partial<SampleOptions>): Promise<string> {
  return writeSampleExport({ ...options, photoEdgePx: 40 }, services.root.resolvePath('samples'));
}

async function expectRoundTrip(options: Partial<SampleOptions>): Promise<void> {
  const sample = generateChat(options);
  const source = createImportSource(await writeSample(options));
  const request = { source, id: 'sample', locale: sample.locale, importedAt: '2026-01-05T08:00:00.000Z' };

  const { chat } = await importChat(services, request, createSilentTask());

  expect(toChatJson(chat)).toMatchObject({
    chat: { chatName: sample.name, platform: sample.options.platform, isGroup: sample.options.isGroup },
    messages: sample.messages.map(({ body, photo, ...expectedFields }) => expectedFields),
  });
}

describe('writeSampleExport', () => {
  it.each(SAMPLE_PRESETS)('writes the preset $id so that it imports as generated', ({ options }) =>
    expectRoundTrip(options),
  );

  describe.each(SAMPLE_PLATFORMS)('on %s', (platform) => {
    it.each(SAMPLE_LANGUAGES)('writes a group in %s with omitted media', (language) =>
      expectRoundTrip({ platform, language, media: 'omitted', seed: 5 }),
    );

    it('writes a one-to-one chat as a directory', () =>
      expectRoundTrip({ platform, isGroup: false, container: 'directory', hasSerialNumbers: true }));
  });

  it.each([
    [{ platform: 'android', container: 'zip' }, 'WhatsApp Chat with Lisbon trip.zip'],
    [{ language: 'de', container: 'txt' }, 'WhatsApp-Chat mit Hüttenwochenende.txt'],
    [{ platform: 'ios', container: 'txt' }, '_chat.txt'],
    [{ platform: 'ios', container: 'directory', isGroup: false }, 'WhatsApp Chat - Dad'],
  ] as const)('names the export for %j', async (options, expectedName) => {
    expect(path.basename(await writeSample({ ...options, messageCount: 3 }))).toBe(expectedName);
  });
});
