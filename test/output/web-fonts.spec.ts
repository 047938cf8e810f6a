import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { buildChat } from '../support/build-chat';
import { test } from '../support/web-page-test';

const SCRIPT_SAMPLES = [
  ...['Zażółć gęślą', 'Tiếng Việt', 'Привіт, ґанок', 'Καλημέρα', 'مَرْحَبًا', 'می‌خواهم', 'שָׁלוֹם', 'สวัสดี', 'क्षमा करें।'],
  ...['ধন্যবাদ', 'આભાર', 'ਧੰਨਵਾਦ', 'ಧನ್ಯವಾದ', 'നന്ദി', 'ଧନ୍ୟବାଦ', 'நன்றி', 'ధన్యవాదాలు'],
  ...['这个很好。', '這個很好', 'ありがとう', '고마워요 ㅋㅋ', '₹5 → ✓'],
];

const EMOJI_SAMPLES = ['😀', '❤', '❤️', '👍🏽', '🤷🏻‍♀️', '👩🏾‍🚀', '❤️‍🔥', '🇵🇹', '🏳️‍🌈', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', '#️⃣', '✈️', '🐻‍❄️', '🫶🏿'];

interface UsedFont {
  familyName: string;
  isCustomFont: boolean;
  glyphCount: number;
}

/** Asks Chromium which fonts drew each element. */
async function listUsedFonts(page: Page, selector: string): Promise<UsedFont[][]> {
  await page.locator(selector).last().boundingBox();
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot();
  const session = await page.context().newCDPSession(page);
  const { root } = await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const { nodeIds } = await session.send('DOM.querySelectorAll', { nodeId: root.nodeId, selector });
  return Promise.all(
    nodeIds.map(async (nodeId) => (await session.send('CSS.getPlatformFontsForNode', { nodeId })).fonts),
  );
}

test.use({ viewport: { width: 800, height: 3000 } });

for (const webLook of ['bubbles', 'elegant'] as const) {
  test(`${webLook} draws every script with embedded fonts`, async ({ page, openChat }) => {
    await openChat(buildChat(SCRIPT_SAMPLES.map((text) => ({ body: `${text} _${text}_ \`\`\`${text}\`\`\`` }))), {
      webLook,
    });

    const fonts = (await listUsedFonts(page, '.text')).flat();

    expect(fonts.length).toBeGreaterThan(SCRIPT_SAMPLES.length);
    expect(fonts.filter(({ isCustomFont }) => !isCustomFont)).toEqual([]);
  });
}

test('an emoji sequence is one glyph of the embedded font', async ({ page, openChat }) => {
  await openChat(buildChat(EMOJI_SAMPLES.map((body) => ({ body }))), { webLook: 'table' });

  const fonts = await listUsedFonts(page, '.text');

  expect(fonts).toMatchObject(
    EMOJI_SAMPLES.map(() => [{ familyName: 'Noto Color Emoji', isCustomFont: true, glyphCount: 1 }]),
  );
});

test('an emoji is drawn in colour', async ({ page, openChat }) => {
  await openChat(buildChat([{ body: '❤' }]), { webLook: 'table' });
  await page.evaluate(() => document.fonts.ready);

  const { channels } = await sharp(await page.locator('.text').screenshot()).stats();

  const [red, green] = channels;
  expect(red.mean).toBeGreaterThan(green.mean + 1);
});
