import fc from 'fast-check';

import type { Message, TextSpan } from '../../../../src/core/chat/model';
import { listPhoneNumbers } from '../../../../src/core/exporter/document/list-phone-numbers';
import type { ExportDocument } from '../../../../src/core/exporter/document/model';
import { selectMessages } from '../../../../src/core/exporter/document/select-messages';
import { buildChat, buildChatImport } from '../../../support/build-chat';
import { buildDocument, buildMedia, buildOptions, listMessages, listTexts } from '../../../support/build-document';

const SETTINGS = { seed: 20240315, numRuns: 300 };

describe('with hidden numbers', () => {
  const SENDER = '+44 7700 900123';
  const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10, 0x1d7ce];
  const SEPARATORS = [' ', '\u00a0', '-', '\u2011', '.', '/', '(', ')', '+', '*', '_', '~', '```', '\u200e', '\u200b'];
  const WORDS = ['a', 'ب', ', ', '\n', '@', '%', 'https://wa.me/', '@example.com', '\u2068', '\u2069', SENDER];

  const digit = fc
    .tuple(fc.constantFrom(...ZERO_CODE_POINTS), fc.nat(9))
    .map(([zero, value]) => String.fromCodePoint(zero + value));
  const fragment = fc.oneof(
    { arbitrary: digit, weight: 3 },
    { arbitrary: fc.nat(9).map(String), weight: 3 },
    { arbitrary: fc.constantFrom(...'⁷₃⑤❷🄌⑫🔟'), weight: 1 },
    { arbitrary: fc.constantFrom(...SEPARATORS), weight: 3 },
    { arbitrary: fc.constantFrom(...WORDS), weight: 1 },
  );
  const text = fc.string({ unit: fragment, maxLength: 50, size: 'max' });

  /** Dates are exempt, and the unit tests cover them. */
  const DATE_PATTERN = /\p{Nd}+([./-])\p{Nd}+\1\p{Nd}+/gu;
  const SEVEN_DIGITS_PATTERN = /(?:\p{Nd}[\p{Zs}\p{Pd}\p{Cf}./()+*_~`]*){7}/u;

  function listStrings(value: unknown): string[] {
    if (typeof value === 'string') return [value];
    return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
  }

  function listSevenDigitRuns(exportDocument: ExportDocument): string[] {
    const strings = listStrings(exportDocument).map((value) => value.replace(/Participant \d/g, 'x'));
    return strings.filter((value) => SEVEN_DIGITS_PATTERN.test(value.replace(DATE_PATTERN, 'x')));
  }

  it('no run of seven digits survives in any string of the document', async () => {
    const property = fc.asyncProperty(text, async (body) => {
      const messages = [
        { senderId: SENDER, body, quote: { senderName: body, text: body } },
        { senderId: `x${body}`, pollOptions: [{ label: body, votes: 1 }] },
        { senderId: 'Ana', media: buildMedia('contact', `x${body}.vcf`) },
        { senderId: null, body },
      ];
      const preferences = { participantAliases: { Ana: body }, chatNameAlias: body, transcriptSha256: 'hash' };
      const options = { hideNumbers: true, includeProvenance: true };

      expect(
        listSevenDigitRuns(await buildDocument(buildChat(messages, { name: body }), options, preferences)),
      ).toEqual([]);
    });
    await fc.assert(property, SETTINGS);
  });

  it('no digit of a number survives beside a date', async () => {
    // Groups of three or five digits cannot form a date of their own.
    const group = fc.oneof(fc.stringMatching(/^\d{3}$/), fc.stringMatching(/^\d{5}$/));
    const separator = fc.constantFrom('', ' ', '-', '.', '/', ' - ', '\u200b');
    const number = fc.tuple(group, separator, group, separator, group).map((parts) => parts.join(''));
    const date = fc.constantFrom('15/03/2024', '1.3.2024', '2024-03-15', '03-15-2024');
    const property = fc.asyncProperty(
      number,
      separator,
      date,
      fc.boolean(),
      async (digits, gap, dateText, isDateFirst) => {
        const body = (isDateFirst ? [dateText, digits] : [digits, dateText]).join(gap);
        const [redactedText = ''] = listTexts(await buildDocument(buildChat([{ body }]), { hideNumbers: true }));

        expect(redactedText.replace(dateText, '')).not.toMatch(/\d/);
      },
    );
    await fc.assert(property, SETTINGS);
  });

  it('spans stay in range and nested, and no link has a hidden part', async () => {
    const areCrossing = (first: TextSpan, second: TextSpan) =>
      first.start < second.start && second.start < first.end && first.end < second.end;
    const property = fc.asyncProperty(text, async (body) => {
      const [message] = listMessages(
        await buildDocument(buildChat([{ senderId: SENDER, body }]), { hideNumbers: true }),
      );
      const { text: redactedText = '', spans = [] } = message?.content ?? {};
      const links = spans.filter(({ style }) => style === 'link' || style === 'email');

      expect(spans.filter(({ start, end }) => start < 0 || start >= end || end > redactedText.length)).toEqual([]);
      expect(spans.filter((first) => spans.some((second) => areCrossing(first, second)))).toEqual([]);
      expect(links.map(({ start, end }) => redactedText.slice(start, end)).join()).not.toMatch(/•|Participant/);
    });
    await fc.assert(property, SETTINGS);
  });

  it('exempting every listed number restores the text', async () => {
    const property = fc.asyncProperty(text, async (body) => {
      const chat = buildChat([{ body }]);
      const numbers = await listPhoneNumbers(chat, buildChatImport(chat), buildOptions(), new AbortController().signal);
      const options = { hideNumbers: true, redactionExemptions: numbers.map(({ digits }) => digits) };

      expect(listTexts(await buildDocument(chat, options))).toEqual(listTexts(await buildDocument(chat)));
    });
    await fc.assert(property, SETTINGS);
  });
});

describe('with filters', () => {
  const NAMES = ['Odile Marsh', 'Bram Tolley', '~ Cyra', '+44 7700 900123'];
  const date = fc.integer({ min: 10, max: 14 }).map((day) => `2024-03-${day}`);
  const messagePlan = fc.record({
    name: fc.constantFrom(...NAMES),
    date,
    kind: fc.constantFrom('text', 'system', 'media', 'poll', 'reply', 'unresolvedReply'),
    target: fc.nat(),
  });
  const filters = fc.record({
    participantIds: fc.option(fc.subarray(NAMES, { minLength: 1 })),
    from: fc.option(date, { freq: 2 }),
    to: fc.option(date, { freq: 2 }),
    includeSystem: fc.boolean(),
    hideNumbers: fc.boolean(),
    order: fc.constantFrom('asc', 'desc'),
  });

  type MessagePlan = typeof messagePlan extends fc.Arbitrary<infer Plan> ? Plan : never;

  /** Every text names its author and date, so a leak is visible in the serialised document. */
  const getSignature = ({ name, date }: MessagePlan) => `<by ${NAMES.indexOf(name)} on ${date}>`;

  function toMessage(plan: MessagePlan, index: number, plans: MessagePlan[]): Partial<Message> {
    const body = getSignature(plan);
    const message = { senderId: plan.name, sentAt: `${plan.date}T12:00:00`, body };
    const replyToIndex = plan.target % (index + 1);
    const target = plans[replyToIndex] ?? plan;
    const quote = { senderName: target.name, text: getSignature(target) };
    if (plan.kind === 'system') return { ...message, senderId: null, body: `${plan.name} chose ${body}` };
    if (plan.kind === 'media') return { ...message, media: buildMedia('document', body) };
    if (plan.kind === 'poll') return { ...message, pollOptions: [{ label: body, votes: 1 }] };
    if (plan.kind === 'unresolvedReply') return { ...message, quote };
    return plan.kind === 'reply' && target.kind !== 'system' ? { ...message, quote, replyToIndex } : message;
  }

  const scenario = fc
    .tuple(fc.array(messagePlan, { maxLength: 30, size: 'max' }), filters)
    .map(([randomPlans, options]) => {
      const firstPlans = NAMES.map((name): MessagePlan => ({ name, date: '2024-03-12', kind: 'text', target: 0 }));
      const plans = [...firstPlans, ...randomPlans];
      const chat = buildChat(plans.map(toMessage), { name: NAMES.join(', ') });
      return { plans, chat, options: buildOptions({ ...options, includeProvenance: true }) };
    })
    .filter(({ chat, options }) => selectMessages(chat, options).length > 0);

  it('included messages and gaps add up to the whole chat, and each number is its position', async () => {
    const property = fc.asyncProperty(scenario, async ({ chat, options }) => {
      const { entries, summary } = await buildDocument(chat, options);
      let messageCount = 0;
      for (const entry of options.order === 'asc' ? entries : [...entries].reverse()) {
        messageCount += entry.type === 'gap' ? entry.messageCount : 1;
        if (entry.type === 'message') expect(entry.number).toBe(messageCount);
      }

      expect(messageCount).toBe(chat.messages.length);
      expect(summary.messageCount).toBe(selectMessages(chat, options).length);
    });
    await fc.assert(property, SETTINGS);
  });

  it('nothing of an excluded person or period survives anywhere in the document', async () => {
    const property = fc.asyncProperty(scenario, async ({ plans, chat, options }) => {
      const { participantIds, from, to } = options;
      const excludedNames = NAMES.filter((name) => participantIds?.includes(name) === false);
      const excludedPlans = plans.filter(
        (plan) => excludedNames.includes(plan.name) || plan.date < (from ?? plan.date) || plan.date > (to ?? plan.date),
      );
      const participantAliases = Object.fromEntries(NAMES.map((name, index) => [name, `Alias ${'ABCD'[index]}`]));
      const excludedAliases = excludedNames.flatMap((name) => participantAliases[name] ?? []);
      const json = JSON.stringify(await buildDocument(chat, options, { participantAliases }));

      const secrets = [...excludedNames, ...excludedAliases, ...excludedPlans.map(getSignature)];
      expect(secrets.filter((secret) => json.includes(secret))).toEqual([]);
    });
    await fc.assert(property, SETTINGS);
  });
});
