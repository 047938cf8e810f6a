import { formatBytes, formatCount, formatDuration } from '../../../src/core/format/quantities';

it.each([
  [1, '1 message'],
  [12_480, '12,480 messages'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'message')).toBe(expected);
});

it.each([
  [0, '0 B'],
  [410_000, '410 KB'],
  [999_999, '1 MB'],
  [6_240_000, '6.2 MB'],
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

it.each([
  [42, '0:42'],
  [59.6, '1:00'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
