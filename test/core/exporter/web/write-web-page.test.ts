import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import type { Message } from '../../../../src/core/chat/model';
import type { ExportProgress } from '../../../../src/core/exporter/export-progress';
import { writeWebPage } from '../../../../src/core/exporter/web/write-web-page';
import { createSilentTask } from '../../../../src/core/tasks/task';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia } from '../../../support/build-document';
import { createTemporaryServices } from '../../../support/temporary-services';
import { readSampleFile, writeMedia } from '../../../support/web-page-chat';

const OUTPUT_PATH = 'cache/page.html';
const VOICE_NOTE = readSampleFile('voice.opus');

const services = createTemporaryServices();
afterAll(() => services.dispose());

async function exportPage(messages: Partial<Message>[], task = createSilentTask<ExportProgress>()): Promise<string> {
  await writeWebPage(services, await buildDocument(buildChat(messages)), OUTPUT_PATH, task);
  return readFileSync(services.root.resolvePath(OUTPUT_PATH), 'utf8');
}

async function exportAudio(fileName: string, content: Uint8Array): Promise<Buffer> {
  const page = await exportPage([{ media: await writeMedia(services.files, 'voice', fileName, content) }]);
  return Buffer.from(/src="data:audio\/\w+;base64,([^"]*)"/.exec(page)?.[1] ?? '', 'base64');
}

const readTaggedAudio = (fileName: string) =>
  readFileSync(path.join(__dirname, '../../../fixtures/tagged-audio', fileName));

const computeDuration = (content: Uint8Array) =>
  new Input({ source: new BufferSource(content), formats: ALL_FORMATS }).computeDuration();

describe('writeWebPage', () => {
  it('embeds a voice note unchanged', async () => {
    expect((await exportAudio('note.opus', VOICE_NOTE)).equals(VOICE_NOTE)).toBe(true);
  });

  it('embeds a large recording of an unknown format unchanged', async () => {
    const content = Buffer.alloc(2_500_001, '#!AMR\n0123');

    expect((await exportAudio('long.amr', content)).equals(content)).toBe(true);
  });

  it.each(['call.opus', 'call.m4a', 'call.mp3'])('removes the tags of %s and keeps its sound', async (fileName) => {
    const taggedContent = readTaggedAudio(fileName);

    const embeddedContent = await exportAudio(fileName, taggedContent);

    expect(taggedContent.includes('447700900123')).toBe(true);
    expect(embeddedContent.includes('447700900123')).toBe(false);
    expect(await computeDuration(embeddedContent)).toBeCloseTo(await computeDuration(taggedContent), 1);
  });

  it('removes tags that cannot be decoded', async () => {
    jest.spyOn(Input.prototype, 'getMetadataTags').mockRejectedValueOnce(new RangeError('Unknown encoding: utf-16le'));

    const embeddedContent = await exportAudio('call.mp3', readTaggedAudio('call.mp3'));

    expect(embeddedContent.includes('447700900123')).toBe(false);
    expect(await computeDuration(embeddedContent)).toBeCloseTo(1, 0);
  });

  it('shows placeholders for damaged and deleted files', async () => {
    const page = await exportPage([
      { media: await writeMedia(services.files, 'photo', 'damaged.jpg', Buffer.from('not a photo')) },
      { media: buildMedia('sticker', 'deleted.webp') },
      { media: buildMedia('voice', 'deleted.opus') },
    ]);

    expect(page.match(/[\w ]+ could not be read/g)).toEqual([
      'Photo could not be read',
      'Sticker could not be read',
      'Voice note could not be read',
    ]);
  });

  it('reports embedding, then rendering, with a fraction that rises to 1', async () => {
    const reports: ExportProgress[] = [];
    const messages = [{ media: buildMedia('document', 'a.pdf') }, ...Array.from({ length: 450 }, () => ({}))];

    await exportPage(messages, { ...createSilentTask(), onProgress: (progress) => reports.push(progress) });

    const fractions = reports.map(({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(reports[0]).toEqual({ stage: 'embedding', fraction: 0, completedCount: 0, totalCount: 1 });
    expect(reports.at(-1)).toEqual({ stage: 'rendering', fraction: 1, completedCount: 451, totalCount: 451 });
  });

  it('stops within one section after a cancellation', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(({ completedCount }: ExportProgress) => completedCount > 0 && controller.abort());
    const messages = Array.from({ length: 1000 }, () => ({}));

    await expect(exportPage(messages, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ completedCount: 200 }));
  });
});
