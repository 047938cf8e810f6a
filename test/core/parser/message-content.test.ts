import { listSenders, parseIosRecords, parseLines, type TextOptions } from '../../support/parse-text';

async function parseAndroidBodies(bodies: string[], options?: TextOptions) {
  const lines = bodies.map((body) => `15/03/2024, 09:00 - Ana: ${body}`);
  return (await parseLines(lines, options)).messages;
}

async function parseIosMedia(body: string) {
  return (await parseIosRecords([`\u200e[15/03/2024, 09:00:00] Ana: ${body}`])).messages[0];
}

describe('Android', () => {
  it.each([
    'IMG-20240315-WA0001.jpg (załączony plik)',
    'IMG-20240315-WA0001.jpg(添付ファイル)',
    '\u200eIMG-20240315-WA0001.jpg இணைக்கப்பட்டது',
    '(an maƙala fayil ɗin) IMG-20240315-WA0001.jpg',
  ])('reads the attachment %j', async (body) => {
    expect(await parseAndroidBodies([body])).toMatchObject([
      { kind: 'media', body: '', media: { type: 'photo', fileName: 'IMG-20240315-WA0001.jpg' } },
    ]);
  });

  it('learns an unknown marker from a later line', async () => {
    const messages = await parseAndroidBodies(['Umowa.pdf (załączony plik)', 'Bo.vcf (załączony plik)']);

    expect(messages.map(({ media }) => media?.type)).toEqual(['document', 'contact']);
  });

  it('keeps a typed remark after a file name as text', async () => {
    const bodies = ['IMG-20240315-WA0001.jpg (file attached)', 'IMG-20240315-WA0001.jpg (the blurry one)'];
    const messages = await parseAndroidBodies(bodies, { mediaNames: ['IMG-20240315-WA0001.jpg'] });

    expect(messages[1]).toMatchObject({ kind: 'text', body: bodies[1] });
  });

  it("keeps a document's edited caption", async () => {
    const messages = await parseAndroidBodies(['Lease.pdf (file attached)\nLease.pdf\nSign <This message was edited>']);

    expect(messages).toMatchObject([{ kind: 'media', body: 'Sign', isEdited: true }]);
  });

  it.each(['<Pominięto multimedia>', '<Медіа пропущено>', '<미디어 파일 제외됨>'])('reads %s', async (body) => {
    expect(await parseAndroidBodies([body])).toMatchObject([{ kind: 'media', body: '', media: { type: 'unknown' } }]);
  });

  it('keeps the caption of omitted media', async () => {
    expect(await parseAndroidBodies(['<Media omitted>\nThe view'])).toMatchObject([
      { kind: 'media', body: 'The view' },
    ]);
  });

  it.each([
    '<br>',
    '<insert media here>',
    '<très drôle>',
    'Scores:\nToday\nTeam: A (2 goals)\nTeam: B (1 goal)',
    'so <very tired>',
  ])('keeps the typed text %j', async (body) => {
    expect(await parseAndroidBodies([body])).toMatchObject([{ kind: 'text', body, isEdited: false }]);
  });

  it('reads a poll in a script without capitals', async () => {
    const [poll] = await parseAndroidBodies(['استطلاع:\nمتى؟\nخيار: ٥ مساءً (١٢ صوتًا)\nخيار: غدًا (٠ صوت)']);

    expect(poll.pollOptions).toEqual([
      { label: '٥ مساءً', votes: 12 },
      { label: 'غدًا', votes: 0 },
    ]);
  });

  it('keeps a typed list that resembles a poll as text', async () => {
    const body = 'TODO:\nshopping\nBuy: eggs (12 large)\nBuy: milk (2 litres)';

    expect(await parseAndroidBodies([body])).toMatchObject([{ kind: 'text', body }]);
  });

  it('keeps the name of the admin who deleted a message', async () => {
    const body = 'This message was deleted by admin Bo';

    expect(await parseAndroidBodies([body])).toMatchObject([{ kind: 'deleted', body }]);
  });
});

