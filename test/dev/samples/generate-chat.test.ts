import { formatTranscript } from '../../../dev/samples/format-transcript';
import { generateChat } from '../../../dev/samples/generate-chat';
import { SAMPLE_PLATFORMS } from '../../../dev/samples/model';

describe('generateChat', () => {
  it('gives the same chat for the same seed', () => {
    expect(generateChat({ seed: 7 })).toEqual(generateChat({ seed: 7 }));
  });

  it('gives another chat for another seed', () => {
    expect(generateChat({ seed: 7 }).messages).not.toEqual(generateChat({ seed: 8 }).messages);
  });

  it.each([1, 2, 1001])('generates exactly %i messages', (messageCount) => {
    expect(generateChat({ messageCount, media: 'none' }).messages).toHaveLength(messageCount);
  });

  it('keeps a long chat in time order and before 2026', () => {
    const times = generateChat({ platform: 'ios', messageCount: 30_000 }).messages.map(({ sentAt }) => sentAt);

    expect(times).toEqual([...times].sort());
    expect(times.at(-1)).toMatch(/^2025-/);
  });

  it('shows every kind and media type in the first 30 messages', () => {
    const { messages } = generateChat({ platform: 'ios', messageCount: 30 });

    expect(new Set(messages.map(({ kind, media }) => media?.type ?? kind))).toEqual(
      new Set([
        'system',
        'text',
        'poll',
        'deleted',
        'photo',
        'sticker',
        'voice',
        'video',
        'gif',
        'document',
        'contact',
      ]),
    );
  });

  it.each(SAMPLE_PLATFORMS)('has replies and forwards on %s only if it is the web', (platform) => {
    const { messages } = generateChat({ platform });

    expect(messages.some(({ replyToIndex }) => replyToIndex !== null)).toBe(platform === 'web');
    expect(messages.some(({ isForwarded }) => isForwarded)).toBe(platform === 'web');
  });

  it('has two senders in a one-to-one chat', () => {
    const { messages } = generateChat({ language: 'de', isGroup: false });

    expect(new Set(messages.map(({ sender }) => sender))).toEqual(new Set([null, 'Wiebke', 'Jörg']));
  });

  it('makes every nth message a photo', () => {
    const { messages } = generateChat({ messageCount: 100, photoInterval: 5 });

    expect(messages.filter(({ index, media }) => index % 5 === 4 && media?.type === 'photo')).toHaveLength(20);
  });
});

describe('formatTranscript', () => {
  it.each([
    [{ platform: 'android' }, '15/03/2024, 17:10 - Marta: Landed! Meet you at the tram stop\n'],
    [{ platform: 'ios' }, '[3/15/24, 5:10:00\u202fPM] Marta: Landed! Meet you at the tram stop\r\n'],
    [{ platform: 'web' }, '[3/15/24, 5:10:00 PM] Marta: Landed! Meet you at the tram stop\n'],
    [{ language: 'de' }, '15.03.24, 18:05 - Jörg: Die Hütte ist gebucht!'],
    [{ language: 'ar' }, '١٥\u200f/٣\u200f/٢٠٢٤، ٩:٣٠ ص - كريم: صباح الخير'],
  ] as const)('writes the header form for %j', (options, expectedRecord) => {
    expect(formatTranscript(generateChat(options))).toContain(expectedRecord);
  });
});
