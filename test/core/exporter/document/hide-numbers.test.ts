import type { Message } from '../../../../src/core/chat/model';
import type { ExportOptions } from '../../../../src/core/exporter/export-options';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, buildMedia, listMessages, listSenderNames } from '../../../support/build-document';

const FIRST_SENDER = '+44 7700 900123';
const SECOND_SENDER = '+1 (202) 555-0143';
const SENDERS = ['Ana', FIRST_SENDER, SECOND_SENDER].map((senderId) => ({ senderId }));
const HIDE_NUMBERS = { hideNumbers: true };

async function redactMessage(message: Partial<Message>, options: Partial<ExportOptions> = {}) {
  return listMessages(await buildDocument(buildChat([message, ...SENDERS]), { ...HIDE_NUMBERS, ...options }))[0];
}

describe('senders', () => {
  it('numbers them in the order of their first message', async () => {
    const exportDocument = await buildDocument(buildChat(SENDERS), HIDE_NUMBERS);

    expect(listSenderNames(exportDocument)).toEqual(['Ana', 'Participant 1', 'Participant 2']);
  });

  it('keeps the numbering under filters, order and renames', async () => {
    const options = { ...HIDE_NUMBERS, participantIds: [SECOND_SENDER], order: 'desc' as const };
    const participantAliases = { [FIRST_SENDER]: 'Plumber', Ana: '07700 900999' };

    expect(listSenderNames(await buildDocument(buildChat(SENDERS), options, { participantAliases }))).toEqual([
      'Participant 2',
    ]);
  });

  it.each(['Taxi 07700 900456', '12-03-2024', '٠٥٠ ١٢٣ ٤٥٦٧'])('hides the name %j', async (senderId) => {
    expect(listSenderNames(await buildDocument(buildChat([{ senderId }]), HIDE_NUMBERS))).toEqual(['Participant 1']);
  });

  it.each([
    [FIRST_SENDER, 'Plumber', 'Plumber'],
    [FIRST_SENDER, '🔧', '🔧'],
    [FIRST_SENDER, 'Plumber 07700 900123', 'Plumber •••'],
    ['Ana', 'Ana (07700 900999)', 'Ana (•••)'],
    ['Ana', '07700 900999', 'Participant 1'],
  ])('shows %j with the alias %j as %j', async (senderId, alias, expectedName) => {
    const preferences = { participantAliases: { [senderId]: alias } };

    expect(listSenderNames(await buildDocument(buildChat([{ senderId }]), HIDE_NUMBERS, preferences))).toEqual([
      expectedName,
    ]);
  });
});

