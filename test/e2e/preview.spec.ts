import type { Page } from '@playwright/test';

import { generateChat } from '../../dev/samples/generate-chat';
import { writeEdgeCaseExport } from '../support/edge-case-export';
import { closeSheet, getButton } from './support/controls';
import { expect, openApp, openChat, test } from './support/fixtures';
import { getRow, openSampleChat, scrollUntilVisible, searchChat } from './support/preview';

async function submitName(page: Page, buttonName: string, name: string): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
}

test('acceptance check 2: a shared Android zip shows bubbles, day dividers and playable voice notes', async ({
  page,
}) => {
  const options = { messageCount: 20 };
  const voiceIndex = generateChat(options).messages.findIndex(({ media }) => media?.type === 'voice');
  await openSampleChat(page, options);

  await expect(page.getByRole('heading', { name: 'Friday 15 March 2024' })).toBeVisible();
  await expect(getRow(page, 2)).toHaveText(/Marta.*Landed! Meet you at the tram stop.*17:10/);

  const voiceRow = getRow(page, voiceIndex);
  await scrollUntilVisible(page, voiceRow);
  await expect(voiceRow).toContainText('0:10');
  await voiceRow.getByRole('button', { name: 'Play voice note' }).click();
  await expect(voiceRow.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[1-9] of/);
  await voiceRow.getByRole('button', { name: 'Pause voice note' }).click();
  await expect(voiceRow.getByRole('button', { name: 'Play voice note' })).toBeVisible();

  await scrollUntilVisible(page, page.getByRole('heading', { name: 'Saturday 16 March 2024' }));
});

test('acceptance check 5: a search of 5,000 messages counts the matches and moves between them', async ({ page }) => {
  const options = { messageCount: 5000, media: 'none', container: 'txt' } as const;
  const matchIndexes = generateChat(options)
    .messages.filter(({ text }) => /coffee/i.test(text))
    .map(({ index }) => index);
  const matchCount = matchIndexes.length;
  await openSampleChat(page, options);

  async function expectActiveMatch(position: number): Promise<void> {
    await expect(page.getByRole('status')).toHaveText(`${position + 1} of ${matchCount} matches`);
    const highlight = getRow(page, matchIndexes[position] ?? -1).getByTestId('active-match');
    await expect(highlight).toBeInViewport();
    await expect(highlight).toHaveText(/^coffee$/i);
  }

  await searchChat(page, 'COFFÉE');
  await expectActiveMatch(0);
  await getButton(page, 'Next match').click();
  await expectActiveMatch(1);
  await getButton(page, 'Previous match').click();
  await expectActiveMatch(0);
  await getButton(page, 'Previous match').click();
  await expectActiveMatch(matchCount - 1);

  await getButton(page, 'Show all matches').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /coffee/i })
    .nth(3)
    .click();
  await expectActiveMatch(3);
});

test('a match near the end of a message that is taller than the screen is scrolled into view', async ({ page }) => {
  await openChat(page, await writeEdgeCaseExport(test.info().outputPath()));

  await searchChat(page, 'plumber');

  await expect(page.getByTestId('active-match')).toBeInViewport({ ratio: 1 });
});

test('the choices in the details sheet apply at once and survive a restart', async ({ page }) => {
  await openChat(page, await writeEdgeCaseExport(test.info().outputPath()));
  await getButton(page, /chat details/).click();
  await page.getByRole('switch', { name: 'Swap day and month' }).click();
  await expect(page.getByText('4 Mar 2024 to 4 May 2024')).toBeVisible();
  await page.getByRole('radio', { name: 'Sam' }).click();
  await submitName(page, 'Rename chat', 'Flat 3');
  await submitName(page, 'Rename Noor', 'Landlord');
  await closeSheet(page);

  async function expectChoices(): Promise<void> {
    await expect(page.getByRole('heading', { name: 'Flat 3' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Monday 4 March 2024' })).toBeVisible();
    await expect(getRow(page, 7)).toContainText('Landlord');
    await expect(getRow(page, 4)).not.toContainText('Sam');
    await expect(getButton(page, /Which one is you/)).toBeHidden();
  }

  await expectChoices();
  await openApp(page, page.url());
  await expectChoices();
});
