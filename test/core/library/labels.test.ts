import { formatCreationDate } from '../../../src/core/library/describe-export-file';
import { formatRemainingTime } from '../../../src/core/library/import-retention';
import { buildExportFile } from '../../support/seed-library';

describe('formatCreationDate', () => {
  it.each([
    ['2024-03-15T00:05', 'Today'],
    ['2024-03-14T23:55', '14 Mar'],
    ['2023-03-15T12:00', '15 Mar 2023'],
  ])('labels the local time %s as %j', (localTime, expectedLabel) => {
    const file = buildExportFile({ createdAt: new Date(localTime).toISOString() });

    expect(formatCreationDate(file, Date.parse('2024-03-15T12:00'))).toBe(expectedLabel);
  });
});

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
