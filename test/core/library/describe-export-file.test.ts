import { formatCreationDate } from '../../../src/core/library/describe-export-file';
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
