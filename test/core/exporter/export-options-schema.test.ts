import { DEFAULT_EXPORT_OPTIONS } from '../../../src/core/exporter/export-options';
import { exportOptionsSchema } from '../../../src/core/exporter/export-options-schema';

it('accepts the default options unchanged', () => {
  expect(exportOptionsSchema.parse(DEFAULT_EXPORT_OPTIONS)).toEqual(DEFAULT_EXPORT_OPTIONS);
});

it.each([
  { hideNumber: true },
  { hideNumbers: 'true' },
  { textSizePt: 7 },
  { textSizePt: 17 },
  { from: '15/03/2024' },
  { to: '2023-02-29' },
  { redactionExemptions: ['4471-2093'] },
  { paper: 'A3' },
])('rejects %j', (overrides) => {
  expect(exportOptionsSchema.safeParse({ ...DEFAULT_EXPORT_OPTIONS, ...overrides }).success).toBe(false);
});
