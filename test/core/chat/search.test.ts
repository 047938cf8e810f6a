import fc from 'fast-check';

import type { Message } from '../../../src/core/chat/model';
import { createSnippet, findFirstMatch, searchMessages } from '../../../src/core/chat/search';
import { foldQuery } from '../../../src/core/chat/search-folding';
import { buildChat, buildMessage } from '../../support/build-chat';

function findIndexes(messages: readonly Message[], query: string): Promise<number[]> {
  return searchMessages(messages, foldQuery(query), new AbortController().signal);
}

function buildMessages(bodies: string[]): Message[] {
  return buildChat(bodies.map((body) => ({ body }))).messages;
}

describe('searchMessages', () => {
  it('searches the displayed text, without formatting markers', async () => {
    const messages = buildMessages(['Worth *every* step', '2*3']);

    expect(await findIndexes(messages, 'worth every')).toEqual([0]);
    expect(await findIndexes(messages, '*')).toEqual([1]);
  });

  it('searches poll options and chosen file names', async () => {
    const { messages } = buildChat([
      { body: 'Dinner?', pollOptions: [{ label: 'Pizza', votes: 1 }] },
      { media: { type: 'document', fileName: 'Pizza menu.pdf', file: null } },
      { media: { type: 'photo', fileName: 'pizza.jpg', file: null } },
    ]);

    expect(await findIndexes(messages, 'pizza')).toEqual([0, 1, 2]);
  });

  it('does not search generated file names', async () => {
    const { messages } = buildChat([{ media: { type: 'photo', fileName: 'IMG-20240315-WA0001.jpg', file: null } }]);

    expect(await findIndexes(messages, '2024')).toEqual([]);
  });

  it('finds a call by the name of the caller', async () => {
    const { messages } = buildChat([{ senderId: null, actorName: 'Ana', body: '\u200eVoice call, \u200e12 min' }]);

    expect(await findIndexes(messages, 'ana: voice')).toEqual([0]);
  });

  it('matches no phrase across two messages or two fields', async () => {
    const { messages } = buildChat([{ body: 'one' }, { body: 'two', pollOptions: [{ label: 'three', votes: 0 }] }]);

    expect(await findIndexes(messages, 'one two')).toEqual([]);
    expect(await findIndexes(messages, 'two three')).toEqual([]);
  });

  it('finds nothing for an empty query', async () => {
    expect(await findIndexes(buildMessages(['a b']), ' ')).toEqual([]);
  });

  it('gives complete results after a cancelled search, also for two searches at once', async () => {
    const messages = buildMessages(Array.from({ length: 6000 }, (_body, index) => `Línea\n<${index}>`));
    const controller = new AbortController();
    const cancelledSearch = searchMessages(messages, 'linea', controller.signal);
    controller.abort();
    await expect(cancelledSearch).rejects.toMatchObject({ code: 'cancelled' });

    const results = await Promise.all([findIndexes(messages, '<5999>'), findIndexes(messages, 'linea <3000>')]);

    expect(results).toEqual([[5999], [3000]]);
  });

  it('finds exactly the messages that get a highlight', async () => {
    const unit = fc.constantFrom(...'aáÁsßΣς*_ \n\r\u0301\u2068😀');
    const bodiesArbitrary = fc.array(fc.string({ unit, maxLength: 12 }), { maxLength: 20 });
    const property = fc.asyncProperty(bodiesArbitrary, fc.string({ unit, maxLength: 3 }), async (bodies, query) => {
      const messages = buildMessages(bodies);
      const highlighted = messages.filter((message) => findFirstMatch(message, foldQuery(query)));

      expect(await findIndexes(messages, query)).toEqual(highlighted.map(({ index }) => index));
    });

    await fc.assert(property, { seed: 4, numRuns: 300 });
  });
});

describe('createSnippet', () => {
  it('returns a short message as one line', () => {
    expect(createSnippet(buildMessage({ body: 'Plan:\ncastle' }), 'castle')).toBe('Plan: castle');
  });

  it('starts at a word shortly before a late match', () => {
    const body = 'We walked up the hill for an hour and reached the castle at six';

    expect(createSnippet(buildMessage({ body }), 'castle')).toBe('…hour and reached the castle at six');
  });

  it('cuts no surrogate pair', () => {
    const body = `${'😀'.repeat(50)}x${'😀'.repeat(500)}`;

    expect(createSnippet(buildMessage({ body }), 'x')).toMatch(/^…😀{24}x😀{159}$/u);
  });
});
