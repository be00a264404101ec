import { parseNumber } from './parseNumber';

test.each([
  ['10', 10],
  [' 7,5 ', 7.5],
  ['8,875', 8.875],
  ['.5', 0.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1 234', 1234],
  ['1,234,567', 1234567],
])('reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each([
  ['', 'empty'],
  ['-1', 'negative'],
  ['1.2.3', 'unreadable'],
  ['1,234,5', 'unreadable'],
  ['1e3', 'unreadable'],
  ['ten', 'unreadable'],
])('refuses %j as %s', (text, errorCode) => {
  expect(parseNumber(text)).toEqual({ errorCode });
});