describe('iPhone', () => {
  it.each(['< pièce jointe : 00000012-Plan B.pdf >', '<00000012-Plan B.pdf eklendi>'])('reads %s', async (marker) => {
    expect(await parseIosMedia(`Plan B.pdf • \u200e3 pages \u200e${marker}`)).toMatchObject({
      body: '',
      media: { type: 'document', fileName: '00000012-Plan B.pdf' },
    });
  });

  it.each([
    'Look \u200eimage omitted \u200e<This message was edited>',
    'Look \u200e<attached: 00000012-PHOTO-2024-03-15-09-00-00.jpg> \u200e<Muokattu viesti>',
  ])('reads the edited caption in %j', async (body) => {
    expect(await parseIosMedia(body)).toMatchObject({ body: 'Look', isEdited: true, media: { type: 'photo' } });
  });

  it.each(['\u200eimage omitted\nLook', '\u200e<attached: 00000012-PHOTO-2024-03-15-09-00-00.jpg> Look'])(
    'keeps the caption after the marker in %j',
    async (body) => {
      expect(await parseIosMedia(body)).toMatchObject({ body: 'Look', media: { type: 'photo' } });
    },
  );

  it('names an omitted document after its title', async () => {
    const { media } = await parseIosMedia('Menu.pdf • \u200e1 Seite \u200eDokument weggelassen');

    expect(media).toEqual({ type: 'document', fileName: 'Menu.pdf', file: null });
  });

  it('keeps the sender of a deleted message in a language that the word table lacks', async () => {
    const chat = await parseIosRecords(['[15/03/2024, 09:00:00] Ana: \u200eEzt az üzenetet törölték.']);

    expect([chat.messages[0].kind, ...listSenders(chat)]).toEqual(['deleted', 'Ana']);
  });

  it.each(['\u200f50 درهم', '\u202bمرحبا\u202c'])('keeps the sender of %j in a left-to-right export', async (body) => {
    const chat = await parseIosRecords([
      '[15/03/2024, 09:00:00] Ana: \u200eMessages and calls are end-to-end encrypted.',
      `[15/03/2024, 09:01:00] Ana: ${body}`,
    ]);

    expect(listSenders(chat)).toEqual([null, 'Ana']);
  });

  it('falls back on the word tables when the marks were removed', async () => {
    const { messages } = await parseIosRecords([
      '[15/03/2024, 09:00:00] Ana: Messages and calls are end-to-end encrypted. Only people in this chat can read them.',
      '[15/03/2024, 09:01:00] Ana: image omitted',
      '[15/03/2024, 09:02:00] Ana: Look <attached: 00000012-PHOTO-2024-03-15-09-02-00.jpg>',
      '[15/03/2024, 09:03:00] Ana: This message was deleted.',
    ]);

    expect(messages.map(({ kind }) => kind)).toEqual(['system', 'media', 'media', 'deleted']);
  });
});

describe('web', () => {
  const NOTICE = 'Messages and calls are end-to-end encrypted.';

  it('takes "You" as the owner', async () => {
    const chat = await parseLines([NOTICE, '[9/15/26, 9:00:00 AM] Ana: hi', '[9/15/26, 9:01:00 AM] You: hello']);

    expect(chat).toMatchObject({ name: 'Ana', inferredOwnerId: chat.participants[1].id });
  });

  it('reads a poll without counts', async () => {
    const chat = await parseLines([NOTICE, '[9/15/26, 9:00:00 AM] Ana: Poll: When?', '    - Friday', '    - Sunday']);

    expect(chat.messages[0].pollOptions).toEqual([
      { label: 'Friday', votes: null },
      { label: 'Sunday', votes: null },
    ]);
  });

  it('keeps a quote whose message is absent, after a record that only chat.txt has', async () => {
    const lines = [NOTICE, '[9/15/26, 9:00:00 AM] - [Call]', '[9/15/26, 9:02:12 AM] Ana: East'];
    const markdown = '# WhatsApp Chat Export: Ana\n\n[9:02 AM] **Ana:**\n> _You: Gate: which?_\nEast\n';

    expect((await parseLines(lines, { markdown })).messages[1]).toMatchObject({
      replyToIndex: null,
      quote: { senderName: 'You', text: 'Gate: which?' },
    });
  });

  it('links a media file through chat.md', async () => {
    const markdown = '# WhatsApp Chat Export: Ana\n\n[9:02 AM] **Ana:** [Image](media/a1.jpg)\n';
    const lines = [NOTICE, '[9/15/26, 9:02:12 AM] Ana: image (file attached)'];
    const { messages } = await parseLines(lines, { markdown, mediaNames: ['media/a1.jpg'] });

    expect(messages[0].media).toMatchObject({
      type: 'photo',
      fileName: 'a1.jpg',
      file: { path: 'cache/media/a1.jpg' },
    });
  });
});
