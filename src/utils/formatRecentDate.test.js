import { formatRecentDate } from './formatRecentDate';

const NOW = new Date(2027, 0, 10, 0, 5);

test.each([
  ['Today', new Date(2027, 0, 10, 0, 1)],
  ['Yesterday', new Date(2027, 0, 9, 23, 59)],
  ['Jan 8', new Date(2027, 0, 8, 23, 59)],
  ['Dec 31, 2026', new Date(2026, 11, 31, 12)],
])('formats a date by its local calendar day as "%s"', (expected, date) => {
  expect(formatRecentDate(date.toISOString(), NOW)).toBe(expected);
});
