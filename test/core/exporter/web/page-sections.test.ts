import fc from 'fast-check';

import { splitIntoSections } from '../../../../src/core/exporter/web/page-sections';
import { buildChat } from '../../../support/build-chat';
import { buildDocument } from '../../../support/build-document';

const { signal } = new AbortController();

const buildEntries = async (months: number[]) =>
  (await buildDocument(buildChat(months.map((month) => ({ sentAt: `2024-0${month}-01T09:00:00` }))))).entries;

describe('splitIntoSections', () => {
  it('lists a month once when the time steps backwards', async () => {
    const months = (await splitIntoSections(await buildEntries([3, 4, 3, 4, 4]), signal)).map(({ month }) => month);

    expect(months).toMatchObject([
      { id: 'month-2024-03', messageCount: 2 },
      { id: 'month-2024-04', messageCount: 3 },
    ]);
  });

  it('starts a new section after long messages', async () => {
    const { entries } = await buildDocument(buildChat(Array.from({ length: 5 }, () => ({ body: 'a'.repeat(20_000) }))));

    const sections = await splitIntoSections(entries, signal);

    expect(sections.map((section) => section.entries.length)).toEqual([2, 2, 1]);
  });

  it('keeps every entry in order, in sections of at most 200', async () => {
    const monthsArbitrary = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 700, size: 'max' });
    await fc.assert(
      fc.asyncProperty(monthsArbitrary, async (months) => {
        const entries = await buildEntries(months);
        const sections = (await splitIntoSections(entries, signal)).map((section) => section.entries);

        expect(sections.flat()).toEqual(entries);
        expect(Math.max(...sections.map(({ length }) => length))).toBeLessThanOrEqual(200);
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});
