import { formatCount, formatPersonCount } from '@/lib/text/format-count';

it.each([
  [0, '0 memos'],
  [1, '1 memo'],
  [999, '999 memos'],
  [1000, '1,000 memos'],
  [1_234_567, '1,234,567 memos'],
])('formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'memo')).toBe(expectedText);
});

it('uses the irregular plural of "person"', () => {
  expect([1, 2].map(formatPersonCount)).toEqual(['1 person', '2 people']);
});
