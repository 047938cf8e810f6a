import type { Message } from '../../../../src/core/chat/model';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia, listMessages, listSenderNames, listTexts } from '../../../support/build-document';

describe('order and summary', () => {
  const chat = buildChat([
    { senderId: 'Ana', sentAt: '2024-03-15T09:00:00' },
    { senderId: 'Bram', sentAt: '2024-03-17T09:00:00', media: buildMedia('photo', 'a.jpg') },
    { senderId: 'Bram', sentAt: '2024-03-16T09:00:00', media: buildMedia('voice', 'b.opus') },
    { senderId: 'Cyra', sentAt: '2024-03-18T09:00:00', media: buildMedia('photo', 'c.jpg') },
  ]);

  it('reverses file order for newest first', async () => {
    const exportDocument = await buildDocument(chat, { order: 'desc' });

    expect(listMessages(exportDocument).map(({ number }) => number)).toEqual([4, 3, 2, 1]);
  });

  it('computes the summary after filtering', async () => {
    const options = { participantIds: ['Ana', 'Bram'], includeVoice: false };
    const { summary } = await buildDocument(chat, options, { ownerParticipantId: 'Ana' });

    expect(summary).toEqual({
      messageCount: 3,
      mediaCount: 1,
      firstAt: '2024-03-15T09:00:00',
      lastAt: '2024-03-17T09:00:00',
      senders: [
        { name: 'Bram', colorIndex: 1, isOwner: false, messageCount: 2 },
        { name: 'Ana', colorIndex: 0, isOwner: true, messageCount: 1 },
      ],
      notes: ['Messages from 2 of 3 people.', 'Voice notes left out.'],
    });
  });

  it('rejects an empty selection', async () => {
    await expect(buildDocument(chat, { from: '2030-01-01' })).rejects.toMatchObject({ code: 'noMessageSelected' });
  });

  it('takes the direction from the messages that have letters', async () => {
    const bodies = ['مرحبا', 'كيف حالك', 'ok', '👍', '', '123'];

    expect((await buildDocument(buildChat(bodies.map((body) => ({ body }))))).direction).toBe('rtl');
  });
});

describe('attachments', () => {
  it.each([
    ['photo', { includePhotos: false }],
    ['sticker', { includeStickers: false }],
    ['voice', { includeVoice: false }],
  ] as const)('keeps the caption but not the file of an excluded %s', async (type, options) => {
    const chat = buildChat([
      { body: 'Caption', media: buildMedia(type, 'name') },
      { media: buildMedia('video', 'name') },
    ]);

    expect(listMessages(await buildDocument(chat, options))).toMatchObject([
      { content: { text: 'Caption' }, attachment: { status: 'excluded', file: null } },
      { attachment: { status: 'included', file: { bytes: 1000 } } },
    ]);
  });

  it('marks a file that the export does not hold as missing', async () => {
    const chat = buildChat([{ media: { type: 'photo', fileName: null, file: null } }]);

    expect(listMessages(await buildDocument(chat))[0]?.attachment?.status).toBe('missing');
  });
});

describe('quotes', () => {
  function buildReplyChat(replyToIndex: Message['replyToIndex']) {
    return buildChat([
      { senderId: 'Bram', body: 'The *east* gate', sentAt: '2024-03-14T09:00:00' },
      { senderId: 'Ana', replyToIndex, quote: { senderName: 'Bram', text: 'The *east* gate' } },
      { senderId: 'Cyra' },
    ]);
  }

  async function getQuote(...parameters: Parameters<typeof buildDocument>) {
    return listMessages(await buildDocument(...parameters)).find(({ number }) => number === 2)?.quote;
  }

  it('keeps the quote of an included message', async () => {
    expect(await getQuote(buildReplyChat(0), { participantIds: ['Ana', 'Bram'], from: '2024-03-14' })).toEqual({
      status: 'included',
      senderName: 'Bram',
      text: 'The east gate',
      colorIndex: 0,
      targetNumber: 1,
    });
  });

  it.each([{ participantIds: ['Ana'] }, { from: '2024-03-15' }])(
    'drops the quote of a message that %j excludes',
    async (options) => {
      expect(await getQuote(buildReplyChat(0), options)).toEqual({ status: 'excluded' });
    },
  );

  it.each([{}, { participantIds: ['Ana', 'Bram'] }])('keeps an unresolved quote under %j', async (options) => {
    expect(await getQuote(buildReplyChat(null), options)).toMatchObject({
      text: 'The east gate',
      targetNumber: null,
    });
  });

  it('drops an unresolved quote of an unknown sender when anyone is excluded', async () => {
    const chat = buildChat([{ senderId: 'Bram' }, { quote: { senderName: '~ B', text: 'The east gate' } }]);

    expect(await getQuote(chat, { participantIds: ['Ana'] })).toEqual({ status: 'excluded' });
  });

  it.each([{ participantIds: ['Ana', 'Cyra'] }, { from: '2024-03-01' }, { to: '2024-03-31' }])(
    'drops an unresolved quote under %j',
    async (options) => {
      expect(await getQuote(buildReplyChat(null), options)).toEqual({ status: 'excluded' });
    },
  );
});

