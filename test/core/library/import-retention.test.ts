import { formatRemainingTime } from '../../../src/core/library/import-retention';

describe('formatRemainingTime', () => {
  it.each([
    ['2024-02-01T12:00Z', '7 days left'],
    ['2024-03-01T12:01Z', '7 days left'],
    ['2024-03-07T11:59Z', '2 days left'],
    ['2024-03-07T12:01Z', 'Last day'],
    ['2024-03-20T12:00Z', 'Last day'],
  ])('labels an import of 1 March at %s as %j', (now, expectedLabel) => {
    expect(formatRemainingTime('2024-03-01T12:00:00.000Z', Date.parse(now))).toBe(expectedLabel);
  });
});