describe('message parts', () => {
  it.each([
    ['Call 07700 900999', 'Call •••'],
    ['Call 07700 900123 or 202-555-0143', 'Call Participant 1 or Participant 2'],
    ['Call *07700* _900_ ```999```', 'Call •••'],
    ['Call 07700\u200e900\u200f999', 'Call •••'],
    ['@12025550143 hello', '@Participant 2 hello'],
    ['@\u2068+44 7700 900999\u2069 hello', '@••• hello'],
  ])('rewrites %j as %j', async (body, expectedText) => {
    expect((await redactMessage({ body }))?.content.text).toBe(expectedText);
  });

  it('moves the spans after a replacement', async () => {
    const message = await redactMessage({ body: '*Call 07700* 900999 _today_ https://example.com' });

    expect(message?.content).toEqual({
      text: 'Call ••• today https://example.com',
      spans: [
        { start: 0, end: 8, style: 'bold' },
        { start: 9, end: 14, style: 'italic' },
        { start: 15, end: 34, style: 'link' },
      ],
    });
  });

  it.each([
    ['https://wa.me/447700900999', 'https://wa.me/•••'],
    ['https://example.com/?to=tel%3A%2B44%207700%20900999', 'https://example.com/?to=tel%3A•••'],
    ['07700900999@example.com', '•••@example.com'],
  ])('turns the link %j into plain text', async (body, expectedText) => {
    expect((await redactMessage({ body }))?.content).toEqual({ text: expectedText, spans: [] });
  });

  it('keeps the direction of a message that starts with a number', async () => {
    expect((await redactMessage({ body: '07700 900123 هذا رقمي' }))?.direction).toBe('rtl');
  });

  it('hides numbers in a system line', async () => {
    const message = await redactMessage({ kind: 'system', body: '\u202a+44 7700 900123\u202c added +44 7700 900999' });

    expect(message?.content.text).toBe('Participant 1 added •••');
  });

  it('hides numbers in a poll', async () => {
    const message = await redactMessage({ body: '5550143?', pollOptions: [{ label: 'No, 5550144', votes: 2 }] });

    expect(message).toMatchObject({ content: { text: '•••?' }, pollOptions: [{ label: 'No, •••', votes: 2 }] });
  });

  it.each([
    [FIRST_SENDER, 'Participant 1'],
    ['+44 7700 900999', '•••'],
  ])('hides numbers in a quote of %j', async (senderName, expectedName) => {
    const message = await redactMessage({ quote: { senderName, text: 'Use *555* 0144' } });

    expect(message?.quote).toMatchObject({ senderName: expectedName, text: 'Use •••' });
  });

  it.each([
    ['+44 7700 900999.vcf', '•••.vcf'],
    ['00000012-07700 900999.vcf', '00000012-•••.vcf'],
    ['00000012-Lease.pdf', '00000012-Lease.pdf'],
    ['00447700-900999.pdf', '•••.pdf'],
    ['00000012-PHOTO-2024-03-15-14-05-33.jpg', '00000012-PHOTO-2024-03-15-14-05-33.jpg'],
    ['IMG-20240315-WA0001.jpg', 'IMG-20240315-WA0001.jpg'],
  ])('shows the file name %j as %j', async (fileName, expectedName) => {
    expect((await redactMessage({ media: buildMedia('document', fileName) }))?.attachment?.fileName).toBe(expectedName);
  });

  it.each([
    [FIRST_SENDER, 'Participant 1'],
    ['+44 7700 900999', 'Chat'],
    ['Repairs 07700 900999', 'Repairs •••'],
  ])('gives the chat %j the title %j', async (name, expectedTitle) => {
    expect((await buildDocument(buildChat(SENDERS, { name }), HIDE_NUMBERS)).title).toBe(expectedTitle);
  });
});

describe('exemptions', () => {
  it('leave every spelling of the digits visible, and no other number', async () => {
    const body = 'Claim 4471-2093 (٤٤٧١٢٠٩٣), not 44712094 or 944712093';

    expect((await redactMessage({ body }, { redactionExemptions: ['44712093'] }))?.content.text).toBe(
      'Claim 4471-2093 (٤٤٧١٢٠٩٣), not ••• or •••',
    );
  });

  it("leave a sender's number visible in text, but not as a label or a mention", async () => {
    const message = { senderId: FIRST_SENDER, body: 'I am 07700 900123, @447700900123' };

    expect(await redactMessage(message, { redactionExemptions: ['447700900123'] })).toMatchObject({
      sender: { name: 'Participant 1' },
      content: { text: 'I am 07700 900123, @Participant 1' },
    });
  });

  it.each(['07700900123', '99447700900123'])(
    "do not reveal a sender's number through the spelling %j",
    async (body) => {
      expect((await redactMessage({ body }, { redactionExemptions: [body] }))?.content.text).not.toContain('900123');
    },
  );

  it('are counted in the notes only where they occur', async () => {
    const options = { ...HIDE_NUMBERS, redactionExemptions: ['44712093', '5550000'] };
    const { summary } = await buildDocument(buildChat([{ body: 'Claim 44712093' }]), options);

    expect(summary.notes).toEqual(['Phone numbers hidden, except 1 chosen number.']);
  });
});