describe('renames', () => {
  const preferences = { participantAliases: { Mum: 'Jane Doe', '+44 7700 900123': 'Plumber' } };
  const senders = [{ senderId: 'Mum' }, { senderId: '+44 7700 900123' }];

  async function rewriteMessage(message: Partial<Message>) {
    return listMessages(await buildDocument(buildChat([message, ...senders]), {}, preferences))[0];
  }

  it('apply to senders', async () => {
    expect(listSenderNames(await buildDocument(buildChat(senders), {}, preferences))).toEqual(['Jane Doe', 'Plumber']);
  });

  it('apply to mentions by name and by number', async () => {
    const message = await rewriteMessage({ body: '@\u2068Mum\u2069 and @447700900123 *now*' });

    expect(message?.content).toEqual({
      text: '@Jane Doe and @Plumber now',
      spans: [
        { start: 0, end: 9, style: 'mention' },
        { start: 14, end: 22, style: 'mention' },
        { start: 23, end: 26, style: 'bold' },
      ],
    });
  });

  it('apply to quotes', async () => {
    const message = await rewriteMessage({ quote: { senderName: 'Mum', text: 'Ask @447700900123' } });

    expect(message?.quote).toMatchObject({ senderName: 'Jane Doe', text: 'Ask @Plumber' });
  });

  it.each([
    ['Mum added +44 7700 900123', 'Jane Doe added Plumber'],
    ['Mummy added Mum Of Theo', 'Mummy added Mum Of Theo'],
  ])('turn the system line %j into %j', async (body, expectedText) => {
    expect((await rewriteMessage({ kind: 'system', body }))?.content.text).toBe(expectedText);
  });

  it('leave typed text unchanged', async () => {
    const chat = buildChat([{ body: 'Mum, call 07700 900123' }, ...senders]);

    expect(listTexts(await buildDocument(chat, {}, preferences))[0]).toBe('Mum, call 07700 900123');
  });

  it.each([
    ['Mum', null, 'Jane Doe'],
    ['+447700900123', null, 'Plumber'],
    ['Mum', 'Family', 'Family'],
    ['Lisbon trip', null, 'Lisbon trip'],
  ])('give the chat %j with the alias %j the title %j', async (name, chatNameAlias, expectedTitle) => {
    const { title } = await buildDocument(buildChat(senders, { name }), {}, { ...preferences, chatNameAlias });

    expect(title).toBe(expectedTitle);
  });
});

it.each([
  ['Ana and Bram Tolley', 'Ana and •••'],
  ["Bram's birthday", "•••'s birthday"],
  ['Bramble Road', 'Bramble Road'],
  ['Bram Tolley', 'Chat'],
  ['Repairs +44 7700 900123', 'Repairs •••'],
])("keeps an excluded person's name out of the title %j", async (name, expectedTitle) => {
  const senders = ['Ana', 'Bram Tolley', '+44 7700 900123'].map((senderId) => ({ senderId }));

  expect((await buildDocument(buildChat(senders, { name }), { participantIds: ['Ana'] })).title).toBe(expectedTitle);
});

it('does not name an excluded admin in a deleted message', async () => {
  const chat = buildChat([{ kind: 'deleted', body: 'This message was deleted by admin Bram' }, { senderId: 'Bram' }]);

  expect(listTexts(await buildDocument(chat, { participantIds: ['Ana'] }))).toEqual([
    'This message was deleted by admin •••',
  ]);
});
