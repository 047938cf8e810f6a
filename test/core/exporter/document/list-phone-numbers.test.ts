import type { Chat } from '../../../../src/core/chat/model';
import { listPhoneNumbers } from '../../../../src/core/exporter/document/list-phone-numbers';
import type { ExportOptions } from '../../../../src/core/exporter/export-options';
import { buildChat, buildChatImport } from '../../../support/build-chat';
import { buildMedia, buildOptions } from '../../../support/build-document';

function listNumbers(chat: Chat, options: Partial<ExportOptions> = {}, signal = new AbortController().signal) {
  return listPhoneNumbers(chat, buildChatImport(chat), buildOptions(options), signal);
}

it('merges the spellings of the same digits, whether or not they are exempt', async () => {
  const chat = buildChat([{ body: 'Claim *4471*-2093 is open' }, { body: '44712093 or ٤٤٧١ ٢٠٩٣' }]);

  expect(await listNumbers(chat, { redactionExemptions: ['44712093'] })).toEqual([
    { digits: '44712093', text: '4471-2093', count: 3, context: 'Claim 4471-2093 is open' },
  ]);
});

it("lists a sender's number under its full digits, and only where an exemption would show it", async () => {
  const chat = buildChat([
    { senderId: '+44 7700 900123', body: 'Ring 07700 900123' },
    { senderId: '+44 7700 900456', body: '@447700900123 @447700900456' },
  ]);

  expect(await listNumbers(chat)).toMatchObject([{ digits: '447700900123', text: '07700 900123', count: 1 }]);
});

it('covers polls, file names, quotes, system lines and the title', async () => {
  const messages = [
    { pollOptions: [{ label: '5550001', votes: 1 }] },
    { media: buildMedia('contact', '5550002.vcf') },
    { quote: { senderName: 'Ana', text: '5550003' } },
    { senderId: null, body: '5550004 joined' },
  ];
  const numbers = await listNumbers(buildChat(messages, { name: 'Claim 5550005' }));

  expect(numbers.map(({ digits }) => digits)).toEqual(['5550001', '5550002', '5550003', '5550004', '5550005']);
});

it('ignores what the filters leave out', async () => {
  const chat = buildChat([
    { senderId: 'Bram', body: '5550001' },
    { senderId: 'Ana', replyToIndex: 0, quote: { senderName: 'Bram', text: '5550001' } },
  ]);

  expect(await listNumbers(chat, { participantIds: ['Ana'] })).toEqual([]);
});

it('shortens the context to whole words on one line', async () => {
  const body =
    'Good morning, I spoke to the insurer today and\nthe claim is 44712093, which you should quote in every letter';

  expect((await listNumbers(buildChat([{ body }])))[0]?.context).toBe(
    '…insurer today and the claim is 44712093, which you should quote in…',
  );
});

it('rejects when it is cancelled', async () => {
  await expect(listNumbers(buildChat([{}]), {}, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
});
