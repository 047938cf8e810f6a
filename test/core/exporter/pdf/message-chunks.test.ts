import fc from 'fast-check';

import type { Message } from '../../../../src/core/chat/model';
import type { ExportOptions } from '../../../../src/core/exporter/export-options';
import type { Chunk } from '../../../../src/core/exporter/pdf/chunks/chunk';
import * as limits from '../../../../src/core/exporter/pdf/chunks/chunk-limits';
import { MessageChunks } from '../../../../src/core/exporter/pdf/chunks/message-chunks';
import { createPrintContext } from '../../../../src/core/exporter/pdf/print-context';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia } from '../../../support/build-document';
import { createTemporaryServices } from '../../../support/temporary-services';

const SAME_DAY = { sentAt: '2024-03-15T09:00:00' };
const NEXT_DAY = { sentAt: '2024-03-16T09:00:00' };
const PHOTO = { ...SAME_DAY, media: buildMedia('photo', 'IMG-0001.jpg') };

const services = createTemporaryServices();
afterAll(() => services.dispose());

const repeatMessage = (count: number, message: Partial<Message>) => Array.from({ length: count }, () => message);
const listItemCounts = (chunks: Chunk[]) => chunks.map(({ itemCount }) => itemCount);

async function readChunks(messages: Partial<Message>[], options: Partial<ExportOptions> = {}, imageBytes = 4) {
  const exportDocument = await buildDocument(buildChat(messages), options);
  const images = { encodeImage: async () => ({ base64: 'A'.repeat(imageBytes), widthPx: 4, heightPx: 3 }) };
  const context = createPrintContext(exportDocument, new AbortController().signal);
  const source = new MessageChunks({ ...services, images }, context, () => undefined);
  const chunks: Chunk[] = [];
  for (let chunk = await source.readChunk(); chunk; chunk = await source.readChunk()) chunks.push(chunk);
  return chunks;
}

describe('MessageChunks', () => {
  it('ends a chunk at the message limit', async () => {
    const chunks = await readChunks(repeatMessage(limits.MAX_MESSAGE_COUNT + 1, SAME_DAY));

    expect(listItemCounts(chunks)).toEqual([limits.MAX_MESSAGE_COUNT, 1]);
  });

  it('ends a chunk at the image limit', async () => {
    const chunks = await readChunks(repeatMessage(limits.MAX_IMAGE_COUNT + 1, PHOTO));

    expect(listItemCounts(chunks)).toEqual([limits.MAX_IMAGE_COUNT, 1]);
  });

  it('ends a chunk at the limit of image bytes', async () => {
    const chunks = await readChunks(repeatMessage(4, PHOTO), {}, limits.MAX_IMAGE_BYTES / 3);

    expect(listItemCounts(chunks)).toEqual([3, 1]);
  });

  it('keeps a message above the character limit whole', async () => {
    const longMessage = { ...SAME_DAY, body: 'word '.repeat(limits.MAX_CHARACTER_COUNT / 4) };

    expect(listItemCounts(await readChunks([longMessage, SAME_DAY]))).toEqual([1, 1]);
  });

  it('ends a nearly full chunk with the day, and titles each chunk with its period', async () => {
    const chunks = await readChunks([...repeatMessage(limits.MAX_IMAGE_COUNT - 2, PHOTO), NEXT_DAY]);

    expect(listItemCounts(chunks)).toEqual([limits.MAX_IMAGE_COUNT - 2, 1]);
    expect(chunks.map(({ bookmarkTitle }) => bookmarkTitle)).toEqual(['15 Mar 2024', '16 Mar 2024']);
  });

  it('repeats the day label only when a chunk starts a new column', async () => {
    const [, secondChunk] = await readChunks(repeatMessage(limits.MAX_IMAGE_COUNT + 1, PHOTO));

    expect(secondChunk.renderHtml(0)).toContain('Friday 15 March 2024');
    expect(secondChunk.renderHtml(120)).not.toContain('Friday 15 March 2024');
  });

  it('embeds only the fonts of its own messages', async () => {
    const chunks = await readChunks([...repeatMessage(limits.MAX_IMAGE_COUNT, PHOTO), { body: 'שלום' }]);

    expect(chunks.map((chunk) => chunk.renderHtml(0).includes('Noto Sans Hebrew'))).toEqual([false, true]);
  });

  it('puts every message and gap in exactly one chunk, in order', async () => {
    const messageArbitrary = fc.record({
      senderId: fc.constantFrom('Ana', 'Ana', 'Ben', 'Cleo'),
      sentAt: fc.constantFrom(SAME_DAY.sentAt, NEXT_DAY.sentAt),
      media: fc.constantFrom(PHOTO.media, null),
    });
    const property = fc.asyncProperty(fc.array(messageArbitrary, { maxLength: 250, size: 'max' }), async (rest) => {
      const messages = [{ senderId: 'Ana' }, ...rest];
      const options = { includeProvenance: true, participantIds: ['Ana', 'Ben'] };
      const { entries } = await buildDocument(buildChat(messages), options);

      const markup = (await readChunks(messages, options)).map((chunk) => chunk.renderHtml(0)).join('');

      const expected = entries.map((entry) => (entry.type === 'gap' ? ' left out' : `No. ${entry.number}`));
      expect(markup.match(/No\. \d+| left out/g)).toEqual(expected);
    });
    await fc.assert(property, { seed: 5, numRuns: 15 });
  });
});

describe('isChunkFull', () => {
  const totals = { characterCount: 0, imageCount: 0, imageBytes: 0, fontBytes: limits.MAX_EMBEDDED_BYTES };

  it('applies the font limit only to a chunk with enough messages', () => {
    const messageCount = limits.MIN_MESSAGE_COUNT_FOR_FONT_LIMIT;

    expect(limits.isChunkFull({ ...totals, messageCount: messageCount - 1 }, false)).toBe(false);
    expect(limits.isChunkFull({ ...totals, messageCount }, false)).toBe(true);
  });
});
