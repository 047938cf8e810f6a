import { addMonths, listWeeks } from '../../src/components/Calendar/months';

describe('listWeeks', () => {
  it('puts each date under its weekday, from Monday', () => {
    expect(listWeeks('2024-03')[0]).toEqual([null, null, null, null, '2024-03-01', '2024-03-02', '2024-03-03']);
  });

  it.each([
    ['2024-02', 29],
    ['2023-02', 28],
    ['2024-12', 31],
  ])('lists every day of %s', (month, dayCount) => {
    expect(listWeeks(month).flat().filter(Boolean)).toHaveLength(dayCount);
  });
});

it('adds months across a year boundary', () => {
  expect(addMonths('2024-01', -1)).toBe('2023-12');
});
