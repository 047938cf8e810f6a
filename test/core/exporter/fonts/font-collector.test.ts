import { nodeFontAssets } from '../../../../dev/node/font-assets';
import type { Message } from '../../../../src/core/chat/model';
import { FontCollector } from '../../../../src/core/exporter/fonts/font-collector';
import { renderFontCss } from '../../../../src/core/exporter/fonts/font-css';
import { FONT_SLICES } from '../../../../src/core/exporter/fonts/font-manifest.generated';
import { FontSelector } from '../../../../src/core/exporter/fonts/font-selector';
import { buildChat } from '../../../support/build-chat';
import { buildDocument, listMessages } from '../../../support/build-document';

const BASE_FACES = ['inter-latin-400-normal', 'inter-latin-600-normal'];

async function collectFonts(messages: Partial<Message>[]): Promise<FontCollector> {
  const exportDocument = await buildDocument(buildChat(messages));
  const collector = new FontCollector(new FontSelector(exportDocument.entries), 'sans');
  listMessages(exportDocument).forEach((message) => collector.addMessage(message));
  return collector;
}

async function listAddedFaces(...messages: Partial<Message>[]): Promise<string[]> {
  const { faces } = await collectFonts(messages);
  return [...faces].map(({ id }) => id.replace(/^.*\/|\.woff2?$/g, '')).filter((name) => !BASE_FACES.includes(name));
}

async function listAddedPackages(...bodies: string[]): Promise<string[]> {
  const names = await listAddedFaces(...bodies.map((body) => ({ body })));
  return [...new Set(names.map((name) => name.replace(/-\w+-\d+-normal$/, '')))];
}

describe('FontCollector', () => {
  it('adds nothing for Western text, digits and invisible characters', async () => {
    expect(await listAddedFaces({ body: 'Café #1 © 2024 – “ok”\u200D\u200C' })).toEqual([]);
  });

  it('adds the italic and monospace faces only for such spans', async () => {
    expect(await listAddedFaces({ body: '_a_ ```b```' })).toEqual([
      'inter-latin-400-italic',
      'noto-sans-mono-latin-400-normal',
    ]);
  });

  it.each<[string, Partial<Message>]>([
    ['sender', { senderId: 'שרה' }],
    ['quote', { quote: { senderName: 'Ben', text: 'שלום' } }],
    ['file name', { media: { type: 'document', fileName: 'חוזה.pdf', file: null } }],
    ['poll option', { pollOptions: [{ label: 'כן', votes: 1 }] }],
  ])('covers a %s', async (_, message) => {
    expect(await listAddedFaces(message)).toContain('noto-sans-hebrew-hebrew-400-normal');
  });

  it.each([
    ['Japanese', ['直す', '今日は'], 'noto-sans-jp'],
    ['Korean', ['漢字', '안녕하세요'], 'noto-sans-kr'],
    ['Simplified Chinese with one kana', ['这个我们说过 ツ'], 'noto-sans-sc'],
    ['Traditional Chinese', ['這個我們說過'], 'noto-sans-tc'],
  ])('draws the Han characters of a chat in %s with its own family', async (_, bodies, packageName) => {
    expect(await listAddedPackages(...bodies)).toEqual([packageName]);
  });

  it.each(['👍🏽', '👨‍👩‍👧', '🇵🇹', '1️⃣', '❤️‍🔥', '❤', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'])('takes %s from one emoji slice', async (body) => {
    expect(await listAddedFaces({ body })).toEqual([expect.stringMatching(/^noto-color-emoji/)]);
  });

  it('predicts the bytes that a message adds, without adding them', async () => {
    const collector = await collectFonts([{ body: 'Привет' }]);
    const [message] = listMessages(await buildDocument(buildChat([{ body: 'Привет 😀' }])));
    const previousBytes = collector.getEmbeddedBytes();

    const addedBytes = collector.getAddedBytes(message);
    collector.addMessage(message);

    expect(addedBytes).toBeGreaterThan(0);
    expect(collector.getEmbeddedBytes()).toBe(previousBytes + addedBytes);
  });
});

describe('renderFontCss', () => {
  it('lists the embedded families, Apple’s emoji before ours, and the system font last', async () => {
    const css = await renderFontCss(
      nodeFontAssets,
      await collectFonts([{ body: '😀 مرحبا' }]),
      new AbortController().signal,
    );

    expect(css).toContain(
      "--font-sans: 'Inter', 'Noto Sans Arabic', 'Apple Color Emoji', 'Noto Color Emoji', system-ui, sans-serif;",
    );
  });
});

describe('the font manifest', () => {
  it('matches the installed files', async () => {
    for (const { id, bytes } of Object.values(FONT_SLICES).flatMap((slices) => slices.flatMap(({ faces }) => faces))) {
      expect([id, Buffer.byteLength(await nodeFontAssets.readFontBase64(id), 'base64')]).toEqual([id, bytes]);
    }
  });
});
