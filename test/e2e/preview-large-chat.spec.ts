import type { Page } from '@playwright/test';

import { generateChat } from '../../dev/samples/generate-chat';
import { formatDayLabel, formatLongDate, formatMonth, formatShortDate } from '../../src/core/format/dates';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { dragScrollThumb, getRow, openSampleChat, scrollMessages, searchChat } from './support/preview';

const OPTIONS = { messageCount: 100_000, media: 'none', container: 'txt', hasSerialNumbers: true } as const;
const MAX_MOUNTED_ROW_COUNT = 100;
const ROW_TEST_ID_PATTERN = /^message-\d+$/;

/** Returns the message indexes of the rows on screen, from top to bottom. */
function listVisibleIndexes(page: Page): Promise<number[]> {
  return page.getByTestId(ROW_TEST_ID_PATTERN).evaluateAll((rows) => {
    const list = document.querySelector('[data-testid="message-list"]')?.getBoundingClientRect() ?? new DOMRect();
    return rows
      .map((row) => ({ box: row.getBoundingClientRect(), testId: row.getAttribute('data-testid') ?? '' }))
      .filter(({ box }) => box.bottom > list.top + 2 && box.top < list.bottom)
      .sort((first, second) => first.box.top - second.box.top)
      .map(({ testId }) => Number(testId.replace('message-', '')));
  });
}

/** FlashList ignores scroll events for 100 ms after it has corrected its offset for an earlier page. */
function waitUntilListIsIdle(page: Page): Promise<void> {
  return page.getByTestId('message-list').evaluate(async (list) => {
    const getGeometry = () => `${list.scrollTop}/${list.scrollHeight}`;
    let previousGeometry;
    while (previousGeometry !== getGeometry()) {
      previousGeometry = getGeometry();
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
  });
}

/** Scrolls less than a screen at a time, so a row that stays on screen proves that the list did not jump. */
async function scrollWithoutJump(page: Page, distancePx: number, untilIndex: number): Promise<void> {
  let indexes = await listVisibleIndexes(page);
  while (!indexes.includes(untilIndex)) {
    const previousIndexes = indexes;
    await waitUntilListIsIdle(page);
    await scrollMessages(page, distancePx);
    await expect(async () => {
      indexes = await listVisibleIndexes(page);
      expect(indexes[0]).not.toBe(previousIndexes[0]);
      expect(indexes.filter((index) => previousIndexes.includes(index))).not.toEqual([]);
    }).toPass({ intervals: [30], timeout: 30_000 });
  }
}

test('with 100,000 messages, jumps land on their row and few rows are mounted', async ({ page }) => {
  const { messages } = generateChat(OPTIONS);
  const textIndexes = messages.filter(({ text }) => /#\d{5}$/.test(text)).map(({ index }) => index);
  await openSampleChat(page, OPTIONS);

  await test.step('a date jump puts the first message of the day at the top', async () => {
    const date = messages[40_000]?.sentAt.slice(0, 10) ?? '';
    await getButton(page, 'Jump to date').click();
    await getButton(page, /choose month and year/).click();
    for (let year = 2024; year < Number(date.slice(0, 4)); year += 1) await getButton(page, 'Next year').click();
    await getButton(page, formatMonth(date)).click();
    await getButton(page, formatLongDate(date)).click();

    const expectedIndex = messages.findIndex(({ sentAt }) => sentAt >= date);
    await expect.poll(async () => (await listVisibleIndexes(page))[0]).toBe(expectedIndex);
    await expect(page.getByRole('heading', { name: formatDayLabel(date) })).toBeInViewport({ ratio: 1 });
  });

  await test.step('scrolling back loads earlier messages without a jump', async () => {
    await expect(page.getByRole('dialog')).toBeHidden();
    const [firstIndex = 0] = await listVisibleIndexes(page);
    await scrollWithoutJump(page, -500, firstIndex - 140);
  });

  await test.step('a search shows its match, also at the end of the chat', async () => {
    for (const index of [textIndexes[60_000], textIndexes.at(-1), textIndexes[0]]) {
      await searchChat(page, `#${index}`);
      await expect(getRow(page, index ?? -1).getByTestId('active-match')).toBeInViewport({ ratio: 1 });
    }
  });

  await test.step('scrolling on loads later messages without a jump', async () => {
    await scrollWithoutJump(page, 500, (textIndexes[0] ?? 0) + 140);
  });

  await test.step('the scroll thumb shows the messages of the date on its label', async () => {
    await dragScrollThumb(page, 400);
    const label = await page.getByTestId('scroll-track').getByText(/\d{4}/).innerText();
    await page.mouse.up();

    const listVisibleDates = async () =>
      (await listVisibleIndexes(page)).map((index) => formatShortDate(messages[index]?.sentAt ?? ''));
    await expect.poll(listVisibleDates).toContain(label);
    expect((await listVisibleIndexes(page))[0]).toBeGreaterThan(30_000);
  });

  await test.step('the list keeps its position below another screen', async () => {
    await waitUntilListIsIdle(page);
    const [expectedIndex] = await listVisibleIndexes(page);
    await getButton(page, 'Close search').click();

    await getButton(page, 'Export').click();
    await page.getByText('will be exported').waitFor();
    await getButton(page, 'Back').click();

    await expect(getRow(page, expectedIndex ?? -1)).toBeInViewport();
  });

  await test.step('the scroll thumb reaches the last message and the first', async () => {
    for (const [y, index] of [
      [843, messages.length - 1],
      [0, 0],
    ] as const) {
      await dragScrollThumb(page, y);
      await page.mouse.up();
      await expect(getRow(page, index)).toBeInViewport();
    }
  });

  expect(await page.getByTestId(ROW_TEST_ID_PATTERN).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
